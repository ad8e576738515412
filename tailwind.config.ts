import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';

import {
  FONT_FAMILIES,
  PALETTES,
  RADII,
  SIZES,
  TYPE_SCALE,
  toKebabCase,
} from './src/shared/theme/tokens';

function mapTokens<Input, Output>(
  tokens: Record<string, Input>,
  convertValue: (value: Input, name: string) => Output,
): Record<string, Output> {
  return Object.fromEntries(
    Object.entries(tokens).map(([name, value]) => [toKebabCase(name), convertValue(value, name)]),
  );
}

export default {
  content: ['./src/**/*.{ts,tsx}', './dev/**/*.tsx', '!./dev/node_modules/**'],
  presets: [nativewindPreset],
  darkMode: 'class',
  corePlugins: {
    // Android needs one font family per weight, so `font-semibold` selects a family.
    fontWeight: false,
    // These declare a CSS variable on every colored element, which costs a context on a phone.
    backgroundOpacity: false,
    borderOpacity: false,
    textOpacity: false,
  },
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapTokens(
        PALETTES.dark,
        (_, name) => `rgb(var(--color-${toKebabCase(name)}) / <alpha-value>)`,
      ),
    },
    fontSize: mapTokens(TYPE_SCALE, ({ fontSize, lineHeight }): [string, string] => [
      `${fontSize}px`,
      `${lineHeight}px`,
    ]),
    extend: {
      fontFamily: FONT_FAMILIES,
      borderRadius: mapTokens(RADII, (radius) => `${radius}px`),
      spacing: mapTokens(SIZES, (size) => `${size}px`),
    },
  },
} satisfies Config;
