import { buildSubscription, TODAY } from '@test/builders/subscription-builder';

import { getMonthRange } from '../iso-date';
import type { Subscription } from '../subscription';
import { listBillingEvents, type BillingEvent } from './billing-events';
import { calculateChargeTotals, hasSharedCharge } from './charge-totals';

function listJanuaryEvents(...subscriptions: Subscription[]): BillingEvent[] {
  return listBillingEvents(subscriptions, getMonthRange(TODAY), TODAY);
}

describe('calculateChargeTotals', () => {
  it('keeps currencies apart, with the default currency first', () => {
    const events = listJanuaryEvents(
      buildSubscription(),
      buildSubscription(),
      buildSubscription({ currency: 'USD', priceMinor: 400 }),
    );
    expect(calculateChargeTotals(events, 'USD')).toEqual([
      { currency: 'USD', totalMinor: 400 },
      { currency: 'EUR', totalMinor: 2000 },
    ]);
  });

  it('counts neither deadlines nor expiries', () => {
    const warranty = buildSubscription({
      cycle: { kind: 'oneTime' },
      cancelDeadline: '2027-01-12',
    });
    expect(calculateChargeTotals(listJanuaryEvents(warranty), 'EUR')).toEqual([]);
  });
});

describe('hasSharedCharge', () => {
  it('is true when a shared record is charged', () => {
    expect(hasSharedCharge(listJanuaryEvents(buildSubscription({ shareCount: 2 })))).toBe(true);
  });

  it('is false when a shared record only expires', () => {
    const warranty = buildSubscription({ shareCount: 2, cycle: { kind: 'oneTime' } });
    expect(hasSharedCharge(listJanuaryEvents(warranty))).toBe(false);
  });
});
