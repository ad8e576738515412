import { compareCurrencies, type CurrencyCode } from '../currency';
import { groupBy } from '../group-by';
import type { BillingEvent } from './billing-events';

interface ChargeTotal {
  currency: CurrencyCode;
  totalMinor: number;
}

/** Sums the full price of each event in `charges`, which all share one currency. */
export function sumCharges(charges: readonly BillingEvent[]): number {
  return charges.reduce((totalMinor, { price }) => totalMinor + price.priceMinor, 0);
}

export function filterCharges(
  events: readonly BillingEvent[],
  currency: CurrencyCode,
): BillingEvent[] {
  return events.filter(({ isCharge, price }) => isCharge && price.currency === currency);
}

/** One total for each currency that `events` charge, `defaultCurrency` first. */
export function calculateChargeTotals(
  events: readonly BillingEvent[],
  defaultCurrency: CurrencyCode,
): ChargeTotal[] {
  const charges = events.filter(({ isCharge }) => isCharge);
  return Array.from(
    groupBy(charges, ({ price }) => price.currency),
    ([currency, group]) => ({ currency, totalMinor: sumCharges(group) }),
  ).sort((left, right) => compareCurrencies(left.currency, right.currency, defaultCurrency));
}

export function hasSharedCharge(events: readonly BillingEvent[]): boolean {
  return events.some(({ isCharge, subscription }) => isCharge && subscription.shareCount > 1);
}
