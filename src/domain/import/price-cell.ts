import type { BillingCycle } from '@/domain/billing-cycle';
import { normalizeNumberText } from '@/domain/price-parser';

import { FIELD_HEADERS } from './column-roles';
import { parseCurrencyMark, type CurrencyMark } from './currency-parser';
import { parseCycle } from './cycle-parser';
import type { DecimalSeparator } from './import-types';
import { getPhraseKey, listPhraseKeys } from './vocabulary';

export interface PriceLabel {
  currencyMark: CurrencyMark | null;
  cycle: BillingCycle | null;
}

interface PriceCell extends PriceLabel {
  /** The number alone, for `parsePrice`. */
  amountText: string;
}

const MAX_CELL_LENGTH = 80;
const PRICE_WORDS = new Set(listPhraseKeys(FIELD_HEADERS.price));
/** German joins the cycle to the noun. */
const PRICE_SUFFIX = /(?:preis|kosten|beitrag|betrag|gebühr)$/i;
const FREE_WORDS = new Set(listPhraseKeys('free, kostenlos, gratis, gratuit, бесплатно'));
const TOKEN_SEPARATORS = /[\s/()[\]_:]+/;
/** A prefix, a number that can end in a dash as in "10,-", and a suffix. */
const CELL_PATTERN =
  /^(\D*?)((?:\d|(?<![a-zа-я])[.,](?=\d))(?:[\d .,\u066b]*\d)?)(?:[.,][-–]+)?(.*)$/i;
/** English words that spell an ISO code. */
const CODE_LIKE_WORD = /^(?:[Aa]ll|[Tt]op|[Tt]ry)$/;
const NEGATIVE_PREFIX = /[-−–(]/;

function splitTokens(text: string): string[] {
  return text.split(TOKEN_SEPARATORS).filter((token) => token !== '');
}

/** Returns null unless `tokens` hold nothing but a currency and a cycle, both optional. */
function parseLabel(tokens: readonly string[]): PriceLabel | null {
  const currencyTokens = tokens.filter((token) => parseCurrencyMark(token) !== null);
  const cycleTokens = tokens.filter((token) => !currencyTokens.includes(token));
  const currencyMark = parseCurrencyMark(currencyTokens.join(' '));
  const cycle = cycleTokens.length > 0 ? parseCycle(cycleTokens.join(' ')) : null;
  const isComplete =
    (currencyMark !== null || currencyTokens.length === 0) &&
    (cycle !== null || cycleTokens.length === 0);
  return isComplete ? { currencyMark, cycle } : null;
}

/** Reads "9.99", "€9,99", "9.99 USD/mo" or "Free". */
export function parsePriceCell(text: string): PriceCell | null {
  if (text.length > MAX_CELL_LENGTH) return null;
  const match = CELL_PATTERN.exec(normalizeNumberText(text));
  if (!match) {
    const isFree = FREE_WORDS.has(getPhraseKey(text));
    return isFree ? { amountText: '0', currencyMark: null, cycle: null } : null;
  }
  const [, prefix = '', digits = '', suffix = ''] = match;
  const label = parseLabel(splitTokens(`${prefix.replace(NEGATIVE_PREFIX, '')} ${suffix}`));
  return label && { ...label, amountText: NEGATIVE_PREFIX.test(prefix) ? `-${digits}` : digits };
}

/** Finds the currency and the cycle in a header such as "Monthly cost (EUR)". */
export function parsePriceHeader(header: string): PriceLabel {
  const tokens = splitTokens(header.replace(/([a-z])([A-Z][a-z])/g, '$1 $2').replace(/,/g, ' '))
    .filter((token) => !PRICE_WORDS.has(getPhraseKey(token)))
    .map((token) => token.replace(PRICE_SUFFIX, ''));
  const marks = tokens.map((token) =>
    CODE_LIKE_WORD.test(token) ? null : parseCurrencyMark(token),
  );
  const otherTokens = tokens.filter((token, index) => !marks[index] && token !== 'in');
  const cycles = [otherTokens.join(' '), ...otherTokens.filter((token) => token.length > 2)];
  return {
    currencyMark: marks.find((mark) => mark !== null) ?? null,
    cycle: cycles.map(parseCycle).find((cycle) => cycle !== null) ?? null,
  };
}

export function removeMinusSign(amountText: string): string {
  return amountText.replace(/^-/, '');
}

export function getOtherSeparator(separator: DecimalSeparator): DecimalSeparator {
  return separator === '.' ? ',' : '.';
}

/** The separator of an amount such as "1.234", which can be decimal or grouping. */
export function findAmbiguousSeparator(amountText: string): DecimalSeparator | null {
  return (/^[1-9]\d{0,2}([.,])\d{3}$/.exec(amountText)?.[1] as DecimalSeparator) ?? null;
}

/** The decimal separator that all of the unambiguous amounts agree on. */
export function inferDecimalSeparator(amountTexts: readonly string[]): DecimalSeparator | null {
  const separators = new Set<DecimalSeparator>();
  for (const amountText of amountTexts) {
    const marks = (amountText.match(/[.,]/g) ?? []) as DecimalSeparator[];
    const lastMark = marks.pop();
    if (!lastMark || findAmbiguousSeparator(amountText)) continue;
    separators.add(marks.includes(lastMark) ? getOtherSeparator(lastMark) : lastMark);
  }
  return separators.size === 1 ? ([...separators][0] ?? null) : null;
}
