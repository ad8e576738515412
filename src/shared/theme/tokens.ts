// tailwind.config.ts loads this module in Node, so it has no imports.

export type ColorScheme = 'light' | 'dark';

const DARK_PALETTE = {
  background: '#080808',
  card: '#121214',
  raised: '#1C1C1F',
  border: '#26262A',
  foreground: '#F2F2F2',
  muted: '#9A9A9F',
  accent: '#22D3EE',
  onAccent: '#080808',
  danger: '#F87171',
  warning: '#FBBF24',
  success: '#34D399',
  trial: '#A78BFA',
  white: '#FFFFFF',
  black: '#000000',
};

type ColorName = keyof typeof DARK_PALETTE;
export type Palette = Record<ColorName, string>;

export const PALETTES: Record<ColorScheme, Palette> = {
  dark: DARK_PALETTE,
  light: {
    background: '#F4F6F8',
    card: '#FFFFFF',
    raised: '#E9EDF1',
    border: '#E1E5EA',
    foreground: '#0B1215',
    muted: '#5F6670',
    accent: '#0A6680',
    onAccent: '#FFFFFF',
    danger: '#B01818',
    warning: '#9A4508',
    success: '#046A4D',
    trial: '#6D28D9',
    white: '#FFFFFF',
    black: '#000000',
  },
};

/** A palette color that text and icons may use. */
export type Tone = Exclude<ColorName, 'background' | 'card' | 'raised' | 'border' | 'black'>;

/** Opacity of a color behind text or an icon of the same color. */
export const TINT_OPACITY = 0.15;

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const TYPE_SCALE = {
  display: { fontSize: 40, lineHeight: 48 },
  title: { fontSize: 26, lineHeight: 32 },
  headline: { fontSize: 21, lineHeight: 27 },
  section: { fontSize: 17, lineHeight: 22 },
  control: { fontSize: 16, lineHeight: 21 },
  body: { fontSize: 15, lineHeight: 21 },
  caption: { fontSize: 13, lineHeight: 18 },
  micro: { fontSize: 11, lineHeight: 15 },
};

export const RADII = { tile: 13, field: 16, row: 18, card: 22, sheet: 26 };

export const SIZES = { gutter: 20, chip: 36, tile: 42, touch: 44, field: 52, addButton: 60 };

export function toKebabCase(tokenName: string): string {
  return tokenName.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}
