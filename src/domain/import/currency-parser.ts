import { isCurrencyCode, type CurrencyCode } from '@/domain/currency';
import { normalizeSearchText } from '@/domain/text';

/** The most common currency comes first. */
const CODES_BY_SYMBOLS: Record<string, string> = {
  '$ dollar dollars': 'USD CAD AUD NZD MXN SGD HKD TWD ARS CLP COP UYU',
  'kr kronor kroner': 'SEK NOK DKK ISK',
  '¥': 'JPY CNY',
  'rs ₨': 'INR PKR LKR NPR MUR',
  '€ euro euros евро': 'EUR',
  '£ pound pounds': 'GBP',
  '₽ руб р': 'RUB',
  'fr sfr': 'CHF',
  'us$ $us u$s': 'USD',
  'c$ ca$ $ca': 'CAD',
  'a$ au$': 'AUD',
  nz$: 'NZD',
  hk$: 'HKD',
  's$ sg$': 'SGD',
  nt$: 'TWD',
  'mex$ mx$': 'MXN',
  r$: 'BRL',
  '円 jp¥ yen': 'JPY',
  '元 cn¥ rmb': 'CNY',
  '₹': 'INR',
  '₩ 원': 'KRW',
  '₺ tl': 'TRY',
  '₴ грн': 'UAH',
  '₪': 'ILS',
  '₱': 'PHP',
  '฿': 'THB',
  '₫': 'VND',
  '₦': 'NGN',
  '₸': 'KZT',
  zł: 'PLN',
  kč: 'CZK',
  ft: 'HUF',
  lei: 'RON',
  лв: 'BGN',
  rp: 'IDR',
  rm: 'MYR',
  r: 'ZAR',
};

export interface CurrencyMark {
  /** As the file writes it. */
  symbol: string;
  /** Every currency that uses `symbol`. */
  candidates: readonly CurrencyCode[];
}

const candidatesBySymbol = new Map(
  Object.entries(CODES_BY_SYMBOLS).flatMap(([symbols, codes]) =>
    symbols.split(' ').map((symbol) => [normalizeSearchText(symbol), codes.split(' ')] as const),
  ),
);

function findCandidates(symbol: string): readonly CurrencyCode[] | undefined {
  const code = symbol.toUpperCase();
  return isCurrencyCode(code) ? [code] : candidatesBySymbol.get(normalizeSearchText(symbol));
}

/** Reads an ISO code or a symbol, or both as in "USD ($)" and "CAD$". */
export function parseCurrencyMark(text: string): CurrencyMark | null {
  const symbol = text.trim().replace(/\.$/, '');
  const candidates = findCandidates(symbol);
  if (candidates) return { symbol, candidates };
  const code = /\b[A-Z]{3}\b/.exec(symbol)?.[0];
  if (!code || !isCurrencyCode(code)) return null;
  const otherText = symbol.replace(code, '').replace(/[\s()-]/g, '');
  return findCandidates(otherText)?.includes(code) ? { symbol: code, candidates: [code] } : null;
}
