import type { CurrencyCode } from '../currency';
import { isCountedInTotals } from '../currency-totals';
import { groupBy } from '../group-by';
import { calculateRecurringCost, getCostWeight } from '../recurring-cost';
import type { Subscription } from '../subscription';
import { allocatePercentages } from './percentages';

export interface CategoryCost {
  categoryId: string | null;
  monthlyMinor: number;
  /** A whole number. The percentages of one breakdown add up to 100. */
  percent: number;
  /** The cost relative to that of the most costly category, from 0 to 1. */
  relativeCost: number;
}

export interface RecordCost {
  subscription: Subscription;
  monthlyMinor: number;
}

interface CostBreakdown {
  /** Most costly first. */
  categoryCosts: CategoryCost[];
  /** The ten most costly records, most costly first. */
  topCosts: RecordCost[];
}

const TOP_COST_COUNT = 10;

function calculateCategoryCosts(subscriptions: readonly Subscription[]): CategoryCost[] {
  const groups = Array.from(
    groupBy(subscriptions, ({ categoryId }) => categoryId),
    ([categoryId, records]) => ({
      categoryId,
      records,
      weight: records.reduce((sum, record) => sum + getCostWeight(record), 0),
    }),
  ).sort((left, right) => right.weight - left.weight);
  const percentages = allocatePercentages(groups.map(({ weight }) => weight));
  const highestWeight = groups[0]?.weight ?? 1;

  return groups.map(({ categoryId, records, weight }, index) => ({
    categoryId,
    monthlyMinor: calculateRecurringCost(records).monthlyMinor,
    percent: percentages[index] as number,
    relativeCost: weight / highestWeight,
  }));
}

function findTopCosts(subscriptions: readonly Subscription[]): RecordCost[] {
  return subscriptions
    .map((subscription) => ({ subscription, weight: getCostWeight(subscription) }))
    .sort((left, right) => right.weight - left.weight)
    .slice(0, TOP_COST_COUNT)
    .map(({ subscription }) => ({
      subscription,
      monthlyMinor: calculateRecurringCost([subscription]).monthlyMinor,
    }));
}

/** Splits the monthly total of `currency`: the same records, at the user's share of each price. */
export function calculateCostBreakdown(
  subscriptions: readonly Subscription[],
  currency: CurrencyCode,
): CostBreakdown {
  const countedRecords = subscriptions.filter(
    (subscription) => subscription.currency === currency && isCountedInTotals(subscription),
  );
  return {
    categoryCosts: calculateCategoryCosts(countedRecords),
    topCosts: findTopCosts(countedRecords),
  };
}
