import { isRecurringCycle, isSameCycle } from './billing-cycle';
import type { IsoDate } from './iso-date';
import { getPriceOn } from './price-history';
import { calculateRecurringCost, getCostWeight } from './recurring-cost';
import type { PriceChange } from './subscription';

export interface PriceEntry extends PriceChange {
  phase: 'past' | 'current' | 'upcoming';
}

export interface PriceTrend {
  /** 0.4 for a rise of 40%; negative for a fall. */
  changeRatio: number;
  since: IsoDate;
}

export interface PricePoint {
  entry: PriceEntry;
  amountMinor: number;
  /** True when `amountMinor` is the monthly equivalent, because the series mixes cycles. */
  isMonthlyEquivalent: boolean;
  /** From 0 for the lowest cost of the series to 1 for the highest; 0.5 when all are equal. */
  level: number;
}

/** A smaller change would read as 0%. */
const MIN_TREND_RATIO = 0.005;

/** In `priceHistory` order, which differs from date order after a backdated entry. */
export function listPriceEntries(
  priceHistory: readonly PriceChange[],
  today: IsoDate,
): PriceEntry[] {
  const currentIndex = priceHistory.indexOf(getPriceOn(priceHistory, today));
  return priceHistory.map((entry, index) => {
    if (index === currentIndex) return { ...entry, phase: 'current' };
    return { ...entry, phase: index < currentIndex ? 'past' : 'upcoming' };
  });
}

function areComparable(left: PriceChange, right: PriceChange): boolean {
  return (
    left.currency === right.currency &&
    isRecurringCycle(left.cycle) === isRecurringCycle(right.cycle)
  );
}

function splitIntoSeries(entries: readonly PriceEntry[]): PriceEntry[][] {
  const seriesList: PriceEntry[][] = [];
  for (const entry of entries) {
    const series = seriesList.at(-1);
    if (series?.[0] && areComparable(series[0], entry)) series.push(entry);
    else seriesList.push([entry]);
  }
  return seriesList;
}

function getComparableCost(entry: PriceChange): number {
  return isRecurringCycle(entry.cycle) ? getCostWeight(entry) : entry.priceMinor;
}

/** The current cost against the first paid one that it can be compared with; null if unchanged. */
export function calculatePriceTrend(entries: readonly PriceEntry[]): PriceTrend | null {
  const series = splitIntoSeries(entries.filter(({ phase }) => phase !== 'upcoming')).at(-1);
  const first = series?.find(({ priceMinor }) => priceMinor > 0);
  const current = series?.at(-1);
  if (!first || !current) return null;
  const changeRatio = getComparableCost(current) / getComparableCost(first) - 1;
  if (Math.abs(changeRatio) < MIN_TREND_RATIO) return null;
  return { changeRatio, since: first.effectiveFrom };
}

/** One point per entry. Each series holds consecutive comparable prices and has its own scale. */
export function createPriceSeries(entries: readonly PriceEntry[]): PricePoint[][] {
  return splitIntoSeries(entries).map((series) => {
    const costs = series.map(getComparableCost);
    const minCost = Math.min(...costs);
    const costRange = Math.max(...costs) - minCost;
    return series.map((entry) => {
      const isMonthlyEquivalent = series.some(({ cycle }) => !isSameCycle(cycle, entry.cycle));
      return {
        entry,
        amountMinor: isMonthlyEquivalent
          ? calculateRecurringCost([entry]).monthlyMinor
          : entry.priceMinor,
        isMonthlyEquivalent,
        level: costRange === 0 ? 0.5 : (getComparableCost(entry) - minCost) / costRange,
      };
    });
  });
}
