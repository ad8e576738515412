import type { ReactElement } from 'react';

import type { Tone } from '@/shared/theme/tokens';

import { AppText } from './app-text';
import { joinClassNames } from './class-names';
import { getFieldBoxClasses } from './field';
import { Icon, type IconName } from './icon';
import { SwitchRow } from './switch-row';

interface SwitchFieldProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  icon?: IconName;
  iconTone?: Tone;
}

export function SwitchField({
  label,
  isOn,
  onChange,
  icon,
  iconTone = 'muted',
}: SwitchFieldProps): ReactElement {
  return (
    <SwitchRow
      label={label}
      isOn={isOn}
      onChange={onChange}
      className={joinClassNames(getFieldBoxClasses(), 'py-2 active:opacity-70')}
    >
      {icon && <Icon name={icon} size={18} tone={iconTone} />}
      <AppText className="flex-1">{label}</AppText>
    </SwitchRow>
  );
}
