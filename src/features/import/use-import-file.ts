import { useState } from 'react';

import { parseImportFile } from '@/domain/import/import-parser';
import {
  MAX_IMPORT_BYTE_COUNT,
  type FileError,
  type ImportOptions,
  type ImportResult,
} from '@/domain/import/import-types';
import type { Subscription } from '@/domain/subscription';
import { yieldToUi } from '@/features/yield-to-ui';
import type { PickErrorCode } from '@/services/files/file-service';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { useAppContext } from '@/stores/app-context';

export interface ImportError {
  code: FileError['code'] | PickErrorCode;
  rowNumber?: number;
}

export interface ImportFile {
  text: string;
  options: ImportOptions;
  /** The parse result before any answer. */
  initialResult: ImportResult;
  /** Read when the file is picked, so that the import's own records never count as duplicates. */
  storedSubscriptions: readonly Subscription[];
}

type ImportFileState =
  | { step: 'choosing'; error: ImportError | null }
  | { step: 'reading' }
  | { step: 'previewing'; file: ImportFile }
  | { step: 'finished'; addedCount: number };

interface ImportFileControls {
  state: ImportFileState;
  isPicking: boolean;
  /** Dismissing the picker leaves `state` as it is. */
  pickFile: () => Promise<void>;
  finishImport: (addedCount: number) => void;
}

export function useImportFile(): ImportFileControls {
  const { services, dataStore } = useAppContext();
  const { groupingSeparator } = useFormatters();
  const [state, setState] = useState<ImportFileState>({ step: 'choosing', error: null });
  const [isPicking, setIsPicking] = useState(false);

  function readFile(text: string): ImportFileState {
    const { settings, subscriptions, today } = dataStore.getState();
    const options = { defaultCurrency: settings.defaultCurrency, groupingSeparator, today };
    const initialResult = parseImportFile(text, options);
    if (initialResult.fileError) return { step: 'choosing', error: initialResult.fileError };
    const file = { text, options, initialResult, storedSubscriptions: subscriptions };
    return { step: 'previewing', file };
  }

  async function pickFile(): Promise<void> {
    setIsPicking(true);
    const picked = await services.files.pickTextFile(MAX_IMPORT_BYTE_COUNT);
    setIsPicking(false);
    if (picked.status === 'canceled') return;
    if (picked.status === 'failed') {
      setState({ step: 'choosing', error: { code: picked.errorCode } });
      return;
    }
    setState({ step: 'reading' });
    await yieldToUi();
    setState(readFile(picked.text));
  }

  return {
    state,
    isPicking,
    pickFile,
    finishImport: (addedCount) => setState({ step: 'finished', addedCount }),
  };
}
