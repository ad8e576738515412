import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { playHaptic } from '@/shared/theme/haptics';

import { AppText } from './app-text';
import { joinClassNames } from './class-names';
import { Icon, type IconName } from './icon';

interface ChipProps {
  label?: string;
  icon?: IconName;
  onPress: () => void;
  isSelected?: boolean;
  /** `solid` is for filters, `tinted` for choices in a form. */
  variant?: keyof typeof SELECTED_STYLES;
  role?: 'button' | 'radio' | 'checkbox';
  /** Narrows the padding, for chips that share a row through `grow`. */
  isDense?: boolean;
  /** Replaces `label` for screen readers. Required for a chip with only an icon. */
  'aria-label'?: string;
  className?: string;
}

const SELECTED_STYLES = {
  solid: { className: 'border-accent bg-accent', tone: 'onAccent' },
  tinted: { className: 'border-accent/50 bg-accent/15', tone: 'accent' },
} as const;

const UNSELECTED_STYLE = { className: 'border-raised bg-raised', tone: 'foreground' } as const;

/** The touch target includes 4 points above and below the pill, so wrapped rows need no gap. */
export function Chip({
  label,
  icon,
  onPress,
  isSelected = false,
  variant = 'solid',
  role = 'button',
  isDense = false,
  'aria-label': ariaLabel,
  className,
}: ChipProps): ReactElement {
  const pillStyle = isSelected ? SELECTED_STYLES[variant] : UNSELECTED_STYLE;

  function handlePress(): void {
    playHaptic('light');
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={ariaLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={handlePress}
      className={joinClassNames('min-w-touch max-w-full py-1 active:opacity-70', className)}
    >
      <View
        className={joinClassNames(
          'min-h-chip flex-row items-center justify-center gap-1.5 rounded-full border py-1',
          isDense ? 'px-2' : 'px-3.5',
          pillStyle.className,
        )}
      >
        {icon && <Icon name={icon} size={16} tone={pillStyle.tone} />}
        {label !== undefined && (
          <AppText variant="caption" weight="semibold" tone={pillStyle.tone} className="shrink">
            {label}
          </AppText>
        )}
      </View>
    </Pressable>
  );
}
