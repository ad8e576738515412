import { normalizeNumberText } from './price-parser';

/** Returns null unless `countText` is a non-negative integer, in any digits that a price accepts. */
export function parseCount(countText: string): number | null {
  const digits = normalizeNumberText(countText);
  return /^\d{1,9}$/.test(digits) ? Number(digits) : null;
}
