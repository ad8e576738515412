// Computes the expected reminders with `Date.UTC` alone, and shares no date code with the app.
import type { BillingCycle } from '@/domain/billing-cycle';
import type { Subscription } from '@/domain/subscription';

export interface ExpectedReminder {
  subscriptionId: string;
  title: string;
  /** The day and month that the body must name, such as "16 January". */
  eventText: string;
  /** The local date and time, encoded as if it were UTC. */
  wallTime: number;
}

export const MILLISECONDS_PER_DAY = 86_400_000;

const MONTH_COUNTS = { monthly: 1, quarterly: 3, semiannual: 6, yearly: 12 };
const eventFormat = new Intl.DateTimeFormat('en-GB', {
  day: 'numeric',
  month: 'long',
  timeZone: 'UTC',
});

function shiftMonths(timestamp: number, monthCount: number): number {
  const date = new Date(timestamp);
  const [year, month] = [date.getUTCFullYear(), date.getUTCMonth() + monthCount];
  return Math.min(Date.UTC(year, month, date.getUTCDate()), Date.UTC(year, month + 1, 0));
}

function getOccurrence(first: number, cycle: BillingCycle, index: number): number {
  switch (cycle.kind) {
    case 'oneTime':
      return index === 0 ? first : Infinity;
    case 'weekly':
      return first + index * 7 * MILLISECONDS_PER_DAY;
    case 'customDays':
      return first + index * cycle.dayCount * MILLISECONDS_PER_DAY;
    case 'customMonths':
      return shiftMonths(first, index * cycle.monthCount);
    default:
      return shiftMonths(first, index * MONTH_COUNTS[cycle.kind]);
  }
}

function listOccurrences(firstDate: string | null, cycle: BillingCycle, end: number): number[] {
  const occurrences: number[] = [];
  while (firstDate !== null) {
    const occurrence = getOccurrence(Date.parse(firstDate), cycle, occurrences.length);
    if (occurrence > end) break;
    occurrences.push(occurrence);
  }
  return occurrences;
}

/** For EUR records whose fixed deadline, if any, is before the first renewal. */
export function listExpectedReminders(subscription: Subscription, end: number): ExpectedReminder[] {
  const { name, trialEnd, nextRenewal, cancelDeadline, noticePeriod, priceMinor } = subscription;
  const cycle: BillingCycle = trialEnd ? { kind: 'oneTime' } : subscription.cycle;
  const events = listOccurrences(trialEnd ?? nextRenewal, cycle, end + 200 * MILLISECONDS_PER_DAY);
  const deadlines = noticePeriod
    ? events.map((event) =>
        noticePeriod.unit === 'days'
          ? event - noticePeriod.count * MILLISECONDS_PER_DAY
          : shiftMonths(event, -noticePeriod.count),
      )
    : listOccurrences(cancelDeadline, cycle, end + 200 * MILLISECONDS_PER_DAY);
  const timeOfDay = Date.parse(`1970-01-01T${subscription.reminderTime}:00Z`);
  const amount = priceMinor === 0 ? '' : ` — ${(priceMinor / 100).toFixed(2)} EUR`;
  const verb = trialEnd ? 'trial ends' : cycle.kind === 'oneTime' ? 'expires' : 'renews';

  const createReminder = (sentence: string, event: number, offset: number): ExpectedReminder => ({
    subscriptionId: subscription.id,
    title: sentence + amount,
    eventText: eventFormat.format(event),
    wallTime: event - offset * MILLISECONDS_PER_DAY + timeOfDay,
  });
  return [
    ...events.flatMap((event) =>
      subscription.reminderOffsets.map((offset) => {
        const countdown = ['today', 'tomorrow'][offset] ?? `in ${offset} days`;
        return createReminder(`${name} ${verb} ${countdown}`, event, offset);
      }),
    ),
    ...[...new Set(deadlines)].map((deadline) =>
      createReminder(`Tomorrow is the last day to cancel ${name}`, deadline, 1),
    ),
  ];
}

/** The local time of `instant` in `timeZone`, encoded as if it were UTC. */
export function getWallTime(instant: Date, timeZone: string): number {
  return Date.parse(`${instant.toLocaleString('sv-SE', { timeZone }).replace(' ', 'T')}Z`);
}
