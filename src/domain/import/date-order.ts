import { addMonths, type IsoDate } from '@/domain/iso-date';

import type { DateCell } from './date-parser';
import type { DateOrder } from './import-types';

const YEAR_LAST_ORDERS: readonly DateOrder[] = ['dayFirst', 'monthFirst'];
const PLAUSIBLE_MONTH_COUNT = 48;

/**
 * The orders that fit every numeric date of a file. When its dates contradict each other, both
 * common orders remain.
 */
export function inferDateOrders(cells: readonly DateCell[], today: IsoDate): readonly DateOrder[] {
  const readings = cells.flatMap((cell) => (cell.kind === 'numeric' ? [cell.datesByOrder] : []));
  const fittingOrders = YEAR_LAST_ORDERS.filter((order) => readings.every((dates) => dates[order]));
  const orders = fittingOrders.length > 0 ? fittingOrders : YEAR_LAST_ORDERS;

  const earliest = addMonths(today, -PLAUSIBLE_MONTH_COUNT);
  const latest = addMonths(today, PLAUSIBLE_MONTH_COUNT);
  const isPlausible = (order: DateOrder): boolean =>
    readings.every(({ [order]: date }) => date !== undefined && date >= earliest && date <= latest);
  // Most two-digit dates also fit year-first, so it counts only when it explains the years better.
  return isPlausible('yearFirst') && !orders.some(isPlausible) ? [...orders, 'yearFirst'] : orders;
}
