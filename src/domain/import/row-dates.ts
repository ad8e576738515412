import { addBillingCycle, isRecurringCycle, type BillingCycle } from '@/domain/billing-cycle';
import { addDays, addMonths, getDayOfMonth, type IsoDate } from '@/domain/iso-date';
import { countYearlyBillings } from '@/domain/recurring-cost';

import type { ImportField } from './column-roles';
import { isCycleInRange } from './cycle-parser';
import { parseDateCell } from './date-parser';
import type { DateOrder } from './import-types';
import type { RowContext } from './row-context';
import { getCellText, RowError, type SourceRow } from './source';
import { isPlaceholder } from './vocabulary';

/** An unreadable date rejects the row only where a reminder depends on it. */
const REQUIRED_DATE_FIELDS: readonly ImportField[] = ['nextRenewal', 'trialEnd', 'cancelDeadline'];

/** Which occurrence, relative to today, a date without a year stands for. */
type Occurrence = 'next' | 'nearest' | 'previous';

function getOccurrenceMinDate(occurrence: Occurrence, today: IsoDate): IsoDate {
  if (occurrence === 'next') return today;
  return addDays(addMonths(today, occurrence === 'nearest' ? -6 : -12), 1);
}

/** On a monthly plan, a renewal on "5 Jan" is a few days overdue and not 11 months away. */
function getRenewalOccurrence(cycle: BillingCycle): Occurrence {
  return countYearlyBillings(cycle) > 2 ? 'nearest' : 'next';
}

/** The first billing on or after `minDate` of a plan that also bills on `knownDate`. */
export function findBillingDate(
  knownDate: IsoDate,
  cycle: BillingCycle,
  minDate: IsoDate,
): IsoDate {
  if (!isRecurringCycle(cycle) || !isCycleInRange(cycle)) return knownDate;
  const anchorDay = getDayOfMonth(knownDate);
  let date = knownDate;
  while (date < minDate) date = addBillingCycle(date, cycle, anchorDay);
  return date;
}

function resolveOrder(
  datesByOrder: Partial<Record<DateOrder, IsoDate>>,
  example: string,
  context: RowContext,
): IsoDate | null {
  const readings = context.dateOrders.flatMap((order) => {
    const date = datesByOrder[order];
    return date ? [{ order, date }] : [];
  });
  const [first] = readings;
  if (readings.every(({ date }) => date === first?.date)) return first?.date ?? null;
  context.questions.push({ kind: 'dateOrder', readings, example });
  const answer = context.answers?.dateOrder;
  return (answer && datesByOrder[answer]) ?? null;
}

/** Null for an empty cell, for text that names no day, and while the date order is unanswered. */
export function readDate(
  row: SourceRow,
  field: ImportField,
  occurrence: Occurrence,
  context: RowContext,
): IsoDate | null {
  const cell = row.cells[field];
  if (!cell || isPlaceholder(cell.text)) return null;
  const dateCell = parseDateCell(cell.text, getOccurrenceMinDate(occurrence, context.today));
  if (dateCell.kind === 'date') return dateCell.date;
  if (dateCell.kind === 'numeric') return resolveOrder(dateCell.datesByOrder, cell.text, context);
  if (dateCell.kind === 'invalid' && REQUIRED_DATE_FIELDS.includes(field)) {
    throw new RowError('dateInvalid', cell.text);
  }
  context.unusedCells.push(cell);
  return null;
}

interface Renewal {
  nextRenewal: IsoDate | null;
  /** The day of the month that the file's other dates suggest. */
  anchorDay: number | null;
  startDate: IsoDate | null;
}

/** A file without a renewal column gets the date from its last or first payment. */
export function readRenewal(row: SourceRow, cycle: BillingCycle, context: RowContext): Renewal {
  const { today } = context;
  const startDate = readDate(row, 'startDate', 'previous', context);
  const lastPayment = readDate(row, 'lastPayment', 'previous', context);
  if (lastPayment && row.cells.lastPayment) context.unusedCells.push(row.cells.lastPayment);
  const knownDate = lastPayment ?? startDate;
  const anchorDay = knownDate === null ? null : getDayOfMonth(knownDate);

  if (!row.cells.nextRenewal) {
    // The day of a one-time purchase does not say when it expires.
    const isPredictable = knownDate !== null && isRecurringCycle(cycle);
    const minDate = lastPayment === today ? addDays(today, 1) : today;
    return {
      nextRenewal: isPredictable ? findBillingDate(knownDate, cycle, minDate) : null,
      anchorDay,
      startDate,
    };
  }
  const dateCell = parseDateCell(getCellText(row, 'nextRenewal'), today);
  if (dateCell.kind === 'dayOfMonth' && cycle.kind === 'monthly') {
    const monthOffset = addMonths(today, 0, dateCell.day) < today ? 1 : 0;
    return {
      nextRenewal: addMonths(today, monthOffset, dateCell.day),
      anchorDay: dateCell.day,
      startDate,
    };
  }
  const nextRenewal = readDate(row, 'nextRenewal', getRenewalOccurrence(cycle), context);
  return { nextRenewal, anchorDay, startDate };
}
