import { MILLISECONDS_PER_DAY } from '@/domain/iso-date';
import { getReminderId } from '@/domain/reminders/record-reminders';
import { planReminders, type ReminderLimits } from '@/domain/reminders/reminder-plan';
import { listElapsedReminders, type PlannedReminder } from '@/domain/reminders/upcoming-reminders';
import type { Subscription } from '@/domain/subscription';

import { MIN_LEAD_MILLISECONDS, type ReminderNotification } from './reminder-scheduler';

interface TargetInput {
  subscriptions: readonly Subscription[];
  now: Date;
  timeZone: string;
  limits: ReminderLimits;
  pending: readonly ReminderNotification[];
  /** Reminders that the user is known to have received. */
  firedIds: ReadonlySet<string>;
}

interface TargetSchedule {
  /** Pending reminders whose local time has passed. */
  lateReminders: PlannedReminder[];
  upcomingReminders: PlannedReminder[];
  refreshNoticeAt: Date | null;
}

/** The widest difference between two zones, UTC-12 and UTC+14. */
export const MAX_ZONE_SHIFT_MILLISECONDS = 26 * 3_600_000;

/**
 * The plan skips a time that has passed, but that reminder may still be pending: Android
 * delivers late, and travel east moves the local time past an alarm that has yet to fire, which
 * is then rescheduled to now.
 */
function findLateReminders({
  subscriptions,
  now,
  timeZone,
  pending,
}: TargetInput): PlannedReminder[] {
  const latestFireAt = new Date(now.getTime() + MIN_LEAD_MILLISECONDS);
  const subscriptionsById = new Map<string | null, Subscription>(
    subscriptions.map((item) => [item.id, item]),
  );
  return pending.flatMap(({ id, fireAt, data }) => {
    const delay = now.getTime() - fireAt.getTime();
    if (delay > MILLISECONDS_PER_DAY || -delay > MAX_ZONE_SHIFT_MILLISECONDS) return [];
    const subscription = subscriptionsById.get(data.subscriptionId);
    if (!subscription) return [];
    const changedAt = new Date(subscription.updatedAt);
    if (changedAt >= fireAt && changedAt <= now) return [];
    return listElapsedReminders(subscription, now, timeZone)
      .filter((reminder) => getReminderId(reminder) === id)
      .map((reminder) => ({
        ...reminder,
        id,
        fireAt: fireAt < latestFireAt ? fireAt : latestFireAt,
      }));
  });
}

/** The plan, without the reminders already delivered and with the late ones still pending. */
export function createTargetSchedule(input: TargetInput): TargetSchedule {
  const { subscriptions, now, timeZone, limits, pending, firedIds } = input;
  const pendingIds = new Set(pending.map(({ id }) => id));
  const lateReminders = findLateReminders(input);
  const capacity = Math.max(limits.capacity - lateReminders.length, 0);
  const plan = planReminders(subscriptions, now, timeZone, { ...limits, capacity });

  // Travel west, or a clock set back, moves a delivered reminder into the future. One that is
  // beyond the maximum zone shift fired early under a wrong clock, and is still needed.
  const isRepeat = ({ id, fireAt }: PlannedReminder): boolean =>
    firedIds.has(id) &&
    !pendingIds.has(id) &&
    fireAt.getTime() - now.getTime() <= MAX_ZONE_SHIFT_MILLISECONDS;

  return {
    lateReminders,
    upcomingReminders: plan.reminders.filter((reminder) => !isRepeat(reminder)),
    refreshNoticeAt: plan.refreshNoticeAt,
  };
}
