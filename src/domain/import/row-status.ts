import type { IsoDate } from '@/domain/iso-date';
import type { SubscriptionStatus } from '@/domain/subscription';

import type { ImportedSubscription } from './import-types';
import type { RowContext } from './row-context';
import { readDate } from './row-dates';
import { readOptionalField } from './row-fields';
import type { SourceRow } from './source';
import { createPhraseMap, getPhraseKey, splitRemark } from './vocabulary';

type StatusFields = Pick<
  ImportedSubscription,
  'isTrial' | 'trialEnd' | 'isCanceled' | 'canceledOn' | 'cancelDeadline'
>;

const YES_WORDS = 'yes, y, x, true, 1, ja, wahr, sí, oui, vrai, да';
const NO_WORDS = 'no, n, false, 0, nein, falsch, non, faux, нет';
const FLAGS_BY_WORD = createPhraseMap([
  [true, YES_WORDS],
  [false, NO_WORDS],
]);

/** Yes and no answer a header such as "Active". */
const STATUSES_BY_WORD = createPhraseMap<SubscriptionStatus>([
  [
    'active',
    `${YES_WORDS}, active, enabled, on, current, aktiv, activo, activa, actif, активна, активен`,
  ],
  [
    'trial',
    `trial, free trial, trialing, in trial, test, testphase, probeabo, prueba, essai, пробный,
    пробный период`,
  ],
  [
    'canceled',
    `${NO_WORDS}, canceled, cancelled, paused, on hold, suspended, inactive, not active, disabled,
    off, ended, expired, stopped, archived, gekündigt, pausiert, inaktiv, beendet, cancelado,
    cancelada, pausado, pausada, inactivo, inactiva, résilié, annulé, en pause, inactif, отменена,
    отменено, приостановлена, неактивна`,
  ],
]);

/** A cell with a remark is also kept in the notes. */
function readStatusCell(row: SourceRow, context: RowContext): SubscriptionStatus | null {
  const cell = row.cells.status;
  if (!cell) return null;
  const { value, remark } = splitRemark(cell.text);
  const status = STATUSES_BY_WORD.get(getPhraseKey(value)) ?? null;
  if (status === null || remark !== '') context.unusedCells.push(cell);
  return status;
}

export function readStatusFields(
  row: SourceRow,
  nextRenewal: IsoDate | null,
  context: RowContext,
): StatusFields {
  const readFlag = (field: 'isTrial' | 'isCanceled'): boolean | null =>
    readOptionalField(row, field, context, (text) => FLAGS_BY_WORD.get(getPhraseKey(text)));
  const status = readStatusCell(row, context);

  // On a running plan, "Cancellation date" is the day to cancel by.
  const cancellationDate = readDate(row, 'canceledOn', 'nearest', context);
  const isCancellationPast = cancellationDate !== null && cancellationDate <= context.today;
  const isCanceled =
    readFlag('isCanceled') || (status ? status === 'canceled' : isCancellationPast);
  const cancelDeadline = readDate(row, 'cancelDeadline', 'next', context);

  const statedTrialEnd = readDate(row, 'trialEnd', 'nearest', context);
  const isTrialOver =
    statedTrialEnd !== null &&
    (isCanceled
      ? nextRenewal !== null && statedTrialEnd > nextRenewal
      : statedTrialEnd < context.today && (nextRenewal !== null || status === 'active'));
  const isTrial =
    readFlag('isTrial') || status === 'trial' || (statedTrialEnd !== null && !isTrialOver);
  if (!isTrial && statedTrialEnd && row.cells.trialEnd) {
    context.unusedCells.push(row.cells.trialEnd);
  }

  return {
    isTrial,
    trialEnd: isTrial ? (statedTrialEnd ?? nextRenewal) : null,
    isCanceled,
    canceledOn: isCanceled ? cancellationDate : null,
    cancelDeadline: cancelDeadline ?? (isCanceled ? null : cancellationDate),
  };
}
