import { useWrite } from '@/features/use-write';

import { useUndoableChange, type RecordChange } from './use-undoable-change';

interface RecordChanger {
  /** `onDone` runs unless the write fails or the call is dropped as a second tap. */
  applyChange: (change: RecordChange, onDone?: () => void) => void;
  /** True while `applyChange` drops calls. */
  isBusy: boolean;
}

/** A write can finish between the two taps of a double tap, so the guard stays on for this long. */
const DOUBLE_TAP_INTERVAL_MS = 600;

function waitForDoubleTapInterval(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS));
}

/** An undoable change that a control starts: a double tap writes once. */
export function useRecordChange(): RecordChanger {
  const commitChange = useUndoableChange();
  const { runWrite, isWriting } = useWrite();

  function applyChange(change: RecordChange, onDone?: () => void): void {
    void runWrite(() =>
      Promise.all([commitChange(change).then(onDone), waitForDoubleTapInterval()]),
    );
  }

  return { applyChange, isBusy: isWriting };
}
