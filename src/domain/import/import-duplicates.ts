import type { Subscription } from '@/domain/subscription';
import { normalizeSearchText } from '@/domain/text';

import type { ImportedSubscription } from './import-types';

/** `rowNumber` is the earlier row of the same file, or null for a stored record. */
export interface DuplicateMatch {
  rowNumber: number | null;
}

/** Wallos's list export replaces commas with spaces. */
function getNameKey(name: string): string {
  return normalizeSearchText(name).replace(/[\s,]+/g, ' ');
}

/**
 * Likely duplicates, by row number. A stored record matches by name alone, since its price and date
 * change. Within one file a repeated name is usually a second plan, so the terms must match too.
 */
export function findDuplicates(
  records: readonly ImportedSubscription[],
  storedSubscriptions: readonly Subscription[],
): Map<number, DuplicateMatch> {
  const storedNameKeys = new Set(storedSubscriptions.map(({ name }) => getNameKey(name)));
  const rowNumbersByKey = new Map<string, number>();
  const matches = new Map<number, DuplicateMatch>();
  for (const { rowNumber, name, priceMinor, currency, cycle, nextRenewal, isCanceled } of records) {
    const nameKey = getNameKey(name);
    const key = JSON.stringify([nameKey, priceMinor, currency, cycle, nextRenewal, isCanceled]);
    const earlierRowNumber = rowNumbersByKey.get(key);
    if (storedNameKeys.has(nameKey)) matches.set(rowNumber, { rowNumber: null });
    else if (earlierRowNumber === undefined) rowNumbersByKey.set(key, rowNumber);
    else matches.set(rowNumber, { rowNumber: earlierRowNumber });
  }
  return matches;
}
