import {
  buildContext,
  buildInput,
  buildSubscription,
  editSubscription,
  TODAY,
} from '@test/builders/subscription-builder';

import { createSubscription } from './subscription-editing';

describe('createSubscription', () => {
  it('writes the first price history entry', () => {
    expect(createSubscription(buildInput(), buildContext()).priceHistory).toMatchObject([
      { priceMinor: 1000, currency: 'EUR', cycle: { kind: 'monthly' }, effectiveFrom: TODAY },
    ]);
  });

  it('trims the name', () => {
    expect(createSubscription(buildInput({ name: ' AT&T ' }), buildContext()).name).toBe('AT&T');
  });

  it('makes a trial when the toggle is on', () => {
    const input = buildInput({ isTrial: true, trialEnd: '2027-01-13', nextRenewal: null });

    expect(createSubscription(input, buildContext()).status).toBe('trial');
  });
});

describe('updateSubscription', () => {
  const clamped = buildSubscription({ nextRenewal: '2027-02-28', anchorDay: 31 });

  it('keeps the anchor day when the date is not changed', () => {
    expect(editSubscription(clamped, { name: 'Renamed' }).anchorDay).toBe(31);
  });

  it('anchors on a newly picked date', () => {
    expect(editSubscription(clamped, { nextRenewal: '2027-02-20' }).anchorDay).toBe(20);
  });

  it('does not reactivate a canceled record', () => {
    const canceled = buildSubscription({ status: 'canceled' });

    expect(editSubscription(canceled, { name: 'Renamed' }).status).toBe('canceled');
  });

  it('renews on the trial end when the trial is turned off', () => {
    const trial = buildSubscription({ trialEnd: '2027-01-13' });

    expect(editSubscription(trial, { isTrial: false })).toMatchObject({
      status: 'active',
      nextRenewal: '2027-01-13',
      trialEnd: null,
    });
  });

  it.each([{ priceMinor: 1299 }, { currency: 'USD' }])('adds a history entry for %j', (change) => {
    expect(editSubscription(buildSubscription(), change).priceHistory).toMatchObject([
      { priceMinor: 1000, currency: 'EUR' },
      change,
    ]);
  });

  it('applies a new cycle without a history entry', () => {
    const cycle = { kind: 'yearly' } as const;

    expect(editSubscription(buildSubscription(), { cycle })).toMatchObject({
      cycle,
      priceHistory: [{ cycle }],
    });
  });

  it('makes a backdated price current at once', () => {
    const options = { priceEffectiveFrom: '2026-12-01' };

    expect(editSubscription(buildSubscription(), { priceMinor: 1299 }, options).priceMinor).toBe(
      1299,
    );
  });

  it('keeps the current price when the new one has a future date', () => {
    const options = { priceEffectiveFrom: '2027-02-01' };

    expect(editSubscription(buildSubscription(), { priceMinor: 1299 }, options).priceMinor).toBe(
      1000,
    );
  });
});
