import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ListFilter } from '@/domain/list/list-filter';
import type { ListSort } from '@/domain/list/list-sort';
import { Screen } from '@/shared/ui/screen';
import { SearchField } from '@/shared/ui/search-field';
import { TabHeader } from '@/shared/ui/tab-header';
import { updateListPreferences, useListPreferences } from '@/stores/list-preferences.store';

import { EmptyFilter } from './empty-filter';
import { FilterChips } from './filter-chips';
import { NoMatches } from './no-matches';
import { SortButton } from './sort-button';
import { SubscriptionList } from './subscription-list';
import { useListRecords } from './use-list-records';
import { useSearchQuery } from './use-search-query';

function selectFilter(filter: ListFilter): void {
  updateListPreferences({ filter });
}

function selectSort(sort: ListSort): void {
  updateListPreferences({ sort });
}

export function SubscriptionsScreen(): ReactElement | null {
  const { t } = useTranslation('list');
  const { filter, sort, isHydrated } = useListPreferences();
  const { text, query, changeText } = useSearchQuery();
  const { groups, visibleRecords } = useListRecords(filter, query, sort);
  if (!isHydrated) return null;

  const emptyState =
    query === '' ? (
      <EmptyFilter filter={filter} onShowAll={() => selectFilter('all')} />
    ) : (
      <NoMatches
        query={query}
        filter={filter}
        onClear={() => changeText('')}
        onSearchAll={() => selectFilter('all')}
      />
    );

  return (
    <Screen>
      <TabHeader title={t('title')} right={<SortButton sort={sort} onChange={selectSort} />} />
      <View className="gap-2 px-gutter pb-3">
        <SearchField label={t('search')} value={text} onChangeText={changeText} />
        <FilterChips groups={groups} selectedFilter={filter} onChange={selectFilter} />
      </View>
      <SubscriptionList
        subscriptions={visibleRecords}
        emptyState={emptyState}
        scrollResetKey={`${filter}:${sort}:${query}`}
      />
    </Screen>
  );
}
