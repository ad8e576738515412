import { buildSubscription, TODAY } from '@test/builders/subscription-builder';

import type { Subscription } from '../subscription';
import { getReminderCoverage } from './reminder-coverage';

function getCoverage(overrides: Partial<Subscription>, time = '12:00') {
  return getReminderCoverage(buildSubscription(overrides), new Date(`${TODAY}T${time}Z`), 'UTC');
}

describe('getReminderCoverage', () => {
  it('is off without offsets', () => {
    expect(getCoverage({ reminderOffsets: [] })).toEqual({ status: 'off' });
  });

  it('names the first reminder that is still ahead', () => {
    expect(getCoverage({ reminderOffsets: [1, 3, 7] })).toEqual({
      status: 'covered',
      reminder: { date: '2027-01-13', time: '09:00' },
    });
  });

  it('proposes the largest standard offset that is still ahead', () => {
    expect(getCoverage({ reminderOffsets: [7] })).toMatchObject({
      status: 'missed',
      fix: { reminderOffsets: [7, 3], reminderTime: '09:00' },
    });
  });

  it('replaces the smallest offset of a full list', () => {
    expect(getCoverage({ reminderOffsets: [90, 60, 30, 14, 7] })).toMatchObject({
      fix: { reminderOffsets: [90, 60, 30, 14, 3] },
    });
  });

  it('proposes a later time for a key date of today', () => {
    expect(getCoverage({ trialEnd: TODAY, reminderOffsets: [1, 0] })).toMatchObject({
      fix: { reminderOffsets: [1, 0], reminderTime: '13:00' },
    });
  });

  it('skips a time that would pass while the form is open', () => {
    expect(getCoverage({ trialEnd: TODAY }, '12:58')).toMatchObject({
      fix: { reminderTime: '14:00' },
    });
  });

  it('has no fix at the end of the key date', () => {
    expect(getCoverage({ trialEnd: TODAY }, '23:50')).toEqual({ status: 'missed', fix: null });
  });

  it('has no fix for a key date in the past', () => {
    expect(getCoverage({ nextRenewal: '2027-01-10' })).toEqual({ status: 'missed', fix: null });
  });
});
