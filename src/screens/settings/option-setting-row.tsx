import { useState, type ReactElement } from 'react';

import type { IconName } from '@/shared/ui/icon';
import { ListRow } from '@/shared/ui/list-row';
import type { SelectOption } from '@/shared/ui/option-row';
import { OptionSheet } from '@/shared/ui/option-sheet';

interface OptionSettingRowProps<Value> {
  icon: IconName;
  label: string;
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function OptionSettingRow<Value extends string>({
  icon,
  label,
  options,
  value,
  onChange,
}: OptionSettingRowProps<Value>): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        icon={icon}
        label={label}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={label}
        options={options}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}
