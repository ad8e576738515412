import '@/global.css';

import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme } from 'nativewind';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { ThemeScope } from './theme-scope';
import type { ColorScheme } from './tokens';
import { THEMES, ThemeContext } from './use-theme';

export type Appearance = ColorScheme | 'system';

interface ThemeProviderProps {
  appearance: Appearance;
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[appearance === 'system' ? systemScheme : appearance];

  // Native views (the keyboard, the time picker, the share sheet) follow this override.
  useEffect(() => {
    colorScheme.set(appearance);
  }, [appearance]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeScope className="flex-1 overflow-hidden bg-background">{children}</ThemeScope>
    </ThemeContext>
  );
}
