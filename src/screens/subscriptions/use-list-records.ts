import { groupByFilter, type FilterGroups, type ListFilter } from '@/domain/list/list-filter';
import { searchSubscriptions } from '@/domain/list/list-search';
import { sortSubscriptions, type ListSort } from '@/domain/list/list-sort';
import type { Subscription } from '@/domain/subscription';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { useData } from '@/stores/app-context';

interface ListRecords {
  groups: FilterGroups;
  visibleRecords: readonly Subscription[];
}

export function useListRecords(filter: ListFilter, query: string, sort: ListSort): ListRecords {
  const subscriptions = useData((state) => state.subscriptions);
  const today = useData((state) => state.today);
  const timeZone = useData((state) => state.timeZone);
  const defaultCurrency = useData((state) => state.settings.defaultCurrency);
  const { compareNames } = useFormatters();

  const groups = groupByFilter(subscriptions, today, timeZone);
  const matches = searchSubscriptions(groups[filter], query);
  return {
    groups,
    visibleRecords: sortSubscriptions(matches, sort, { defaultCurrency, compareNames }),
  };
}
