import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getStorageErrorCode } from '@/services/storage/storage-error';
import type { LabeledAction } from '@/shared/ui/labeled-action';
import { showToast } from '@/shared/ui/toast';

interface Writer {
  /**
   * Runs `write` unless an earlier one is still running, so that a double tap writes once. A
   * failure shows its toast. Resolves to whether `write` ran and succeeded.
   */
  runWrite: (write: () => Promise<unknown>) => Promise<boolean>;
  isWriting: boolean;
}

/** Returns the function that tells the user why a write failed. */
export function useWriteErrorToast(): (error: unknown, action?: LabeledAction) => void {
  const { t } = useTranslation();
  return (error, action) => {
    const isFull = getStorageErrorCode(error) === 'full';
    const message = t(isFull ? 'errors.storageFull' : 'errors.saveFailed');
    showToast({ tone: 'error', message, action });
  };
}

export function useWrite(): Writer {
  const showWriteError = useWriteErrorToast();
  // The ref also blocks a second tap that arrives before the state has rendered.
  const isWritingRef = useRef(false);
  const [isWriting, setIsWriting] = useState(false);

  async function runWrite(write: () => Promise<unknown>): Promise<boolean> {
    if (isWritingRef.current) return false;
    isWritingRef.current = true;
    setIsWriting(true);
    let hasSucceeded = true;
    try {
      await write();
    } catch (error) {
      hasSucceeded = false;
      showWriteError(error);
    }
    isWritingRef.current = false;
    setIsWriting(false);
    return hasSucceeded;
  }

  return { runWrite, isWriting };
}
