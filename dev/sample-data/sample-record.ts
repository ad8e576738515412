import { findServiceByName } from '@/domain/catalog/service-catalog';
import type { IsoDate } from '@/domain/iso-date';
import type { ChangeContext, Subscription } from '@/domain/subscription';
import {
  createSubscription,
  toSubscriptionInput,
  updateSubscription,
} from '@/domain/subscription-editing';
import type { SubscriptionInput } from '@/domain/subscription-schema';

export type SampleFields = Partial<SubscriptionInput> &
  Pick<SubscriptionInput, 'name' | 'priceMinor'>;

/** The context of a change that was made on `date`. */
export function createContextForDate(context: ChangeContext, date: IsoDate): ChangeContext {
  return { ...context, today: date, now: `${date}T12:00:00.000Z` };
}

export function createSampleRecord(fields: SampleFields, context: ChangeContext): Subscription {
  const service = findServiceByName(fields.name);
  return createSubscription(
    {
      categoryId: service?.categoryId ?? null,
      serviceId: service?.id ?? null,
      currency: 'EUR',
      cycle: { kind: 'monthly' },
      nextRenewal: null,
      isTrial: Boolean(fields.trialEnd),
      trialEnd: null,
      reminderOffsets: [3, 1],
      reminderTime: '09:00',
      notes: '',
      cancelMethod: '',
      cancelInfo: '',
      cancelDeadline: null,
      noticePeriod: null,
      paymentMethod: '',
      shareCount: 1,
      ...fields,
    },
    context,
  );
}

export function changeSamplePrice(
  subscription: Subscription,
  priceMinor: number,
  effectiveFrom: IsoDate,
  context: ChangeContext,
): Subscription {
  const input = { ...toSubscriptionInput(subscription), priceMinor };
  return updateSubscription(subscription, input, effectiveFrom, context);
}
