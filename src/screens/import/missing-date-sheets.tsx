import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isDateMissing } from '@/domain/import/import-changes';
import { getDateAfterOneCycle } from '@/domain/import/import-plan';
import type { ImportedSubscription } from '@/domain/import/import-types';
import type { IsoDate } from '@/domain/iso-date';
import type { ImportDraft } from '@/features/import/use-import-draft';
import { DatePickerSheet } from '@/shared/ui/date-picker-sheet';
import { ListGroup } from '@/shared/ui/list-group';
import { ListRow } from '@/shared/ui/list-row';
import { Sheet } from '@/shared/ui/sheet';
import { useData } from '@/stores/app-context';

export interface DateSheetState {
  openSheet: 'allRows' | 'calendar' | null;
  /** Null stands for every record without a date. It stays set while a sheet animates out. */
  record: ImportedSubscription | null;
}

interface MissingDateSheetsProps {
  draft: ImportDraft;
  state: DateSheetState;
  onChange: (update: (state: DateSheetState) => DateSheetState) => void;
}

export function MissingDateSheets({
  draft,
  state,
  onChange,
}: MissingDateSheetsProps): ReactElement {
  const { t } = useTranslation('importing');
  const today = useData((data) => data.today);
  const { openSheet, record } = state;
  const records = record ? [record] : draft.plan.undatedRecords.filter(isDateMissing);
  const predictedDate = record && getDateAfterOneCycle(record, today);

  /** A sheet can report its closing after the other one has opened. */
  function closeSheet(sheet: DateSheetState['openSheet']): void {
    onChange((current) =>
      current.openSheet === sheet ? { ...current, openSheet: null } : current,
    );
  }

  function setDates(getDate: (record: ImportedSubscription) => IsoDate | null): void {
    const entries = records.flatMap((undatedRecord) => {
      const date = getDate(undatedRecord);
      return date === null ? [] : [[undatedRecord.rowNumber, date] as const];
    });
    draft.setDates(Object.fromEntries(entries));
  }

  function predictDates(): void {
    closeSheet('allRows');
    setDates((undatedRecord) => getDateAfterOneCycle(undatedRecord, today));
  }

  function skipRecords(): void {
    closeSheet('allRows');
    draft.skipUndatedRows();
  }

  return (
    <>
      <Sheet
        isOpen={openSheet === 'allRows'}
        onClose={() => closeSheet('allRows')}
        title={t('dates.allTitle')}
      >
        <ListGroup>
          <ListRow
            icon="calendar"
            label={t('dates.sameDate')}
            description={t('dates.sameDateDescription')}
            onPress={() => onChange(() => ({ openSheet: 'calendar', record: null }))}
          />
          <ListRow
            icon="repeat"
            label={t('dates.oneCycle')}
            description={t('dates.oneCycleDescription')}
            onPress={predictDates}
          />
          <ListRow
            icon="remove-circle"
            label={t('dates.skip')}
            description={t('dates.skipDescription')}
            onPress={skipRecords}
          />
        </ListGroup>
      </Sheet>
      <DatePickerSheet
        isOpen={openSheet === 'calendar'}
        onClose={() => closeSheet('calendar')}
        title={record?.name ?? t('dates.allTitle')}
        message={t(record?.isTrial ? 'dates.trialEnd' : 'dates.nextRenewal')}
        value={record?.trialEnd ?? record?.nextRenewal ?? null}
        today={today}
        quickChoices={predictedDate ? [{ label: t('dates.oneCycle'), date: predictedDate }] : []}
        onChange={(date) => setDates(() => date)}
      />
    </>
  );
}
