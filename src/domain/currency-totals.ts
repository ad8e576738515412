import { compareCurrencies, type CurrencyCode } from './currency';
import { groupBy } from './group-by';
import { calculateRecurringCost, hasRecurringCost, type RecurringCost } from './recurring-cost';
import type { Subscription } from './subscription';

export interface CurrencyTotal extends RecurringCost {
  currency: CurrencyCode;
  /** The part of `monthlyMinor` that starts after trials end. */
  trialMonthlyMinor: number;
}

export function isCountedInTotals(subscription: Subscription): boolean {
  return subscription.status !== 'canceled' && hasRecurringCost(subscription);
}

/** One total for each currency that has a counted record, `defaultCurrency` first. */
export function calculateCurrencyTotals(
  subscriptions: readonly Subscription[],
  defaultCurrency: CurrencyCode,
): CurrencyTotal[] {
  const groups = groupBy(subscriptions.filter(isCountedInTotals), ({ currency }) => currency);
  return Array.from(groups, ([currency, group]) => {
    const trials = group.filter(({ status }) => status === 'trial');
    return {
      currency,
      ...calculateRecurringCost(group),
      trialMonthlyMinor: calculateRecurringCost(trials).monthlyMinor,
    };
  }).sort((left, right) => compareCurrencies(left.currency, right.currency, defaultCurrency));
}
