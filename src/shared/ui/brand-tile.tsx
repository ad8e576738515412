import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { CatalogService } from '@/domain/catalog/service-catalog';
import { getRgbChannels } from '@/shared/theme/color';
import { RADII, SIZES } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';

import { joinClassNames } from './class-names';
import { Monogram } from './monogram';
// Paths from Simple Icons (CC0 1.0), written by `npm run generate:glyphs`.
import serviceGlyphs from './service-glyphs.json';

interface BrandTileProps {
  service: CatalogService;
  size: number;
}

const GLYPH_PATHS: Record<string, string> = serviceGlyphs;
const GLYPH_SCALE = 0.56;
const MAX_BRIGHTNESS_FOR_WHITE_GLYPH = 155;
const MIN_BRIGHTNESS_DIFFERENCE = 28;

/** Perceived brightness from 0 to 255 (ITU-R BT.601 luma). */
function calculateBrightness(hexColor: string): number {
  const [red, green, blue] = getRgbChannels(hexColor);
  return 0.299 * red + 0.587 * green + 0.114 * blue;
}

export function BrandTile({ service, size }: BrandTileProps): ReactElement {
  const { colors } = useTheme();
  const brightness = calculateBrightness(service.color);
  const glyphColor = brightness > MAX_BRIGHTNESS_FOR_WHITE_GLYPH ? colors.black : colors.white;
  const needsBorder =
    Math.abs(brightness - calculateBrightness(colors.card)) < MIN_BRIGHTNESS_DIFFERENCE;
  const glyphPath = GLYPH_PATHS[service.id];
  const glyphSize = Math.round(size * GLYPH_SCALE);

  return (
    <View
      aria-hidden
      className={joinClassNames(
        'items-center justify-center',
        needsBorder && 'border border-muted/30',
      )}
      style={{
        width: size,
        height: size,
        borderRadius: (size * RADII.tile) / SIZES.tile,
        backgroundColor: service.color,
      }}
    >
      {glyphPath ? (
        <Svg width={glyphSize} height={glyphSize} viewBox="0 0 24 24">
          <Path d={glyphPath} fill={glyphColor} />
        </Svg>
      ) : (
        <Monogram name={service.name.replace(/^The /, '')} tileSize={size} color={glyphColor} />
      )}
    </View>
  );
}
