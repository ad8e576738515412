import { vars } from 'nativewind';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { getRgbChannels } from './color';
import { PALETTES, toKebabCase, type Palette } from './tokens';
import { useTheme } from './use-theme';

function createColorVariables(palette: Palette): ReturnType<typeof vars> {
  return vars(
    Object.fromEntries(
      Object.entries(palette).map(([name, hexColor]) => [
        `--color-${toKebabCase(name)}`,
        getRgbChannels(hexColor).join(' '),
      ]),
    ),
  );
}

const COLOR_VARIABLES = {
  light: createColorVariables(PALETTES.light),
  dark: createColorVariables(PALETTES.dark),
};

/** A view that declares the variables behind the color classes. Each `Modal` needs its own. */
export function ThemeScope(props: Omit<ViewProps, 'style'>): ReactElement {
  const { scheme } = useTheme();
  return <View {...props} style={COLOR_VARIABLES[scheme]} />;
}
