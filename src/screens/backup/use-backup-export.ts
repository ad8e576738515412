import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_BACKUP_MEGABYTE_COUNT, type BackupError } from '@/domain/backup/backup';
import { serializeBackup } from '@/domain/backup/backup-serializer';
import type { IsoInstant } from '@/domain/iso-date';
import { getInvalidValueMessage } from '@/features/backup/invalid-value-message';
import { useWrite } from '@/features/use-write';
import { yieldToUi } from '@/features/yield-to-ui';
import { playHaptic } from '@/shared/theme/haptics';
import { showToast } from '@/shared/ui/toast';
import { useAppContext } from '@/stores/app-context';

import { useFileDelivery, type DeliveryMethod } from './use-file-delivery';

interface BackupExporter {
  activeMethod: DeliveryMethod | null;
  /** Above 0 only while a long list is being prepared. */
  progressFraction: number;
  exportBackup: (method: DeliveryMethod) => Promise<void>;
  /** The share sheet does not report whether the file was delivered, so the user is asked. */
  isShareUnconfirmed: boolean;
  answerShareQuestion: (isSaved: boolean) => void;
}

export function useBackupExport(): BackupExporter {
  const { t } = useTranslation('backup');
  const { services, dataStore } = useAppContext();
  const deliverFile = useFileDelivery();
  const { runWrite } = useWrite();
  const [activeMethod, setActiveMethod] = useState<DeliveryMethod | null>(null);
  const [progressFraction, setProgressFraction] = useState(0);
  const [sharedAt, setSharedAt] = useState<IsoInstant | null>(null);

  function reportProgress(fraction: number): Promise<void> {
    setProgressFraction(fraction);
    return yieldToUi();
  }

  function showBackupError(error: BackupError): void {
    const message =
      error.code === 'invalid'
        ? t('export.invalid', { reason: getInvalidValueMessage(t, error) })
        : t('export.tooLarge', { limit: MAX_BACKUP_MEGABYTE_COUNT });
    showToast({ tone: 'error', message });
  }

  async function recordBackup(lastBackupAt: IsoInstant): Promise<void> {
    if (!(await runWrite(() => dataStore.getState().updateSettings({ lastBackupAt })))) return;
    playHaptic('success');
    showToast({ message: t('export.backupSaved') });
  }

  async function deliverBackup(method: DeliveryMethod): Promise<void> {
    const state = dataStore.getState();
    const createdAt = services.clock.getNow().toISOString();
    const result = await serializeBackup(state, createdAt, reportProgress);
    setProgressFraction(0);
    if (!result.success) return showBackupError(result.error);

    const name = `foredue-backup-${state.today}.json`;
    const status = await deliverFile(
      { name, mimeType: 'application/json', text: result.value },
      method,
    );
    if (status === 'saved') await recordBackup(createdAt);
    if (status === 'shared') setSharedAt(createdAt);
  }

  async function exportBackup(method: DeliveryMethod): Promise<void> {
    setActiveMethod(method);
    await yieldToUi();
    await deliverBackup(method);
    setActiveMethod(null);
  }

  function answerShareQuestion(isSaved: boolean): void {
    setSharedAt(null);
    if (isSaved && sharedAt) void recordBackup(sharedAt);
  }

  return {
    activeMethod,
    progressFraction,
    exportBackup,
    isShareUnconfirmed: sharedAt !== null,
    answerShareQuestion,
  };
}
