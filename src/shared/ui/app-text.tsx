import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import type { FONT_FAMILIES, Tone } from '@/shared/theme/tokens';

import { joinClassNames } from './class-names';

export type TextWeight = keyof typeof FONT_FAMILIES;
export type TextVariant = keyof typeof VARIANTS;

/** Size, color and weight come from these props; `className` is for layout and alignment. */
interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  weight?: TextWeight;
  /** Gives all digits the same width. */
  isTabular?: boolean;
}

// Large variants scale less than body text, as they do in the system's own type ramps.
const VARIANTS = {
  display: { className: 'text-display tracking-[-1px]', weight: 'bold', maxScale: 1.3 },
  title: { className: 'text-title tracking-[-0.5px]', weight: 'bold', maxScale: 1.4 },
  headline: { className: 'text-headline tracking-[-0.4px]', weight: 'bold', maxScale: 1.6 },
  section: { className: 'text-section', weight: 'semibold', maxScale: 2 },
  control: { className: 'text-control', weight: 'semibold', maxScale: 2 },
  body: { className: 'text-body', weight: 'regular', maxScale: 2 },
  caption: { className: 'text-caption', weight: 'regular', maxScale: 2 },
  micro: { className: 'text-micro', weight: 'medium', maxScale: 2 },
  label: { className: 'text-micro uppercase tracking-[1px]', weight: 'semibold', maxScale: 2 },
} as const;

const TONE_CLASSES: Record<Tone, string> = {
  foreground: 'text-foreground',
  muted: 'text-muted',
  accent: 'text-accent',
  onAccent: 'text-on-accent',
  danger: 'text-danger',
  warning: 'text-warning',
  success: 'text-success',
  trial: 'text-trial',
  white: 'text-white',
};

const WEIGHT_CLASSES: Record<TextWeight, string> = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

const TABULAR_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };

export function AppText({
  variant = 'body',
  tone,
  weight,
  isTabular = false,
  className,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={VARIANTS[variant].maxScale}
      {...textProps}
      className={joinClassNames(
        VARIANTS[variant].className,
        TONE_CLASSES[tone ?? (variant === 'label' ? 'muted' : 'foreground')],
        WEIGHT_CLASSES[weight ?? VARIANTS[variant].weight],
        className,
      )}
      style={isTabular ? [TABULAR_STYLE, style] : style}
    />
  );
}
