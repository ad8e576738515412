import { useDeferredValue, useMemo, useState } from 'react';

import { assignColumnRole } from '@/domain/import/column-assignment';
import type { ColumnRole } from '@/domain/import/column-roles';
import { findDuplicates } from '@/domain/import/import-duplicates';
import { parseImportFile } from '@/domain/import/import-parser';
import { planImport, type ImportPlan, type RowChoices } from '@/domain/import/import-plan';
import type { ImportAnswers, ImportOptions, ImportResult } from '@/domain/import/import-types';
import type { IsoDate } from '@/domain/iso-date';

import type { ImportFile } from './use-import-file';

type FileChoices = Required<Pick<ImportOptions, 'answers' | 'columnRoles'>>;

export interface ImportDraft {
  result: ImportResult;
  plan: ImportPlan;
  answers: ImportAnswers;
  skipsUndatedRows: boolean;
  isDirty: boolean;
  /** True while `result` and `plan` do not reflect the latest answer yet. */
  isStale: boolean;
  answerQuestion: (answer: ImportAnswers) => void;
  assignColumn: (columnIndex: number, role: ColumnRole) => void;
  setDates: (datesByRowNumber: Record<number, IsoDate>) => void;
  skipUndatedRows: () => void;
  setDuplicatesIncluded: (rowNumbers: readonly number[], isIncluded: boolean) => void;
}

const NO_FILE_CHOICES: FileChoices = { answers: {}, columnRoles: {} };
const NO_ROW_CHOICES: RowChoices = {
  datesByRowNumber: {},
  includedDuplicateRowNumbers: new Set(),
  skipsUndatedRows: false,
};

/** Holds the user's decisions about `file`, and what the import would add given those. */
export function useImportDraft(file: ImportFile): ImportDraft {
  const [fileChoices, setFileChoices] = useState(NO_FILE_CHOICES);
  const [rowChoices, setRowChoices] = useState(NO_ROW_CHOICES);

  // An answer shows at once; the file is parsed again in a deferred render.
  const appliedChoices = useDeferredValue(fileChoices);
  const result = useMemo(
    () =>
      appliedChoices === NO_FILE_CHOICES
        ? file.initialResult
        : parseImportFile(file.text, { ...file.options, ...appliedChoices }),
    [file, appliedChoices],
  );
  const duplicateMatches = findDuplicates(result.subscriptions, file.storedSubscriptions);

  function assignColumn(columnIndex: number, role: ColumnRole): void {
    const columnRoles = assignColumnRole(fileChoices.columnRoles, columnIndex, role);
    setFileChoices({ ...fileChoices, columnRoles });
  }

  function setDuplicatesIncluded(rowNumbers: readonly number[], isIncluded: boolean): void {
    setRowChoices((choices) => {
      const includedDuplicateRowNumbers = new Set(choices.includedDuplicateRowNumbers);
      for (const rowNumber of rowNumbers) {
        if (isIncluded) includedDuplicateRowNumbers.add(rowNumber);
        else includedDuplicateRowNumbers.delete(rowNumber);
      }
      return { ...choices, includedDuplicateRowNumbers };
    });
  }

  return {
    result,
    plan: planImport(result, appliedChoices.answers, duplicateMatches, rowChoices),
    answers: fileChoices.answers,
    skipsUndatedRows: rowChoices.skipsUndatedRows,
    isDirty: fileChoices !== NO_FILE_CHOICES || rowChoices !== NO_ROW_CHOICES,
    isStale: appliedChoices !== fileChoices,
    answerQuestion: (answer) =>
      setFileChoices((choices) => ({ ...choices, answers: { ...choices.answers, ...answer } })),
    assignColumn,
    setDates: (dates) =>
      setRowChoices((choices) => ({
        ...choices,
        datesByRowNumber: { ...choices.datesByRowNumber, ...dates },
      })),
    skipUndatedRows: () => setRowChoices((choices) => ({ ...choices, skipsUndatedRows: true })),
    setDuplicatesIncluded,
  };
}
