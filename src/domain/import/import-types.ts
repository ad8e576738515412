import type { BillingCycle } from '@/domain/billing-cycle';
import type { CurrencyCode } from '@/domain/currency';
import type { IsoDate, TimeOfDay } from '@/domain/iso-date';
import type { Payment, PriceTerms } from '@/domain/subscription';
import type { SubscriptionInput } from '@/domain/subscription-schema';

import type { ColumnRole, ImportField } from './column-roles';

export const MAX_IMPORT_MEGABYTE_COUNT = 20;
export const MAX_IMPORT_BYTE_COUNT = MAX_IMPORT_MEGABYTE_COUNT * 1024 * 1024;
export const MAX_IMPORT_RECORD_COUNT = 10_000;

export type ImportFormat =
  'spreadsheet' | 'foredue' | 'wallos' | 'subtrackr' | 'recurringExpenseTracker';

type FileErrorCode =
  | 'empty'
  | 'tooLarge'
  | 'tooManyRecords'
  | 'notUtf8'
  | 'workbook'
  | 'foredueBackup'
  | 'encryptedBackup'
  | 'invalidJson'
  | 'unclosedQuote'
  | 'unknownFormat';

export interface FileError {
  code: FileErrorCode;
  rowNumber?: number;
}

export type RejectionCause =
  | 'nameRequired'
  | 'nameTooLong'
  | 'priceRequired'
  | 'priceInvalid'
  | 'priceNegative'
  | 'priceTooManyDecimals'
  | 'priceTooLarge'
  | 'currencyUnknown'
  | 'currencyConflict'
  | 'cycleUnknown'
  | 'cycleOutOfRange'
  | 'cycleConflict'
  | 'dateInvalid'
  | 'renewalBeforeTrialEnd'
  | 'textTooLong'
  | 'extraCells'
  | 'recordInvalid';

export interface Rejection {
  cause: RejectionCause;
  /** The text in the file that caused it. */
  value: string;
}

export interface RejectedRow extends Rejection {
  rowNumber: number;
  name: string;
}

export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';
export type DecimalSeparator = '.' | ',';
/** Whether a price under a header such as "Monthly cost" is what one billing charges. */
type PriceBasis = 'charge' | 'average';

/** `example` is the text of the first cell that raised the question. */
export type ImportQuestion = { example: string } & (
  | { kind: 'dateOrder'; readings: { order: DateOrder; date: IsoDate }[] }
  | { kind: 'decimalSeparator'; separator: DecimalSeparator }
  /** `symbol` is empty for prices that name no currency. */
  | { kind: 'currency'; symbol: string; candidates: readonly CurrencyCode[] }
  | { kind: 'cycle' }
  | { kind: 'priceBasis'; header: string }
);

export interface ImportAnswers {
  dateOrder?: DateOrder;
  decimalSeparator?: DecimalSeparator;
  currenciesBySymbol?: Readonly<Record<string, CurrencyCode>>;
  cycle?: BillingCycle;
  priceBasis?: PriceBasis;
}

export interface ImportOptions {
  defaultCurrency: CurrencyCode;
  /** From the device locale. */
  groupingSeparator: string;
  today: IsoDate;
  answers?: ImportAnswers;
  /** Overrides the detected roles, by column index. */
  columnRoles?: Readonly<Record<number, ColumnRole>>;
}

export interface ImportColumn {
  /** Empty when the file has none. */
  header: string;
  /** The first value in the column. */
  example: string;
  /** Null for an unrecognized column, whose values go to the notes. */
  role: ColumnRole | null;
}

export interface DatedPrice extends PriceTerms {
  effectiveFrom: IsoDate;
}

type SettingsDependentField = 'categoryId' | 'reminderOffsets' | 'reminderTime';

/** Unlike in a stored record, `nextRenewal` and `trialEnd` can both be null. */
export interface ImportedSubscription extends Omit<SubscriptionInput, SettingsDependentField> {
  /** The row as a spreadsheet shows it, or the 1-based position in a JSON list. */
  rowNumber: number;
  /** Empty for an uncategorized record; null when the file has no category column. */
  categoryName: string | null;
  reminderOffsets: number[] | null;
  reminderTime: TimeOfDay | null;
  isCanceled: boolean;
  canceledOn: IsoDate | null;
  anchorDay: number | null;
  deadlineAnchorDay: number | null;
  priceHistory: DatedPrice[];
  payments: Payment[];
}

export interface ImportResult {
  /** When non-null, every list is empty. */
  fileError: FileError | null;
  format: ImportFormat;
  /** Readings that depend on an unanswered question are provisional. */
  subscriptions: ImportedSubscription[];
  rejectedRows: RejectedRow[];
  /** Answered questions stay in the list. */
  questions: ImportQuestion[];
  /** Empty for a format that has no columns. */
  columns: ImportColumn[];
  /** No row is read until these have a column. */
  missingFields: ImportField[];
}
