import { getFirstBilling, projectBillings } from '../billing-projection';
import { addDays, addMonths, type DateRange, type IsoDate } from '../iso-date';
import type { PriceTerms, Subscription } from '../subscription';

export type BillingEventKind = 'renewal' | 'trialEnd' | 'deadline' | 'expiry';

export interface BillingEvent {
  kind: BillingEventKind;
  date: IsoDate;
  subscription: Subscription;
  /** The full price of the billing that the event belongs to. */
  price: PriceTerms;
  /** True when `price` is charged on `date`. */
  isCharge: boolean;
}

const KIND_RANKS: Record<BillingEventKind, number> = {
  deadline: 0,
  trialEnd: 1,
  renewal: 2,
  expiry: 3,
};

/** The longest billing cycle is 120 months. A short window usually ends the search. */
const SEARCH_MONTH_COUNTS = [1, 12, 121];

function listRecordEvents(
  subscription: Subscription,
  { start, end }: DateRange,
  today: IsoDate,
): BillingEvent[] {
  const { status, trialEnd } = subscription;
  const events: BillingEvent[] = [];

  function addEvent(
    kind: BillingEventKind,
    date: IsoDate,
    price: PriceTerms,
    isBilled = false,
  ): void {
    if (date < start || date > end) return;
    events.push({ kind, date, subscription, price, isCharge: isBilled && price.priceMinor > 0 });
  }

  if (status === 'trial' && trialEnd !== null) {
    const { date, price, isExpiry } = getFirstBilling(subscription, today);
    addEvent('trialEnd', trialEnd, price, date === trialEnd && !isExpiry);
  }

  let previousDeadline: IsoDate | null = null;
  for (const { date, deadline, price, isExpiry } of projectBillings(subscription, end, today)) {
    if (isExpiry) addEvent('expiry', date, price);
    // A billing on the trial's last day is already part of the `trialEnd` event.
    else if (date !== trialEnd) addEvent('renewal', date, price, true);
    if (deadline !== null && deadline !== previousDeadline) addEvent('deadline', deadline, price);
    previousDeadline = deadline;
  }
  return events;
}

/** The events in `range`, in no particular order. */
export function listBillingEvents(
  subscriptions: readonly Subscription[],
  range: DateRange,
  today: IsoDate,
): BillingEvent[] {
  return subscriptions.flatMap((subscription) => listRecordEvents(subscription, range, today));
}

/** Orders by date, then deadlines and trial ends before the rest, then by name. */
export function sortBillingEvents(
  events: readonly BillingEvent[],
  compareNames: (left: string, right: string) => number,
): BillingEvent[] {
  return [...events].sort((left, right) => {
    if (left.date !== right.date) return left.date < right.date ? -1 : 1;
    return (
      KIND_RANKS[left.kind] - KIND_RANKS[right.kind] ||
      compareNames(left.subscription.name, right.subscription.name)
    );
  });
}

export function getBillingEventId({ subscription, kind, date }: BillingEvent): string {
  return `${subscription.id}/${kind}/${date}`;
}

/** The earliest event after `date`, or null when none follows within the longest cycle. */
export function findNextBillingEvent(
  subscriptions: readonly Subscription[],
  date: IsoDate,
  today: IsoDate,
): BillingEvent | null {
  for (const monthCount of SEARCH_MONTH_COUNTS) {
    const range = { start: addDays(date, 1), end: addMonths(date, monthCount) };
    const events = listBillingEvents(subscriptions, range, today);
    if (events.length > 0) {
      return events.reduce((earliest, event) => (event.date < earliest.date ? event : earliest));
    }
  }
  return null;
}
