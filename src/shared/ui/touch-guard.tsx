import type { ReactElement } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

/** The platforms' longest interval between the taps of a double tap. */
const SUSPENSION_MS = 300;

const useTouchGuardStore = create(() => ({ isSuspended: false }));
let resumeTimer: ReturnType<typeof setTimeout> | undefined;

/**
 * Call it when a tap replaces the view at its position. The second tap of a double tap would
 * otherwise press the control that takes its position, such as "Mark renewed" after "Save".
 */
export function suspendTouches(): void {
  clearTimeout(resumeTimer);
  useTouchGuardStore.setState({ isSuspended: true });
  resumeTimer = setTimeout(
    () => useTouchGuardStore.setState({ isSuspended: false }),
    SUSPENSION_MS,
  );
}

export function TouchGuard(): ReactElement | null {
  const isSuspended = useTouchGuardStore((state) => state.isSuspended);
  // An empty view would be removed by view flattening, and would then receive no touches.
  return isSuspended ? (
    <View testID="touch-guard" collapsable={false} className="absolute inset-0" />
  ) : null;
}
