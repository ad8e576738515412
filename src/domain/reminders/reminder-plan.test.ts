import fc from 'fast-check';

import { buildContext, buildSubscription, TODAY } from '@test/builders/subscription-builder';

import { addDays } from '../iso-date';
import { createPriceChange } from '../price-history';
import type { Subscription } from '../subscription';
import { planReminders, REMINDER_LIMITS, type ReminderLimits } from './reminder-plan';

const NOW = new Date(`${TODAY}T12:00:00Z`);

function createPlan(
  overrides: Partial<Subscription>[],
  limits: ReminderLimits = REMINDER_LIMITS.ios,
) {
  return planReminders(overrides.map(buildSubscription), NOW, 'UTC', limits);
}

function listDates(overrides: Partial<Subscription>): string[] {
  return createPlan([overrides]).reminders.map(({ date }) => date);
}

function getFirstInstant(overrides: Partial<Subscription>, timeZone: string) {
  const plan = planReminders([buildSubscription(overrides)], NOW, timeZone, REMINDER_LIMITS.ios);
  return plan.reminders[0]?.fireAt.toISOString();
}

/** One reminder each, `dayCount` days from today at 09:00. */
function buildTrials(dayCounts: number[]): Partial<Subscription>[] {
  return dayCounts.map((count) => ({ trialEnd: addDays(TODAY, count), reminderOffsets: [0] }));
}

describe('reminder dates', () => {
  it('subtracts each offset from the key date', () => {
    expect(listDates({}).slice(0, 2)).toEqual(['2027-01-13', '2027-01-15']);
  });

  it('skips a time that has passed today', () => {
    expect(listDates({ reminderOffsets: [5, 1] })[0]).toBe('2027-01-15');
  });

  it('keeps a later time today', () => {
    expect(listDates({ reminderOffsets: [5], reminderTime: '12:01' })[0]).toBe(TODAY);
  });

  it('fires on the local date in Pacific/Auckland', () => {
    const overrides = { nextRenewal: '2027-01-15', reminderOffsets: [1] };
    expect(getFirstInstant(overrides, 'Pacific/Auckland')).toBe('2027-01-13T20:00:00.000Z');
  });

  it('moves a skipped time forward by the daylight-saving gap', () => {
    const overrides = { nextRenewal: '2027-03-28', reminderOffsets: [0], reminderTime: '02:30' };
    expect(getFirstInstant(overrides, 'Europe/Berlin')).toBe('2027-03-28T01:30:00.000Z');
  });

  it('uses the first occurrence of a repeated time', () => {
    const overrides = { nextRenewal: '2027-10-31', reminderOffsets: [0], reminderTime: '02:30' };
    expect(getFirstInstant(overrides, 'Europe/Berlin')).toBe('2027-10-31T00:30:00.000Z');
  });

  it('plans nothing for a canceled record', () => {
    expect(createPlan([{ status: 'canceled' }])).toEqual({ reminders: [], refreshNoticeAt: null });
  });

  it('plans nothing for a record without offsets', () => {
    expect(createPlan([{ reminderOffsets: [] }])).toEqual({ reminders: [], refreshNoticeAt: null });
  });
});

describe('later cycles', () => {
  it('covers 12 months', () => {
    expect(listDates({ reminderOffsets: [7] }).at(-1)).toBe('2028-01-09');
  });

  it('covers one more cycle when that is longer than 12 months', () => {
    const cycle = { kind: 'customMonths', monthCount: 24 } as const;
    expect(listDates({ cycle, reminderOffsets: [1] })).toEqual(['2027-01-15', '2029-01-15']);
  });

  it('includes a 90-day offset whose billing is past the horizon', () => {
    const { reminders } = createPlan([{ reminderOffsets: [90] }]);
    expect(reminders.at(-1)).toMatchObject({ date: '2027-12-17', eventDate: '2028-03-16' });
  });

  it('continues for an overdue record', () => {
    expect(listDates({ nextRenewal: '2026-08-31', reminderOffsets: [0] })[0]).toBe('2027-01-31');
  });

  it('ends with the trial', () => {
    expect(listDates({ trialEnd: '2027-01-13', reminderOffsets: [1] })).toEqual(['2027-01-12']);
  });

  it('ends with the expiry of a one-time record', () => {
    expect(listDates({ cycle: { kind: 'oneTime' } })).toEqual(['2027-01-13', '2027-01-15']);
  });
});

describe('cancel deadlines', () => {
  it('reminds one day before the deadline of each cycle', () => {
    const dates = listDates({ reminderOffsets: [], cancelDeadline: '2027-01-14' });
    expect(dates.slice(0, 2)).toEqual(['2027-01-13', '2027-02-13']);
  });

  it('reminds once of a deadline that several billings share', () => {
    const dates = listDates({ reminderOffsets: [], cancelDeadline: '2027-06-01' });
    expect(dates.slice(0, 2)).toEqual(['2027-05-31', '2027-06-30']);
  });

  it('derives the deadline from a notice period', () => {
    const noticePeriod = { unit: 'months', count: 3 } as const;
    const dates = listDates({ cycle: { kind: 'yearly' }, reminderOffsets: [], noticePeriod });
    expect(dates[0]).toBe('2027-10-15');
  });
});

describe('quoted price', () => {
  function listPrices(overrides: Partial<Subscription>, effectiveFrom: string): number[] {
    const subscription = buildSubscription({ ...overrides, reminderOffsets: [3] });
    const rise = createPriceChange(
      { ...subscription, priceMinor: 1500 },
      effectiveFrom,
      buildContext(),
    );
    const priceHistory = [...subscription.priceHistory, rise];
    const { reminders } = createPlan([{ ...subscription, priceHistory }]);
    return reminders.map(({ price }) => price.priceMinor);
  }

  it('is the one in effect on the billing date', () => {
    expect(listPrices({}, '2027-02-16').slice(0, 2)).toEqual([1000, 1500]);
  });

  it('is that of the first billing for a trial', () => {
    const trial = { trialEnd: '2027-01-16', nextRenewal: '2027-01-20' };
    expect(listPrices(trial, '2027-01-18')).toEqual([1500]);
  });
});

describe('capacity', () => {
  const limits = { capacity: 2, inactivityDayCount: null };

  it.each([
    ['ios', 60],
    ['android', 200],
  ] as const)('on %s is %i', (platform, expectedCount) => {
    const plan = createPlan(
      [{ cycle: { kind: 'customDays', dayCount: 1 } }],
      REMINDER_LIMITS[platform],
    );
    expect(plan.reminders).toHaveLength(expectedCount);
  });

  it('goes to the nearest reminders', () => {
    const { reminders } = createPlan(buildTrials([30, 2, 20]), limits);
    expect(reminders.map(({ date }) => date)).toEqual(['2027-01-13', '2027-01-31']);
  });

  it('goes to the more urgent reminder at a tie', () => {
    const early = { trialEnd: '2027-01-20', reminderOffsets: [7] };
    const { reminders } = createPlan([early, ...buildTrials([2, 2])], limits);
    expect(reminders.map(({ offset }) => offset)).toEqual([0, 0]);
  });

  it('needs no refresh notice when exactly full', () => {
    expect(createPlan(buildTrials([2, 20]), limits).refreshNoticeAt).toBeNull();
  });

  it('puts the refresh notice three days before the first omitted reminder', () => {
    const { refreshNoticeAt } = createPlan(buildTrials([2, 20, 20]), limits);
    expect(refreshNoticeAt).toEqual(new Date('2027-01-28T09:00:00Z'));
  });

  it('delays the refresh notice until a slot is free', () => {
    const { refreshNoticeAt } = createPlan(buildTrials([2, 3, 3]), limits);
    expect(refreshNoticeAt).toEqual(new Date('2027-01-13T09:00:00Z'));
  });
});

describe('refresh notice', () => {
  it('precedes the horizon of a recurring record', () => {
    expect(createPlan([{}]).refreshNoticeAt).toEqual(new Date('2028-01-08T09:00:00Z'));
  });

  it('is absent on iOS when every reminder is planned', () => {
    expect(createPlan(buildTrials([400])).refreshNoticeAt).toBeNull();
  });

  it('is on the 75th day on Android when a reminder lies beyond it', () => {
    const { refreshNoticeAt } = createPlan(buildTrials([76]), REMINDER_LIMITS.android);
    expect(refreshNoticeAt).toEqual(new Date('2027-03-27T09:00:00Z'));
  });

  it('is absent on Android when no reminder lies beyond the 75th day', () => {
    expect(createPlan(buildTrials([75]), REMINDER_LIMITS.android).refreshNoticeAt).toBeNull();
  });
});

describe('any list of records', () => {
  const recordLists = fc.array(
    fc.record({
      nextRenewal: fc.integer({ min: -60, max: 500 }).map((count) => addDays(TODAY, count)),
      cycle: fc.constantFrom(
        ...(['weekly', 'monthly', 'yearly', 'oneTime'] as const).map((kind) => ({ kind })),
      ),
      reminderOffsets: fc.subarray([90, 7, 1, 0]),
      reminderTime: fc.constantFrom('00:00', '09:00', '23:59'),
    }),
    { maxLength: 12 },
  );

  it('is planned independently of its order', () => {
    fc.assert(
      fc.property(recordLists, (records) => {
        const subscriptions = records.map(buildSubscription);
        expect(createPlan([...subscriptions].reverse())).toEqual(createPlan(subscriptions));
      }),
      { numRuns: 30 },
    );
  });

  it('has a refresh notice no later than its first omitted reminder', () => {
    fc.assert(
      fc.property(recordLists, fc.integer({ min: 1, max: 60 }), (records, capacity) => {
        const plan = createPlan(records, { capacity, inactivityDayCount: null });
        const largerPlan = createPlan(records, { capacity: 5000, inactivityDayCount: null });
        const omittedTime = largerPlan.reminders[capacity]?.fireAt.getTime() ?? Infinity;
        expect(plan.refreshNoticeAt?.getTime() ?? Infinity).toBeLessThanOrEqual(omittedTime);
      }),
    );
  });
});
