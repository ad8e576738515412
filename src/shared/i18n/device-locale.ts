import {
  getCalendars,
  getLocales,
  useCalendars,
  useLocales,
  Weekday,
  type Calendar,
  type Locale,
} from 'expo-localization';
import { useMemo } from 'react';

export interface DeviceLocale {
  /** BCP 47 tags in the user's order of preference. */
  languageTags: string[];
  regionCode: string | null;
  currencyCode: string | null;
  decimalSeparator: string;
  groupingSeparator: string;
  uses24HourClock: boolean;
  /** 0 is Sunday and 6 is Saturday, as in `Date#getDay`. */
  firstWeekday: number;
}

type Separators = Pick<DeviceLocale, 'decimalSeparator' | 'groupingSeparator'>;

/** Amounts are written in Latin digits, so the separators of other scripts do not apply. */
function getSeparators({ decimalSeparator, digitGroupingSeparator }: Locale): Separators {
  if (decimalSeparator !== '.' && decimalSeparator !== ',') {
    return { decimalSeparator: '.', groupingSeparator: ',' };
  }
  const defaultGroupingSeparator = decimalSeparator === '.' ? ',' : '.';
  return {
    decimalSeparator,
    groupingSeparator: digitGroupingSeparator ?? defaultGroupingSeparator,
  };
}

function has24HourDefault(languageTag: string): boolean {
  return !new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions().hour12;
}

function createDeviceLocale(locales: [Locale, ...Locale[]], calendar: Calendar): DeviceLocale {
  const [primaryLocale] = locales;
  return {
    languageTags: locales.map((locale) => locale.languageTag),
    regionCode: primaryLocale.regionCode,
    currencyCode: primaryLocale.currencyCode,
    ...getSeparators(primaryLocale),
    uses24HourClock: calendar.uses24hourClock ?? has24HourDefault(primaryLocale.languageTag),
    firstWeekday: (calendar.firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
  };
}

export function getDeviceLocale(): DeviceLocale {
  return createDeviceLocale(getLocales(), getCalendars()[0]);
}

/** Keeps its identity until the system's language, region or calendar settings change. */
export function useDeviceLocale(): DeviceLocale {
  const locales = useLocales();
  const [calendar] = useCalendars();
  return useMemo(() => createDeviceLocale(locales, calendar), [locales, calendar]);
}
