import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { useTheme } from '@/shared/theme/use-theme';

import { AppText } from './app-text';
import { joinClassNames } from './class-names';
import { Icon, type IconName } from './icon';
import { useIsNarrowLayout } from './use-narrow-layout';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** `compact` is a pill for headers, banners and cards. */
  size?: 'regular' | 'compact';
  /** `start` lines a text button's label up with the text above it. */
  align?: 'center' | 'start';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers. */
  'aria-label'?: string;
  className?: string;
}

const VARIANTS = {
  primary: { className: 'bg-accent', tone: 'onAccent' },
  secondary: { className: 'bg-raised', tone: 'foreground' },
  tinted: { className: 'border border-accent/50 bg-accent/15', tone: 'accent' },
  danger: { className: 'bg-danger', tone: 'onAccent' },
  text: { className: undefined, tone: 'accent' },
  dangerText: { className: undefined, tone: 'danger' },
} as const;

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  align = 'center',
  icon,
  isLoading = false,
  isDisabled = false,
  'aria-label': ariaLabel,
  className,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { tone, className: fillClassName } = VARIANTS[variant];
  const isNarrow = useIsNarrowLayout();
  const isCompact = size === 'compact';

  return (
    <Pressable
      role="button"
      aria-label={ariaLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      className={joinClassNames(
        'max-w-full flex-row items-center py-2 active:opacity-70',
        align === 'center' ? 'justify-center' : 'justify-start self-start',
        isCompact ? 'min-h-touch gap-1.5 rounded-full' : 'min-h-field gap-2 rounded-field',
        fillClassName ? 'px-4' : 'min-w-touch',
        fillClassName,
        isDisabled && 'opacity-40',
        className,
      )}
    >
      {isLoading && <ActivityIndicator color={colors[tone]} />}
      {!isLoading && !isNarrow && icon && (
        <Icon name={icon} size={isCompact ? 16 : 20} tone={tone} />
      )}
      <AppText
        variant={isCompact ? 'caption' : 'control'}
        weight="semibold"
        tone={tone}
        className={align === 'center' ? 'shrink text-center' : 'shrink'}
      >
        {label}
      </AppText>
    </Pressable>
  );
}
