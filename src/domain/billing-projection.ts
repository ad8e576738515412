import {
  addBillingCycle,
  isDayBasedCycle,
  isRecurringCycle,
  type BillingCycle,
} from './billing-cycle';
import { addDays, addMonths, getDayOfMonth, type IsoDate } from './iso-date';
import { getNextBillingDate } from './key-date';
import { getPriceOn } from './price-history';
import type { NoticePeriod, PriceChange, Subscription } from './subscription';

type AnchorDays = Pick<Subscription, 'anchorDay' | 'deadlineAnchorDay'>;

export interface Billing {
  date: IsoDate;
  /** The cancel deadline while `date` is the next billing date. It may repeat across billings. */
  deadline: IsoDate | null;
  /** The anchor days of `date` and `deadline`. */
  anchorDays: AnchorDays;
  /** The price in effect on `date`. */
  price: PriceChange;
  /** The cycle that leads to the following billing. */
  cycle: BillingCycle;
  /** True when a one-time record ends on `date`; nothing is charged and no billing follows. */
  isExpiry: boolean;
}

function subtractNoticePeriod(date: IsoDate, { unit, count }: NoticePeriod): IsoDate {
  return unit === 'days' ? addDays(date, -count) : addMonths(date, -count);
}

function createBilling(
  subscription: Subscription,
  date: IsoDate,
  fixedDeadline: IsoDate | null,
  anchorDays: AnchorDays,
  today: IsoDate,
): Billing {
  const { noticePeriod, priceHistory } = subscription;
  const price = getPriceOn(priceHistory, date);
  // A billing that is already past follows today's cycle, which is the one that the user sees.
  const { cycle } = date < today ? getPriceOn(priceHistory, today) : price;
  return {
    date,
    deadline: noticePeriod ? subtractNoticePeriod(date, noticePeriod) : fixedDeadline,
    anchorDays,
    price,
    cycle,
    isExpiry: !isRecurringCycle(cycle),
  };
}

/** The billing on the record's stored date. */
export function getFirstBilling(subscription: Subscription, today: IsoDate): Billing {
  const date = getNextBillingDate(subscription);
  const { cancelDeadline, anchorDay, deadlineAnchorDay } = subscription;
  return createBilling(subscription, date, cancelDeadline, { anchorDay, deadlineAnchorDay }, today);
}

/** The billing one cycle after `billing`, or null after an expiry. */
export function getFollowingBilling(
  subscription: Subscription,
  { date, deadline, anchorDays, cycle }: Billing,
  today: IsoDate,
): Billing | null {
  if (!isRecurringCycle(cycle)) return null;
  const followingDeadline =
    deadline !== null && deadline <= date
      ? addBillingCycle(deadline, cycle, anchorDays.deadlineAnchorDay ?? getDayOfMonth(deadline))
      : deadline;
  const followingDate = addBillingCycle(date, cycle, anchorDays.anchorDay);
  // A day-based cycle updates the anchor days, so that a later monthly cycle starts from its date.
  const followingAnchorDays = isDayBasedCycle(cycle)
    ? {
        anchorDay: getDayOfMonth(followingDate),
        deadlineAnchorDay:
          followingDeadline === null || subscription.noticePeriod
            ? null
            : getDayOfMonth(followingDeadline),
      }
    : anchorDays;
  return createBilling(subscription, followingDate, followingDeadline, followingAnchorDays, today);
}

/**
 * Every billing, from the record's stored date on, whose date or deadline is on or before `until`.
 * A canceled record has none. The calendar, the forecast and the reminder plan all read this.
 */
export function projectBillings(
  subscription: Subscription,
  until: IsoDate,
  today: IsoDate,
): Billing[] {
  const billings: Billing[] = [];
  let billing = subscription.status === 'canceled' ? null : getFirstBilling(subscription, today);
  while (billing && (billing.date <= until || (billing.deadline ?? billing.date) <= until)) {
    billings.push(billing);
    billing = getFollowingBilling(subscription, billing, today);
  }
  return billings;
}

/** The first cancel deadline from `today` on. Later cycles count, except for a trial. */
export function getUpcomingDeadline(subscription: Subscription, today: IsoDate): IsoDate | null {
  const { status, cancelDeadline, noticePeriod } = subscription;
  if (status === 'canceled' || (cancelDeadline === null && noticePeriod === null)) return null;
  let billing: Billing | null = getFirstBilling(subscription, today);
  while (billing?.deadline && billing.deadline < today) {
    billing = status === 'trial' ? null : getFollowingBilling(subscription, billing, today);
  }
  return billing?.deadline ?? null;
}
