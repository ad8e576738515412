import { addDays, MILLISECONDS_PER_DAY, type IsoDate } from '../iso-date';
import type { Subscription } from '../subscription';
import { getZonedDate, getZonedInstant } from '../time-zone';
import { hasReminders } from './record-reminders';
import { getReminderHorizon } from './reminder-horizon';
import { findNearestReminders, type PlannedReminder } from './upcoming-reminders';

export interface ReminderLimits {
  /** The most reminders to keep pending, without the refresh notice. */
  capacity: number;
  /** Days without use after which the system may suspend the alarms; null if it never does. */
  inactivityDayCount: number | null;
}

export const REMINDER_LIMITS = {
  ios: { capacity: 60, inactivityDayCount: null },
  android: { capacity: 200, inactivityDayCount: 75 },
} satisfies Record<string, ReminderLimits>;

export interface ReminderPlan {
  /** Nearest first. */
  reminders: PlannedReminder[];
  /** When to ask the user to open the app; null when `reminders` is complete and none can be suspended. */
  refreshNoticeAt: Date | null;
}

const REFRESH_NOTICE_TIME = '09:00';
/** Leaves time to open the app before the first omitted reminder, even after travel east. */
const REFRESH_NOTICE_LEAD_DAYS = 3;

/** Never before the first planned reminder, since opening the app helps only once a slot is free. */
function getCapacityNoticeAt(nearest: readonly PlannedReminder[], capacity: number): Date | null {
  const firstPlanned = nearest[0];
  const firstOmitted = nearest[capacity];
  if (!firstPlanned || !firstOmitted) return null;
  const lead = REFRESH_NOTICE_LEAD_DAYS * MILLISECONDS_PER_DAY;
  const noticeAt = new Date(firstOmitted.fireAt.getTime() - lead);
  return noticeAt > firstPlanned.fireAt ? noticeAt : firstPlanned.fireAt;
}

/** The earliest horizon that omits a record's later cycles. */
function findEarliestHorizon(
  subscriptions: readonly Subscription[],
  today: IsoDate,
): IsoDate | null {
  let earliestDate: IsoDate | null = null;
  for (const subscription of subscriptions.filter(hasReminders)) {
    const { date, hasLaterCycles } = getReminderHorizon(subscription, today);
    if (hasLaterCycles && (earliestDate === null || date < earliestDate)) earliestDate = date;
  }
  return earliestDate;
}

/** The whole schedule. The same arguments always give the same plan, ids included. */
export function planReminders(
  subscriptions: readonly Subscription[],
  now: Date,
  timeZone: string,
  { capacity, inactivityDayCount }: ReminderLimits,
): ReminderPlan {
  const today = getZonedDate(now, timeZone);
  const getNoticeAt = (date: IsoDate): Date => getZonedInstant(date, REFRESH_NOTICE_TIME, timeZone);
  const nearest = findNearestReminders(subscriptions, capacity + 1, now, timeZone);
  let refreshNoticeAt = getCapacityNoticeAt(nearest, capacity);

  const horizonDate = findEarliestHorizon(subscriptions, today);
  if (horizonDate !== null) {
    const horizonNoticeAt = getNoticeAt(addDays(horizonDate, -REFRESH_NOTICE_LEAD_DAYS));
    if (!refreshNoticeAt || horizonNoticeAt < refreshNoticeAt) refreshNoticeAt = horizonNoticeAt;
  }
  if (inactivityDayCount !== null) {
    const inactivityNoticeAt = getNoticeAt(addDays(today, inactivityDayCount));
    const lastFireAt = refreshNoticeAt ?? nearest.at(-1)?.fireAt;
    if (lastFireAt && lastFireAt > inactivityNoticeAt) refreshNoticeAt = inactivityNoticeAt;
  }
  return { reminders: nearest.slice(0, capacity), refreshNoticeAt };
}
