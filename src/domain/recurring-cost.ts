import { isRecurringCycle, MONTH_COUNTS, type BillingCycle } from './billing-cycle';
import { addFractions, roundHalfEven, type Fraction } from './fraction';

export interface CostTerms {
  priceMinor: number;
  cycle: BillingCycle;
  /** Number of people who split the price. Defaults to 1. */
  shareCount?: number;
}

export interface RecurringCost {
  monthlyMinor: number;
  yearlyMinor: number;
}

/** A cycle bills `billingCount` times in `yearCount` years. */
interface BillingRate {
  billingCount: number;
  yearCount: number;
}

function getBillingRate(cycle: BillingCycle): BillingRate {
  switch (cycle.kind) {
    case 'oneTime':
      return { billingCount: 0, yearCount: 1 };
    case 'weekly':
      return { billingCount: 52, yearCount: 1 };
    case 'customDays':
      return { billingCount: 365, yearCount: cycle.dayCount };
    case 'customMonths':
      return { billingCount: 12, yearCount: cycle.monthCount };
    default:
      return { billingCount: 12 / MONTH_COUNTS[cycle.kind], yearCount: 1 };
  }
}

export function hasRecurringCost({ priceMinor, cycle }: CostTerms): boolean {
  return priceMinor > 0 && isRecurringCycle(cycle);
}

export function countYearlyBillings(cycle: BillingCycle): number {
  const { billingCount, yearCount } = getBillingRate(cycle);
  return billingCount / yearCount;
}

/** Sums exact fractions and rounds each result once. All subscriptions share one currency. */
export function calculateRecurringCost(subscriptions: readonly CostTerms[]): RecurringCost {
  const numeratorsByDenominator = new Map<number, bigint>();
  for (const { priceMinor, cycle, shareCount = 1 } of subscriptions) {
    const { billingCount, yearCount } = getBillingRate(cycle);
    const denominator = yearCount * shareCount;
    const numerator = numeratorsByDenominator.get(denominator) ?? 0n;
    numeratorsByDenominator.set(denominator, numerator + BigInt(priceMinor * billingCount));
  }

  let yearlyCost: Fraction = { numerator: 0n, denominator: 1n };
  for (const [denominator, numerator] of numeratorsByDenominator) {
    yearlyCost = addFractions(yearlyCost, { numerator, denominator: BigInt(denominator) });
  }
  return {
    monthlyMinor: roundHalfEven(yearlyCost.numerator, yearlyCost.denominator * 12n),
    yearlyMinor: roundHalfEven(yearlyCost.numerator, yearlyCost.denominator),
  };
}

/** The unrounded yearly cost, for ordering and ratios only. It is never shown as an amount. */
export function getCostWeight({ priceMinor, cycle, shareCount = 1 }: CostTerms): number {
  const { billingCount, yearCount } = getBillingRate(cycle);
  return (priceMinor * billingCount) / (yearCount * shareCount);
}
