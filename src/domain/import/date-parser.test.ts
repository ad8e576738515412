import { TODAY } from '@test/builders/subscription-builder';

import { parseDateCell } from './date-parser';

describe('parseDateCell', () => {
  it.each([
    '2027/3/4',
    '20270304',
    '2027-03-04T23:30:00-08:00',
    'March 4th, 2027',
    'Thursday, 4 March 2027 9:00 PM',
    '04-Mar-27',
    '4. März 2027',
    '4 de marzo de 2027',
    '4 марта 2027 г.',
    '2027年3月4日',
    'Mar 4',
    '46450',
  ])('reads "%s"', (text) => {
    expect(parseDateCell(text, TODAY)).toEqual({ kind: 'date', date: '2027-03-04' });
  });

  it('reads a date without a year as its next occurrence', () => {
    expect(parseDateCell('5 Jan', TODAY)).toEqual({ kind: 'date', date: '2028-01-05' });
  });

  it('keeps both readings of an ambiguous date', () => {
    expect(parseDateCell('03/04/2027', TODAY)).toEqual({
      kind: 'numeric',
      datesByOrder: { dayFirst: '2027-04-03', monthFirst: '2027-03-04' },
    });
  });

  it.each(['March 2027', 'Jan-27', '03/2027', 'soon'])('finds no day in "%s"', (text) => {
    expect(parseDateCell(text, TODAY)).toEqual({ kind: 'incomplete' });
  });

  it.each(['2027-02-30', '31/02/2027', '13/13/2027', 'in 5 days'])('rejects "%s"', (text) => {
    expect(parseDateCell(text, TODAY)).toEqual({ kind: 'invalid' });
  });
});
