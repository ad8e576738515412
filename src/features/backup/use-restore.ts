import { useState } from 'react';

import { MAX_BACKUP_BYTE_COUNT, type Backup, type BackupError } from '@/domain/backup/backup';
import { parseBackup } from '@/domain/backup/backup-parser';
import {
  countMergeEffects,
  createMergeChanges,
  createRestoredData,
  type MergeCounts,
} from '@/domain/backup/backup-restoration';
import { useWrite } from '@/features/use-write';
import { yieldToUi } from '@/features/yield-to-ui';
import type { PickErrorCode } from '@/services/files/file-service';
import { useLabels } from '@/shared/i18n/use-labels';
import { playHaptic } from '@/shared/theme/haptics';
import { useAppContext } from '@/stores/app-context';

export type RestoreMode = 'merge' | 'replace';
export type RestoreError = BackupError | { code: PickErrorCode };

export type RestoreOutcome =
  { mode: 'replace'; subscriptionCount: number } | { mode: 'merge'; counts: MergeCounts };

type RestoreState =
  | { step: 'choosing'; error: RestoreError | null }
  | { step: 'reading' | 'writing'; fraction: number }
  | { step: 'previewing'; backup: Backup }
  | { step: 'finished'; outcome: RestoreOutcome };

interface Restorer {
  state: RestoreState;
  isPicking: boolean;
  /** Dismissing the picker leaves `state` as it is. */
  pickBackup: () => Promise<void>;
  /** A failed write returns to the preview. */
  restoreBackup: (backup: Backup, mode: RestoreMode) => Promise<void>;
}

export function useRestore(onRestored?: () => void): Restorer {
  const { services, dataStore } = useAppContext();
  const { getCategoryName } = useLabels();
  const { runWrite } = useWrite();
  const [state, setState] = useState<RestoreState>({ step: 'choosing', error: null });
  const [isPicking, setIsPicking] = useState(false);

  function reportReadProgress(fraction: number): Promise<void> {
    setState({ step: 'reading', fraction });
    return yieldToUi();
  }

  function reportWriteProgress(fraction: number): void {
    setState({ step: 'writing', fraction });
  }

  async function pickBackup(): Promise<void> {
    setIsPicking(true);
    const file = await services.files.pickTextFile(MAX_BACKUP_BYTE_COUNT);
    setIsPicking(false);
    if (file.status === 'canceled') return;
    if (file.status === 'failed') {
      setState({ step: 'choosing', error: { code: file.errorCode } });
      return;
    }
    await reportReadProgress(0);
    const result = await parseBackup(file.text, reportReadProgress);
    if (result.success) setState({ step: 'previewing', backup: result.value });
    else setState({ step: 'choosing', error: result.error });
  }

  async function writeBackup(backup: Backup, mode: RestoreMode): Promise<RestoreOutcome> {
    const { subscriptions, settings, commit, replaceAll } = dataStore.getState();
    if (mode === 'replace') {
      await replaceAll(createRestoredData(backup, settings), reportWriteProgress);
      return { mode, subscriptionCount: backup.subscriptions.length };
    }
    await commit((data) => createMergeChanges(backup, data, getCategoryName), reportWriteProgress);
    return { mode, counts: countMergeEffects(backup, subscriptions) };
  }

  async function restoreBackup(backup: Backup, mode: RestoreMode): Promise<void> {
    const hasSucceeded = await runWrite(async () => {
      reportWriteProgress(0);
      setState({ step: 'finished', outcome: await writeBackup(backup, mode) });
    });
    if (!hasSucceeded) return setState({ step: 'previewing', backup });
    playHaptic('success');
    onRestored?.();
  }

  return { state, isPicking, pickBackup, restoreBackup };
}
