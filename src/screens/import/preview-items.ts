import { isDateMissing } from '@/domain/import/import-changes';
import type { DuplicateEntry, ImportPlan } from '@/domain/import/import-plan';
import { getQuestionKey, isQuestionAnswered } from '@/domain/import/import-questions';
import type {
  ImportColumn,
  ImportedSubscription,
  ImportQuestion,
  ImportResult,
  RejectedRow,
} from '@/domain/import/import-types';
import type { ImportDraft } from '@/features/import/use-import-draft';

export type PreviewSection = 'questions' | 'undated' | 'rejected' | 'duplicates' | 'complete';

type RowItem = { id: string | number } & (
  | { type: 'column'; column: ImportColumn; columnIndex: number }
  | { type: 'question'; question: ImportQuestion }
  | { type: 'undated' | 'complete'; record: ImportedSubscription }
  | { type: 'rejected'; row: RejectedRow }
  | { type: 'duplicate'; entry: DuplicateEntry }
);

export type PreviewItem = RowItem | { type: 'header'; id: PreviewSection; count: number };

function createSection(section: PreviewSection, rows: RowItem[]): PreviewItem[] {
  return rows.length === 0 ? [] : [{ type: 'header', id: section, count: rows.length }, ...rows];
}

/** One flat list, with the sections that need input first. */
export function listPreviewItems(
  { columns, questions, rejectedRows }: ImportResult,
  { undatedRecords, duplicates, completeRecords }: ImportPlan,
  showsColumns: boolean,
): PreviewItem[] {
  return [
    ...(showsColumns ? columns : []).map((column, columnIndex): RowItem => ({
      type: 'column',
      id: columnIndex,
      column,
      columnIndex,
    })),
    ...createSection(
      'questions',
      questions.map((question) => ({ type: 'question', id: getQuestionKey(question), question })),
    ),
    ...createSection(
      'undated',
      undatedRecords.map((record) => ({ type: 'undated', id: record.rowNumber, record })),
    ),
    ...createSection(
      'rejected',
      rejectedRows.map((row) => ({ type: 'rejected', id: row.rowNumber, row })),
    ),
    ...createSection(
      'duplicates',
      duplicates.map((entry) => ({ type: 'duplicate', id: entry.record.rowNumber, entry })),
    ),
    ...createSection(
      'complete',
      completeRecords.map((record) => ({ type: 'complete', id: record.rowNumber, record })),
    ),
  ];
}

/** The index of the first question or date that blocks the import, or -1. */
export function findUnresolvedItemIndex(
  items: readonly PreviewItem[],
  { answers, skipsUndatedRows }: ImportDraft,
): number {
  return items.findIndex(
    (item) =>
      (item.type === 'question' && !isQuestionAnswered(item.question, answers)) ||
      (item.type === 'undated' && !skipsUndatedRows && isDateMissing(item.record)),
  );
}
