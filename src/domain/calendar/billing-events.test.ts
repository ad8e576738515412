import { buildSubscription, editSubscription, TODAY } from '@test/builders/subscription-builder';

import { getMonthRange, type DateRange } from '../iso-date';
import type { Subscription } from '../subscription';
import { findNextBillingEvent, listBillingEvents, sortBillingEvents } from './billing-events';

const JANUARY = getMonthRange(TODAY);
const FIRST_QUARTER = { start: '2027-01-01', end: '2027-03-31' };

function compareNames(left: string, right: string): number {
  return left.localeCompare(right);
}

function describeEvents(subscription: Subscription, range: DateRange = JANUARY): string[] {
  return sortBillingEvents(listBillingEvents([subscription], range, TODAY), compareNames).map(
    ({ date, kind, isCharge, price }) =>
      isCharge ? `${date} ${kind} ${price.priceMinor}` : `${date} ${kind}`,
  );
}

describe('listBillingEvents', () => {
  it('lists a renewal for each cycle from the next date on', () => {
    expect(describeEvents(buildSubscription({ cycle: { kind: 'weekly' } }))).toEqual([
      '2027-01-16 renewal 1000',
      '2027-01-23 renewal 1000',
      '2027-01-30 renewal 1000',
    ]);
  });

  it('lists the later cycles of an overdue record', () => {
    expect(describeEvents(buildSubscription({ nextRenewal: '2026-11-05' }))).toEqual([
      '2027-01-05 renewal 1000',
    ]);
  });

  it('applies an upcoming price from its date on', () => {
    const subscription = editSubscription(
      buildSubscription(),
      { priceMinor: 1200 },
      { priceEffectiveFrom: '2027-03-01' },
    );
    expect(describeEvents(subscription, FIRST_QUARTER)).toEqual([
      '2027-01-16 renewal 1000',
      '2027-02-16 renewal 1000',
      '2027-03-16 renewal 1200',
    ]);
  });

  it('merges a trial end with the charge on the same day', () => {
    expect(describeEvents(buildSubscription({ trialEnd: '2027-01-13' }))).toEqual([
      '2027-01-13 trialEnd 1000',
    ]);
  });

  it('charges a trial on its first billing date when that is later than its end', () => {
    const trial = buildSubscription({ trialEnd: '2027-01-13', nextRenewal: '2027-01-20' });
    expect(describeEvents(trial)).toEqual(['2027-01-13 trialEnd', '2027-01-20 renewal 1000']);
  });

  it('lists a trial end whose first billing is after the range', () => {
    const trial = buildSubscription({ trialEnd: '2027-01-30', nextRenewal: '2027-02-02' });
    expect(describeEvents(trial)).toEqual(['2027-01-30 trialEnd']);
  });

  it('lists the expiry of a one-time record without a charge', () => {
    expect(describeEvents(buildSubscription({ cycle: { kind: 'oneTime' } }))).toEqual([
      '2027-01-16 expiry',
    ]);
  });

  it('lists the renewal of a free plan without a charge', () => {
    expect(describeEvents(buildSubscription({ priceMinor: 0 }))).toEqual(['2027-01-16 renewal']);
  });

  it('lists a deadline that repeats across billings once', () => {
    const events = describeEvents(
      buildSubscription({ cancelDeadline: '2027-03-20' }),
      FIRST_QUARTER,
    );
    expect(events.filter((event) => event.endsWith('deadline'))).toEqual(['2027-03-20 deadline']);
  });

  it('lists the deadline of a renewal that is after the range', () => {
    const subscription = buildSubscription({
      cycle: { kind: 'yearly' },
      nextRenewal: '2027-04-30',
      noticePeriod: { unit: 'months', count: 3 },
    });
    expect(describeEvents(subscription)).toEqual(['2027-01-30 deadline']);
  });

  it('lists nothing for a canceled trial', () => {
    const canceledTrial = buildSubscription({ trialEnd: '2027-01-13', status: 'canceled' });
    expect(describeEvents(canceledTrial)).toEqual([]);
  });
});

describe('sortBillingEvents', () => {
  it('orders one day by urgency, then by name', () => {
    const subscriptions = [
      buildSubscription({ name: 'Zoo' }),
      buildSubscription({ name: 'Alpha' }),
      buildSubscription({ name: 'Trial', trialEnd: '2027-01-16' }),
    ];
    const events = sortBillingEvents(
      listBillingEvents(subscriptions, JANUARY, TODAY),
      compareNames,
    );
    expect(events.map(({ subscription }) => subscription.name)).toEqual(['Trial', 'Alpha', 'Zoo']);
  });
});

describe('findNextBillingEvent', () => {
  it('returns the earliest event after the date', () => {
    const subscriptions = [buildSubscription(), buildSubscription({ nextRenewal: '2027-01-20' })];
    expect(findNextBillingEvent(subscriptions, '2027-01-16', TODAY)?.date).toBe('2027-01-20');
  });

  it('finds an event that is one longest cycle away', () => {
    const subscription = buildSubscription({ cycle: { kind: 'customMonths', monthCount: 120 } });
    expect(findNextBillingEvent([subscription], '2027-01-16', TODAY)?.date).toBe('2037-01-16');
  });

  it('returns null after the last expiry', () => {
    const warranty = buildSubscription({ cycle: { kind: 'oneTime' } });
    expect(findNextBillingEvent([warranty], '2027-01-16', TODAY)).toBeNull();
  });
});
