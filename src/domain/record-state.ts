import type { IsoDate } from './iso-date';
import { getCountdown, isOverdue } from './key-date';
import { canRenew, getPrimaryAction } from './status-transitions';
import type { Subscription, SubscriptionStatus } from './subscription';

export type DisplayStatus = SubscriptionStatus | 'overdue' | 'expired';

/** An overdue trial stays a trial. */
export function getDisplayStatus(subscription: Subscription, today: IsoDate): DisplayStatus {
  if (subscription.status !== 'active' || !isOverdue(subscription, today)) {
    return subscription.status;
  }
  return getCountdown(subscription, today).kind === 'expiry' ? 'expired' : 'overdue';
}

/** False for an expired one-time record, whose primary action already cancels it. */
export function isCancelOffered(subscription: Subscription, today: IsoDate): boolean {
  return subscription.status !== 'canceled' && getPrimaryAction(subscription, today) !== 'end';
}

export function canCatchUp(subscription: Subscription, today: IsoDate): boolean {
  return canRenew(subscription) && isOverdue(subscription, today);
}
