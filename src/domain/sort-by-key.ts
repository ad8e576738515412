import { groupBy } from './group-by';

/**
 * A stable sort that compares only the distinct keys, since dates, prices and names repeat in a
 * long list. Without `compareKeys` the order is string order, which is chronological for ISO dates.
 */
export function sortByKey<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
  compareKeys?: (left: Key, right: Key) => number,
): Item[] {
  const itemsByKey = groupBy(items, getKey);
  return [...itemsByKey.keys()].sort(compareKeys).flatMap((key) => itemsByKey.get(key) ?? []);
}
