import { useScaledWidth } from './use-scaled-width';

/** A 320-point phone is below this scaled width at 150% text. */
const MIN_REGULAR_WIDTH = 220;

/** True when large text needs the width of decorative icons, or words would break in the middle. */
export function useIsNarrowLayout(): boolean {
  return useScaledWidth() < MIN_REGULAR_WIDTH;
}
