import { z } from 'zod/v3';

import type { ImportField } from './column-roles';
import { MAX_IMPORT_RECORD_COUNT } from './import-types';
import { ImportFileError, type LabeledCell, type SourceRow } from './source';

/** One record of a tracker's JSON export, as the text of spreadsheet cells. */
export interface TrackerRecord {
  fields: Partial<Record<ImportField, string | null>>;
  /** By label. */
  extraNotes?: Record<string, string | null | undefined>;
  extraCancelInfo?: Record<string, string | null | undefined>;
}

/** `JSON.parse` reads an overflowing number, such as 1e999, as `Infinity`. */
export const trackerNumberSchema = z.number().finite();

const namedRecordSchema = z.object({ name: z.string() });

/** Removes floating-point error. Never three decimals, which could be digit grouping. */
export function formatTrackerAmount(amount: number): string {
  return amount.toFixed(4).replace(/00$/, '');
}

function listCells(textsByLabel: TrackerRecord['extraNotes'] = {}): LabeledCell[] {
  return Object.entries(textsByLabel).map(([header, text]) => ({
    header,
    text: text?.trim() ?? '',
  }));
}

/** A record that fails `schema` is rejected on its own. */
export function readTrackerRows<Item>(
  items: readonly unknown[],
  schema: z.ZodType<Item, z.ZodTypeDef, unknown>,
  toTrackerRecord: (item: Item) => TrackerRecord,
): SourceRow[] {
  if (items.length > MAX_IMPORT_RECORD_COUNT) throw new ImportFileError({ code: 'tooManyRecords' });
  return items.map((item, index) => {
    const { data, error } = schema.safeParse(item);
    const { fields, extraNotes, extraCancelInfo }: TrackerRecord = data
      ? toTrackerRecord(data)
      : { fields: { name: namedRecordSchema.safeParse(item).data?.name } };
    const cells = listCells(fields);
    return {
      rowNumber: index + 1,
      cells: Object.fromEntries(cells.map((cell) => [cell.header, cell])),
      priceCells: cells.filter(({ header }) => header === 'price'),
      extraNotes: listCells(extraNotes),
      extraCancelInfo: listCells(extraCancelInfo),
      rejection: error && { cause: 'recordInvalid', value: error.issues[0]?.path.join('.') ?? '' },
    };
  });
}
