import type { PlannedReminder } from '@/domain/reminders/upcoming-reminders';
import type { ScheduledReminder } from '@/domain/scheduled-reminder';

import type { ReminderNotification } from './reminder-scheduler';
import { MAX_ZONE_SHIFT_MILLISECONDS } from './target-schedule';
import type { Repository } from '../storage/repository';

/**
 * Mirrors the schedule in the `scheduled_reminders` table, which is how a reminder that the user
 * has cleared is known to have fired. It only prevents repeats, so its failures are not reported.
 */
export interface ReminderHistory {
  /** The recent reminders that fell due and are no longer in `pending`. */
  listFired(pending: readonly ReminderNotification[], now: Date): Promise<ScheduledReminder[]>;
  save(scheduled: readonly PlannedReminder[]): Promise<void>;
}

function toScheduledReminder({
  id,
  subscription,
  kind,
  fireAt,
}: PlannedReminder): ScheduledReminder {
  return { id, subscriptionId: subscription.id, kind, fireAt: fireAt.toISOString() };
}

export function createReminderHistory(repository: Repository): ReminderHistory {
  let rows: ScheduledReminder[] | null = null;
  let firedRows: ScheduledReminder[] = [];

  return {
    async listFired(pending, now) {
      rows ??= await repository.loadScheduledReminders().catch(() => []);
      const pendingIds = new Set(pending.map(({ id }) => id));
      const previouslyFiredRows = new Set(firedRows);
      firedRows = rows.filter((row) => {
        const age = now.getTime() - Date.parse(row.fireAt);
        const hasFired = previouslyFiredRows.has(row) || (age >= 0 && !pendingIds.has(row.id));
        return hasFired && Math.abs(age) <= MAX_ZONE_SHIFT_MILLISECONDS;
      });
      return firedRows;
    },

    async save(scheduled) {
      const scheduledIds = new Set(scheduled.map(({ id }) => id));
      rows = [
        ...firedRows.filter(({ id }) => !scheduledIds.has(id)),
        ...scheduled.map(toScheduledReminder),
      ];
      await repository.saveScheduledReminders(rows).catch(() => undefined);
    },
  };
}
