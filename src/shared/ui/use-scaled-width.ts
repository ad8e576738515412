import { useWindowDimensions } from 'react-native';

/** The window's width divided by the font scale, for breakpoints that follow the text size. */
export function useScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
