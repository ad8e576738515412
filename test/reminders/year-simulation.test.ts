import { groupBy } from '@/domain/group-by';
import { REFRESH_NOTICE_ID } from '@/services/reminders/notification-content';
import type { ReminderNotification } from '@/services/reminders/reminder-scheduler';

import { DAY, getWallTime, listExpectedReminders, type ExpectedReminder } from './reminder-oracle';
import { simulateYear, type UsagePattern, type Visit } from './year-simulation';

interface Delivery {
  notification: ReminderNotification;
  visit: Visit;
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
  let visits: Visit[];
  let deliveries: Delivery[];
  let dropped: ExpectedReminder[];

  const findVisitBefore = ({ wallTime }: ExpectedReminder) =>
    visits.findLast((visit) => visit.wallTime < wallTime);

  beforeAll(async () => {
    const { subscriptions, endWallTime, ...result } = await simulateYear(platform, pattern, SEED);
    visits = result.visits;
    const expectedReminders = subscriptions.flatMap((item) =>
      listExpectedReminders(item, endWallTime),
    );
    const expectedByTitle = groupBy(expectedReminders, ({ title }) => title);

    deliveries = visits.flatMap((visit) =>
      visit.deliveries
        .filter(({ id }) => id !== REFRESH_NOTICE_ID)
        .map((notification) => {
          const wallTime = getWallTime(notification.fireAt, visit.timeZone);
          const expected = expectedByTitle
            .get(notification.title)
            ?.find(
              (item) =>
                notification.body.includes(` ${item.eventText}`) &&
                Math.abs(item.wallTime - wallTime) < DAY,
            );
          return { notification, visit, wallTime, expected };
        }),
    );
    const received = new Set(deliveries.map(({ expected }) => expected));
    dropped = expectedReminders.filter((reminder) => {
      const visit = findVisitBefore(reminder);
      const isDue = visit && reminder.wallTime <= endWallTime;
      return isDue && !visit.removedIds.has(reminder.subscriptionId) && !received.has(reminder);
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
    const obsolete = deliveries.filter(({ notification, visit }) =>
      visit.removedIds.has(notification.data.subscriptionId ?? ''),
    );
    expect(obsolete.map(({ notification }) => notification)).toEqual([]);
  });

  it('delivers at the chosen local time unless that time was skipped', () => {
    const mistimed = deliveries.filter(({ expected, visit, wallTime }) => {
      if (!expected || wallTime === expected.wallTime) return false;
      const isSkippedByTravel = expected.wallTime <= visit.wallTime;
      const isMovedByGap = new Date(wallTime).toISOString().includes('T03:30');
      return !isSkippedByTravel && !isMovedByGap;
    });
    expect(mistimed.map(({ notification }) => notification)).toEqual([]);
  });

  if (pattern === 'every six weeks') {
    it('drops no reminder without a refresh notice before it', () => {
      const unannounced = dropped.filter((reminder) => {
        const visit = findVisitBefore(reminder);
        return !visit?.deliveries.some(
          ({ id, fireAt }) =>
            id === REFRESH_NOTICE_ID && getWallTime(fireAt, visit.timeZone) <= reminder.wallTime,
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
