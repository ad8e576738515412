import { useWindowDimensions } from 'react-native';

/** The window's width divided by the font scale. A 320-point phone is below it at 150% text. */
const MIN_REGULAR_WIDTH = 220;

/** True when large text needs the room of decorative icons, or words would break in the middle. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
