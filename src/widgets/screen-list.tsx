import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SIZES } from '@/shared/theme/tokens';
import { useBottomPadding } from '@/shared/ui/use-bottom-padding';

interface ScreenListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** For rows of several layouts, so that a cell is recycled only for its own type. */
  getItemType?: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement | null;
  emptyState: ReactElement;
}

/** Otherwise the list follows its first visible row, and scrolls past new rows and the header. */
const SCROLL_ANCHORING = { disabled: true };
const GUTTER_STYLE = { paddingHorizontal: SIZES.gutter };

/** A virtualized list that fills a stack screen below its header. */
export function ScreenList<Item>({
  items,
  getKey,
  getItemType,
  renderRow,
  header,
  footer,
  emptyState,
}: ScreenListProps<Item>): ReactElement {
  const paddingBottom = useBottomPadding();

  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      getItemType={getItemType}
      renderItem={({ item }) => <View className="px-gutter pb-2">{renderRow(item)}</View>}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={GUTTER_STYLE}
      ListFooterComponent={footer}
      ListFooterComponentStyle={GUTTER_STYLE}
      ListEmptyComponent={<View className="px-gutter">{emptyState}</View>}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}
