import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { isDateMissing } from '@/domain/import/import-changes';
import type { DuplicateEntry } from '@/domain/import/import-plan';
import type { ImportedSubscription } from '@/domain/import/import-types';
import { Icon } from '@/shared/ui/icon';
import { RowLayout } from '@/widgets/subscription-row/row-layout';

import { useRecordRow } from './use-record-row';

interface CompleteRowProps {
  record: ImportedSubscription;
}

interface UndatedRowProps extends CompleteRowProps {
  /** Whether the record is left out for as long as it has no date. */
  isSkipped: boolean;
  onPress: () => void;
}

interface DuplicateRowProps {
  entry: DuplicateEntry;
  onChange: (rowNumbers: readonly number[], isIncluded: boolean) => void;
}

export function CompleteRow({ record }: CompleteRowProps): ReactElement {
  const { layoutProps, spokenLabel } = useRecordRow(record);

  return (
    <View accessible aria-label={spokenLabel}>
      <RowLayout {...layoutProps} />
    </View>
  );
}

export function UndatedRow({ record, isSkipped, onPress }: UndatedRowProps): ReactElement {
  const { t } = useTranslation('importing');
  const prompt = isSkipped
    ? ({ subtitle: t('dates.skipped'), variant: 'inactive' } as const)
    : ({ subtitle: t('dates.pick'), subtitleTone: 'accent' } as const);
  const { layoutProps, spokenLabel } = useRecordRow(record, isDateMissing(record) ? prompt : {});

  return (
    <Pressable
      role="button"
      aria-label={spokenLabel}
      onPress={onPress}
      className="active:opacity-70"
    >
      <RowLayout {...layoutProps} />
    </Pressable>
  );
}

export function DuplicateRow({ entry, onChange }: DuplicateRowProps): ReactElement {
  const { t } = useTranslation('importing');
  const { record, match, isIncluded } = entry;
  const { layoutProps, spokenLabel } = useRecordRow(record, {
    subtitle:
      match.rowNumber === null
        ? t('duplicates.stored')
        : t('duplicates.repeated', { rowNumber: match.rowNumber }),
    subtitleTone: 'muted',
    variant: isIncluded ? 'regular' : 'inactive',
  });

  return (
    <Pressable
      role="checkbox"
      aria-label={spokenLabel}
      aria-checked={isIncluded}
      onPress={() => onChange([record.rowNumber], !isIncluded)}
      className="flex-row items-center gap-2 active:opacity-70"
    >
      <Icon
        name={isIncluded ? 'checkmark-circle' : 'ellipse-outline'}
        tone={isIncluded ? 'accent' : 'muted'}
        size={26}
      />
      <View className="flex-1">
        <RowLayout {...layoutProps} />
      </View>
    </Pressable>
  );
}
