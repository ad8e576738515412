import { buildSubscription, TODAY } from '@test/builders/subscription-builder';

import { getCountdownProgress } from './countdown-progress';
import type { Subscription } from './subscription';

function getProgress(overrides: Partial<Subscription>): number {
  return getCountdownProgress(buildSubscription(overrides), TODAY, 'UTC');
}

describe('getCountdownProgress', () => {
  it('is the elapsed part of the current cycle', () => {
    expect(getProgress({ nextRenewal: '2027-01-16' })).toBe(26 / 31);
  });

  it('counts a trial from the day on which it was added', () => {
    expect(getProgress({ trialEnd: '2027-01-14', createdAt: '2027-01-10T12:00:00.000Z' })).toBe(
      0.25,
    );
  });

  it('is 1 for an overdue record', () => {
    expect(getProgress({ nextRenewal: '2026-10-01' })).toBe(1);
  });

  it('is 0 for a renewal that is more than a cycle away', () => {
    expect(getProgress({ nextRenewal: '2027-06-01' })).toBe(0);
  });
});
