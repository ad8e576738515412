import { buildSubscription, editSubscription, TODAY } from '@test/builders/subscription-builder';

import { calculateSpendingOverview } from './spending-overview';

const UPCOMING = { priceEffectiveFrom: '2027-03-01' };

describe('calculateSpendingOverview', () => {
  it('offers the currency of an upcoming price', () => {
    const subscription = editSubscription(buildSubscription(), { currency: 'USD' }, UPCOMING);
    const { currencies } = calculateSpendingOverview([subscription], 'EUR', TODAY);
    expect(currencies).toEqual(['EUR', 'USD']);
  });

  it('offers a currency with only savings after those with a total', () => {
    const subscriptions = [
      buildSubscription({ status: 'canceled' }),
      buildSubscription({ currency: 'USD' }),
    ];
    const { currencies } = calculateSpendingOverview(subscriptions, 'EUR', TODAY);
    expect(currencies).toEqual(['USD', 'EUR']);
  });

  it('has no costs when every plan is canceled', () => {
    const subscription = buildSubscription({ status: 'canceled' });
    expect(calculateSpendingOverview([subscription], 'EUR', TODAY).hasCosts).toBe(false);
  });

  it('has costs when a free plan has an upcoming price', () => {
    const freePlan = buildSubscription({ priceMinor: 0 });
    const subscription = editSubscription(freePlan, { priceMinor: 500 }, UPCOMING);
    expect(calculateSpendingOverview([subscription], 'EUR', TODAY).hasCosts).toBe(true);
  });
});
