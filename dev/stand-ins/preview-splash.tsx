import type { ReactElement } from 'react';
import { Image, useColorScheme, View } from 'react-native';

import { PALETTES } from '@/shared/theme/tokens';

const IMAGES = {
  light: require('../../assets/images/splash-light.png'),
  dark: require('../../assets/images/splash-dark.png'),
};
/** `imageWidth` of the splash screen in app.json. */
const IMAGE_SIZE = 120;

/** The system's splash screen, for a browser. The app's first screen covers it. */
export function PreviewSplash(): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  return (
    <View
      aria-hidden
      className="absolute inset-0 items-center justify-center"
      style={{ backgroundColor: PALETTES[scheme].background }}
    >
      <Image source={IMAGES[scheme]} style={{ width: IMAGE_SIZE, height: IMAGE_SIZE }} />
    </View>
  );
}
