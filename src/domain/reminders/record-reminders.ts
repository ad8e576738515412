import { getFirstBilling, getFollowingBilling, type Billing } from '../billing-projection';
import { addDays, type DateRange, type IsoDate, type TimeOfDay } from '../iso-date';
import { getPriceOn } from '../price-history';
import type { ReminderKind } from '../scheduled-reminder';
import type { PriceTerms, Subscription } from '../subscription';

/** A reminder in wall-clock terms, before a zone turns it into an instant. */
export interface Reminder {
  subscription: Subscription;
  kind: ReminderKind;
  /** True for the `renewal` reminder of a one-time record, which ends instead of renewing. */
  isExpiry: boolean;
  /** The renewal, trial end or deadline that the reminder announces. */
  eventDate: IsoDate;
  /** Days from `date` to `eventDate`. */
  offset: number;
  date: IsoDate;
  time: TimeOfDay;
  /** The full charge in effect on the billing date. */
  price: PriceTerms;
}

const DEADLINE_OFFSET = 1;

/** Independent of the zone, so that a reminder keeps its identity when the user travels. */
export function getReminderId({ subscription, kind, eventDate, offset, time }: Reminder): string {
  return `${subscription.id}/${kind}/${eventDate}/${offset}/${time}`;
}

export function hasReminders(subscription: Subscription): boolean {
  const { status, reminderOffsets, cancelDeadline, noticePeriod } = subscription;
  return (
    status !== 'canceled' &&
    (reminderOffsets.length > 0 || cancelDeadline !== null || noticePeriod !== null)
  );
}

/** A trial has no later cycles until the user converts it. */
export function getFollowingRemindedBilling(
  subscription: Subscription,
  billing: Billing,
  today: IsoDate,
): Billing | null {
  return subscription.status === 'trial' ? null : getFollowingBilling(subscription, billing, today);
}

/** The record's reminders whose date is in `range`, in no particular order. */
export function listReminders(
  subscription: Subscription,
  { start, end }: DateRange,
  today: IsoDate,
): Reminder[] {
  if (!hasReminders(subscription)) return [];
  const { trialEnd, reminderOffsets, reminderTime: time, priceHistory } = subscription;
  const lastEventDate = addDays(end, Math.max(DEADLINE_OFFSET, ...reminderOffsets));
  const reminders: Reminder[] = [];

  function addReminder(
    kind: ReminderKind,
    eventDate: IsoDate,
    offset: number,
    billing: Billing,
  ): void {
    if (eventDate < start || eventDate > lastEventDate) return;
    const date = addDays(eventDate, -offset);
    if (date < start || date > end) return;
    const price = eventDate > billing.date ? getPriceOn(priceHistory, eventDate) : billing.price;
    const isExpiry = kind === 'renewal' && billing.isExpiry;
    reminders.push({ subscription, kind, isExpiry, eventDate, offset, date, time, price });
  }

  let billing: Billing | null = getFirstBilling(subscription, today);
  let previousDeadline: IsoDate | null = null;
  while (billing) {
    const { date, deadline } = billing;
    for (const offset of reminderOffsets) {
      addReminder(trialEnd === null ? 'renewal' : 'trial', trialEnd ?? date, offset, billing);
    }
    if (deadline !== null && deadline !== previousDeadline) {
      addReminder('cancelDeadline', deadline, DEADLINE_OFFSET, billing);
    }
    if (date > lastEventDate && (deadline ?? date) > lastEventDate) break;
    previousDeadline = deadline;
    billing = getFollowingRemindedBilling(subscription, billing, today);
  }
  return reminders;
}
