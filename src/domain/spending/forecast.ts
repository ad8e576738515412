import { projectBillings } from '../billing-projection';
import type { CurrencyCode } from '../currency';
import { addDays, addMonths, getMonthIndex, type DateRange, type IsoDate } from '../iso-date';
import type { Subscription } from '../subscription';

export interface ForecastMonth {
  monthStart: IsoDate;
  totalMinor: number;
}

export interface Forecast {
  /** Twelve months, from the current one on. */
  months: ForecastMonth[];
  /** True when a shared record is counted, at its full price. */
  hasSharedCharge: boolean;
}

const MONTH_COUNT = 12;

export function getForecastRange(today: IsoDate): DateRange {
  return { start: addMonths(today, 0, 1), end: addMonths(today, MONTH_COUNT - 1, 31) };
}

function createEmptyForecast(today: IsoDate): Forecast {
  const months = Array.from({ length: MONTH_COUNT }, (_, index) => ({
    monthStart: addMonths(today, index, 1),
    totalMinor: 0,
  }));
  return { months, hasSharedCharge: false };
}

/** What is charged in each month, for every currency that has a charge in the forecast's range. */
export function calculateForecasts(
  subscriptions: readonly Subscription[],
  today: IsoDate,
): Map<CurrencyCode, Forecast> {
  const { start, end } = getForecastRange(today);
  const firstMonthIndex = getMonthIndex(start);
  const forecasts = new Map<CurrencyCode, Forecast>();
  // The range holds at most 366 dates, so each is parsed once and not once per billing.
  const monthOffsetsByDate = new Map<IsoDate, number>();
  for (let date = start; date <= end; date = addDays(date, 1)) {
    monthOffsetsByDate.set(date, getMonthIndex(date) - firstMonthIndex);
  }

  for (const subscription of subscriptions) {
    for (const { date, price, isExpiry } of projectBillings(subscription, end, today)) {
      const monthOffset = monthOffsetsByDate.get(date);
      if (monthOffset === undefined || isExpiry || price.priceMinor === 0) continue;
      let forecast = forecasts.get(price.currency);
      if (!forecast) {
        forecast = createEmptyForecast(today);
        forecasts.set(price.currency, forecast);
      }
      const month = forecast.months[monthOffset] as ForecastMonth;
      month.totalMinor += price.priceMinor;
      forecast.hasSharedCharge ||= subscription.shareCount > 1;
    }
  }
  return forecasts;
}

/** The earliest of the months with the highest total. */
export function findHighestMonth({ months }: Forecast): ForecastMonth {
  return months.reduce((highest, month) =>
    month.totalMinor > highest.totalMinor ? month : highest,
  );
}
