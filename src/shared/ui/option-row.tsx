import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { playHaptic } from '@/shared/theme/haptics';

import { AppText } from './app-text';
import { joinClassNames } from './class-names';
import { Icon, type IconName } from './icon';
import { IconTile } from './icon-tile';

export interface SelectOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  /** A #RRGGBB color for the icon. */
  iconColor?: string;
}

interface OptionRowProps<Value> {
  option: SelectOption<Value>;
  isSelected: boolean;
  onSelect: (value: Value) => void;
}

export function OptionRow<Value>({
  option,
  isSelected,
  onSelect,
}: OptionRowProps<Value>): ReactElement {
  const { value, label, description, icon, iconColor } = option;

  function handlePress(): void {
    playHaptic('light');
    onSelect(value);
  }

  return (
    <Pressable
      role="radio"
      aria-label={description ? `${label}, ${description}` : label}
      aria-checked={isSelected}
      onPress={handlePress}
      className={joinClassNames(
        'min-h-field flex-row items-center gap-3 rounded-field px-3 py-1.5 active:opacity-60',
        isSelected && 'bg-accent/10',
      )}
    >
      {icon && <IconTile icon={icon} color={iconColor} size={32} />}
      <View className="flex-1">
        <AppText weight="medium" tone={isSelected ? 'accent' : 'foreground'}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" tone="muted">
            {description}
          </AppText>
        )}
      </View>
      {isSelected && <Icon name="checkmark" tone="accent" />}
    </Pressable>
  );
}
