import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ImportDraft } from '@/features/import/use-import-draft';
import { Button } from '@/shared/ui/button';
import { ProgressBar } from '@/shared/ui/progress-bar';
import { ScreenFooter } from '@/shared/ui/screen-footer';

interface PreviewFooterProps {
  draft: ImportDraft;
  /** The fraction written, or null while no write is running. */
  progress: number | null;
  onImport: () => void;
  /** Undefined when no item is unresolved. */
  onShowUnresolvedItem?: () => void;
}

export function PreviewFooter({
  draft,
  progress,
  onImport,
  onShowUnresolvedItem,
}: PreviewFooterProps): ReactElement {
  const { t } = useTranslation('importing');
  const { addedRecords, openQuestionCount, missingDateCount, canImport } = draft.plan;

  /** While the import is blocked, the button names the next step and leads to it. */
  function getLabel(): string {
    if (progress !== null) return t('footer.writing');
    if (draft.result.missingFields.length > 0) return t('footer.assignColumns');
    if (openQuestionCount > 0) return t('footer.answerQuestions', { count: openQuestionCount });
    if (missingDateCount > 0) return t('footer.setDates', { count: missingDateCount });
    return canImport ? t('footer.import', { count: addedRecords.length }) : t('footer.nothing');
  }

  return (
    <ScreenFooter>
      {progress !== null && (
        <View className="w-full">
          <ProgressBar fraction={progress} label={t('footer.writing')} />
        </View>
      )}
      <Button
        label={getLabel()}
        variant={canImport ? 'primary' : 'secondary'}
        isDisabled={!canImport && !onShowUnresolvedItem}
        isLoading={progress !== null || draft.isStale}
        onPress={onShowUnresolvedItem ?? onImport}
        className="grow"
      />
    </ScreenFooter>
  );
}
