import { buildSubscription, editSubscription, TODAY } from '@test/builders/subscription-builder';

import type { IsoDate } from '../iso-date';
import type { PriceTerms, Subscription } from '../subscription';
import { calculateInsight, type InsightKind } from './insights';

const YEARLY = { kind: 'yearly' } as const;

/** A record that has cost 10.00 EUR a month since 2024, with `changes` saved today in order. */
function buildChangedRecord(...changes: [IsoDate, Partial<PriceTerms>][]): Subscription {
  const subscription = buildSubscription();
  const priceHistory = subscription.priceHistory.map((entry) => ({
    ...entry,
    effectiveFrom: '2024-01-01',
  }));
  return changes.reduce(
    (record, [priceEffectiveFrom, terms]) =>
      editSubscription(record, terms, { priceEffectiveFrom }),
    { ...subscription, priceHistory },
  );
}

function listYearlyAmounts(kind: InsightKind, ...subscriptions: Subscription[]): number[] {
  const { items } = calculateInsight(kind, subscriptions, 'EUR', TODAY);
  return items.map(({ yearlyMinor }) => yearlyMinor);
}

describe('price rises', () => {
  it('gives the yearly cost of each rise, largest first', () => {
    const smallRise = buildChangedRecord(['2026-06-01', { priceMinor: 1100 }]);
    const largeRise = buildChangedRecord(['2026-06-01', { priceMinor: 1300 }]);
    expect(listYearlyAmounts('priceRises', smallRise, largeRise)).toEqual([3600, 1200]);
  });

  it('nets several changes of one record', () => {
    const record = buildChangedRecord(
      ['2026-03-01', { priceMinor: 1500 }],
      ['2026-09-01', { priceMinor: 1200 }],
    );
    expect(listYearlyAmounts('priceRises', record)).toEqual([2400]);
  });

  it('ignores a rise that took effect a year ago or earlier', () => {
    const record = buildChangedRecord(['2026-01-11', { priceMinor: 1200 }]);
    expect(listYearlyAmounts('priceRises', record)).toEqual([]);
  });

  it('ignores an upcoming rise', () => {
    const record = buildChangedRecord(['2027-02-01', { priceMinor: 1200 }]);
    expect(listYearlyAmounts('priceRises', record)).toEqual([]);
  });

  it('ignores an entry that a backdated one supersedes', () => {
    const record = buildChangedRecord(
      ['2026-10-01', { priceMinor: 1100 }],
      ['2025-06-01', { priceMinor: 1200 }],
    );
    expect(listYearlyAmounts('priceRises', record)).toEqual([]);
  });

  it('counts a rise that is backdated to before the record was created', () => {
    const record = editSubscription(
      buildSubscription(),
      { priceMinor: 1200 },
      { priceEffectiveFrom: '2026-07-01' },
    );
    expect(listYearlyAmounts('priceRises', record)).toEqual([2400]);
  });

  it('does not count 10.00 monthly to 100.00 yearly as a rise', () => {
    const record = buildChangedRecord(['2026-06-01', { priceMinor: 10000, cycle: YEARLY }]);
    expect(listYearlyAmounts('priceRises', record)).toEqual([]);
  });

  it('compares only the prices since the last change of currency', () => {
    const record = buildChangedRecord(
      ['2026-03-01', { priceMinor: 500, currency: 'USD' }],
      ['2026-06-01', { priceMinor: 2000, currency: 'EUR' }],
      ['2026-09-01', { priceMinor: 2100 }],
    );
    expect(listYearlyAmounts('priceRises', record)).toEqual([1200]);
  });

  it("counts the user's share of a rise", () => {
    const record = { ...buildChangedRecord(['2026-06-01', { priceMinor: 1200 }]), shareCount: 4 };
    expect(listYearlyAmounts('priceRises', record)).toEqual([600]);
  });

  it('ignores a canceled record', () => {
    const record = buildChangedRecord(['2026-06-01', { priceMinor: 1200 }]);
    expect(listYearlyAmounts('priceRises', { ...record, status: 'canceled' })).toEqual([]);
  });
});

describe('savings', () => {
  it('gives the yearly cost of each canceled plan', () => {
    const canceled = buildSubscription({ status: 'canceled' });
    expect(listYearlyAmounts('savings', canceled, buildSubscription())).toEqual([12000]);
  });

  it.each<[string, Partial<Subscription>]>([
    ['one-time', { cycle: { kind: 'oneTime' } }],
    ['free', { priceMinor: 0 }],
    ['USD', { currency: 'USD' }],
  ])('leaves a canceled %s record out of the EUR savings', (_, overrides) => {
    const canceled = buildSubscription({ status: 'canceled', ...overrides });
    expect(listYearlyAmounts('savings', canceled)).toEqual([]);
  });

  it('rounds the exact total once', () => {
    const subscriptions = [1, 2, 3].map(() =>
      buildSubscription({ status: 'canceled', cycle: YEARLY, shareCount: 3 }),
    );
    expect(calculateInsight('savings', subscriptions, 'EUR', TODAY).yearlyMinor).toBe(1000);
  });
});
