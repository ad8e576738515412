import type { IsoInstant } from './iso-date';
import type { Subscription } from './subscription';

/**
 * The `updatedAt` of a change made at `now`. It does not follow a clock that was set back, because
 * a merged backup would then count as the later edit and overwrite the change.
 */
export function getUpdateInstant({ updatedAt }: Subscription, now: IsoInstant): IsoInstant {
  return now > updatedAt ? now : updatedAt;
}
