import { groupBy } from '../group-by';
import { addDays, type IsoDate } from '../iso-date';
import type { Subscription } from '../subscription';
import { getZonedDate, getZonedInstant, type ZonedDateTime } from '../time-zone';
import { getReminderId, hasReminders, listReminders, type Reminder } from './record-reminders';
import { getReminderHorizon } from './reminder-horizon';

export interface PlannedReminder extends Reminder {
  id: string;
  fireAt: Date;
}

interface ClockReading {
  now: Date;
  today: IsoDate;
  timeZone: string;
}

/** Tried in order before the full horizon, so that a long list does not project a whole year. */
const SEARCH_DAY_COUNTS = [10, 40, 160];
/** Covers a day's delay in delivery plus the widest difference between two zones. */
const ELAPSED_DAY_COUNT = 3;

function isUpcoming({ date, time }: Reminder, { now, today, timeZone }: ClockReading): boolean {
  return date === today ? getZonedInstant(date, time, timeZone) > now : date > today;
}

function listUpcomingReminders(
  subscriptions: readonly Subscription[],
  getEndDate: (subscription: Subscription) => IsoDate,
  clockReading: ClockReading,
): Reminder[] {
  const { today } = clockReading;
  return subscriptions
    .flatMap((item) => listReminders(item, { start: today, end: getEndDate(item) }, today))
    .filter((reminder) => isUpcoming(reminder, clockReading));
}

/** At least the nearest `count` reminders, or all within the horizon when there are fewer. */
function findCandidates(
  subscriptions: readonly Subscription[],
  count: number,
  clockReading: ClockReading,
): Reminder[] {
  for (const dayCount of SEARCH_DAY_COUNTS) {
    const endDate = addDays(clockReading.today, dayCount);
    const candidates = listUpcomingReminders(subscriptions, () => endDate, clockReading);
    if (candidates.length >= count) return candidates;
  }
  return listUpcomingReminders(
    subscriptions,
    (item) => getReminderHorizon(item, clockReading.today).date,
    clockReading,
  );
}

/** Of two reminders at one instant, the one closer to its event is first. */
function compareReminders(left: PlannedReminder, right: PlannedReminder): number {
  return (
    left.fireAt.getTime() - right.fireAt.getTime() ||
    left.offset - right.offset ||
    (left.id < right.id ? -1 : 1)
  );
}

/** The first `count` reminders after `now`, nearest first. */
export function findNearestReminders(
  subscriptions: readonly Subscription[],
  count: number,
  now: Date,
  timeZone: string,
): PlannedReminder[] {
  const clockReading = { now, timeZone, today: getZonedDate(now, timeZone) };
  const candidates = findCandidates(subscriptions.filter(hasReminders), count, clockReading);
  const candidatesByDate = groupBy(candidates, ({ date }) => date);

  // Whole days are converted, since a daylight-saving gap can reorder the times within one.
  const nearest: PlannedReminder[] = [];
  for (const date of [...candidatesByDate.keys()].sort()) {
    if (nearest.length >= count) break;
    for (const reminder of candidatesByDate.get(date) ?? []) {
      const fireAt = getZonedInstant(date, reminder.time, timeZone);
      nearest.push({ id: getReminderId(reminder), fireAt, ...reminder });
    }
  }
  return nearest.sort(compareReminders).slice(0, count);
}

export function getNextReminder(
  subscription: Subscription,
  now: Date,
  timeZone: string,
): ZonedDateTime | null {
  const [reminder] = findNearestReminders([subscription], 1, now, timeZone);
  return reminder ? { date: reminder.date, time: reminder.time } : null;
}

/** The record's reminders whose local time passed within the last few days. */
export function listElapsedReminders(
  subscription: Subscription,
  now: Date,
  timeZone: string,
): Reminder[] {
  const today = getZonedDate(now, timeZone);
  const range = { start: addDays(today, -ELAPSED_DAY_COUNT), end: today };
  return listReminders(subscription, range, today).filter(
    (reminder) => !isUpcoming(reminder, { now, today, timeZone }),
  );
}
