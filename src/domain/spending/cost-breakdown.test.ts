import { buildSubscription } from '@test/builders/subscription-builder';

import { calculateCostBreakdown } from './cost-breakdown';

const YEARLY = { kind: 'yearly' } as const;

describe('calculateCostBreakdown', () => {
  it('lists categories by monthly cost, with their shares', () => {
    const subscriptions = [
      buildSubscription({ categoryId: null, priceMinor: 12000, cycle: YEARLY }),
      buildSubscription({ categoryId: 'music', priceMinor: 4000 }),
    ];
    expect(calculateCostBreakdown(subscriptions, 'EUR').categoryCosts).toEqual([
      { categoryId: 'music', monthlyMinor: 4000, percent: 80, relativeCost: 1 },
      { categoryId: null, monthlyMinor: 1000, percent: 20, relativeCost: 0.25 },
    ]);
  });

  it("rounds a category's exact sum once", () => {
    const subscriptions = [1, 2, 3].map(() =>
      buildSubscription({ priceMinor: 10000, cycle: YEARLY }),
    );
    expect(calculateCostBreakdown(subscriptions, 'EUR').categoryCosts[0]?.monthlyMinor).toBe(2500);
  });

  it("ranks a shared record by the user's share", () => {
    const subscriptions = [
      buildSubscription({ priceMinor: 3000, shareCount: 6 }),
      buildSubscription({ priceMinor: 1000 }),
    ];
    const { topCosts } = calculateCostBreakdown(subscriptions, 'EUR');
    expect(topCosts.map(({ monthlyMinor }) => monthlyMinor)).toEqual([1000, 500]);
  });

  it('keeps the ten most costly records', () => {
    const subscriptions = Array.from({ length: 12 }, (_, index) =>
      buildSubscription({ priceMinor: index + 1 }),
    );
    const { topCosts } = calculateCostBreakdown(subscriptions, 'EUR');
    expect(topCosts.map(({ monthlyMinor }) => monthlyMinor)).toEqual([
      12, 11, 10, 9, 8, 7, 6, 5, 4, 3,
    ]);
  });

  it("leaves out every record that the currency's total leaves out", () => {
    const subscriptions = [
      buildSubscription({ currency: 'USD' }),
      buildSubscription({ status: 'canceled' }),
      buildSubscription({ priceMinor: 0 }),
      buildSubscription({ cycle: { kind: 'oneTime' } }),
    ];
    expect(calculateCostBreakdown(subscriptions, 'EUR')).toEqual({
      categoryCosts: [],
      topCosts: [],
    });
  });
});
