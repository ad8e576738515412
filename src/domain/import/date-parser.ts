import { addDays, createIsoDate, isIsoDate, type IsoDate } from '@/domain/iso-date';
import { normalizeNumberText } from '@/domain/price-parser';

import type { DateOrder } from './import-types';
import { createPhraseMap, listPhraseKeys, splitWords } from './vocabulary';

export type DateCell =
  | { kind: 'date'; date: IsoDate }
  /** Digits such as 03/04/2027, with the date that each order makes of them. */
  | { kind: 'numeric'; datesByOrder: Partial<Record<DateOrder, IsoDate>> }
  | { kind: 'dayOfMonth'; day: number }
  /** Text that names no single day, such as "March 2027" or "soon". */
  | { kind: 'incomplete' }
  | { kind: 'invalid' };

const MONTHS_BY_WORD = createPhraseMap<number>([
  [1, 'jan, january, januar, jänner, ene, enero, janv, janvier, янв, январь, января'],
  [2, 'feb, february, februar, febrero, fév, févr, février, фев, февр, февраль, февраля'],
  [3, 'mar, march, märz, mrz, marzo, mars, мар, март, марта'],
  [4, 'apr, april, abr, abril, avr, avril, апр, апрель, апреля'],
  [5, 'may, mai, mayo, май, мая'],
  [6, 'jun, june, juni, junio, juin, июн, июнь, июня'],
  [7, 'jul, july, juli, julio, juil, juillet, июл, июль, июля'],
  [8, 'aug, august, ago, agosto, août, авг, август, августа'],
  [9, 'sep, sept, september, septiembre, septembre, сен, сент, сентябрь, сентября'],
  [10, 'oct, october, okt, oktober, octubre, octobre, окт, октябрь, октября'],
  [11, 'nov, november, noviembre, novembre, ноя, нояб, ноябрь, ноября'],
  [12, 'dec, december, dez, dezember, dic, diciembre, décembre, дек, декабрь, декабря'],
]);
const DAY_OF_MONTH_WORDS = new Set(
  listPhraseKeys('st, nd, rd, th, the, on, of, each, every, month, am, el, le, er, числа'),
);

const MAX_CELL_LENGTH = 80;
const TIME_SUFFIX = /(?:t|[\s,]+)\d{1,2}:\d{2}.*$/i;
/** Excel counts days from 30 December 1899. The five-digit serials here span 1982 to 2091. */
const SERIAL_PATTERN = /^([3-6]\d{4})(?:[.,]\d+)?$/;
const SERIAL_BASE = { serial: 46_023, date: '2026-01-01' };
const COMPACT_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;
const CENTURY_PIVOT = 70;

function expandYear(yearText: string): number {
  const year = Number(yearText);
  if (yearText.length !== 2) return year;
  return year + (year < CENTURY_PIVOT ? 2000 : 1900);
}

function buildDate(
  yearText: string | undefined,
  month: string | number,
  day: string,
  minDate: IsoDate,
): IsoDate | undefined {
  const minYear = Number(minDate.slice(0, 4));
  const years = yearText === undefined ? [minYear, minYear + 1] : [expandYear(yearText)];
  return years
    .map((year) => createIsoDate(year, Number(month), Number(day)))
    .find((date) => isIsoDate(date) && (yearText !== undefined || date >= minDate));
}

function createDateCell(date: IsoDate | undefined): DateCell {
  return date ? { kind: 'date', date } : { kind: 'invalid' };
}

function parseNamedMonth(
  text: string,
  month: number,
  numbers: string[],
  minDate: IsoDate,
): DateCell {
  const [first, second] = numbers;
  // Excel writes January 2027 as "Jan-27".
  const isMonthAndYear = second === undefined && (first?.length === 4 || /^\D+-\d\d$/.test(text));
  if (first === undefined || isMonthAndYear) return { kind: 'incomplete' };
  const [year, day] =
    second !== undefined && first.length === 4 ? [first, second] : [second, first];
  return createDateCell(buildDate(year, month, day, minDate));
}

function parseNumbers([first = '', second = '', third]: string[], minDate: IsoDate): DateCell {
  if (third === undefined && (first.length === 4 || second.length === 4)) {
    return { kind: 'incomplete' };
  }
  if (first.length === 4) return createDateCell(buildDate(first, second, third ?? '', minDate));
  const dayFirst = buildDate(third, second, first, minDate);
  const monthFirst = buildDate(third, first, second, minDate);
  if (!dayFirst && !monthFirst) return { kind: 'invalid' };
  const yearFirst = third?.length === 2 ? buildDate(first, second, third, minDate) : undefined;
  return { kind: 'numeric', datesByOrder: { dayFirst, monthFirst, yearFirst } };
}

/**
 * A date without a year is its first occurrence on or after `minDate`. The time and zone of a
 * timestamp are dropped, so that its date stays as written.
 */
export function parseDateCell(cellText: string, minDate: IsoDate): DateCell {
  if (isIsoDate(cellText)) return { kind: 'date', date: cellText };
  if (cellText.length > MAX_CELL_LENGTH) return { kind: 'invalid' };
  const text = normalizeNumberText(cellText).replace(TIME_SUFFIX, '');

  const serial = SERIAL_PATTERN.exec(text)?.[1];
  if (serial) return createDateCell(addDays(SERIAL_BASE.date, Number(serial) - SERIAL_BASE.serial));

  const words = COMPACT_PATTERN.exec(text)?.slice(1) ?? splitWords(text);
  const numbers = words.filter((word) => /^\d/.test(word));
  const letterWords = words.filter((word) => !/^\d/.test(word));
  if (numbers.length === 0) return { kind: 'incomplete' };
  if (numbers.length > 3) return { kind: 'invalid' };

  // The last match wins, because the Spanish and French "mar" is also a weekday.
  const month = letterWords.flatMap((word) => MONTHS_BY_WORD.get(word) ?? []).pop();
  if (month && numbers.length < 3) return parseNamedMonth(text, month, numbers, minDate);
  if (numbers.length === 3 || (numbers.length === 2 && letterWords.length === 0)) {
    return parseNumbers(numbers, minDate);
  }
  const day = Number(numbers[0]);
  const isDayOfMonth =
    numbers.length === 1 &&
    day >= 1 &&
    day <= 31 &&
    letterWords.every((word) => DAY_OF_MONTH_WORDS.has(word));
  return isDayOfMonth ? { kind: 'dayOfMonth', day } : { kind: 'invalid' };
}
