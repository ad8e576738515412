import { buildSubscription, editSubscription, TODAY } from '@test/builders/subscription-builder';

import { getUpcomingDeadline, projectBillings } from './billing-projection';
import type { Subscription } from './subscription';

function projectDates(subscription: Subscription, until: string) {
  return projectBillings(subscription, until, TODAY).map(({ date }) => date);
}

describe('projectBillings', () => {
  it('starts at the stored date and includes the last day', () => {
    expect(projectDates(buildSubscription(), '2027-02-16')).toEqual(['2027-01-16', '2027-02-16']);
  });

  it('projects nothing for a canceled record', () => {
    expect(projectDates(buildSubscription({ status: 'canceled' }), '2028-01-01')).toEqual([]);
  });

  it('bills a trial from its end', () => {
    const trial = buildSubscription({ trialEnd: '2027-01-31' });

    expect(projectDates(trial, '2027-03-31')).toEqual(['2027-01-31', '2027-02-28', '2027-03-31']);
  });

  it('ends a one-time record with an expiry', () => {
    const warranty = buildSubscription({ cycle: { kind: 'oneTime' } });

    expect(projectBillings(warranty, '2030-01-01', TODAY)).toMatchObject([{ isExpiry: true }]);
  });

  it('applies an upcoming price from its date on', () => {
    const options = { priceEffectiveFrom: '2027-02-16' };
    const subscription = editSubscription(buildSubscription(), { priceMinor: 1200 }, options);

    const billings = projectBillings(subscription, '2027-02-16', TODAY);

    expect(billings.map(({ price }) => price.priceMinor)).toEqual([1000, 1200]);
  });

  it('starts an upcoming monthly cycle on the day that the weekly one reached', () => {
    const subscription = editSubscription(
      buildSubscription({ cycle: { kind: 'weekly' } }),
      { priceMinor: 3000, cycle: { kind: 'monthly' } },
      { priceEffectiveFrom: '2027-01-20' },
    );

    expect(projectDates(subscription, '2027-02-28').at(-1)).toBe('2027-02-23');
  });

  it('applies the cycle of an upcoming price from its date on', () => {
    const subscription = editSubscription(
      buildSubscription(),
      { priceMinor: 10000, cycle: { kind: 'yearly' } },
      { priceEffectiveFrom: '2027-02-16' },
    );

    expect(projectDates(subscription, '2028-03-01')).toEqual([
      '2027-01-16',
      '2027-02-16',
      '2028-02-16',
    ]);
  });

  it('derives each deadline from the notice period', () => {
    const subscription = buildSubscription({
      cycle: { kind: 'yearly' },
      nextRenewal: '2027-12-31',
      noticePeriod: { unit: 'months', count: 3 },
    });

    const billings = projectBillings(subscription, '2028-10-01', TODAY);

    expect(billings.map(({ deadline }) => deadline)).toEqual(['2027-09-30', '2028-09-30']);
  });
});

describe('getUpcomingDeadline', () => {
  it('returns a deadline that is today', () => {
    expect(getUpcomingDeadline(buildSubscription({ cancelDeadline: TODAY }), TODAY)).toBe(TODAY);
  });

  it('moves to the following cycle once the deadline has passed', () => {
    const subscription = buildSubscription({ cancelDeadline: '2027-01-10' });

    expect(getUpcomingDeadline(subscription, TODAY)).toBe('2027-02-10');
  });

  it('returns null for a trial whose deadline has passed', () => {
    const trial = buildSubscription({ trialEnd: '2027-01-16', cancelDeadline: '2027-01-10' });

    expect(getUpcomingDeadline(trial, TODAY)).toBeNull();
  });
});
