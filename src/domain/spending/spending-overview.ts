import { compareCurrencies, type CurrencyCode } from '../currency';
import { calculateCurrencyTotals, type CurrencyTotal } from '../currency-totals';
import type { IsoDate } from '../iso-date';
import type { Subscription } from '../subscription';
import { calculateForecasts, type Forecast } from './forecast';
import { isCountedInSavings } from './insights';

export interface SpendingOverview {
  totals: CurrencyTotal[];
  forecasts: Map<CurrencyCode, Forecast>;
  /** Every currency with a total, a forecast or a saving. Those with a total come first. */
  currencies: CurrencyCode[];
  /** False when nothing is counted today and nothing is charged in the next 12 months. */
  hasCosts: boolean;
}

export function calculateSpendingOverview(
  subscriptions: readonly Subscription[],
  defaultCurrency: CurrencyCode,
  today: IsoDate,
): SpendingOverview {
  const totals = calculateCurrencyTotals(subscriptions, defaultCurrency);
  const forecasts = calculateForecasts(subscriptions, today);
  const savingCurrencies = subscriptions.filter(isCountedInSavings).map(({ currency }) => currency);
  const otherCurrencies = [...new Set([...forecasts.keys(), ...savingCurrencies])].sort(
    (left, right) => compareCurrencies(left, right, defaultCurrency),
  );
  return {
    totals,
    forecasts,
    currencies: [...new Set([...totals.map(({ currency }) => currency), ...otherCurrencies])],
    hasCosts: totals.length > 0 || forecasts.size > 0,
  };
}
