import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { Tone } from '@/shared/theme/tokens';

import { joinClassNames } from './class-names';
import { Icon, type IconName } from './icon';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: 'raised' | 'plain';
  tone?: Tone;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'raised',
  tone,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={joinClassNames(
        'h-touch w-touch items-center justify-center rounded-full active:opacity-60',
        variant === 'raised' && 'bg-raised',
        isDisabled && 'opacity-30',
      )}
    >
      <Icon name={icon} tone={tone} />
    </Pressable>
  );
}
