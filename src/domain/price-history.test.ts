import {
  buildContext,
  buildSubscription,
  editSubscription,
  TODAY,
} from '@test/builders/subscription-builder';

import { deletePriceChange, syncCurrentPrice } from './price-history';

const withUpcomingPrice = editSubscription(
  buildSubscription(),
  { priceMinor: 1500 },
  { priceEffectiveFrom: '2027-02-01' },
);

describe('syncCurrentPrice', () => {
  it('applies an upcoming price on its day', () => {
    expect(syncCurrentPrice(withUpcomingPrice, '2027-02-01').priceMinor).toBe(1500);
  });

  it('returns the same object before that day', () => {
    expect(syncCurrentPrice(withUpcomingPrice, '2027-01-31')).toBe(withUpcomingPrice);
  });

  it('keeps an upcoming price ahead of a price that was saved later', () => {
    const edited = editSubscription(withUpcomingPrice, { priceMinor: 1100 });

    expect(syncCurrentPrice(edited, '2027-02-01').priceMinor).toBe(1500);
  });
});

describe('deletePriceChange', () => {
  it('returns to the earlier price when the current entry is deleted', () => {
    const edited = editSubscription(buildSubscription(), { priceMinor: 1299 });

    const result = deletePriceChange(edited, edited.priceHistory[1].id, buildContext(TODAY));

    expect(result.priceMinor).toBe(1000);
  });

  it('keeps the last remaining entry', () => {
    const subscription = buildSubscription();

    const result = deletePriceChange(subscription, subscription.priceHistory[0].id, buildContext());

    expect(result).toBe(subscription);
  });
});
