import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';

import { RestoreFlow } from '@/features/backup/restore-flow';
import { showToast } from '@/shared/ui/toast';

import { RecoveryOptions } from './recovery-options';

/** Shown in place of the navigator while the stored data is unreadable. */
export function RecoveryScreen(): ReactElement {
  const { t } = useTranslation('backup');
  const [isRestoring, setIsRestoring] = useState(false);
  const closeRestore = (): void => setIsRestoring(false);

  useEffect(() => {
    if (!isRestoring || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setIsRestoring(false);
      return true;
    });
    return () => subscription.remove();
  }, [isRestoring]);

  // The Dashboard replaces this screen as soon as the data is stored, so no result page shows.
  function announceRestore(): void {
    showToast({ message: t('result.replacedTitle') });
  }

  return isRestoring ? (
    <RestoreFlow onBack={closeRestore} onRestored={announceRestore} onDone={closeRestore} />
  ) : (
    <RecoveryOptions onRestore={() => setIsRestoring(true)} />
  );
}
