import type { IsoDate } from '@/domain/iso-date';

import {
  CANCEL_INFO_HEADERS,
  FIELD_HEADERS,
  type ColumnRole,
  type ImportField,
} from './column-roles';
import { parseCycleCell } from './cycle-parser';
import { parseDateCell } from './date-parser';
import { parsePriceCell, parsePriceHeader } from './price-cell';
import { getPhraseKey, isPlaceholder, listPhraseKeys, splitWords } from './vocabulary';

export interface ColumnSample {
  header: string;
  /** The first few values that are not empty. */
  values: string[];
}

const FIELDS = Object.keys(FIELD_HEADERS) as ImportField[];
const HEADER_KEYS = new Map(FIELDS.map((field) => [field, listPhraseKeys(FIELD_HEADERS[field])]));
const ALL_HEADER_KEYS = [...HEADER_KEYS.values()].flat();
const KNOWN_KEYS = new Set(ALL_HEADER_KEYS);
const SHARED_KEYS = new Set(
  ALL_HEADER_KEYS.filter((key, index) => ALL_HEADER_KEYS.indexOf(key) < index),
);
const CANCEL_INFO_KEYS = new Set(listPhraseKeys(CANCEL_INFO_HEADERS));
/** A header with one of these words counts time, as in "Days left", and names no price's cycle. */
const DURATION_WORDS = new Set(
  listPhraseKeys(`day, days, weeks, months, years, tag, tage, wochen, monate, jahre, día, días,
    semanas, meses, años, jour, jours, semaines, день, дней, месяцев`),
);
const DATE_FIELDS: readonly ImportField[] = ['nextRenewal', 'trialEnd', 'canceledOn'];
/** A header that only contains one of these words, such as "Price incl. VAT", needs fitting values. */
const KEYWORDS: Partial<Record<ImportField, string[]>> = {
  nextRenewal: listPhraseKeys(`next, renewal, due, nächste, nächster, próximo, próxima, prochain,
    prochaine, следующий, следующая, следующего`),
  cycle: HEADER_KEYS.get('cycle'),
  price: HEADER_KEYS.get('price'),
  name: HEADER_KEYS.get('name'),
};

/** Leaves out a unit or format in brackets, as in "Due (dd/mm/yyyy)". */
function getHeaderKey(header: string): string {
  return getPhraseKey(header.replace(/[([][^()[\]]*[)\]]/g, ''));
}

function isPriceHeader(header: string): boolean {
  if (/\d/.test(header) || splitWords(header).some((word) => DURATION_WORDS.has(word)))
    return false;
  const { cycle, currencyMark } = parsePriceHeader(header);
  return cycle !== null || currencyMark !== null;
}

export function countKnownHeaders(cells: readonly string[]): number {
  const headers = cells.filter((cell) => cell.length <= 60 && !/[,;\t]/.test(cell));
  return headers.filter(
    (header) =>
      KNOWN_KEYS.has(getHeaderKey(header)) ||
      (!/\d/.test(header) && splitWords(header).some((word) => KEYWORDS.price?.includes(word))),
  ).length;
}

function isValueOfField(field: ImportField, value: string, today: IsoDate): boolean {
  if (field === 'price') return parsePriceCell(value) !== null;
  if (field === 'cycle') return parseCycleCell(value) !== null;
  if (!DATE_FIELDS.includes(field)) return true;
  return !['incomplete', 'invalid'].includes(parseDateCell(value, today).kind);
}

function hasValuesOfField(field: ImportField, { values }: ColumnSample, today: IsoDate): boolean {
  const realValues = values.filter((value) => !isPlaceholder(value));
  const matchCount = realValues.filter((value) => isValueOfField(field, value, today)).length;
  return matchCount > 0 && matchCount * 2 >= realValues.length;
}

/** Completes `presetRoles` from the headers and values. Null marks an unrecognized column. */
export function detectColumnRoles(
  columns: readonly ColumnSample[],
  presetRoles: readonly (ColumnRole | undefined)[],
  today: IsoDate,
): (ColumnRole | null)[] {
  const entries = columns.map((column, index) => ({
    ...column,
    key: getHeaderKey(column.header),
    role: presetRoles[index] ?? null,
  }));
  type Entry = (typeof entries)[number];
  const listUnassigned = (): Entry[] => entries.filter(({ role }) => role === null);
  const assignRole = (field: ImportField, entry: Entry | undefined): void => {
    if (entry && !entries.some(({ role }) => role === field)) entry.role = field;
  };

  // The date fields go first, so that "Trial" is a flag only when it holds no dates.
  for (const field of new Set([...DATE_FIELDS, ...FIELDS])) {
    const unassigned = listUnassigned();
    const matches = (HEADER_KEYS.get(field) ?? []).flatMap((headerKey) =>
      unassigned.filter(({ key }) => key === headerKey),
    );
    const fittingMatch = matches.find((entry) => hasValuesOfField(field, entry, today));
    assignRole(field, fittingMatch ?? matches.find(({ key }) => !SHARED_KEYS.has(key)));
  }
  for (const entry of listUnassigned()) {
    if (CANCEL_INFO_KEYS.has(entry.key)) entry.role = 'extraCancelInfo';
    else if (isPriceHeader(entry.header) && hasValuesOfField('price', entry, today)) {
      entry.role = 'price';
    }
  }
  for (const field of Object.keys(KEYWORDS) as ImportField[]) {
    const match = listUnassigned().find(
      (entry) =>
        splitWords(entry.header).some((word) => KEYWORDS[field]?.includes(word)) &&
        hasValuesOfField(field, entry, today),
    );
    assignRole(field, match);
  }
  const [firstEntry] = entries;
  if (firstEntry?.role === null && entries.some(({ role }) => role === 'price')) {
    if (!hasValuesOfField('price', firstEntry, today)) assignRole('name', firstEntry);
  }
  return entries.map(({ role }) => role);
}
