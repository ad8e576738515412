import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RestoreFlow } from '@/features/backup/restore-flow';
import { showToast } from '@/shared/ui/toast';
import { useAndroidBack } from '@/shared/ui/use-android-back';

import { RecoveryOptions } from './recovery-options';

/** Shown in place of the navigator while the stored data is unreadable. */
export function RecoveryScreen(): ReactElement {
  const { t } = useTranslation('backup');
  const [isRestoring, setIsRestoring] = useState(false);
  const closeRestore = (): void => setIsRestoring(false);

  useAndroidBack(closeRestore, isRestoring);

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
