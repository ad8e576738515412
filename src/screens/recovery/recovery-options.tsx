import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWrite } from '@/features/use-write';
import type { StorageErrorCode } from '@/services/storage/storage-error';
import { Button } from '@/shared/ui/button';
import { ConfirmSheet } from '@/shared/ui/confirm-sheet';
import type { IconName } from '@/shared/ui/icon';
import { Screen } from '@/shared/ui/screen';
import { StatusPage } from '@/shared/ui/status-page';
import { hideToast, showToast } from '@/shared/ui/toast';
import { useAppContext, useData } from '@/stores/app-context';

interface RecoveryOptionsProps {
  onRestore: () => void;
}

const ERROR_ICONS: Record<StorageErrorCode, IconName> = {
  corrupt: 'warning',
  newerVersion: 'arrow-up-circle',
  full: 'server',
  failed: 'warning',
};

export function RecoveryOptions({ onRestore }: RecoveryOptionsProps): ReactElement {
  const { t } = useTranslation('backup');
  const { dataStore } = useAppContext();
  const errorCode = useData((state) => state.loadErrorCode ?? 'failed');
  const { runWrite, isWriting } = useWrite();
  const [isRetrying, setIsRetrying] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  // After a full disk the data is intact, and a replacement would delete it and then fail too.
  const canReplaceData = errorCode !== 'full';

  async function retryLoad(): Promise<void> {
    hideToast();
    setIsRetrying(true);
    await dataStore.getState().load();
    setIsRetrying(false);
    if (dataStore.getState().loadStatus === 'unreadable') {
      showToast({ tone: 'error', message: t('recovery.retryFailed') });
    }
  }

  async function startEmpty(): Promise<void> {
    setIsConfirming(false);
    await runWrite(() => dataStore.getState().replaceAll());
  }

  return (
    <Screen>
      <StatusPage
        icon={ERROR_ICONS[errorCode]}
        tone="warning"
        title={t(`recovery.${errorCode}.title`)}
        message={t(`recovery.${errorCode}.message`)}
      >
        <Button
          icon="refresh"
          label={t('recovery.retry')}
          isLoading={isRetrying}
          onPress={retryLoad}
        />
        {canReplaceData && (
          <>
            <Button
              variant="secondary"
              label={t('restore.open')}
              onPress={onRestore}
              className="mt-2"
            />
            <Button
              variant="dangerText"
              label={t('recovery.startEmpty')}
              isLoading={isWriting}
              onPress={() => setIsConfirming(true)}
            />
          </>
        )}
      </StatusPage>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('recovery.startEmptyTitle')}
        message={t('recovery.startEmptyMessage')}
        confirmLabel={t('recovery.startEmptyConfirm')}
        onConfirm={startEmpty}
      />
    </Screen>
  );
}
