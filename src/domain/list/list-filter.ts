import { addDays, type IsoDate, type IsoInstant } from '../iso-date';
import { isOverdue } from '../key-date';
import type { Subscription } from '../subscription';
import { getZonedInstant } from '../time-zone';

export const LIST_FILTERS = ['all', 'active', 'trials', 'overdue', 'canceled', 'archived'] as const;

export type ListFilter = (typeof LIST_FILTERS)[number];
export type FilterGroups = Record<ListFilter, readonly Subscription[]>;

const RECENTLY_CANCELED_DAY_COUNT = 90;

/** A record canceled before this instant is archived. */
function getArchiveCutoff(today: IsoDate, timeZone: string): IsoInstant {
  const firstRecentDate = addDays(today, -RECENTLY_CANCELED_DAY_COUNT);
  return getZonedInstant(firstRecentDate, '00:00', timeZone).toISOString();
}

/** The records under each filter, in their given order. A record can be under several. */
export function groupByFilter(
  subscriptions: readonly Subscription[],
  today: IsoDate,
  timeZone: string,
): FilterGroups {
  const archiveCutoff = getArchiveCutoff(today, timeZone);
  const allCanceled = subscriptions.filter(({ status }) => status === 'canceled');
  const isArchived = ({ canceledAt }: Subscription): boolean =>
    canceledAt !== null && canceledAt < archiveCutoff;

  return {
    all: subscriptions,
    active: subscriptions.filter(({ status }) => status === 'active'),
    trials: subscriptions.filter(({ status }) => status === 'trial'),
    overdue: subscriptions.filter((subscription) => isOverdue(subscription, today)),
    canceled: allCanceled.filter((subscription) => !isArchived(subscription)),
    archived: allCanceled.filter(isArchived),
  };
}
