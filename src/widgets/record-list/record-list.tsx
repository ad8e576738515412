import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SIZES } from '@/shared/theme/tokens';
import { useBottomPadding } from '@/shared/ui/use-bottom-padding';

interface RecordListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  header: ReactElement;
  emptyState: ReactElement;
}

// The header's controls replace all rows, and the header must stay in place when they do.
const SCROLL_ANCHORING = { disabled: true };

/** A virtualized list that fills a stack screen below its header. */
export function RecordList<Item>({
  items,
  getKey,
  renderRow,
  header,
  emptyState,
}: RecordListProps<Item>): ReactElement {
  const paddingBottom = useBottomPadding();

  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => <View className="px-gutter pb-2">{renderRow(item)}</View>}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={{ paddingHorizontal: SIZES.gutter }}
      ListEmptyComponent={<View className="px-gutter">{emptyState}</View>}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}
