import { getFirstBilling, type Billing } from '../billing-projection';
import { addMonths, type IsoDate } from '../iso-date';
import type { Subscription } from '../subscription';
import { getFollowingRemindedBilling } from './record-reminders';

export interface ReminderHorizon {
  /** The last date on which a reminder of the record is planned. */
  date: IsoDate;
  /** Whether the record bills again after `date`. */
  hasLaterCycles: boolean;
}

const HORIZON_MONTH_COUNT = 12;

/** At least 12 months ahead, and at least one cycle past the next billing. */
export function getReminderHorizon(subscription: Subscription, today: IsoDate): ReminderHorizon {
  let billing: Billing = getFirstBilling(subscription, today);
  let followingBilling = getFollowingRemindedBilling(subscription, billing, today);
  while (followingBilling && billing.date < today) {
    billing = followingBilling;
    followingBilling = getFollowingRemindedBilling(subscription, billing, today);
  }
  const { date, deadline } = followingBilling ?? billing;
  return {
    date: [date, deadline ?? date].reduce(
      (latest, candidate) => (candidate > latest ? candidate : latest),
      addMonths(today, HORIZON_MONTH_COUNT),
    ),
    hasLaterCycles: followingBilling !== null,
  };
}
