import type { Subscription } from '../subscription';
import { normalizeSearchText } from '../text';

/** The records whose name or payment method contains `query`, ignoring case and accents. */
export function searchSubscriptions(
  subscriptions: readonly Subscription[],
  query: string,
): readonly Subscription[] {
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery === '') return subscriptions;
  const containsQuery = (text: string): boolean =>
    text !== '' && normalizeSearchText(text).includes(normalizedQuery);
  return subscriptions.filter(
    ({ name, paymentMethod }) => containsQuery(name) || containsQuery(paymentMethod),
  );
}
