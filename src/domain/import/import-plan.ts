import { addBillingCycle, isRecurringCycle } from '@/domain/billing-cycle';
import { getDayOfMonth, type IsoDate } from '@/domain/iso-date';

import { isDateMissing } from './import-changes';
import type { DuplicateMatch } from './import-duplicates';
import { isQuestionAnswered } from './import-questions';
import type { ImportAnswers, ImportedSubscription, ImportResult } from './import-types';

/** What the user decided about single rows in the preview. */
export interface RowChoices {
  datesByRowNumber: Readonly<Record<number, IsoDate>>;
  includedDuplicateRowNumbers: ReadonlySet<number>;
  skipsUndatedRows: boolean;
}

export interface DuplicateEntry {
  record: ImportedSubscription;
  match: DuplicateMatch;
  isIncluded: boolean;
}

export interface ImportPlan {
  /** Everything that the import adds, with the user's dates applied. */
  addedRecords: ImportedSubscription[];
  /** The added records that needed no decision. */
  completeRecords: ImportedSubscription[];
  /** The records that had no date in the file, with the user's dates applied. */
  undatedRecords: ImportedSubscription[];
  duplicates: DuplicateEntry[];
  openQuestionCount: number;
  missingDateCount: number;
  canImport: boolean;
}

function applyDate(record: ImportedSubscription, date: IsoDate | undefined): ImportedSubscription {
  if (date === undefined) return record;
  return record.isTrial ? { ...record, trialEnd: date } : { ...record, nextRenewal: date };
}

export function planImport(
  { subscriptions, questions }: ImportResult,
  answers: ImportAnswers,
  matchesByRowNumber: ReadonlyMap<number, DuplicateMatch>,
  choices: RowChoices,
): ImportPlan {
  const openQuestions = questions.filter((question) => !isQuestionAnswered(question, answers));
  // Until the order is known, an unsettled date cannot be told from a missing one.
  const areDatesSettled = !openQuestions.some(({ kind }) => kind === 'dateOrder');
  const addedRecords: ImportedSubscription[] = [];
  const completeRecords: ImportedSubscription[] = [];
  const undatedRecords: ImportedSubscription[] = [];
  const duplicates: DuplicateEntry[] = [];

  for (const record of subscriptions) {
    const match = matchesByRowNumber.get(record.rowNumber);
    const isIncluded = !match || choices.includedDuplicateRowNumbers.has(record.rowNumber);
    if (match) duplicates.push({ record, match, isIncluded });
    if (!isIncluded) continue;
    if (areDatesSettled && isDateMissing(record)) {
      const datedRecord = applyDate(record, choices.datesByRowNumber[record.rowNumber]);
      undatedRecords.push(datedRecord);
      if (!isDateMissing(datedRecord) || !choices.skipsUndatedRows) addedRecords.push(datedRecord);
    } else {
      addedRecords.push(record);
      if (!match) completeRecords.push(record);
    }
  }

  const missingDateCount = addedRecords.filter(isDateMissing).length;
  return {
    addedRecords,
    completeRecords,
    undatedRecords,
    duplicates,
    openQuestionCount: openQuestions.length,
    missingDateCount,
    canImport: addedRecords.length > 0 && openQuestions.length === 0 && missingDateCount === 0,
  };
}

/** Null for a trial and a one-time record, whose date no cycle predicts. */
export function getDateAfterOneCycle(
  { cycle, isTrial }: ImportedSubscription,
  today: IsoDate,
): IsoDate | null {
  if (isTrial || !isRecurringCycle(cycle)) return null;
  return addBillingCycle(today, cycle, getDayOfMonth(today));
}
