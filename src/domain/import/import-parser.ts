import { readCsvRows } from './csv-reader';
import { getQuestionKey } from './import-questions';
import {
  MAX_IMPORT_BYTE_COUNT,
  MAX_IMPORT_RECORD_COUNT,
  type ImportOptions,
  type ImportQuestion,
  type ImportResult,
} from './import-types';
import { readJsonSource } from './json-source';
import { createFileContext, type RowContext } from './row-context';
import { readRow } from './row-reader';
import { getCellText, ImportFileError, RowError, type Source } from './source';
import { readTableSource } from './table-source';

/** .xlsx, .ods and .numbers files are ZIP archives. */
const ZIP_SIGNATURE = 'PK\u0003\u0004';
const JSON_START = /^\s*(?:\{|\[\s*(?:[{[\]]|$))/;

function readSource(fileContent: string, options: ImportOptions): Source {
  if (fileContent.length > MAX_IMPORT_BYTE_COUNT) throw new ImportFileError({ code: 'tooLarge' });
  if (fileContent.startsWith(ZIP_SIGNATURE)) throw new ImportFileError({ code: 'workbook' });
  if (fileContent.includes('\ufffd') || fileContent.includes('\0')) {
    throw new ImportFileError({ code: 'notUtf8' });
  }
  const text = fileContent.replace(/^\ufeff+/, '');
  const source = JSON_START.test(text)
    ? readJsonSource(text, options)
    : readTableSource(readCsvRows(text), options);
  if (source.rows.length === 0) throw new ImportFileError({ code: 'empty' });
  if (source.rows.length > MAX_IMPORT_RECORD_COUNT) {
    throw new ImportFileError({ code: 'tooManyRecords' });
  }
  return source;
}

function createEmptyResult(): ImportResult {
  return {
    fileError: null,
    format: 'spreadsheet',
    subscriptions: [],
    rejectedRows: [],
    questions: [],
    columns: [],
    missingFields: [],
  };
}

function readRows({ rows, ...description }: Source, options: ImportOptions): ImportResult {
  const result = { ...createEmptyResult(), ...description };
  if (description.missingFields.length > 0) return result;

  const fileContext = createFileContext(rows, description.format, options);
  const questionsByKey = new Map<string, ImportQuestion>();
  for (const row of rows) {
    const context: RowContext = { ...fileContext, questions: [], unusedCells: [] };
    try {
      result.subscriptions.push(readRow(row, context));
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      const name = getCellText(row, 'name');
      result.rejectedRows.push({ rowNumber: row.rowNumber, name, ...error.rejection });
    }
    // A rejected row keeps its questions, because another answer can make it readable.
    for (const question of context.questions) {
      const key = getQuestionKey(question);
      if (!questionsByKey.has(key)) questionsByKey.set(key, question);
    }
  }
  return { ...result, questions: [...questionsByKey.values()] };
}

/** Reads a CSV list or a tracker's export. Bad input is reported in the result, never thrown. */
export function parseImportFile(fileContent: string, options: ImportOptions): ImportResult {
  try {
    return readRows(readSource(fileContent, options), options);
  } catch (error) {
    if (!(error instanceof ImportFileError)) throw error;
    return { ...createEmptyResult(), fileError: error.fileError };
  }
}
