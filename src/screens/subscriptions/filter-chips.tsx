import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LIST_FILTERS, type FilterGroups, type ListFilter } from '@/domain/list/list-filter';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { Chip } from '@/shared/ui/chip';
import { ChipRow } from '@/shared/ui/chip-row';

interface FilterChipsProps {
  groups: FilterGroups;
  selectedFilter: ListFilter;
  onChange: (filter: ListFilter) => void;
}

export function FilterChips({ groups, selectedFilter, onChange }: FilterChipsProps): ReactElement {
  const { t } = useTranslation('list');
  const { formatInteger } = useFormatters();

  return (
    <ChipRow role="radiogroup" label={t('filterGroup')}>
      {LIST_FILTERS.map((filter) => (
        <Chip
          key={filter}
          role="radio"
          label={t('filterChip', {
            filter: t(`filters.${filter}`),
            total: formatInteger(groups[filter].length),
          })}
          isSelected={filter === selectedFilter}
          onPress={() => onChange(filter)}
        />
      ))}
    </ChipRow>
  );
}
