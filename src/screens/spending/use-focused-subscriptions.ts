import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import type { Subscription } from '@/domain/subscription';
import { useAppContext, useData } from '@/stores/app-context';

/** The records as of the last time the screen was focused, so a hidden tab recomputes nothing. */
export function useFocusedSubscriptions(): readonly Subscription[] {
  const isFocused = useIsFocused();
  const { dataStore } = useAppContext();
  const [snapshot, setSnapshot] = useState(() => dataStore.getState().subscriptions);
  const subscriptions = useData((state) => (isFocused ? state.subscriptions : snapshot));
  if (subscriptions !== snapshot) setSnapshot(subscriptions);
  return subscriptions;
}
