import { subscriptionInputSchema, type ValidationErrorCode } from '@/domain/subscription-schema';

import { parsePayments, parsePriceHistory } from './history-cells';
import type { ImportedSubscription, RejectionCause } from './import-types';
import type { RowContext } from './row-context';
import { readRenewal } from './row-dates';
import {
  parseDayOfMonth,
  readCategoryName,
  readOptionalField,
  readOptionalFields,
} from './row-fields';
import { readPriceTerms } from './row-price';
import { readStatusFields } from './row-status';
import { getCellText, RowError, type LabeledCell, type SourceRow } from './source';
import { isPlaceholder } from './vocabulary';

/** The earlier steps rule out the other validation errors. */
const CAUSES_BY_ERROR_CODE: Partial<Record<ValidationErrorCode, RejectionCause>> = {
  nameTooLong: 'nameTooLong',
  textTooLong: 'textTooLong',
  priceOutOfRange: 'priceTooLarge',
  customDaysOutOfRange: 'cycleOutOfRange',
  customMonthsOutOfRange: 'cycleOutOfRange',
  dateInvalid: 'dateInvalid',
  renewalBeforeTrialEnd: 'renewalBeforeTrialEnd',
};

function appendCells(text: string, cells: readonly LabeledCell[]): string {
  const lines = cells
    .filter((cell) => !isPlaceholder(cell.text))
    .map((cell) => (cell.header === '' ? cell.text : `${cell.header}: ${cell.text}`));
  return (text === '' ? lines : [text, ...lines]).join('\n');
}

/** Applies the form's rules. `today` substitutes for a date that the preview will ask for. */
function validateRecord(record: ImportedSubscription, row: SourceRow, { today }: RowContext): void {
  const { error } = subscriptionInputSchema.safeParse({
    ...record,
    categoryId: null,
    reminderOffsets: [],
    reminderTime: '00:00',
    trialEnd: record.trialEnd ?? today,
  });
  const [issue] = error?.issues ?? [];
  if (!issue) return;
  const cause = CAUSES_BY_ERROR_CODE[issue.message as ValidationErrorCode] ?? 'recordInvalid';
  throw new RowError(cause, getCellText(row, issue.path[0] as keyof SourceRow['cells']));
}

/** Throws a `RowError` for a row that cannot become a record. */
export function readRow(row: SourceRow, context: RowContext): ImportedSubscription {
  if (row.rejection) throw new RowError(row.rejection.cause, row.rejection.value);
  const name = getCellText(row, 'name').replace(/\n+/g, ' ');
  if (name === '') throw new RowError('nameRequired', '');

  const terms = readPriceTerms(row, context);
  const { nextRenewal, anchorDay, startDate } = readRenewal(row, terms.cycle, context);
  const statusFields = readStatusFields(row, nextRenewal, context);
  const priceHistory = readOptionalField(row, 'priceHistory', context, (text) =>
    parsePriceHistory(text, terms),
  );
  const record: ImportedSubscription = {
    rowNumber: row.rowNumber,
    name,
    ...terms,
    nextRenewal,
    ...statusFields,
    ...readOptionalFields(row, statusFields.cancelDeadline !== null, context),
    categoryName: readCategoryName(row, context),
    serviceId: getCellText(row, 'serviceId') || null,
    anchorDay: readOptionalField(row, 'anchorDay', context, parseDayOfMonth) ?? anchorDay,
    deadlineAnchorDay: readOptionalField(row, 'deadlineAnchorDay', context, parseDayOfMonth),
    priceHistory: priceHistory ?? (startDate ? [{ ...terms, effectiveFrom: startDate }] : []),
    payments:
      readOptionalField(row, 'payments', context, (text) => parsePayments(text, terms)) ?? [],
    cancelMethod: getCellText(row, 'cancelMethod'),
    cancelInfo: appendCells(getCellText(row, 'cancelInfo'), row.extraCancelInfo),
    // Last, because the readers above add to `unusedCells`.
    notes: appendCells(getCellText(row, 'notes'), [...row.extraNotes, ...context.unusedCells]),
  };
  validateRecord(record, row, context);
  return record;
}
