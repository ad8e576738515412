import { getRgbChannels } from './color';
import { PALETTES, TINT_OPACITY } from './tokens';

const MINIMUM_TEXT_CONTRAST = 4.5;
const COLORED_TONES = ['accent', 'danger', 'warning', 'success', 'trial'] as const;
const TEXT_TONES = ['foreground', 'muted', ...COLORED_TONES] as const;

function calculateLuminance(channels: number[]): number {
  const [red = 0, green = 0, blue = 0] = channels
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(textColor: string, surfaceChannels: number[]): number {
  const luminances = [getRgbChannels(textColor), surfaceChannels].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function blendTint(tintColor: string, surfaceColor: string): number[] {
  const tintChannels = getRgbChannels(tintColor);
  return getRgbChannels(surfaceColor).map(
    (channel, index) => channel * (1 - TINT_OPACITY) + tintChannels[index]! * TINT_OPACITY,
  );
}

describe.each(['dark', 'light'] as const)('%s palette', (scheme) => {
  const palette = PALETTES[scheme];

  it.each(TEXT_TONES)('keeps %s text readable on every surface', (tone) => {
    for (const surface of [palette.background, palette.card, palette.raised]) {
      const contrast = calculateContrast(palette[tone], getRgbChannels(surface));
      expect(contrast).toBeGreaterThanOrEqual(MINIMUM_TEXT_CONTRAST);
    }
  });

  it.each(COLORED_TONES)('keeps %s text readable on its own tint', (tone) => {
    for (const surface of [palette.background, palette.card]) {
      const contrast = calculateContrast(palette[tone], blendTint(palette[tone], surface));
      expect(contrast).toBeGreaterThanOrEqual(MINIMUM_TEXT_CONTRAST);
    }
  });

  it.each(TEXT_TONES)('keeps %s text readable on the gradient card', (tone) => {
    const contrast = calculateContrast(palette[tone], blendTint(palette.accent, palette.card));
    expect(contrast).toBeGreaterThanOrEqual(MINIMUM_TEXT_CONTRAST);
  });

  it.each(['accent', 'danger'] as const)(
    'keeps the label of a solid %s button readable',
    (tone) => {
      const contrast = calculateContrast(palette.onAccent, getRgbChannels(palette[tone]));
      expect(contrast).toBeGreaterThanOrEqual(MINIMUM_TEXT_CONTRAST);
    },
  );
});
