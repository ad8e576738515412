import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Bottom padding of a tab's scroll content, which clears the raised add button. */
export const TAB_CONTENT_BOTTOM_PADDING = 40;

const MINIMUM_BOTTOM_PADDING = 16;

/** Returns the padding that keeps content at the screen's bottom edge clear of the system bar. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom + 4, MINIMUM_BOTTOM_PADDING);
}
