import type { PlannedReminder } from '@/domain/reminders/upcoming-reminders';
import type { Subscription } from '@/domain/subscription';

import { createContentCache } from './content-cache';
import {
  createNoticeContent,
  REFRESH_NOTICE_ID,
  TEST_REMINDER_ID,
  type TextOptions,
} from './notification-content';
import { createReminderHistory } from './reminder-history';
import {
  MIN_LEAD_MILLISECONDS,
  type ReminderNotification,
  type ReminderScheduler,
} from './reminder-scheduler';
import { createTargetSchedule } from './target-schedule';
import type { Clock } from '../clock/clock';
import type { Repository } from '../storage/repository';

interface ReconcilerOptions {
  scheduler: ReminderScheduler;
  repository: Repository;
  clock: Clock;
}

interface ReconcileResult {
  /** The future reminders that the system now holds, nearest first. */
  upcomingReminders: PlannedReminder[];
  /** False when the system refused to schedule or cancel any notification. */
  isComplete: boolean;
}

/** Makes the system's notifications match `subscriptions`. Calls must not overlap. */
type Reconcile = (
  subscriptions: readonly Subscription[],
  textOptions: TextOptions,
) => Promise<ReconcileResult>;

function isSameNotification(left: ReminderNotification, right?: ReminderNotification): boolean {
  return (
    left.fireAt.getTime() === right?.fireAt.getTime() &&
    left.title === right.title &&
    left.body === right.body
  );
}

/** Runs `task` for every item, even after a failure, and returns the ids of those that failed. */
async function collectFailedIds(
  notifications: readonly ReminderNotification[],
  task: (notification: ReminderNotification) => Promise<void>,
): Promise<string[]> {
  const failedIds: string[] = [];
  for (const notification of notifications) {
    await task(notification).catch(() => failedIds.push(notification.id));
  }
  return failedIds;
}

/** The refresh notice is obsolete once the app is open. */
function findObsoleteDeliveries(
  delivered: readonly ReminderNotification[],
  subscriptions: readonly Subscription[],
): ReminderNotification[] {
  const uncanceledIds = new Set(
    subscriptions.filter(({ status }) => status !== 'canceled').map(({ id }) => id),
  );
  return delivered.filter(({ id, data: { subscriptionId } }) =>
    subscriptionId === null ? id === REFRESH_NOTICE_ID : !uncanceledIds.has(subscriptionId),
  );
}

export function createReconciler({ scheduler, repository, clock }: ReconcilerOptions): Reconcile {
  const history = createReminderHistory(repository);
  const createNotifications = createContentCache();
  let isPendingListTrusted = !scheduler.listsClearedAlarms;

  function scheduleNotification({
    id,
    fireAt,
    title,
    body,
    data,
  }: ReminderNotification): Promise<void> {
    const earliestFireAt = new Date(clock.getNow().getTime() + MIN_LEAD_MILLISECONDS);
    const safeFireAt = fireAt > earliestFireAt ? fireAt : earliestFireAt;
    return scheduler.schedule(id, safeFireAt, title, body, data);
  }

  return async (subscriptions, textOptions) => {
    const delivered = await scheduler.listDelivered();
    const pending = (await scheduler.listPending()).filter(({ id }) => id !== TEST_REMINDER_ID);
    // Read after the lists, so that a reminder that fires meanwhile is not scheduled again.
    const now = clock.getNow();
    const fired = [...delivered, ...(await history.listFired(pending, now))];
    const { lateReminders, upcomingReminders, refreshNoticeAt } = createTargetSchedule({
      subscriptions,
      now,
      timeZone: clock.getTimeZone(),
      limits: scheduler.limits,
      pending,
      firedIds: new Set(fired.map(({ id }) => id)),
    });

    const reminders = [...lateReminders, ...upcomingReminders];
    const targets = createNotifications(reminders, textOptions);
    if (refreshNoticeAt) {
      const content = createNoticeContent('refreshNotice', textOptions.localization);
      // First, so that it is scheduled even if the app is suspended before the rest.
      targets.unshift({ id: REFRESH_NOTICE_ID, fireAt: refreshNoticeAt, ...content });
    }

    const targetIds = new Set(targets.map(({ id }) => id));
    const pendingById = new Map(pending.map((notification) => [notification.id, notification]));
    const stale = pending.filter(({ id }) => !targetIds.has(id));
    const missing = targets.filter(
      (target) => !isPendingListTrusted || !isSameNotification(target, pendingById.get(target.id)),
    );
    // iOS keeps the 64 most recently added entries, so the stale ones go first.
    const failedIds = new Set([
      ...(await collectFailedIds(stale, ({ id }) => scheduler.cancel(id))),
      ...(await collectFailedIds(missing, scheduleNotification)),
    ]);
    const isComplete = failedIds.size === 0;
    isPendingListTrusted ||= isComplete;

    const obsolete = findObsoleteDeliveries(delivered, subscriptions);
    await collectFailedIds(obsolete, ({ id }) => scheduler.dismiss(id));
    await history.save(reminders.filter(({ id }) => !failedIds.has(id)));
    return {
      upcomingReminders: upcomingReminders.filter(({ id }) => !failedIds.has(id)),
      isComplete,
    };
  };
}
