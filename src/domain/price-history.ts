import { isSameCycle } from './billing-cycle';
import type { IsoDate } from './iso-date';
import type { ChangeContext, PriceChange, PriceTerms, Subscription } from './subscription';
import { getUpdateInstant } from './update-instant';

/** The entry in effect on `date`. A date before every entry gets the first. */
export function getPriceOn(priceHistory: readonly PriceChange[], date: IsoDate): PriceChange {
  let index = priceHistory.length - 1;
  let entry = priceHistory[index];
  while (entry && index > 0 && entry.effectiveFrom > date) {
    index -= 1;
    entry = priceHistory[index];
  }
  if (!entry) throw new RangeError('priceHistory must hold at least one entry.');
  return entry;
}

export function isSamePrice(left: PriceTerms, right: PriceTerms): boolean {
  return left.priceMinor === right.priceMinor && left.currency === right.currency;
}

export function isSameTerms(left: PriceTerms, right: PriceTerms): boolean {
  return isSamePrice(left, right) && isSameCycle(left.cycle, right.cycle);
}

/** Mirrors the entry in effect on `today` onto the record. Returns the same object if it matches. */
export function syncCurrentPrice(subscription: Subscription, today: IsoDate): Subscription {
  const entry = getPriceOn(subscription.priceHistory, today);
  if (isSameTerms(entry, subscription)) return subscription;
  const { priceMinor, currency, cycle } = entry;
  return { ...subscription, priceMinor, currency, cycle };
}

export function createPriceChange(
  { priceMinor, currency, cycle }: PriceTerms,
  effectiveFrom: IsoDate,
  { createId, now }: ChangeContext,
): PriceChange {
  return { id: createId(), priceMinor, currency, cycle, effectiveFrom, recordedAt: now };
}

/** A backdated `entry` goes after the current one, so that it takes effect at once. */
export function insertPriceChange(
  priceHistory: readonly PriceChange[],
  entry: PriceChange,
  today: IsoDate,
): PriceChange[] {
  const activationDate = entry.effectiveFrom > today ? entry.effectiveFrom : today;
  const index = priceHistory.indexOf(getPriceOn(priceHistory, activationDate)) + 1;
  return [...priceHistory.slice(0, index), entry, ...priceHistory.slice(index)];
}

/** The last remaining entry cannot be deleted; the record is then returned unchanged. */
export function deletePriceChange(
  subscription: Subscription,
  priceChangeId: string,
  { today, now }: ChangeContext,
): Subscription {
  const priceHistory = subscription.priceHistory.filter(({ id }) => id !== priceChangeId);
  if (priceHistory.length === 0) return subscription;
  return syncCurrentPrice(
    { ...subscription, priceHistory, updatedAt: getUpdateInstant(subscription, now) },
    today,
  );
}
