import type {
  DashboardEntry,
  DashboardSection,
  DashboardSections,
} from '@/domain/dashboard/dashboard-sections';

export type DashboardItem =
  | { type: 'heading'; key: string; section: DashboardSection }
  | { type: 'row'; key: string; entry: DashboardEntry; isOverdue: boolean }
  | { type: 'nothingDue'; key: string; nextEntry: DashboardEntry | null; isBelowSections: boolean };

/** Flattens the sections for one virtualized list. */
export function createDashboardItems({
  sections,
  firstLaterEntry,
}: DashboardSections): DashboardItem[] {
  const items = sections.flatMap((section): DashboardItem[] => [
    { type: 'heading', key: `heading:${section.kind}`, section },
    ...section.entries.map((entry): DashboardItem => ({
      type: 'row',
      key: `row:${entry.subscription.id}`,
      entry,
      isOverdue: section.kind === 'overdue',
    })),
  ]);

  const isBelowSections = sections.length > 0;
  const hasDueSoonSection = sections.some(({ kind }) => kind === 'dueSoon');
  if (!isBelowSections || (!hasDueSoonSection && firstLaterEntry !== null)) {
    items.push({
      type: 'nothingDue',
      key: 'nothingDue',
      nextEntry: firstLaterEntry,
      isBelowSections,
    });
  }
  return items;
}
