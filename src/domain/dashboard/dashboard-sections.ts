import { getUpcomingDeadline } from '../billing-projection';
import { groupBy } from '../group-by';
import { addDays, type IsoDate } from '../iso-date';
import { getKeyDate } from '../key-date';
import { sortByKey } from '../sort-by-key';
import type { Subscription } from '../subscription';

const SECTION_KINDS = ['overdue', 'trials', 'deadlines', 'dueSoon'] as const;
export const DUE_SOON_DAY_COUNT = 30;

export type SectionKind = (typeof SECTION_KINDS)[number];

export interface DashboardEntry {
  subscription: Subscription;
  keyDate: IsoDate;
  /** The cancel deadline, when it falls in the next 30 days. */
  deadline: IsoDate | null;
}

export interface DashboardSection {
  kind: SectionKind;
  entries: DashboardEntry[];
}

export interface DashboardSections {
  /** The non-empty sections, in display order. A record is in at most one. */
  sections: DashboardSection[];
  /** The active record whose key date comes first after the next 30 days. */
  firstLaterEntry: DashboardEntry | null;
}

function getSectionKind(
  { subscription, keyDate, deadline }: DashboardEntry,
  today: IsoDate,
  lastDate: IsoDate,
): SectionKind | null {
  if (keyDate < today) return 'overdue';
  if (subscription.status === 'trial') return 'trials';
  if (keyDate <= lastDate) return 'dueSoon';
  return deadline === null ? null : 'deadlines';
}

export function createDashboardSections(
  subscriptions: readonly Subscription[],
  today: IsoDate,
): DashboardSections {
  const lastDate = addDays(today, DUE_SOON_DAY_COUNT);
  const unsortedEntries = subscriptions
    .filter(({ status }) => status !== 'canceled')
    .map((subscription): DashboardEntry => {
      const deadline = getUpcomingDeadline(subscription, today);
      return {
        subscription,
        keyDate: getKeyDate(subscription),
        deadline: deadline !== null && deadline <= lastDate ? deadline : null,
      };
    });
  const entries = sortByKey(unsortedEntries, ({ keyDate }) => keyDate);
  const entriesByKind = groupBy(entries, (entry) => getSectionKind(entry, today, lastDate));

  return {
    sections: SECTION_KINDS.flatMap((kind) => {
      const group = entriesByKind.get(kind);
      if (!group) return [];
      return {
        kind,
        entries: kind === 'deadlines' ? sortByKey(group, ({ deadline }) => deadline ?? '') : group,
      };
    }),
    firstLaterEntry:
      entries.find(
        ({ subscription, keyDate }) => keyDate > lastDate && subscription.status === 'active',
      ) ?? null,
  };
}
