import { groupBy } from '@/domain/group-by';
import { REFRESH_NOTICE_ID } from '@/services/reminders/notification-content';
import type { ReminderNotification } from '@/services/reminders/reminder-scheduler';

import {
  MILLISECONDS_PER_DAY,
  getWallTime,
  listExpectedReminders,
  type ExpectedReminder,
} from './reminder-oracle';
import { simulateYear, type UsagePattern, type UsagePeriod } from './year-simulation';

interface Delivery {
  notification: ReminderNotification;
  period: UsagePeriod;
  wallTime: number;
  expected: ExpectedReminder | undefined;
}

const SEED = 20270111;
const PATTERNS: UsagePattern[] = ['daily', 'every six weeks', 'when asked'];
const CASES = PATTERNS.flatMap((pattern) => [
  ['ios', pattern] as const,
  ['android', pattern] as const,
]);

describe.each(CASES)('a year on %s with the app opened %s', (platform, pattern) => {
  let periods: UsagePeriod[];
  let deliveries: Delivery[];
  let dropped: ExpectedReminder[];

  const findPeriodBefore = ({ wallTime }: ExpectedReminder) =>
    periods.findLast((period) => period.wallTime < wallTime);

  beforeAll(async () => {
    const { subscriptions, endWallTime, ...result } = await simulateYear(platform, pattern, SEED);
    periods = result.periods;
    const expectedReminders = subscriptions.flatMap((item) =>
      listExpectedReminders(item, endWallTime),
    );
    const expectedByTitle = groupBy(expectedReminders, ({ title }) => title);

    deliveries = periods.flatMap((period) =>
      period.deliveries
        .filter(({ id }) => id !== REFRESH_NOTICE_ID)
        .map((notification) => {
          const wallTime = getWallTime(notification.fireAt, period.timeZone);
          const expected = expectedByTitle
            .get(notification.title)
            ?.find(
              (item) =>
                notification.body.includes(` ${item.eventText}`) &&
                Math.abs(item.wallTime - wallTime) < MILLISECONDS_PER_DAY,
            );
          return { notification, period, wallTime, expected };
        }),
    );
    const received = new Set(deliveries.map(({ expected }) => expected));
    dropped = expectedReminders.filter((reminder) => {
      const period = findPeriodBefore(reminder);
      const isDue = period && reminder.wallTime <= endWallTime;
      return isDue && !period.removedIds.has(reminder.subscriptionId) && !received.has(reminder);
    });
  });

  it('delivers hundreds of reminders', () => {
    expect(deliveries.length).toBeGreaterThan(400);
  });

  it('delivers only the reminders that the oracle expects', () => {
    const unexpected = deliveries.filter(({ expected }) => !expected);
    expect(unexpected.map(({ notification }) => notification)).toEqual([]);
  });

  it('delivers no reminder twice', () => {
    expect(new Set(deliveries.map(({ expected }) => expected)).size).toBe(deliveries.length);
  });

  it('delivers nothing for a canceled or deleted record', () => {
    const obsolete = deliveries.filter(({ notification, period }) =>
      period.removedIds.has(notification.data.subscriptionId ?? ''),
    );
    expect(obsolete.map(({ notification }) => notification)).toEqual([]);
  });

  it('delivers at the chosen local time unless that time was skipped', () => {
    const mistimed = deliveries.filter(({ expected, period, wallTime }) => {
      if (!expected || wallTime === expected.wallTime) return false;
      const isSkippedByTravel = expected.wallTime <= period.wallTime;
      const isMovedByGap = new Date(wallTime).toISOString().includes('T03:30');
      return !isSkippedByTravel && !isMovedByGap;
    });
    expect(mistimed.map(({ notification }) => notification)).toEqual([]);
  });

  if (pattern === 'every six weeks') {
    it('drops no reminder without a refresh notice before it', () => {
      const unannounced = dropped.filter((reminder) => {
        const period = findPeriodBefore(reminder);
        return !period?.deliveries.some(
          ({ id, fireAt }) =>
            id === REFRESH_NOTICE_ID && getWallTime(fireAt, period.timeZone) <= reminder.wallTime,
        );
      });
      expect(unannounced).toEqual([]);
    });
  } else {
    it('drops no reminder', () => {
      expect(dropped).toEqual([]);
    });
  }
});
