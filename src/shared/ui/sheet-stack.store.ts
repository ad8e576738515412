import { create } from 'zustand';

interface SheetStackState {
  /** The open sheets, topmost last. */
  sheetIds: string[];
}

export const useSheetStackStore = create<SheetStackState>(() => ({ sheetIds: [] }));

export function addOpenSheet(sheetId: string): void {
  useSheetStackStore.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
}

export function removeOpenSheet(sheetId: string): void {
  useSheetStackStore.setState(({ sheetIds }) => ({
    sheetIds: sheetIds.filter((openSheetId) => openSheetId !== sheetId),
  }));
}

export function isSheetOpen(sheetId: string): boolean {
  return useSheetStackStore.getState().sheetIds.includes(sheetId);
}
