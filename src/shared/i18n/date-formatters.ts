import type { IsoDate, TimeOfDay } from '@/domain/iso-date';

import type { DeviceLocale } from './device-locale';
import { createLazyGetter } from './lazy-getter';

type NameWidth = 'long' | 'short' | 'narrow';

/** The examples are for en-GB; the order and punctuation follow the device's region. */
export interface DateFormatters {
  /** "22 Jan 2027" */
  formatDate: (date: IsoDate) => string;
  /** "16 Jan", with the year when it differs from that of `today`. */
  formatShortDate: (date: IsoDate, today: IsoDate) => string;
  /** "Saturday 16 January", with the year when it differs from that of `today`. */
  formatLongDate: (date: IsoDate, today: IsoDate) => string;
  /** "Tue 19 Jan", with the year when it differs from that of `today`. */
  formatWeekdayDate: (date: IsoDate, today: IsoDate) => string;
  /** "January 2027", capitalized in every language, as it serves as a heading. */
  formatMonthYear: (date: IsoDate) => string;
  /** "January", "Jan" or "J" */
  formatMonth: (date: IsoDate, width: NameWidth) => string;
  /** Seven names, starting with Sunday. */
  getWeekdayNames: (width: NameWidth) => string[];
  /** "09:00" or "9:00 am" */
  formatTime: (time: TimeOfDay) => string;
}

const SUNDAY_TO_SATURDAY = [1, 2, 3, 4, 5, 6, 7].map((day) => `2023-01-0${day}`);

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function createDateFormatters(
  localeTag: string,
  { uses24HourClock }: DeviceLocale,
): DateFormatters {
  /** Parses and formats in UTC, so that the device's zone cannot shift a date or time. */
  function createFormatter(
    options: Intl.DateTimeFormatOptions,
  ): (date: IsoDate, time?: TimeOfDay) => string {
    const getFormat = createLazyGetter(
      () =>
        new Intl.DateTimeFormat(localeTag, { ...options, calendar: 'gregory', timeZone: 'UTC' }),
    );
    return (date, time = '12:00') => getFormat().format(new Date(`${date}T${time}:00Z`));
  }

  function createOptionalYearFormatter(
    options: Intl.DateTimeFormatOptions,
  ): (date: IsoDate, today: IsoDate) => string {
    const formatWithoutYear = createFormatter(options);
    const formatWithYear = createFormatter({ ...options, year: 'numeric' });
    return (date, today) =>
      date.slice(0, 4) === today.slice(0, 4) ? formatWithoutYear(date) : formatWithYear(date);
  }

  function createNameFormatter(
    field: 'month' | 'weekday',
  ): (date: IsoDate, width: NameWidth) => string {
    const formattersByWidth = {
      long: createFormatter({ [field]: 'long' }),
      short: createFormatter({ [field]: 'short' }),
      narrow: createFormatter({ [field]: 'narrow' }),
    };
    return (date, width) => formattersByWidth[width](date);
  }

  const formatDate = createFormatter({ day: 'numeric', month: 'short', year: 'numeric' });
  const formatMonthYear = createFormatter({ month: 'long', year: 'numeric' });
  const formatWeekday = createNameFormatter('weekday');
  const format12HourTime = createFormatter({
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: 'h12',
  });

  return {
    formatDate: (date) => formatDate(date),
    formatShortDate: createOptionalYearFormatter({ day: 'numeric', month: 'short' }),
    formatLongDate: createOptionalYearFormatter({ weekday: 'long', day: 'numeric', month: 'long' }),
    formatWeekdayDate: createOptionalYearFormatter({
      weekday: 'short',
      day: 'numeric',
      month: 'short',
    }),
    formatMonthYear: (date) => capitalizeText(formatMonthYear(date)),
    formatMonth: createNameFormatter('month'),
    getWeekdayNames: (width) => SUNDAY_TO_SATURDAY.map((date) => formatWeekday(date, width)),
    formatTime: (time) => (uses24HourClock ? time : format12HourTime('2023-01-01', time)),
  };
}
