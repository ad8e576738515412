import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isDateMissing } from '@/domain/import/import-changes';
import type { ImportDraft } from '@/features/import/use-import-draft';
import { AppText } from '@/shared/ui/app-text';
import type { LabeledAction } from '@/shared/ui/labeled-action';
import { SectionHeader } from '@/shared/ui/section-header';

import type { PreviewSection } from './preview-items';

interface PreviewSectionHeaderProps {
  section: PreviewSection;
  count: number;
  draft: ImportDraft;
  onSetAllDates: () => void;
}

export function PreviewSectionHeader({
  section,
  count,
  draft,
  onSetAllDates,
}: PreviewSectionHeaderProps): ReactElement {
  const { t } = useTranslation('importing');
  const { duplicates, undatedRecords, openQuestionCount, missingDateCount } = draft.plan;
  const tones = {
    questions: openQuestionCount > 0 ? 'warning' : 'success',
    undated: missingDateCount > 0 ? 'warning' : 'success',
    rejected: 'danger',
    duplicates: 'muted',
    complete: 'accent',
  } as const;

  function getAction(): LabeledAction | undefined {
    if (section === 'undated' && undatedRecords.some(isDateMissing)) {
      return { label: t('dates.setAll'), onPress: onSetAllDates };
    }
    if (section !== 'duplicates') return undefined;
    const areAllIncluded = duplicates.every(({ isIncluded }) => isIncluded);
    const rowNumbers = duplicates.map(({ record }) => record.rowNumber);
    return {
      label: t(areAllIncluded ? 'duplicates.skipAll' : 'duplicates.includeAll'),
      onPress: () => draft.setDuplicatesIncluded(rowNumbers, !areAllIncluded),
    };
  }

  return (
    <View className="-mb-2 pt-1">
      <SectionHeader
        title={t(`sections.${section}`)}
        count={count}
        countTone={tones[section]}
        action={getAction()}
      />
      {(section === 'rejected' || section === 'duplicates') && (
        <AppText variant="caption" tone="muted" className="-mt-1.5 pb-2.5">
          {t(`${section}.hint`)}
        </AppText>
      )}
    </View>
  );
}
