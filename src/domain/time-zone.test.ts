import fc from 'fast-check';

import { addDays, countDaysBetween } from './iso-date';
import { getZonedDate, getZonedDateTime, getZonedInstant } from './time-zone';

const TIME_ZONES = [
  'UTC',
  'Europe/Berlin',
  'America/New_York',
  'America/Santiago',
  'Asia/Kolkata',
  'Australia/Lord_Howe',
  'Pacific/Auckland',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

describe('getZonedInstant', () => {
  it('resolves 09:00 on the 14th in Auckland to the 13th in UTC', () => {
    expect(getZonedInstant('2027-01-14', '09:00', 'Pacific/Auckland').toISOString()).toBe(
      '2027-01-13T20:00:00.000Z',
    );
  });

  it.each([
    ['Europe/Berlin', '2027-03-28', '02:30', '03:30'],
    ['America/New_York', '2027-03-14', '02:30', '03:30'],
    ['Australia/Lord_Howe', '2027-10-03', '02:15', '02:45'],
  ])('moves a skipped time forward by the gap in %s', (timeZone, date, time, expectedTime) => {
    const instant = getZonedInstant(date, time, timeZone);

    expect(getZonedDateTime(instant, timeZone)).toEqual({ date, time: expectedTime });
  });

  it.each([
    ['Europe/Berlin', '2027-10-31', '02:30', '2027-10-31T00:30:00.000Z'],
    ['America/New_York', '2027-11-07', '01:30', '2027-11-07T05:30:00.000Z'],
  ])('uses the first of a repeated time in %s', (timeZone, date, time, expectedInstant) => {
    expect(getZonedInstant(date, time, timeZone).toISOString()).toBe(expectedInstant);
  });

  it('reads back as the same wall-clock time on every day of a year', () => {
    fc.assert(
      fc.property(fc.constantFrom(...TIME_ZONES), fc.nat(365), (timeZone, dayCount) => {
        const date = addDays('2027-01-01', dayCount);
        const instant = getZonedInstant(date, '09:00', timeZone);
        expect(getZonedDateTime(instant, timeZone)).toEqual({ date, time: '09:00' });
      }),
      { numRuns: 1000 },
    );
  });
});

describe('getZonedDate', () => {
  it('makes 21 July tomorrow at 23:00 on 20 July', () => {
    const today = getZonedDate(new Date('2027-07-21T03:00:00Z'), 'America/New_York');

    expect(countDaysBetween(today, '2027-07-21')).toBe(1);
  });

  it.each(TIME_ZONES)('counts 4 days from 21 to 25 October 2020 in %s', (timeZone) => {
    const today = getZonedDate(getZonedInstant('2020-10-21', '00:00', timeZone), timeZone);

    expect(countDaysBetween(today, '2020-10-25')).toBe(4);
  });
});

it('keeps the date when the formatter reports the first hour of the day as 24', () => {
  const formatToParts = jest.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts');
  formatToParts.mockReturnValueOnce([
    { type: 'year', value: '2027' },
    { type: 'month', value: '1' },
    { type: 'day', value: '11' },
    { type: 'hour', value: '24' },
    { type: 'minute', value: '30' },
  ]);

  const dateTime = getZonedDateTime(new Date('2027-01-11T00:30:00Z'), 'UTC');
  formatToParts.mockRestore();

  expect(dateTime).toEqual({ date: '2027-01-11', time: '00:30' });
});
