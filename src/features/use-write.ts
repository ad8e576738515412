import { useRef, useState } from 'react';

import { useWriteErrorToast } from './use-write-error-toast';

interface Writer {
  /**
   * Runs `write` unless an earlier one is still running, so that a double tap writes once. A
   * failure shows its toast. Resolves to whether `write` ran and succeeded.
   */
  runWrite: (write: () => Promise<unknown>) => Promise<boolean>;
  isWriting: boolean;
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
