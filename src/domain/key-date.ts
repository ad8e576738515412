import { countDaysBetween, type IsoDate } from './iso-date';
import type { Subscription } from './subscription';

type RecordDates = Pick<Subscription, 'nextRenewal' | 'trialEnd'>;

export interface Countdown {
  kind: 'renewal' | 'trial' | 'expiry';
  /** Calendar days from today to the key date; negative once it has passed. */
  dayCount: number;
}

function requireDate(date: IsoDate | null): IsoDate {
  if (date === null) throw new RangeError('nextRenewal and trialEnd must not both be null.');
  return date;
}

/** The trial's end for a trial, otherwise the next renewal. */
export function getKeyDate({ nextRenewal, trialEnd }: RecordDates): IsoDate {
  return requireDate(trialEnd ?? nextRenewal);
}

/** A trial without a renewal date first bills when it ends. */
export function getNextBillingDate({ nextRenewal, trialEnd }: RecordDates): IsoDate {
  return requireDate(nextRenewal ?? trialEnd);
}

export function isOverdue(subscription: Subscription, today: IsoDate): boolean {
  return subscription.status !== 'canceled' && getKeyDate(subscription) < today;
}

export function getCountdown(subscription: Subscription, today: IsoDate): Countdown {
  const dayCount = countDaysBetween(today, getKeyDate(subscription));
  if (subscription.status === 'trial') return { kind: 'trial', dayCount };
  return { kind: subscription.cycle.kind === 'oneTime' ? 'expiry' : 'renewal', dayCount };
}
