import fc from 'fast-check';

import type { BillingCycle } from './billing-cycle';
import { calculateRecurringCost } from './recurring-cost';

const YEARLY = { kind: 'yearly' } as const;

describe('calculateRecurringCost', () => {
  it.each<[number, BillingCycle, number, number]>([
    [10000, YEARLY, 833, 10000],
    [6900, YEARLY, 575, 6900],
    [1000, { kind: 'weekly' }, 4333, 52000],
    [1000, { kind: 'customDays', dayCount: 7 }, 4345, 52143],
    [30, YEARLY, 2, 30],
    [42, YEARLY, 4, 42],
    [1000, { kind: 'monthly' }, 1000, 12000],
    [3000, { kind: 'quarterly' }, 1000, 12000],
    [6000, { kind: 'semiannual' }, 1000, 12000],
    [24000, { kind: 'customMonths', monthCount: 24 }, 1000, 12000],
    [1000, { kind: 'oneTime' }, 0, 0],
  ])('converts %i billed %j', (priceMinor, cycle, monthlyMinor, yearlyMinor) => {
    expect(calculateRecurringCost([{ priceMinor, cycle }])).toEqual({ monthlyMinor, yearlyMinor });
  });

  it('rounds the sum and not its terms', () => {
    const subscriptions = Array(3).fill({ priceMinor: 10000, cycle: YEARLY });

    expect(calculateRecurringCost(subscriptions)).toEqual({
      monthlyMinor: 2500,
      yearlyMinor: 30000,
    });
  });

  it('counts 120.00 a year among 6 people as 20.00', () => {
    const cost = calculateRecurringCost([{ priceMinor: 12000, cycle: YEARLY, shareCount: 6 }]);

    expect(cost.yearlyMinor).toBe(2000);
  });

  it('does not depend on order', () => {
    const termsArbitrary = fc.record({
      priceMinor: fc.nat(99_999_999),
      cycle: fc.record({
        kind: fc.constant('customDays' as const),
        dayCount: fc.integer({ min: 1, max: 3650 }),
      }),
      shareCount: fc.integer({ min: 1, max: 9 }),
    });
    fc.assert(
      fc.property(fc.array(termsArbitrary), (subscriptions) => {
        expect(calculateRecurringCost([...subscriptions].reverse())).toEqual(
          calculateRecurringCost(subscriptions),
        );
      }),
    );
  });
});
