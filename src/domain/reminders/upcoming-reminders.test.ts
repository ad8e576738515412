import { buildSubscription, TODAY } from '@test/builders/subscription-builder';

import { getNextReminder } from './upcoming-reminders';

const NOW = new Date(`${TODAY}T12:00:00Z`);

describe('getNextReminder', () => {
  it('returns the local date and time of the nearest reminder', () => {
    const expected = { date: '2027-01-13', time: '09:00' };
    expect(getNextReminder(buildSubscription(), NOW, 'Asia/Tokyo')).toEqual(expected);
  });

  it('moves to the next cycle when every offset has passed', () => {
    const subscription = buildSubscription({ nextRenewal: TODAY, cycle: { kind: 'yearly' } });
    expect(getNextReminder(subscription, NOW, 'UTC')?.date).toBe('2028-01-08');
  });

  it('returns null for a trial whose offsets have passed', () => {
    expect(getNextReminder(buildSubscription({ trialEnd: TODAY }), NOW, 'UTC')).toBeNull();
  });
});
