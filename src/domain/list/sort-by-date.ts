import { groupBy } from '../group-by';
import type { IsoDate } from '../iso-date';

/**
 * Earliest first, and stable. Only the distinct dates are sorted, and without a comparator, which
 * keeps the time close to linear in `items`.
 */
export function sortByDate<Item>(items: readonly Item[], getDate: (item: Item) => IsoDate): Item[] {
  const itemsByDate = groupBy(items, getDate);
  return [...itemsByDate.keys()].sort().flatMap((date) => itemsByDate.get(date) ?? []);
}
