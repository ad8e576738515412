import type { ChangeContext, Subscription } from '@/domain/subscription';
import {
  createSubscription,
  toSubscriptionInput,
  updateSubscription,
} from '@/domain/subscription-editing';
import type { SubscriptionInput } from '@/domain/subscription-schema';

export const TODAY = '2027-01-11';

let idCount = 0;

export function buildContext(today = TODAY): ChangeContext {
  return { today, now: `${today}T08:00:00.000Z`, createId: () => `id-${++idCount}` };
}

/** Defaults to 10.00 EUR monthly, renewing five days after `TODAY`. */
export function buildInput(overrides: Partial<SubscriptionInput> = {}): SubscriptionInput {
  return {
    name: 'Streamly',
    categoryId: null,
    serviceId: null,
    priceMinor: 1000,
    currency: 'EUR',
    cycle: { kind: 'monthly' },
    nextRenewal: '2027-01-16',
    isTrial: false,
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
    ...overrides,
  };
}

/** Derived fields follow `overrides`: a `trialEnd` makes a trial, and the history holds the price. */
export function buildSubscription(overrides: Partial<Subscription> = {}): Subscription {
  const trialFields = overrides.trialEnd ? { isTrial: true, nextRenewal: null } : {};
  const context = buildContext();
  return {
    ...createSubscription(buildInput({ ...trialFields, ...overrides }), context),
    canceledAt: overrides.status === 'canceled' ? context.now : null,
    ...overrides,
  };
}

/** Saves `subscription` through the form's path on `today`, with `overrides` entered. */
export function editSubscription(
  subscription: Subscription,
  overrides: Partial<SubscriptionInput>,
  {
    today = TODAY,
    priceEffectiveFrom = today,
  }: { today?: string; priceEffectiveFrom?: string } = {},
): Subscription {
  const input = { ...toSubscriptionInput(subscription), ...overrides };
  return updateSubscription(subscription, input, priceEffectiveFrom, buildContext(today));
}
