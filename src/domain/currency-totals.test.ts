import { buildSubscription } from '@test/builders/subscription-builder';

import { calculateCurrencyTotals } from './currency-totals';

describe('calculateCurrencyTotals', () => {
  it('keeps currencies apart, the default one first', () => {
    const subscriptions = [
      buildSubscription(),
      buildSubscription({ currency: 'USD', priceMinor: 500 }),
    ];

    expect(calculateCurrencyTotals(subscriptions, 'USD')).toMatchObject([
      { currency: 'USD', monthlyMinor: 500 },
      { currency: 'EUR', monthlyMinor: 1000 },
    ]);
  });

  it('includes a priced trial and reports its part', () => {
    const trial = buildSubscription({ priceMinor: 699, trialEnd: '2027-01-13' });

    expect(calculateCurrencyTotals([buildSubscription(), trial], 'EUR')).toMatchObject([
      { monthlyMinor: 1699, trialMonthlyMinor: 699 },
    ]);
  });

  it('includes an overdue record', () => {
    const overdue = buildSubscription({ nextRenewal: '2026-01-01' });

    expect(calculateCurrencyTotals([overdue], 'EUR')).toMatchObject([{ monthlyMinor: 1000 }]);
  });

  it.each([
    ['canceled', { status: 'canceled' }],
    ['free', { priceMinor: 0 }],
    ['one-time', { cycle: { kind: 'oneTime' } }],
  ] as const)('excludes a %s record', (_, overrides) => {
    expect(calculateCurrencyTotals([buildSubscription(overrides)], 'EUR')).toEqual([]);
  });
});
