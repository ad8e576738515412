import type { ImportField } from './column-roles';
import type {
  FileError,
  ImportColumn,
  ImportFormat,
  Rejection,
  RejectionCause,
} from './import-types';

export interface TableRow {
  rowNumber: number;
  cells: string[];
}

export interface LabeledCell {
  header: string;
  text: string;
}

/** One record of any format, as text. */
export interface SourceRow {
  rowNumber: number;
  /** A field is absent when the file has no column for it. */
  cells: Partial<Record<ImportField, LabeledCell>>;
  /** A list can have several price columns, such as "Monthly cost" and "Yearly cost". */
  priceCells: LabeledCell[];
  extraNotes: LabeledCell[];
  extraCancelInfo: LabeledCell[];
  /** Set when the row's structure is already known to be unreadable. */
  rejection?: Rejection;
}

export interface Source {
  format: ImportFormat;
  rows: SourceRow[];
  columns: ImportColumn[];
  missingFields: ImportField[];
}

/** Aborts the parsing of a file; `parseImportFile` catches it. */
export class ImportFileError extends Error {
  constructor(readonly fileError: FileError) {
    super(`The import file is unreadable: ${fileError.code}.`);
  }
}

/** Aborts the parsing of one row; `parseImportFile` catches it. */
export class RowError extends Error {
  readonly rejection: Rejection;

  constructor(cause: RejectionCause, value: string) {
    super(`The row is rejected: ${cause}.`);
    this.rejection = { cause, value };
  }
}

export function getCellText(row: SourceRow, field: ImportField): string {
  return row.cells[field]?.text ?? '';
}
