import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasUserContent } from '@/domain/backup/backup-restoration';
import { useInstantFormatter } from '@/features/backup/use-instant-formatter';
import { useLastBackupLabel } from '@/features/backup/use-last-backup-label';
import { AppText } from '@/shared/ui/app-text';
import { Button } from '@/shared/ui/button';
import { ConfirmSheet } from '@/shared/ui/confirm-sheet';
import { GradientCard } from '@/shared/ui/gradient-card';
import { ProgressBar } from '@/shared/ui/progress-bar';
import { useData } from '@/stores/app-context';

import { useBackupExport } from './use-backup-export';

export function BackupCard(): ReactElement {
  const { t } = useTranslation('backup');
  const lastBackupLabel = useLastBackupLabel();
  const formatInstant = useInstantFormatter();
  const lastBackupAt = useData((state) => state.settings.lastBackupAt);
  const hasContent = useData(hasUserContent);
  const { activeMethod, progressFraction, exportBackup, isShareUnconfirmed, answerShareQuestion } =
    useBackupExport();
  const missingBackupText = t(hasContent ? 'lastBackup.missing' : 'lastBackup.nothingToSave');

  return (
    <View className="gap-2">
      <GradientCard className="gap-4">
        <View accessible className="gap-1">
          <AppText variant="label">{t('lastBackup.label')}</AppText>
          <AppText variant="title" tone={lastBackupAt ? 'accent' : 'foreground'}>
            {lastBackupLabel}
          </AppText>
          <AppText variant="caption" tone="muted">
            {lastBackupAt ? formatInstant(lastBackupAt) : missingBackupText}
          </AppText>
        </View>
        {progressFraction > 0 && (
          <ProgressBar fraction={progressFraction} label={t('export.preparing')} />
        )}
        {hasContent && (
          <View className="gap-2">
            <Button
              icon="folder"
              label={t('export.save')}
              isLoading={activeMethod === 'save'}
              isDisabled={activeMethod === 'share'}
              onPress={() => exportBackup('save')}
            />
            <Button
              variant="tinted"
              icon="share-outline"
              label={t('export.shareBackup')}
              isLoading={activeMethod === 'share'}
              isDisabled={activeMethod === 'save'}
              onPress={() => exportBackup('share')}
            />
          </View>
        )}
      </GradientCard>
      {hasContent && (
        <AppText variant="caption" tone="muted" className="px-1">
          {t('export.note')}
        </AppText>
      )}
      <ConfirmSheet
        isOpen={isShareUnconfirmed}
        onClose={() => answerShareQuestion(false)}
        title={t('shareConfirmation.title')}
        message={t('shareConfirmation.message')}
        cancelLabel={t('shareConfirmation.cancel')}
        confirmLabel={t('shareConfirmation.confirm')}
        confirmVariant="primary"
        onConfirm={() => answerShareQuestion(true)}
      />
    </View>
  );
}
