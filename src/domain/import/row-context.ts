import type { ImportField } from './column-roles';
import { inferDateOrders } from './date-order';
import { parseDateCell } from './date-parser';
import type {
  DateOrder,
  DecimalSeparator,
  ImportFormat,
  ImportOptions,
  ImportQuestion,
} from './import-types';
import {
  inferDecimalSeparator,
  parsePriceCell,
  parsePriceHeader,
  removeMinusSign,
  type PriceLabel,
} from './price-cell';
import { getCellText, type LabeledCell, type SourceRow } from './source';

const DATE_FIELDS: readonly ImportField[] = [
  'nextRenewal',
  'trialEnd',
  'startDate',
  'lastPayment',
  'canceledOn',
  'cancelDeadline',
];

/** What the file as a whole settles for each of its rows. */
interface FileContext extends ImportOptions {
  format: ImportFormat;
  dateOrders: readonly DateOrder[];
  decimalSeparator: DecimalSeparator | null;
  /** True for a spreadsheet that writes every expense as a negative number. */
  hasNegatedPrices: boolean;
  priceLabelsByHeader: ReadonlyMap<string, PriceLabel>;
}

/** Reading a row appends to the two lists. */
export interface RowContext extends FileContext {
  questions: ImportQuestion[];
  /** Cells that fit no field; they are kept in the notes. */
  unusedCells: LabeledCell[];
}

export function createFileContext(
  rows: readonly SourceRow[],
  format: ImportFormat,
  options: ImportOptions,
): FileContext {
  const priceCells = rows.flatMap((row) => row.priceCells);
  const priceHeaders = new Set(priceCells.map(({ header }) => header));
  const priceTexts = new Set(priceCells.map(({ text }) => text));
  const amountTexts = [...priceTexts].map((text) => parsePriceCell(text)?.amountText ?? '');
  const nonZeroAmountTexts = amountTexts.filter((text) => /[1-9]/.test(text));
  const dateTexts = new Set(
    rows.flatMap((row) => DATE_FIELDS.map((field) => getCellText(row, field))),
  );
  return {
    ...options,
    format,
    dateOrders: inferDateOrders(
      [...dateTexts].map((text) => parseDateCell(text, options.today)),
      options.today,
    ),
    decimalSeparator: inferDecimalSeparator(amountTexts.map(removeMinusSign)),
    // In a tracker's export a negative price is income.
    hasNegatedPrices:
      format === 'spreadsheet' && nonZeroAmountTexts.every((text) => text.startsWith('-')),
    priceLabelsByHeader: new Map([...priceHeaders].map((text) => [text, parsePriceHeader(text)])),
  };
}
