import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { useCloseScreen } from '@/features/use-close-screen';

import type { DiscardSheetProps } from './discard-sheet';

interface DiscardGuard {
  /** Spread onto `DiscardSheet`. */
  sheetProps: DiscardSheetProps;
  /** Goes back without asking. Call it after a successful save. */
  leaveScreen: () => void;
}

/** Asks before the screen is removed while `isDirty`: by button, gesture or Android Back. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const canLeaveRef = useRef(false);

  // React Navigation does not block an action twice, so dispatching it again removes the screen.
  usePreventRemove(isDirty, ({ data }) => {
    if (canLeaveRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  function leaveScreen(): void {
    canLeaveRef.current = true;
    closeScreen();
  }

  return {
    sheetProps: {
      isOpen: blockedAction !== null,
      onClose: () => setBlockedAction(null),
      onConfirm: discardChanges,
    },
    leaveScreen,
  };
}
