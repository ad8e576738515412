import { isRecurringCycle } from '../billing-cycle';
import type { CurrencyCode } from '../currency';
import { isCountedInTotals } from '../currency-totals';
import { addDays, addMonths, type IsoDate } from '../iso-date';
import { getPriceOn } from '../price-history';
import {
  calculateRecurringCost,
  getCostWeight,
  hasRecurringCost,
  type CostTerms,
} from '../recurring-cost';
import type { PriceChange, PriceTerms, Subscription } from '../subscription';

export type InsightKind = 'priceRises' | 'savings';

export interface InsightItem {
  subscription: Subscription;
  /** The price before the rise; null for a saving. */
  previousPrice: PriceTerms | null;
  /** The user's share of the rise or the saving. */
  yearlyMinor: number;
}

export interface Insight {
  kind: InsightKind;
  currency: CurrencyCode;
  /** The exact sum of the items, rounded once. */
  yearlyMinor: number;
  /** Largest first. */
  items: InsightItem[];
}

type InsightSource = Omit<InsightItem, 'yearlyMinor'>;

/** The price in effect on `date`, or the oldest since then that compares with today's. */
function findBaselinePrice(
  priceHistory: readonly PriceChange[],
  date: IsoDate,
  today: IsoDate,
): PriceChange {
  let baseline = getPriceOn(priceHistory, today);
  while (baseline.effectiveFrom > date && baseline !== priceHistory[0]) {
    const earlierEntries = priceHistory.slice(0, priceHistory.indexOf(baseline));
    const previous = getPriceOn(earlierEntries, addDays(baseline.effectiveFrom, -1));
    if (previous.currency !== baseline.currency || !isRecurringCycle(previous.cycle)) break;
    baseline = previous;
  }
  return baseline;
}

function listPriceRises(subscriptions: readonly Subscription[], today: IsoDate): InsightSource[] {
  const yearAgo = addMonths(today, -12);
  return subscriptions.filter(isCountedInTotals).flatMap((subscription) => {
    const { priceHistory, priceMinor, cycle } = subscription;
    const previousPrice = findBaselinePrice(priceHistory, yearAgo, today);
    const hasRisen = getCostWeight({ priceMinor, cycle }) > getCostWeight(previousPrice);
    return hasRisen ? [{ subscription, previousPrice }] : [];
  });
}

export function isCountedInSavings(subscription: Subscription): boolean {
  return subscription.status === 'canceled' && hasRecurringCost(subscription);
}

function listSavings(subscriptions: readonly Subscription[]): InsightSource[] {
  return subscriptions
    .filter(isCountedInSavings)
    .map((subscription) => ({ subscription, previousPrice: null }));
}

/** The previous price enters as a negative term, so that the difference is rounded only once. */
function listCostTerms({ subscription, previousPrice }: InsightSource): CostTerms[] {
  if (!previousPrice) return [subscription];
  const { priceMinor, cycle } = previousPrice;
  return [subscription, { priceMinor: -priceMinor, cycle, shareCount: subscription.shareCount }];
}

/**
 * `priceRises` is the net rise of each record's yearly cost over the last 12 months. `savings` is
 * the yearly cost of each canceled record.
 */
export function calculateInsight(
  kind: InsightKind,
  subscriptions: readonly Subscription[],
  currency: CurrencyCode,
  today: IsoDate,
): Insight {
  const records = subscriptions.filter((subscription) => subscription.currency === currency);
  const sources = kind === 'priceRises' ? listPriceRises(records, today) : listSavings(records);
  const items = sources
    .map((source) => ({
      ...source,
      yearlyMinor: calculateRecurringCost(listCostTerms(source)).yearlyMinor,
    }))
    .sort((left, right) => right.yearlyMinor - left.yearlyMinor);
  const { yearlyMinor } = calculateRecurringCost(sources.flatMap(listCostTerms));
  return { kind, currency, yearlyMinor, items };
}
