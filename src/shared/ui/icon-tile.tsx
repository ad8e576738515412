import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { applyOpacity } from '@/shared/theme/color';
import { RADII, SIZES, TINT_OPACITY, type Tone } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';

import { Icon, type IconName } from './icon';

interface IconTileProps {
  icon?: IconName;
  tone?: Tone;
  /** A #RRGGBB color that comes from data. Overrides `tone`. */
  color?: string;
  size?: number;
  /** A glyph or monogram to show instead of `icon`. */
  children?: ReactNode;
}

export function IconTile({
  icon,
  tone = 'accent',
  color,
  size = SIZES.tile,
  children,
}: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const tileColor = color ?? colors[tone];

  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: (size * RADII.tile) / SIZES.tile,
        backgroundColor: applyOpacity(tileColor, TINT_OPACITY),
      }}
    >
      {icon ? <Icon name={icon} size={Math.round(size / 2)} color={tileColor} /> : children}
    </View>
  );
}
