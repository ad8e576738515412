import type { PlannedReminder } from '@/domain/reminders/upcoming-reminders';
import type { Subscription } from '@/domain/subscription';

import { createReminderContent, type TextOptions } from './notification-content';
import type { ReminderNotification } from './reminder-scheduler';

type CreateNotifications = (
  reminders: readonly PlannedReminder[],
  options: TextOptions,
) => ReminderNotification[];

interface CacheEntry {
  subscription: Subscription;
  options: TextOptions;
  content: ReturnType<typeof createReminderContent>;
}

/**
 * Translating a full schedule takes several frames without a JIT, so a reminder's text is reused
 * while its record and the localization keep their identity.
 */
export function createContentCache(): CreateNotifications {
  let entriesById = new Map<string, CacheEntry>();

  return (reminders, options) => {
    const previousEntries = entriesById;
    entriesById = new Map();
    return reminders.map((reminder) => {
      const { id, fireAt, subscription } = reminder;
      const entry = previousEntries.get(id);
      const isCurrent =
        entry?.subscription === subscription &&
        entry.options.localization === options.localization &&
        entry.options.hideDetails === options.hideDetails;
      const content = isCurrent ? entry.content : createReminderContent(reminder, options);
      entriesById.set(id, { subscription, options, content });
      return { id, fireAt, ...content };
    });
  };
}
