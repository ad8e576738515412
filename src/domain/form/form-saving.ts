import { isSameTerms } from '../price-history';
import type { ChangeContext, Subscription } from '../subscription';
import {
  createSubscription,
  toSubscriptionInput,
  updateSubscription,
} from '../subscription-editing';
import type { SubscriptionInput } from '../subscription-schema';
import type { DataChanges, UserData } from '../user-data';
import type { FormSubmission } from './form-schema';

/**
 * While the form is open, a notification can renew the record and an upcoming price can take effect.
 * Such values come from `latest` unless the user edited them.
 */
function rebaseInput(
  input: SubscriptionInput,
  original: SubscriptionInput,
  latest: SubscriptionInput,
): SubscriptionInput {
  const isPriceEdited = !isSameTerms(input, original);
  const areDatesEdited =
    input.nextRenewal !== original.nextRenewal || input.trialEnd !== original.trialEnd;
  const isDeadlineEdited =
    input.cancelDeadline !== original.cancelDeadline || input.noticePeriod !== null;

  const { priceMinor, currency, cycle } = isPriceEdited ? input : latest;
  const { nextRenewal, isTrial, trialEnd } = areDatesEdited ? input : latest;
  const { cancelDeadline } = isDeadlineEdited ? input : latest;
  return { ...input, priceMinor, currency, cycle, nextRenewal, isTrial, trialEnd, cancelDeadline };
}

/**
 * `original` is the record as the form loaded it, or undefined for a new one. Returns null when
 * that record no longer exists.
 */
export function createSaveChanges(
  { input, priceEffectiveFrom }: FormSubmission,
  original: Subscription | undefined,
  data: UserData,
  context: ChangeContext,
): DataChanges | null {
  const settings = { ...data.settings, lastUsedCurrency: input.currency };
  if (!original) return { savedSubscriptions: [createSubscription(input, context)], settings };

  const latest = data.subscriptions.find(({ id }) => id === original.id);
  if (!latest) return null;
  const updated = updateSubscription(
    latest,
    rebaseInput(input, toSubscriptionInput(original), toSubscriptionInput(latest)),
    priceEffectiveFrom ?? context.today,
    context,
  );
  const isNewCurrency = input.currency !== original.currency;
  return { savedSubscriptions: [updated], settings: isNewCurrency ? settings : undefined };
}
