import { isSameCycle } from './billing-cycle';
import { getDayOfMonth, type IsoDate } from './iso-date';
import { getNextBillingDate } from './key-date';
import {
  createPriceChange,
  getPriceOn,
  insertPriceChange,
  isSamePrice,
  syncCurrentPrice,
} from './price-history';
import type { ChangeContext, PriceChange, Subscription } from './subscription';
import type { SubscriptionInput } from './subscription-schema';
import { getUpdateInstant } from './update-instant';

type EnteredFields = Omit<SubscriptionInput, 'isTrial'> &
  Pick<Subscription, 'status' | 'anchorDay' | 'deadlineAnchorDay'>;

export function sortOffsets(offsets: readonly number[]): number[] {
  return [...offsets].sort((left, right) => right - left);
}

function readEnteredFields({ isTrial, ...input }: SubscriptionInput): EnteredFields {
  const billingDate = getNextBillingDate(input);
  return {
    ...input,
    name: input.name.trim(),
    paymentMethod: input.paymentMethod.trim(),
    status: isTrial ? 'trial' : 'active',
    nextRenewal: isTrial ? input.nextRenewal : billingDate,
    trialEnd: isTrial ? input.trialEnd : null,
    anchorDay: getDayOfMonth(billingDate),
    deadlineAnchorDay: input.cancelDeadline === null ? null : getDayOfMonth(input.cancelDeadline),
    reminderOffsets: sortOffsets(input.reminderOffsets),
  };
}

/** `input` must have passed `subscriptionInputSchema`. */
export function createSubscription(input: SubscriptionInput, context: ChangeContext): Subscription {
  return {
    id: context.createId(),
    ...readEnteredFields(input),
    canceledAt: null,
    createdAt: context.now,
    updatedAt: context.now,
    priceHistory: [createPriceChange(input, context.today, context)],
    payments: [],
  };
}

function updatePriceHistory(
  subscription: Subscription,
  input: SubscriptionInput,
  priceEffectiveFrom: IsoDate,
  context: ChangeContext,
): PriceChange[] {
  const { priceHistory } = subscription;
  if (!isSamePrice(subscription, input)) {
    const entry = createPriceChange(input, priceEffectiveFrom, context);
    return insertPriceChange(priceHistory, entry, context.today);
  }
  // A new cycle alone is a correction: it applies to the current entry and the upcoming ones.
  const currentIndex = priceHistory.indexOf(getPriceOn(priceHistory, context.today));
  return priceHistory.map((entry, index) =>
    index >= currentIndex && isSameCycle(entry.cycle, subscription.cycle)
      ? { ...entry, cycle: input.cycle }
      : entry,
  );
}

/** `priceEffectiveFrom` is read only when the price or the currency changed. */
export function updateSubscription(
  subscription: Subscription,
  input: SubscriptionInput,
  priceEffectiveFrom: IsoDate,
  context: ChangeContext,
): Subscription {
  const fields = readEnteredFields(input);
  const isSameBillingDate = getNextBillingDate(fields) === getNextBillingDate(subscription);
  const isSameDeadline = fields.cancelDeadline === subscription.cancelDeadline;
  const updated: Subscription = {
    ...subscription,
    ...fields,
    status: subscription.status === 'canceled' ? 'canceled' : fields.status,
    anchorDay: isSameBillingDate ? subscription.anchorDay : fields.anchorDay,
    deadlineAnchorDay: isSameDeadline ? subscription.deadlineAnchorDay : fields.deadlineAnchorDay,
    priceHistory: updatePriceHistory(subscription, input, priceEffectiveFrom, context),
    updatedAt: getUpdateInstant(subscription, context.now),
  };
  return syncCurrentPrice(updated, context.today);
}

/** The input that, saved unchanged, leaves `subscription` as it is. */
export function toSubscriptionInput(subscription: Subscription): SubscriptionInput {
  return {
    name: subscription.name,
    categoryId: subscription.categoryId,
    serviceId: subscription.serviceId,
    priceMinor: subscription.priceMinor,
    currency: subscription.currency,
    cycle: subscription.cycle,
    nextRenewal: subscription.nextRenewal,
    isTrial: subscription.trialEnd !== null,
    trialEnd: subscription.trialEnd,
    reminderOffsets: subscription.reminderOffsets,
    reminderTime: subscription.reminderTime,
    notes: subscription.notes,
    cancelMethod: subscription.cancelMethod,
    cancelInfo: subscription.cancelInfo,
    cancelDeadline: subscription.cancelDeadline,
    noticePeriod: subscription.noticePeriod,
    paymentMethod: subscription.paymentMethod,
    shareCount: subscription.shareCount,
  };
}
