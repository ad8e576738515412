import { useTranslation } from 'react-i18next';

import { getStorageErrorCode } from '@/services/storage/storage-error';
import type { LabeledAction } from '@/shared/ui/labeled-action';
import { showToast } from '@/shared/ui/toast';

/** Returns the function that tells the user why a write failed. */
export function useWriteErrorToast(): (error: unknown, action?: LabeledAction) => void {
  const { t } = useTranslation();
  return (error, action) => {
    const isFull = getStorageErrorCode(error) === 'full';
    const message = t(isFull ? 'errors.storageFull' : 'errors.saveFailed');
    showToast({ tone: 'error', message, action });
  };
}
