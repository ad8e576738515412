import { isCurrencyCode } from '@/domain/currency';
import { isIsoDate } from '@/domain/iso-date';
import { parsePrice } from '@/domain/price-parser';
import type { Payment, PriceTerms } from '@/domain/subscription';

import { isCycleInRange, parseCycle } from './cycle-parser';
import type { DatedPrice } from './import-types';

export const HISTORY_ENTRY_SEPARATOR = ' | ';

function parseEntry(text: string, defaults: PriceTerms): DatedPrice | null {
  const [effectiveFrom = '', amountText = '', currency = defaults.currency, ...cycleWords] =
    text.split(' ');
  if (!isIsoDate(effectiveFrom) || !isCurrencyCode(currency)) return null;
  const price = parsePrice(amountText, currency, '');
  const cycle = cycleWords.length > 0 ? parseCycle(cycleWords.join(' ')) : defaults.cycle;
  if (!price.success || !cycle || !isCycleInRange(cycle)) return null;
  return { effectiveFrom, priceMinor: price.priceMinor, currency, cycle };
}

/**
 * Reads entries such as "2026-07-01 12.99 EUR Monthly", whose currency and cycle are optional.
 * Returns null if any entry is unreadable.
 */
export function parsePriceHistory(text: string, defaults: PriceTerms): DatedPrice[] | null {
  const entries = text.split(HISTORY_ENTRY_SEPARATOR).map((entry) => parseEntry(entry, defaults));
  return entries.every((entry) => entry !== null) ? entries : null;
}

export function parsePayments(text: string, defaults: PriceTerms): Payment[] | null {
  const payments = parsePriceHistory(text, defaults)?.map((entry) => ({
    billingDate: entry.effectiveFrom,
    amountMinor: entry.priceMinor,
    currency: entry.currency,
  }));
  return payments ?? null;
}
