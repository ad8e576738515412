import { createContext, use } from 'react';

import { PALETTES, type ColorScheme, type Palette } from './tokens';

interface Theme {
  scheme: ColorScheme;
  colors: Palette;
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: PALETTES.light },
  dark: { scheme: 'dark', colors: PALETTES.dark },
};

export const ThemeContext = createContext(THEMES.dark);

export function useTheme(): Theme {
  return use(ThemeContext);
}
