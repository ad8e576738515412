import type { Language } from '@/domain/language';

import { createDateFormatters, type DateFormatters } from './date-formatters';
import type { DeviceLocale } from './device-locale';
import { createLazyGetter } from './lazy-getter';
import { createNumberFormatters, type NumberFormatters } from './number-formatters';

export interface Formatters
  extends
    NumberFormatters,
    DateFormatters,
    Pick<DeviceLocale, 'decimalSeparator' | 'groupingSeparator' | 'firstWeekday'> {
  compareNames: (leftName: string, rightName: string) => number;
}

/**
 * Combines the words of `language` with the conventions of the device's region. Intl objects are
 * slow to construct on Hermes, so each is created on first use and then reused.
 */
export function createFormatters(language: Language, deviceLocale: DeviceLocale): Formatters {
  const { regionCode, decimalSeparator, groupingSeparator, firstWeekday } = deviceLocale;
  const localeTag = regionCode ? `${language}-${regionCode}` : language;
  const getCollator = createLazyGetter(() => new Intl.Collator(language, { numeric: true }));

  return {
    ...createNumberFormatters(localeTag, deviceLocale),
    ...createDateFormatters(localeTag, deviceLocale),
    compareNames: (leftName, rightName) => getCollator().compare(leftName, rightName),
    decimalSeparator,
    groupingSeparator,
    firstWeekday,
  };
}
