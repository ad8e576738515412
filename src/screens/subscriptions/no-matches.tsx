import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListFilter } from '@/domain/list/list-filter';
import { EmptyState } from '@/shared/ui/empty-state';

interface NoMatchesProps {
  query: string;
  filter: ListFilter;
  onClear: () => void;
  onSearchAll: () => void;
}

export function NoMatches({ query, filter, onClear, onSearchAll }: NoMatchesProps): ReactElement {
  const { t } = useTranslation('list');
  const isFiltered = filter !== 'all';

  return (
    <EmptyState
      icon="search"
      title={t('noMatch.title')}
      message={
        isFiltered
          ? t('noMatch.filteredMessage', { query, filter: t(`filters.${filter}`) })
          : t('noMatch.message', { query })
      }
      action={
        isFiltered
          ? { label: t('noMatch.searchAll'), onPress: onSearchAll }
          : { label: t('noMatch.clear'), onPress: onClear }
      }
      className="px-gutter"
    />
  );
}
