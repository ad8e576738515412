import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/shared/ui/screen';
import { StackHeader } from '@/shared/ui/stack-header';

import { BackupFilePrompt } from './backup-file-prompt';
import { RestorePreview } from './restore-preview';
import { RestoreProgress } from './restore-progress';
import { RestoreResult } from './restore-result';
import { useRestore } from './use-restore';

interface RestoreFlowProps {
  onBack: () => void;
  /** Called once the data is stored. */
  onRestored?: () => void;
  /** Called by the result page's button. */
  onDone: () => void;
}

/** Uses no navigator, since the recovery screen renders it outside one. */
export function RestoreFlow({ onBack, onRestored, onDone }: RestoreFlowProps): ReactElement {
  const { t } = useTranslation('backup');
  const { state, isPicking, pickBackup, restoreBackup } = useRestore(onRestored);

  return (
    <Screen>
      <StackHeader title={t('restore.title')} onBack={onBack} />
      {state.step === 'choosing' && (
        <BackupFilePrompt error={state.error} isPicking={isPicking} onPick={pickBackup} />
      )}
      {(state.step === 'reading' || state.step === 'writing') && (
        <RestoreProgress title={t(`restore.${state.step}`)} fraction={state.fraction} />
      )}
      {state.step === 'previewing' && (
        <RestorePreview
          backup={state.backup}
          isPicking={isPicking}
          onPick={pickBackup}
          onRestore={(mode) => restoreBackup(state.backup, mode)}
        />
      )}
      {state.step === 'finished' && <RestoreResult outcome={state.outcome} onDone={onDone} />}
    </Screen>
  );
}
