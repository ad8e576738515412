import { AppState } from 'react-native';

import { addDays } from '@/domain/iso-date';
import { getZonedDate, getZonedInstant } from '@/domain/time-zone';

import type { Clock } from './clock';

/**
 * Only a new formatter without a `timeZone` option sees a changed zone. On iOS it also registers
 * that zone, without which passing a name such as Asia/Kolkata to `Intl` throws.
 */
function getTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

function getMillisecondsUntilMidnight(): number {
  const now = new Date();
  const timeZone = getTimeZone();
  const tomorrow = addDays(getZonedDate(now, timeZone), 1);
  return getZonedInstant(tomorrow, '00:00', timeZone).getTime() - now.getTime();
}

function subscribe(listener: () => void): () => void {
  let midnightTimer = setTimeout(notifyListener, getMillisecondsUntilMidnight());

  function notifyListener(): void {
    clearTimeout(midnightTimer);
    midnightTimer = setTimeout(notifyListener, getMillisecondsUntilMidnight());
    listener();
  }

  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') notifyListener();
  });
  return () => {
    clearTimeout(midnightTimer);
    appStateSubscription.remove();
  };
}

export const systemClock: Clock = { getNow: () => new Date(), getTimeZone, subscribe };
