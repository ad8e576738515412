import fc from 'fast-check';

import { addDays, addMonths, countDaysBetween, getMonthRange, isIsoDate } from './iso-date';

describe('isIsoDate', () => {
  it.each(['2027-01-31', '2028-02-29'])('accepts %s', (text) => {
    expect(isIsoDate(text)).toBe(true);
  });

  it.each(['2027-02-29', '2027-13-01', '2027-04-31', '2027-1-1', '0027-01-01', ''])(
    'rejects "%s"',
    (text) => {
      expect(isIsoDate(text)).toBe(false);
    },
  );
});

describe('addDays', () => {
  it('agrees with UTC arithmetic', () => {
    fc.assert(
      fc.property(fc.integer({ min: -4000, max: 4000 }), (dayCount) => {
        const expected = new Date(Date.UTC(2027, 0, 11 + dayCount)).toISOString().slice(0, 10);
        expect(addDays('2027-01-11', dayCount)).toBe(expected);
      }),
    );
  });
});

describe('addMonths', () => {
  it('clamps to the end of a shorter month', () => {
    expect(addMonths('2027-12-31', -3)).toBe('2027-09-30');
  });
});

describe('getMonthRange', () => {
  it('spans a leap February', () => {
    expect(getMonthRange('2028-02-10')).toEqual({ start: '2028-02-01', end: '2028-02-29' });
  });
});

describe('countDaysBetween', () => {
  it('counts 4 days from 21 to 25 October 2020', () => {
    expect(countDaysBetween('2020-10-21', '2020-10-25')).toBe(4);
  });

  it('inverts addDays', () => {
    fc.assert(
      fc.property(fc.integer({ min: -4000, max: 4000 }), (dayCount) => {
        expect(countDaysBetween('2027-01-11', addDays('2027-01-11', dayCount))).toBe(dayCount);
      }),
    );
  });
});
