import { z } from 'zod/v3';

import { BACKUP_FORMAT } from '@/domain/backup/backup';

import { readExpenseTrackerSource } from './expense-tracker-source';
import { MAX_IMPORT_RECORD_COUNT, type ImportOptions } from './import-types';
import { ImportFileError, type Source } from './source';
import { MAX_COLUMN_COUNT, readTableSource } from './table-source';
import { readWallosSource } from './wallos-source';

const recordListSchema = z.array(z.record(z.string(), z.unknown()));
const envelopeSchema = z.object({ format: z.string() });

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ImportFileError({ code: 'invalidJson' });
  }
}

function toCellText(value: unknown): string {
  if (value === null || value === undefined) return '';
  return typeof value === 'string' ? value.trim() : JSON.stringify(value);
}

/** A list of flat objects, such as Wallos's list export, is a table whose keys are the headers. */
function readRecordList(list: unknown[], options: ImportOptions): Source {
  if (list.length > MAX_IMPORT_RECORD_COUNT) throw new ImportFileError({ code: 'tooManyRecords' });
  const records = recordListSchema.safeParse(list).data;
  if (!records) throw new ImportFileError({ code: 'unknownFormat' });
  if (records.length === 0) throw new ImportFileError({ code: 'empty' });
  const headers = [...new Set(records.flatMap((record) => Object.keys(record)))];
  if (headers.length > MAX_COLUMN_COUNT) throw new ImportFileError({ code: 'unknownFormat' });
  const rows = records.map((record, index) => ({
    rowNumber: index + 1,
    cells: headers.map((header) => toCellText(record[header])),
  }));
  return readTableSource([{ rowNumber: 0, cells: headers }, ...rows], options);
}

export function readJsonSource(text: string, options: ImportOptions): Source {
  const json = parseJson(text);
  if (Array.isArray(json)) return readRecordList(json, options);
  switch (envelopeSchema.safeParse(json).data?.format) {
    case 'wallos-user-data':
      return readWallosSource(json);
    case 'recurring-expense-tracker-backup':
      return readExpenseTrackerSource(json, options.today);
    case BACKUP_FORMAT:
      throw new ImportFileError({ code: 'foredueBackup' });
    default:
      throw new ImportFileError({ code: 'unknownFormat' });
  }
}
