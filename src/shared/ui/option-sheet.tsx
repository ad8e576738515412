import type { ReactElement } from 'react';
import { View } from 'react-native';

import { OptionRow, type SelectOption } from './option-row';
import { Sheet } from './sheet';

interface OptionSheetProps<Value> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  options: readonly SelectOption<Value>[];
  value: Value;
  /** Called after `onClose`. */
  onSelect: (value: Value) => void;
}

export function OptionSheet<Value extends string | number | null>({
  isOpen,
  onClose,
  title,
  options,
  value,
  onSelect,
}: OptionSheetProps<Value>): ReactElement {
  function selectValue(selectedValue: Value): void {
    onClose();
    onSelect(selectedValue);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <View role="radiogroup" aria-label={title} className="-mx-2">
        {options.map((option) => (
          <OptionRow
            key={String(option.value)}
            option={option}
            isSelected={option.value === value}
            onSelect={selectValue}
          />
        ))}
      </View>
    </Sheet>
  );
}
