import { getCustomCount, type BillingCycle } from '@/domain/billing-cycle';
import type {
  NoticePeriod,
  PriceTerms,
  Subscription,
  SubscriptionStatus,
} from '@/domain/subscription';

import { StorageError } from './storage-error';

type PriceColumns = {
  price_minor: number;
  currency: string;
  cycle: BillingCycle['kind'];
  cycle_count: number | null;
};

export type SubscriptionRow = PriceColumns & {
  id: string;
  name: string;
  category_id: string | null;
  service_id: string | null;
  status: SubscriptionStatus;
  next_renewal: string | null;
  anchor_day: number;
  trial_end: string | null;
  /** A JSON array. */
  reminder_offsets: string;
  reminder_time: string;
  notes: string;
  cancel_method: string;
  cancel_info: string;
  cancel_deadline: string | null;
  deadline_anchor_day: number | null;
  notice_unit: NoticePeriod['unit'] | null;
  notice_count: number | null;
  payment_method: string;
  share_count: number;
  canceled_at: string | null;
  created_at: string;
  updated_at: string;
};

export type PriceChangeRow = PriceColumns & {
  subscription_id: string;
  position: number;
  id: string;
  effective_from: string;
  recorded_at: string;
};

export type PaymentRow = {
  subscription_id: string;
  position: number;
  billing_date: string;
  amount_minor: number;
  currency: string;
};

function toPriceColumns({ priceMinor, currency, cycle }: PriceTerms): PriceColumns {
  return {
    price_minor: priceMinor,
    currency,
    cycle: cycle.kind,
    cycle_count: getCustomCount(cycle),
  };
}

function readCycle({ cycle: kind, cycle_count: count }: PriceColumns): BillingCycle {
  if (kind !== 'customDays' && kind !== 'customMonths') return { kind };
  if (!count) throw new StorageError('corrupt', `Cycle "${kind}" has cycle_count ${count}.`);
  return kind === 'customDays' ? { kind, dayCount: count } : { kind, monthCount: count };
}

export function toSubscriptionRow(subscription: Subscription): SubscriptionRow {
  return {
    id: subscription.id,
    name: subscription.name,
    category_id: subscription.categoryId,
    service_id: subscription.serviceId,
    status: subscription.status,
    ...toPriceColumns(subscription),
    next_renewal: subscription.nextRenewal,
    anchor_day: subscription.anchorDay,
    trial_end: subscription.trialEnd,
    reminder_offsets: JSON.stringify(subscription.reminderOffsets),
    reminder_time: subscription.reminderTime,
    notes: subscription.notes,
    cancel_method: subscription.cancelMethod,
    cancel_info: subscription.cancelInfo,
    cancel_deadline: subscription.cancelDeadline,
    deadline_anchor_day: subscription.deadlineAnchorDay,
    notice_unit: subscription.noticePeriod?.unit ?? null,
    notice_count: subscription.noticePeriod?.count ?? null,
    payment_method: subscription.paymentMethod,
    share_count: subscription.shareCount,
    canceled_at: subscription.canceledAt,
    created_at: subscription.createdAt,
    updated_at: subscription.updatedAt,
  };
}

export function toPriceChangeRows({ id, priceHistory }: Subscription): PriceChangeRow[] {
  return priceHistory.map((entry, position) => ({
    subscription_id: id,
    position,
    id: entry.id,
    ...toPriceColumns(entry),
    effective_from: entry.effectiveFrom,
    recorded_at: entry.recordedAt,
  }));
}

export function toPaymentRows({ id, payments }: Subscription): PaymentRow[] {
  return payments.map((payment, position) => ({
    subscription_id: id,
    position,
    billing_date: payment.billingDate,
    amount_minor: payment.amountMinor,
    currency: payment.currency,
  }));
}

export function readSubscription(
  row: SubscriptionRow,
  priceChangeRows: readonly PriceChangeRow[] = [],
  paymentRows: readonly PaymentRow[] = [],
): Subscription {
  if (priceChangeRows.length === 0) {
    throw new StorageError('corrupt', `Subscription ${row.id} has no price_changes row.`);
  }
  return {
    id: row.id,
    name: row.name,
    categoryId: row.category_id,
    serviceId: row.service_id,
    status: row.status,
    priceMinor: row.price_minor,
    currency: row.currency,
    cycle: readCycle(row),
    nextRenewal: row.next_renewal,
    anchorDay: row.anchor_day,
    trialEnd: row.trial_end,
    reminderOffsets: JSON.parse(row.reminder_offsets),
    reminderTime: row.reminder_time,
    notes: row.notes,
    cancelMethod: row.cancel_method,
    cancelInfo: row.cancel_info,
    cancelDeadline: row.cancel_deadline,
    deadlineAnchorDay: row.deadline_anchor_day,
    noticePeriod:
      row.notice_unit && row.notice_count
        ? { unit: row.notice_unit, count: row.notice_count }
        : null,
    paymentMethod: row.payment_method,
    shareCount: row.share_count,
    canceledAt: row.canceled_at,
    createdAt: row.created_at,
    updatedAt: row.updated_at,
    priceHistory: priceChangeRows.map((entry) => ({
      id: entry.id,
      priceMinor: entry.price_minor,
      currency: entry.currency,
      cycle: readCycle(entry),
      effectiveFrom: entry.effective_from,
      recordedAt: entry.recorded_at,
    })),
    payments: paymentRows.map((payment) => ({
      billingDate: payment.billing_date,
      amountMinor: payment.amount_minor,
      currency: payment.currency,
    })),
  };
}
