import { buildSubscription, TODAY } from '@test/builders/subscription-builder';

import { getCountdown, isOverdue } from './key-date';

describe('getCountdown', () => {
  it('counts to the next renewal', () => {
    expect(getCountdown(buildSubscription(), TODAY)).toEqual({ kind: 'renewal', dayCount: 5 });
  });

  it('counts to the end of a trial and not to its renewal', () => {
    const trial = buildSubscription({ trialEnd: '2027-01-13', nextRenewal: '2027-02-01' });

    expect(getCountdown(trial, TODAY)).toEqual({ kind: 'trial', dayCount: 2 });
  });

  it('counts from the expiry of a one-time record', () => {
    const warranty = buildSubscription({ cycle: { kind: 'oneTime' }, nextRenewal: '2027-01-08' });

    expect(getCountdown(warranty, TODAY)).toEqual({ kind: 'expiry', dayCount: -3 });
  });
});

describe('isOverdue', () => {
  it.each([
    ['a renewal yesterday', { nextRenewal: '2027-01-10' }, true],
    ['a trial that ended yesterday', { trialEnd: '2027-01-10' }, true],
    ['a renewal today', { nextRenewal: TODAY }, false],
    ['a canceled record', { nextRenewal: '2027-01-10', status: 'canceled' }, false],
  ] as const)('classifies %s', (_, overrides, expected) => {
    expect(isOverdue(buildSubscription(overrides), TODAY)).toBe(expected);
  });
});
