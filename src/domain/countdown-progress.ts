import { addBillingCycle, isRecurringCycle } from './billing-cycle';
import { countDaysBetween, type IsoDate } from './iso-date';
import { getKeyDate } from './key-date';
import type { Subscription } from './subscription';
import { getZonedDate } from './time-zone';

/**
 * The elapsed part, from 0 to 1, of the period that ends on the key date. The period is one cycle,
 * except that a trial or a one-time record counts from the day on which it was added.
 */
export function getCountdownProgress(
  subscription: Subscription,
  today: IsoDate,
  timeZone: string,
): number {
  const { status, cycle, anchorDay, createdAt } = subscription;
  const endDate = getKeyDate(subscription);
  if (endDate <= today) return 1;
  const startDate =
    status !== 'trial' && isRecurringCycle(cycle)
      ? addBillingCycle(endDate, cycle, anchorDay, -1)
      : getZonedDate(new Date(createdAt), timeZone);
  if (startDate >= today) return 0;
  return countDaysBetween(startDate, today) / countDaysBetween(startDate, endDate);
}
