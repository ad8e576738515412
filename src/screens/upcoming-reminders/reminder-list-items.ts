import { groupBy } from '@/domain/group-by';
import type { IsoDate } from '@/domain/iso-date';
import type { PlannedReminder } from '@/domain/reminders/upcoming-reminders';

export type ReminderListItem =
  | { type: 'day'; key: string; date: IsoDate }
  | { type: 'reminder'; key: string; reminder: PlannedReminder };

/** Keeps the order of `reminders` and puts a header before the first one of each day. */
export function createReminderListItems(reminders: readonly PlannedReminder[]): ReminderListItem[] {
  const items: ReminderListItem[] = [];
  for (const [date, dayReminders] of groupBy(reminders, (reminder) => reminder.date)) {
    items.push({ type: 'day', key: date, date });
    for (const reminder of dayReminders)
      items.push({ type: 'reminder', key: reminder.id, reminder });
  }
  return items;
}
