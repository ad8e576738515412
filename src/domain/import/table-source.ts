import { countKnownHeaders, detectColumnRoles, type ColumnSample } from './column-detection';
import type { ImportField } from './column-roles';
import { parseCurrencyMark } from './currency-parser';
import { isCycleWord } from './cycle-parser';
import type { ImportColumn, ImportOptions } from './import-types';
import { getCellText, ImportFileError, type Source, type SourceRow, type TableRow } from './source';
import { detectTableFormat } from './table-formats';
import { isPlaceholder, listPhraseKeys, splitWords } from './vocabulary';

const HEADER_SEARCH_ROW_COUNT = 30;
const MAX_LABEL_LENGTH = 60;
const SAMPLE_VALUE_COUNT = 20;
export const MAX_COLUMN_COUNT = 200;
const DECIMAL_NUMBER = /\d[.,]\d/;
const REQUIRED_FIELDS: readonly ImportField[] = ['name', 'price'];
const TOTAL_WORDS = new Set(
  listPhraseKeys(`total, totals, subtotal, sum, average, summe, gesamt, gesamtsumme, gesamtkosten,
    insgesamt, zwischensumme, suma, totaux, somme, итого, итог, всего`),
);
const TOTAL_QUALIFIERS = new Set(
  listPhraseKeys(`grand, sub, sous, général, all, active, cost, costs, spend, spending, expenses,
    amount, price, subscriptions, kosten, ausgaben, gastos, dépenses, расходы`),
);

function countValues({ cells }: TableRow): number {
  return cells.filter((cell) => cell !== '').length;
}

/** The row that names the most fields. Failing that, a first row without digits is the header. */
function findHeaderRow(rows: readonly TableRow[]): TableRow | undefined {
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT).filter((row) => countValues(row) > 1);
  const counts = candidates.map(({ cells }) =>
    cells.some((cell) => DECIMAL_NUMBER.test(cell)) ? 0 : countKnownHeaders(cells),
  );
  const maxCount = Math.max(0, ...counts);
  if (maxCount > 1) return candidates[counts.indexOf(maxCount)];
  return candidates[0]?.cells.some((cell) => /\d/.test(cell)) ? undefined : candidates[0];
}

function sampleColumn(rows: readonly TableRow[], header: string, index: number): ColumnSample {
  const values: string[] = [];
  for (const { cells } of rows) {
    if (cells[index]) values.push(cells[index]);
    if (values.length === SAMPLE_VALUE_COUNT) break;
  }
  return { header, values };
}

/** True for "Total" and "Monthly total (EUR)", but not for "Total Gym". */
function isTotalLabel(text: string): boolean {
  if (text.length > MAX_LABEL_LENGTH) return false;
  const words = splitWords(text.replace(/\(.*\)/, ''));
  return (
    words.some((word) => TOTAL_WORDS.has(word)) &&
    words.every(
      (word) =>
        TOTAL_WORDS.has(word) ||
        TOTAL_QUALIFIERS.has(word) ||
        isCycleWord(word) ||
        parseCurrencyMark(word) !== null,
    )
  );
}

function isTotalsRow(row: SourceRow, { cells }: TableRow): boolean {
  if (/\d/.test(getCellText(row, 'nextRenewal') + getCellText(row, 'trialEnd'))) return false;
  const name = getCellText(row, 'name');
  return name === '' ? cells.some(isTotalLabel) : isTotalLabel(name);
}

function createSourceRow(
  { rowNumber, cells }: TableRow,
  columns: readonly ImportColumn[],
): SourceRow {
  const row: SourceRow = {
    rowNumber,
    cells: {},
    priceCells: [],
    extraNotes: [],
    extraCancelInfo: [],
  };
  columns.forEach(({ header, role }, index) => {
    const cell = { header, text: cells[index] ?? '' };
    if (role === 'ignored') return;
    if (role === 'price') {
      if (!isPlaceholder(cell.text)) row.priceCells.push(cell);
    } else if (role === 'extraCancelInfo') row.extraCancelInfo.push(cell);
    else if (role === null || role === 'extraNotes' || row.cells[role]) row.extraNotes.push(cell);
    else row.cells[role] = cell;
  });
  // An unquoted delimiter, such as a decimal comma, shifts every later cell.
  const extraCell = cells.slice(columns.length).find((cell) => cell !== '');
  if (extraCell !== undefined) row.rejection = { cause: 'extraCells', value: extraCell };
  return row;
}

export function readTableSource(tableRows: readonly TableRow[], options: ImportOptions): Source {
  const columnCount = tableRows.reduce((max, { cells }) => Math.max(max, cells.length), 0);
  if (!tableRows.some((row) => countValues(row) > 1)) {
    throw new ImportFileError({ code: tableRows.length === 0 ? 'empty' : 'unknownFormat' });
  }
  const headerRow = findHeaderRow(tableRows);
  const headers = (headerRow?.cells ?? Array<string>(columnCount).fill('')).slice(
    0,
    MAX_COLUMN_COUNT,
  );
  const lowerCaseHeaders = headers.map((header) => header.toLowerCase());
  const { format, rolesByHeader, cleanCell } = detectTableFormat(lowerCaseHeaders);

  const dataRows = tableRows
    .slice(headerRow ? tableRows.indexOf(headerRow) + 1 : 0)
    .filter(({ cells }) => !headers.every((header, index) => header === cells[index]))
    .map(({ rowNumber, cells }) => ({
      rowNumber,
      cells: cells.map((cell, index) => cleanCell(lowerCaseHeaders[index] ?? '', cell)),
    }));
  if (dataRows.length === 0) throw new ImportFileError({ code: 'empty' });

  const samples = headers.map((header, index) => sampleColumn(dataRows, header, index));
  const presetRoles = lowerCaseHeaders.map(
    (header, index) => options.columnRoles?.[index] ?? rolesByHeader.get(header),
  );
  const roles = detectColumnRoles(samples, presetRoles, options.today);
  const columns = samples.map(({ header, values }, index) => ({
    header,
    example: values[0] ?? '',
    role: roles[index] ?? null,
  }));
  const rows = dataRows.flatMap((tableRow) => {
    const row = createSourceRow(tableRow, columns);
    return isTotalsRow(row, tableRow) ? [] : [row];
  });
  const missingFields = REQUIRED_FIELDS.filter((field) => !roles.includes(field));
  return { format, rows, columns, missingFields };
}
