import { MILLISECONDS_PER_DAY, type IsoInstant } from '@/domain/iso-date';
import type { Settings } from '@/domain/settings';

const MIN_SUBSCRIPTION_COUNT = 5;
const SUGGESTION_INTERVAL_MILLISECONDS = 90 * MILLISECONDS_PER_DAY;

/** The distance is absolute, so an instant from a wrongly set clock cannot stay recent for years. */
function isRecent(instant: IsoInstant | null, now: Date): boolean {
  return (
    instant !== null &&
    Math.abs(now.getTime() - Date.parse(instant)) < SUGGESTION_INTERVAL_MILLISECONDS
  );
}

export function isBackupSuggested(
  subscriptionCount: number,
  settings: Settings,
  now: Date,
): boolean {
  return (
    subscriptionCount >= MIN_SUBSCRIPTION_COUNT &&
    !isRecent(settings.lastBackupAt, now) &&
    !isRecent(settings.backupSuggestionDismissedAt, now)
  );
}
