import { useTranslation } from 'react-i18next';

import { getStorageErrorCode } from '@/services/storage/storage-error';
import { playHaptic } from '@/shared/theme/haptics';
import { showToast } from '@/shared/ui/toast';
import { useAppContext, type AppContextValue } from '@/stores/app-context';
import { resetListPreferences } from '@/stores/list-preferences.store';

import { useWrite } from '../use-write';

type EraseErrorCode = 'storageFull' | 'failed' | 'incomplete';

interface Eraser {
  eraseAllData: () => void;
  isErasing: boolean;
}

/** Clears the database first, so that a failed write changes nothing. */
async function clearStoredData({
  dataStore,
  reminderStore,
  services,
}: AppContextValue): Promise<EraseErrorCode | null> {
  try {
    await dataStore.getState().replaceAll();
  } catch (error) {
    return getStorageErrorCode(error) === 'full' ? 'storageFull' : 'failed';
  }
  resetListPreferences();
  await reminderStore.getState().clearAll();
  try {
    await services.files.clearCachedExports();
  } catch {
    return 'incomplete';
  }
  return reminderStore.getState().hasSchedulingFailed ? 'incomplete' : null;
}

export function useErase(onErased: () => void): Eraser {
  const { t } = useTranslation('settings');
  const context = useAppContext();
  const { runWrite, isWriting } = useWrite();

  async function eraseAndReport(): Promise<void> {
    const errorCode = await clearStoredData(context);
    if (errorCode) {
      showToast({ tone: 'error', message: t(`erase.errors.${errorCode}`) });
      return;
    }
    playHaptic('warning');
    // The Undo state is held by the visible toast, which this one replaces.
    showToast({ message: t('erase.erased') });
    onErased();
  }

  return { eraseAllData: () => void runWrite(eraseAndReport), isErasing: isWriting };
}
