import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

// Kept outside React state, so that opening one row re-renders no other.
let openRow: SwipeableMethods | null = null;

/** Closes the row that was open before, unless it is `row`. */
export function setOpenRow(row: SwipeableMethods | null): void {
  if (openRow !== row) openRow?.close();
  openRow = row;
}

export function closeOpenRow(): void {
  setOpenRow(null);
}
