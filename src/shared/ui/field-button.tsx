import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { AppText } from './app-text';
import { joinClassNames } from './class-names';
import { getFieldBoxClasses } from './field';
import { Icon, type IconName } from './icon';

interface FieldButtonProps {
  text: string;
  onPress: () => void;
  isPlaceholder?: boolean;
  icon?: IconName;
  iconColor?: string;
  trailingIcon?: IconName;
  hasError?: boolean;
  /** Makes the button a disclosure, with a chevron that shows this state. */
  isExpanded?: boolean;
  /** Replaces `text` for screen readers. */
  'aria-label'?: string;
}

export function FieldButton({
  text,
  onPress,
  isPlaceholder = false,
  icon,
  iconColor,
  trailingIcon,
  hasError,
  isExpanded,
  'aria-label': ariaLabel,
}: FieldButtonProps): ReactElement {
  const disclosureIcon = isExpanded ? 'chevron-up' : 'chevron-down';
  const endIcon = isExpanded === undefined ? trailingIcon : disclosureIcon;

  return (
    <Pressable
      role="button"
      aria-label={ariaLabel ?? text}
      aria-expanded={isExpanded}
      onPress={onPress}
      className={joinClassNames(getFieldBoxClasses(hasError), 'py-2 active:opacity-70')}
    >
      {icon && <Icon name={icon} size={18} tone="muted" color={iconColor} />}
      <AppText tone={isPlaceholder ? 'muted' : 'foreground'} className="flex-1">
        {text}
      </AppText>
      {endIcon && <Icon name={endIcon} size={16} tone="muted" />}
    </Pressable>
  );
}
