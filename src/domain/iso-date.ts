import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

/** A calendar date without a zone, `yyyy-mm-dd`. String order is chronological order. */
export type IsoDate = string;
/** A UTC instant as `Date#toISOString` writes it. String order is chronological order. */
export type IsoInstant = string;
/** A 24-hour wall-clock time, `HH:mm`. */
export type TimeOfDay = string;

export interface DateRange {
  /** Inclusive. */
  start: IsoDate;
  /** Inclusive. */
  end: IsoDate;
}

interface CalendarMonth {
  /** `yyyy-mm-` */
  prefix: string;
  dayCount: number;
}

export const MILLISECONDS_PER_DAY = 86_400_000;

const ISO_DATE_PATTERN = /^[1-9]\d{3}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
const calendarMonthsByIndex = new Map<number, CalendarMonth>();

function padTwoDigits(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
}

/** Cached because a projection visits the same few months once per record. */
function getCalendarMonth(monthIndex: number): CalendarMonth {
  let calendarMonth = calendarMonthsByIndex.get(monthIndex);
  if (!calendarMonth) {
    const year = Math.floor(monthIndex / 12);
    const monthOfYear = monthIndex % 12;
    calendarMonth = {
      prefix: `${year}-${padTwoDigits(monthOfYear + 1)}-`,
      dayCount: getDaysInMonth(new Date(year, monthOfYear, 15)),
    };
    calendarMonthsByIndex.set(monthIndex, calendarMonth);
  }
  return calendarMonth;
}

/** Number of months from January of year 0 to the month of `date`. */
export function getMonthIndex(date: IsoDate): number {
  return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;
}

export function getDayOfMonth(date: IsoDate): number {
  return Number(date.slice(8));
}

/** Joins the parts without validating them; `month` is 1-12. */
export function createIsoDate(year: number, month: number, day: number): IsoDate {
  return `${year}-${padTwoDigits(month)}-${padTwoDigits(day)}`;
}

export function isIsoDate(text: string): boolean {
  return (
    ISO_DATE_PATTERN.test(text) &&
    getDayOfMonth(text) <= getCalendarMonth(getMonthIndex(text)).dayCount
  );
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  let monthIndex = getMonthIndex(date);
  let day = getDayOfMonth(date) + dayCount;
  while (day < 1) {
    monthIndex -= 1;
    day += getCalendarMonth(monthIndex).dayCount;
  }
  let month = getCalendarMonth(monthIndex);
  while (day > month.dayCount) {
    day -= month.dayCount;
    monthIndex += 1;
    month = getCalendarMonth(monthIndex);
  }
  return month.prefix + padTwoDigits(day);
}

/** Returns `anchorDay` of the target month, clamped to that month's last day. */
export function addMonths(
  date: IsoDate,
  monthCount: number,
  anchorDay: number = getDayOfMonth(date),
): IsoDate {
  const month = getCalendarMonth(getMonthIndex(date) + monthCount);
  return month.prefix + padTwoDigits(Math.min(anchorDay, month.dayCount));
}

export function getMonthRange(date: IsoDate): DateRange {
  return { start: addMonths(date, 0, 1), end: addMonths(date, 0, 31) };
}

/** Negative when `end` is before `start`. In a loop over all records, compare strings instead. */
export function countDaysBetween(start: IsoDate, end: IsoDate): number {
  return differenceInCalendarDays(`${end}T12:00`, `${start}T12:00`);
}
