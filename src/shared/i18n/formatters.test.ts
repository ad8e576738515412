import { buildDeviceLocale } from '@test/builders/device-locale';

import { createFormatters } from './formatters';

const TODAY = '2027-01-11';
const britishFormatters = createFormatters('en', buildDeviceLocale());
const americanFormatters = createFormatters(
  'en',
  buildDeviceLocale({ regionCode: 'US', uses24HourClock: false }),
);

describe('dates', () => {
  it("follows the region's order", () => {
    expect(britishFormatters.formatDate('2027-01-22')).toBe('22 Jan 2027');
    expect(americanFormatters.formatDate('2027-01-22')).toBe('Jan 22, 2027');
  });

  it("uses the language's words in another region", () => {
    const germanFormatters = createFormatters('de', buildDeviceLocale({ regionCode: 'US' }));

    expect(germanFormatters.formatMonthYear('2027-03-01')).toBe('März 2027');
  });

  it('capitalizes a month heading in a language with lower-case months', () => {
    const frenchFormatters = createFormatters('fr', buildDeviceLocale());

    expect(frenchFormatters.formatMonthYear('2027-03-01')).toBe('Mars 2027');
  });

  it('uses the Gregorian year in a region with another calendar', () => {
    const formatters = createFormatters('en', buildDeviceLocale({ regionCode: 'TH' }));

    expect(formatters.formatMonthYear('2027-03-01')).toBe('March 2027');
  });

  it('formats a date for a device without a region', () => {
    const formatters = createFormatters('fr', buildDeviceLocale({ regionCode: null }));

    expect(formatters.formatDate('2027-03-01')).toBe('1 mars 2027');
  });

  it('omits the current year', () => {
    expect(americanFormatters.formatShortDate('2027-01-16', TODAY)).toBe('Jan 16');
    expect(americanFormatters.formatLongDate('2027-01-16', TODAY)).toBe('Saturday, January 16');
    expect(americanFormatters.formatWeekdayDate('2027-01-19', TODAY)).toBe('Tue, Jan 19');
  });

  it('includes any other year', () => {
    expect(americanFormatters.formatShortDate('2028-01-01', TODAY)).toBe('Jan 1, 2028');
    expect(americanFormatters.formatLongDate('2026-12-31', TODAY)).toBe(
      'Thursday, December 31, 2026',
    );
    expect(americanFormatters.formatWeekdayDate('2028-01-01', TODAY)).toBe('Sat, Jan 1, 2028');
  });

  it.each([
    ['long', 'January'],
    ['short', 'Jan'],
    ['narrow', 'J'],
  ] as const)('writes the %s month name', (width, expected) => {
    expect(britishFormatters.formatMonth('2027-01-31', width)).toBe(expected);
  });

  it('lists weekday names from Sunday', () => {
    expect(britishFormatters.getWeekdayNames('short').join(' ')).toBe(
      'Sun Mon Tue Wed Thu Fri Sat',
    );
  });
});

describe('formatTime', () => {
  it('keeps a 24-hour time', () => {
    expect(britishFormatters.formatTime('09:00')).toBe('09:00');
  });

  it.each([
    ['00:05', /^12:05\sAM$/],
    ['12:30', /^12:30\sPM$/],
    ['21:00', /^9:00\sPM$/],
  ])('converts %s for a 12-hour clock', (time, expectedPattern) => {
    expect(americanFormatters.formatTime(time)).toMatch(expectedPattern);
  });
});

describe('compareNames', () => {
  it("sorts by the language's collation", () => {
    const names = ['Zoo', 'École', 'baguette', 'Alpha'];

    expect(names.sort(britishFormatters.compareNames)).toEqual([
      'Alpha',
      'baguette',
      'École',
      'Zoo',
    ]);
  });

  it('sorts numbers by value', () => {
    expect(['Line 10', 'Line 2'].sort(britishFormatters.compareNames)).toEqual([
      'Line 2',
      'Line 10',
    ]);
  });
});

it('constructs one Intl object for repeated calls of a formatter', () => {
  const constructorSpy = jest.spyOn(Intl, 'DateTimeFormat');
  const formatters = createFormatters('en', buildDeviceLocale());

  formatters.formatDate('2027-01-01');
  formatters.formatDate('2027-01-02');

  expect(constructorSpy).toHaveBeenCalledTimes(1);
  constructorSpy.mockRestore();
});
