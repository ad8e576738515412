import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/shared/ui/chip';

interface Choice<Value> {
  value: Value;
  label: string;
}

interface ChoiceChipsProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  /** Each row fills the width, and wraps when its labels do not fit. */
  rows: readonly (readonly Choice<Value>[])[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function ChoiceChips<Value extends string>({
  label,
  rows,
  value,
  onChange,
}: ChoiceChipsProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="-my-1">
      {rows.map((choices, rowIndex) => (
        <View key={rowIndex} className="flex-row flex-wrap gap-x-1.5">
          {choices.map((choice) => (
            <Chip
              key={choice.value}
              role="radio"
              variant="tinted"
              isDense
              label={choice.label}
              isSelected={choice.value === value}
              onPress={() => onChange(choice.value)}
              className="grow"
            />
          ))}
        </View>
      ))}
    </View>
  );
}
