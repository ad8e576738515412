import { isRecurringCycle } from '../billing-cycle';
import { compareCurrencies, type CurrencyCode } from '../currency';
import { groupBy } from '../group-by';
import { getKeyDate } from '../key-date';
import { getCostWeight } from '../recurring-cost';
import { sortByKey } from '../sort-by-key';
import type { Subscription } from '../subscription';

export const LIST_SORTS = ['nextDate', 'name', 'monthlyCost'] as const;

export type ListSort = (typeof LIST_SORTS)[number];

interface SortOptions {
  defaultCurrency: CurrencyCode;
  compareNames: (leftName: string, rightName: string) => number;
}

/** Currencies are never compared: each forms a block, with its highest weight first. */
function sortWithinCurrencies(
  subscriptions: readonly Subscription[],
  getWeight: (subscription: Subscription) => number,
  defaultCurrency: CurrencyCode,
): Subscription[] {
  return [...groupBy(subscriptions, ({ currency }) => currency)]
    .sort(([left], [right]) => compareCurrencies(left, right, defaultCurrency))
    .flatMap(([, group]) => sortByKey(group, getWeight, (left, right) => right - left));
}

function sortByMonthlyCost(
  subscriptions: readonly Subscription[],
  defaultCurrency: CurrencyCode,
): Subscription[] {
  const recurring = subscriptions.filter(({ cycle }) => isRecurringCycle(cycle));
  const oneTime = subscriptions.filter(({ cycle }) => !isRecurringCycle(cycle));
  return [
    ...sortWithinCurrencies(recurring, getCostWeight, defaultCurrency),
    ...sortWithinCurrencies(oneTime, ({ priceMinor }) => priceMinor, defaultCurrency),
  ];
}

/**
 * Canceled records come last in every sort. They have no next date, so that sort shows the most
 * recently canceled first.
 */
export function sortSubscriptions(
  subscriptions: readonly Subscription[],
  sort: ListSort,
  { defaultCurrency, compareNames }: SortOptions,
): Subscription[] {
  const current = subscriptions.filter(({ status }) => status !== 'canceled');
  const canceled = subscriptions.filter(({ status }) => status === 'canceled');

  switch (sort) {
    case 'nextDate':
      return [
        ...sortByKey(current, getKeyDate),
        ...sortByKey(canceled, ({ canceledAt }) => canceledAt ?? '').reverse(),
      ];
    case 'name':
      return [current, canceled].flatMap((group) =>
        sortByKey(group, ({ name }) => name, compareNames),
      );
    case 'monthlyCost':
      return [current, canceled].flatMap((group) => sortByMonthlyCost(group, defaultCurrency));
  }
}
