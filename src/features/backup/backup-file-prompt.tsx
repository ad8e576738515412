import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_BACKUP_MEGABYTE_COUNT } from '@/domain/backup/backup';
import { AppText } from '@/shared/ui/app-text';
import { Button } from '@/shared/ui/button';
import { StatusPage } from '@/shared/ui/status-page';

import { getInvalidValueMessage } from './invalid-value-message';
import type { RestoreError } from './use-restore';

interface BackupFilePromptProps {
  /** Why the last file was refused. */
  error: RestoreError | null;
  isPicking: boolean;
  onPick: () => void;
}

export function BackupFilePrompt({
  error,
  isPicking,
  onPick,
}: BackupFilePromptProps): ReactElement {
  const { t } = useTranslation('backup');
  const pickButton = (
    <Button
      icon="folder-open"
      label={t(error ? 'restore.chooseAnother' : 'restore.choose')}
      isLoading={isPicking}
      onPress={onPick}
    />
  );

  if (!error) {
    return (
      <StatusPage
        icon="archive"
        title={t('restore.chooseTitle')}
        message={t('restore.chooseMessage')}
      >
        {pickButton}
      </StatusPage>
    );
  }

  const message =
    error.code === 'invalid'
      ? getInvalidValueMessage(t, error)
      : t(`errors.${error.code}.message`, { limit: MAX_BACKUP_MEGABYTE_COUNT });
  return (
    <StatusPage
      icon="alert-circle"
      tone="danger"
      title={t(`errors.${error.code}.title`)}
      message={message}
    >
      {pickButton}
      <AppText variant="caption" tone="muted" className="pt-2 text-center">
        {t('restore.unchanged')}
      </AppText>
    </StatusPage>
  );
}
