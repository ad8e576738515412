import { useState } from 'react';

import { createImportChanges } from '@/domain/import/import-changes';
import type { ImportedSubscription } from '@/domain/import/import-types';
import { useWrite } from '@/features/use-write';
import { useLabels } from '@/shared/i18n/use-labels';
import { playHaptic } from '@/shared/theme/haptics';
import { useAppContext } from '@/stores/app-context';

interface ImportWriter {
  /** Stores all of `records` in one transaction, or none of them. */
  writeRecords: (records: readonly ImportedSubscription[]) => Promise<boolean>;
  /** The fraction written, or null while no write is running. */
  progress: number | null;
}

export function useImportWrite(onImported: (addedCount: number) => void): ImportWriter {
  const { dataStore } = useAppContext();
  const { getCategoryName } = useLabels();
  const { runWrite, isWriting } = useWrite();
  const [fraction, setFraction] = useState(0);

  function writeRecords(records: readonly ImportedSubscription[]): Promise<boolean> {
    return runWrite(async () => {
      const { commit, timeZone } = dataStore.getState();
      setFraction(0);
      await commit(
        (data, context) =>
          createImportChanges(records, data, context, { getCategoryName, timeZone }),
        setFraction,
      );
      playHaptic('success');
      onImported(records.length);
    });
  }

  return { writeRecords, progress: isWriting ? fraction : null };
}
