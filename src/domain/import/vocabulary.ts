import { normalizeSearchText } from '@/domain/text';

const WORD_PATTERN = /[a-zа-я]+|\d+/g;
const PLACEHOLDER_PATTERN = /^(?:[-–—?.]*|n\/?a|tb[dc]|null|unknown|k\.? ?a\.?)$/i;
const REMARK_START = /[([,;]|\s[-–—]\s/;

/** The Latin and Cyrillic words and the integers in `text`, without case or accents. */
export function splitWords(text: string): string[] {
  return normalizeSearchText(text).match(WORD_PATTERN) ?? [];
}

/** Gives "Next_Payment:" and "nextPayment" the same key. */
export function getPhraseKey(text: string): string {
  return splitWords(text).join('');
}

/** The keys of a comma-separated list of phrases. */
export function listPhraseKeys(phrases: string): string[] {
  return phrases.split(',').map(getPhraseKey);
}

/** Maps the key of every phrase to the value that it is listed under. */
export function createPhraseMap<Value>(entries: [Value, string][]): ReadonlyMap<string, Value> {
  return new Map(
    entries.flatMap(([value, phrases]) => listPhraseKeys(phrases).map((key) => [key, value])),
  );
}

/** True for an empty cell and for what people type in place of a value, such as "n/a". */
export function isPlaceholder(text: string): boolean {
  return PLACEHOLDER_PATTERN.test(text);
}

/** Splits "Annual (auto-renew)" or "Paused - until May". `remark` is empty when there is none. */
export function splitRemark(text: string): { value: string; remark: string } {
  const index = text.search(REMARK_START);
  if (index === -1) return { value: text, remark: '' };
  return { value: text.slice(0, index), remark: text.slice(index) };
}
