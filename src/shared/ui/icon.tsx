import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import type { Tone } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** A color that comes from data, such as a category's. Overrides `tone`. */
  color?: string;
}

export function Icon({ name, size = 20, tone = 'foreground', color }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? colors[tone]} />;
}
