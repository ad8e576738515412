import { getCalendars, getLocales, Weekday, type Calendar, type Locale } from 'expo-localization';

import { getDeviceLocale } from './device-locale';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: jest.fn(),
  getCalendars: jest.fn(),
}));

function mockSystemSettings(locale: Partial<Locale>, calendar: Partial<Calendar> = {}): void {
  jest.mocked(getLocales).mockReturnValue([{ languageTag: 'en-US', ...locale } as Locale]);
  jest.mocked(getCalendars).mockReturnValue([calendar as Calendar]);
}

it('numbers the first weekday from 0 for Sunday', () => {
  mockSystemSettings({}, { firstWeekday: Weekday.SUNDAY });

  expect(getDeviceLocale().firstWeekday).toBe(0);
});

it("prefers the system's clock setting to the locale's default", () => {
  mockSystemSettings({ languageTag: 'en-US' }, { uses24hourClock: true });

  expect(getDeviceLocale().uses24HourClock).toBe(true);
});

it.each([
  ['en-US', false],
  ['de-DE', true],
])('derives an unreported clock setting from %s', (languageTag, expected) => {
  mockSystemSettings({ languageTag }, { uses24hourClock: null });

  expect(getDeviceLocale().uses24HourClock).toBe(expected);
});

it('derives an unreported grouping separator from the decimal separator', () => {
  mockSystemSettings({ decimalSeparator: ',', digitGroupingSeparator: null });

  expect(getDeviceLocale().groupingSeparator).toBe('.');
});

it('replaces the separators of a non-Latin script', () => {
  mockSystemSettings({ decimalSeparator: '٫', digitGroupingSeparator: '٬' });

  expect(getDeviceLocale()).toMatchObject({ decimalSeparator: '.', groupingSeparator: ',' });
});
