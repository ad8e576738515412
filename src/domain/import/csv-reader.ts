import Papa from 'papaparse';

import { countKnownHeaders } from './column-detection';
import { MAX_IMPORT_RECORD_COUNT } from './import-types';
import { ImportFileError, type TableRow } from './source';

const DELIMITERS = [',', ';', '\t', '|'];
/** Excel reads this line as the delimiter and does not show it as a row. */
const DELIMITER_LINE = /^"?sep=(.)"?[,;\t]*\n/i;
const BLANK_ROW_CHARACTERS = `${DELIMITERS.join('')} \n`;
/** Excel's own limit. */
const MAX_CELL_COUNT = 16_384;
const SAMPLE_LENGTH = 20_000;
/** Titles, blank rows and totals are not records, so the exact count is checked later. */
const MAX_ROW_COUNT = 5 * MAX_IMPORT_RECORD_COUNT;
/** Exporters put an apostrophe before text that a spreadsheet would run as a formula. */
const FORMULA_ESCAPE = /^\s*'(?=[=+\-@'\s])/;

/** Papa Parse's own guess relies on equal row lengths, which a title or decimal commas break. */
function detectDelimiter(text: string): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const scores = DELIMITERS.map((delimiter) => {
    const rows = Papa.parse<string[]>(sample, { delimiter, newline: '\n', preview: 50 }).data;
    return {
      delimiter,
      headerCount: Math.max(0, ...rows.filter((row) => row.length > 1).map(countKnownHeaders)),
      splitRowCount: rows.filter((row) => row.length > 1).length,
      // Commas also occur inside prices, so another delimiter wins a tie.
      priority: delimiter === ',' ? 0 : 1,
    };
  });
  scores.sort(
    (left, right) =>
      right.headerCount - left.headerCount ||
      right.splitRowCount - left.splitRowCount ||
      right.priority - left.priority,
  );
  return scores[0]?.delimiter ?? ',';
}

/** Excel can save a million empty rows after the last one in use. */
function trimBlankRows(text: string): string {
  let index = text.length - 1;
  while (index >= 0 && BLANK_ROW_CHARACTERS.includes(text.charAt(index))) index -= 1;
  const lineEnd = text.indexOf('\n', index);
  return lineEnd === -1 ? text : text.slice(0, lineEnd);
}

/** Returns the rows that are not blank, numbered as a spreadsheet shows them. */
export function readCsvRows(fileContent: string): TableRow[] {
  const content = fileContent.replace(/\r\n?/g, '\n');
  const text = trimBlankRows(content.replace(DELIMITER_LINE, ''));
  const rows: TableRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter: DELIMITER_LINE.exec(content)?.[1] ?? detectDelimiter(text),
    newline: '\n',
    step: ({ data, errors }) => {
      rowNumber += 1;
      // After a stray quote the parser joins rows, so nothing that follows can be trusted.
      if (errors.length > 0) throw new ImportFileError({ code: 'unclosedQuote', rowNumber });
      if (data.length > MAX_CELL_COUNT) throw new ImportFileError({ code: 'unknownFormat' });
      const cells = data.map((cell) => cell.replace(FORMULA_ESCAPE, '').trim());
      if (cells.some((cell) => cell !== '')) rows.push({ rowNumber, cells });
      if (rowNumber > MAX_ROW_COUNT) throw new ImportFileError({ code: 'tooManyRecords' });
    },
  });
  return rows;
}
