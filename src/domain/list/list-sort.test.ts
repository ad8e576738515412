import { buildSubscription } from '@test/builders/subscription-builder';

import type { Subscription } from '../subscription';
import { LIST_SORTS, sortSubscriptions, type ListSort } from './list-sort';

const OPTIONS = { defaultCurrency: 'EUR', compareNames: new Intl.Collator('en').compare };

function sortNames(sort: ListSort, ...records: Partial<Subscription>[]) {
  return sortSubscriptions(records.map(buildSubscription), sort, OPTIONS).map(({ name }) => name);
}

it.each(LIST_SORTS)('puts canceled records last when sorting by %s', (sort) => {
  const names = sortNames(
    sort,
    { name: 'Canceled', status: 'canceled', nextRenewal: '2027-01-01', priceMinor: 9900 },
    { name: 'Current' },
  );
  expect(names).toEqual(['Current', 'Canceled']);
});

describe('by next date', () => {
  it('uses the end of a trial, not its renewal', () => {
    const names = sortNames(
      'nextDate',
      { name: 'Plan', nextRenewal: '2027-01-20' },
      { name: 'Trial', trialEnd: '2027-01-15', nextRenewal: '2027-02-15' },
    );
    expect(names).toEqual(['Trial', 'Plan']);
  });

  it('keeps the stored order within a date', () => {
    expect(sortNames('nextDate', { name: 'Zoo' }, { name: 'Alpha' })).toEqual(['Zoo', 'Alpha']);
  });

  it('puts the most recently canceled record first', () => {
    const names = sortNames(
      'nextDate',
      { name: 'Older', status: 'canceled', canceledAt: '2026-11-01T10:00:00.000Z' },
      { name: 'Newer', status: 'canceled', canceledAt: '2026-12-01T10:00:00.000Z' },
    );
    expect(names).toEqual(['Newer', 'Older']);
  });
});

describe('by name', () => {
  it("follows the language's collation", () => {
    const records = ['Zoo', 'École', 'baguette', 'Alpha'].map((name) => ({ name }));
    expect(sortNames('name', ...records)).toEqual(['Alpha', 'baguette', 'École', 'Zoo']);
  });
});

describe('by monthly cost', () => {
  it('puts the highest monthly equivalent first', () => {
    const names = sortNames(
      'monthlyCost',
      { name: 'Yearly', priceMinor: 10000, cycle: { kind: 'yearly' } },
      { name: 'Weekly', priceMinor: 300, cycle: { kind: 'weekly' } },
      { name: 'Monthly', priceMinor: 1000 },
    );
    expect(names).toEqual(['Weekly', 'Monthly', 'Yearly']);
  });

  it("counts only the user's share", () => {
    const names = sortNames(
      'monthlyCost',
      { name: 'Shared', priceMinor: 3000, shareCount: 6 },
      { name: 'Own', priceMinor: 1000 },
    );
    expect(names).toEqual(['Own', 'Shared']);
  });

  it('groups by currency, the default first', () => {
    const names = sortNames(
      'monthlyCost',
      { name: 'USD', currency: 'USD', priceMinor: 9000 },
      { name: 'CHF', currency: 'CHF', priceMinor: 500 },
      { name: 'EUR', currency: 'EUR', priceMinor: 100 },
    );
    expect(names).toEqual(['EUR', 'CHF', 'USD']);
  });

  it('puts one-time records after the recurring ones of every currency', () => {
    const names = sortNames(
      'monthlyCost',
      { name: 'One-time', priceMinor: 9000, cycle: { kind: 'oneTime' } },
      { name: 'Free', currency: 'USD', priceMinor: 0 },
    );
    expect(names).toEqual(['Free', 'One-time']);
  });
});
