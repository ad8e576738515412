import type { DeviceLocale } from '@/shared/i18n/device-locale';

/** A device set to British English, unless `overrides` says otherwise. */
export function buildDeviceLocale(overrides: Partial<DeviceLocale> = {}): DeviceLocale {
  return {
    languageTags: ['en-GB'],
    regionCode: 'GB',
    currencyCode: 'GBP',
    decimalSeparator: '.',
    groupingSeparator: ',',
    uses24HourClock: true,
    firstWeekday: 1,
    ...overrides,
  };
}
