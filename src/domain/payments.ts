import type { CurrencyCode } from './currency';
import { groupBy } from './group-by';
import { sortByKey } from './sort-by-key';
import type { ChangeContext, Payment, Subscription } from './subscription';
import { getUpdateInstant } from './update-instant';

export interface PaymentTotal {
  currency: CurrencyCode;
  amountMinor: number;
}

/** Latest billing date first. Of two on one date, the one recorded later is first. */
export function sortPayments(payments: readonly Payment[]): Payment[] {
  return sortByKey(payments, ({ billingDate }) => billingDate).reverse();
}

/** One total for each currency, in the order of its first payment in `payments`. */
export function calculatePaymentTotals(payments: readonly Payment[]): PaymentTotal[] {
  const groups = groupBy(payments, ({ currency }) => currency);
  return Array.from(groups, ([currency, group]) => ({
    currency,
    amountMinor: group.reduce((sum, { amountMinor }) => sum + amountMinor, 0),
  }));
}

/** Payments have no id, so `payment` must be the record's own object. The renewal date stays. */
export function deletePayment(
  subscription: Subscription,
  payment: Payment,
  { now }: ChangeContext,
): Subscription {
  const payments = subscription.payments.filter((item) => item !== payment);
  return { ...subscription, payments, updatedAt: getUpdateInstant(subscription, now) };
}
