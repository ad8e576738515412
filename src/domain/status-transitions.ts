import { isRecurringCycle } from './billing-cycle';
import { getFirstBilling, getFollowingBilling, type Billing } from './billing-projection';
import { getDayOfMonth, isIsoDate, type IsoDate, type IsoInstant } from './iso-date';
import { getNextBillingDate, isOverdue } from './key-date';
import type { ChangeContext, Subscription } from './subscription';
import { getUpdateInstant } from './update-instant';

// Each transition returns its argument unchanged when the record's state does not allow it.

type TransitionContext = Pick<ChangeContext, 'today' | 'now'>;

export type PrimaryAction = 'renew' | 'convert' | 'end';

export function canRenew({ status, cycle }: Subscription): boolean {
  return status === 'active' && isRecurringCycle(cycle);
}

/** The step that moves a record past its key date. `end` applies to a past one-time record. */
export function getPrimaryAction(subscription: Subscription, today: IsoDate): PrimaryAction | null {
  if (subscription.status === 'trial') return 'convert';
  if (canRenew(subscription)) return 'renew';
  return isOverdue(subscription, today) ? 'end' : null;
}

/** Records a payment for each billing, from the stored one on, for as long as `isPaid` holds. */
function renewBillings(
  subscription: Subscription,
  isPaid: (billing: Billing, billingIndex: number) => boolean,
  { today, now }: TransitionContext,
): Subscription {
  if (!canRenew(subscription)) return subscription;
  const payments = [...subscription.payments];
  let billing = getFirstBilling(subscription, today);
  let paidCount = 0;
  while (isPaid(billing, paidCount)) {
    const followingBilling = getFollowingBilling(subscription, billing, today);
    // A date past the year 9999 is not an `IsoDate`, and would fail the validation of a backup.
    if (!followingBilling || !isIsoDate(followingBilling.date)) break;
    const { date, price } = billing;
    payments.push({ billingDate: date, amountMinor: price.priceMinor, currency: price.currency });
    billing = followingBilling;
    paidCount += 1;
  }
  if (paidCount === 0) return subscription;
  return {
    ...subscription,
    ...billing.anchorDays,
    nextRenewal: billing.date,
    cancelDeadline: subscription.noticePeriod ? null : billing.deadline,
    payments,
    updatedAt: getUpdateInstant(subscription, now),
  };
}

/** Adds exactly one cycle to the stored date, early or late. */
export function markRenewed(subscription: Subscription, context: TransitionContext): Subscription {
  return renewBillings(subscription, (_, billingIndex) => billingIndex === 0, context);
}

/** Renews every billing up to and including `billingDate`, so a repeated call changes nothing. */
export function renewThrough(
  subscription: Subscription,
  billingDate: IsoDate,
  context: TransitionContext,
): Subscription {
  return renewBillings(subscription, ({ date }) => date <= billingDate, context);
}

/** Renews until the next renewal is today or later. */
export function catchUpRenewals(
  subscription: Subscription,
  context: TransitionContext,
): Subscription {
  return renewBillings(subscription, ({ date }) => date < context.today, context);
}

/** The date that catching up reaches, or null unless the record is several cycles behind. */
export function getCatchUpDate(subscription: Subscription, today: IsoDate): IsoDate | null {
  const caughtUp = catchUpRenewals(subscription, { today, now: subscription.updatedAt });
  const missedCount = caughtUp.payments.length - subscription.payments.length;
  return missedCount > 1 ? caughtUp.nextRenewal : null;
}

function activateSubscription(
  subscription: Subscription,
  date: IsoDate,
  now: IsoInstant,
): Subscription {
  return {
    ...subscription,
    status: 'active',
    nextRenewal: date,
    anchorDay: getDayOfMonth(date),
    trialEnd: null,
    canceledAt: null,
    updatedAt: getUpdateInstant(subscription, now),
  };
}

export function convertTrial(subscription: Subscription, { now }: TransitionContext): Subscription {
  if (subscription.status !== 'trial') return subscription;
  return activateSubscription(subscription, getNextBillingDate(subscription), now);
}

export function cancelSubscription(
  subscription: Subscription,
  { now }: TransitionContext,
): Subscription {
  if (subscription.status === 'canceled') return subscription;
  return {
    ...subscription,
    status: 'canceled',
    canceledAt: now,
    updatedAt: getUpdateInstant(subscription, now),
  };
}

/** `nextRenewal` must be today or later. A deadline that has passed is dropped. */
export function reactivateSubscription(
  subscription: Subscription,
  nextRenewal: IsoDate,
  { today, now }: TransitionContext,
): Subscription {
  if (subscription.status !== 'canceled' || nextRenewal < today) return subscription;
  const reactivated = activateSubscription(subscription, nextRenewal, now);
  const hasPastDeadline = reactivated.cancelDeadline !== null && reactivated.cancelDeadline < today;
  return hasPastDeadline
    ? { ...reactivated, cancelDeadline: null, deadlineAnchorDay: null }
    : reactivated;
}
