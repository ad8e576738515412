import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollViewInstance } from 'react-native';

import { LIST_FILTERS, type FilterGroups, type ListFilter } from '@/domain/list/list-filter';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { Chip } from '@/shared/ui/chip';
import { ChipRow } from '@/shared/ui/chip-row';

interface FilterChipsProps {
  groups: FilterGroups;
  selectedFilter: ListFilter;
  onChange: (filter: ListFilter) => void;
}

/** Leaves the chip before the selected one in view. */
const SELECTED_CHIP_INSET = 120;

export function FilterChips({ groups, selectedFilter, onChange }: FilterChipsProps): ReactElement {
  const { t } = useTranslation('list');
  const { formatInteger } = useFormatters();
  const scrollRef = useRef<ScrollViewInstance>(null);
  const [chipOffsets, setChipOffsets] = useState<Partial<Record<ListFilter, number>>>({});
  const selectedOffset = chipOffsets[selectedFilter] ?? 0;

  // A remembered filter, or one set by an empty state's button, can be off the screen.
  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedOffset - SELECTED_CHIP_INSET) });
  }, [selectedOffset]);

  return (
    <ChipRow scrollRef={scrollRef} role="radiogroup" label={t('filterGroup')}>
      {LIST_FILTERS.map((filter) => (
        <View
          key={filter}
          onLayout={({ nativeEvent: { layout } }) =>
            setChipOffsets((offsets) => ({ ...offsets, [filter]: layout.x }))
          }
        >
          <Chip
            role="radio"
            label={t('filterChip', {
              filter: t(`filters.${filter}`),
              total: formatInteger(groups[filter].length),
            })}
            isSelected={filter === selectedFilter}
            onPress={() => onChange(filter)}
          />
        </View>
      ))}
    </ChipRow>
  );
}
