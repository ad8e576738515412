import { useIsFocused, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { LayoutAnimationConfig } from 'react-native-reanimated';

import { TAB_CONTENT_BOTTOM_PADDING } from '@/shared/ui/use-bottom-padding';
import { useAppContext, useData } from '@/stores/app-context';

import { AnimatedCell, CellAnimationContext } from './animated-cell';
import { closeOpenRow } from './open-row';

interface AnimatedRowListProps<Item> extends Pick<
  FlashListProps<Item>,
  | 'data'
  | 'renderItem'
  | 'keyExtractor'
  | 'getItemType'
  | 'ListHeaderComponent'
  | 'ListEmptyComponent'
> {
  /** The list returns to its top when this changes. */
  scrollResetKey?: string;
}

const ANIMATION_WINDOW_MS = 500;
const CONTENT_STYLE = { paddingBottom: TAB_CONTENT_BOTTOM_PADDING };
/** Otherwise the list would follow its first visible row when a renewal moves that row down. */
const POSITION_MAINTENANCE = { disabled: true };

/** A change behind another screen does not count: a hidden list has no layout to animate from. */
function useHasRecentChange(): boolean {
  const subscriptions = useData((state) => state.subscriptions);
  const [settledSubscriptions, setSettledSubscriptions] = useState(subscriptions);
  const isFocused = useIsFocused();
  if (!isFocused && settledSubscriptions !== subscriptions) setSettledSubscriptions(subscriptions);

  useEffect(() => {
    if (settledSubscriptions === subscriptions) return;
    const timer = setTimeout(() => setSettledSubscriptions(subscriptions), ANIMATION_WINDOW_MS);
    return () => clearTimeout(timer);
  }, [settledSubscriptions, subscriptions]);

  return settledSubscriptions !== subscriptions;
}

/** A tab's virtualized list of `SubscriptionRow`s, which animate when the records change. */
export function AnimatedRowList<Item>({
  scrollResetKey,
  ...listProps
}: AnimatedRowListProps<Item>): ReactElement {
  const { dataStore } = useAppContext();
  const listRef = useRef<FlashListRef<Item>>(null);
  const hasRecentChange = useHasRecentChange();
  useScrollToTop(listRef);

  // Suspends recycling for the next render, so that a removed row unmounts and a new one mounts.
  useEffect(
    () =>
      dataStore.subscribe((state, previousState) => {
        if (state.subscriptions !== previousState.subscriptions) {
          listRef.current?.prepareForLayoutAnimationRender();
        }
      }),
    [dataStore],
  );

  useEffect(() => {
    closeOpenRow();
    listRef.current?.scrollToTop({ animated: false });
  }, [scrollResetKey]);

  return (
    <CellAnimationContext value={hasRecentChange}>
      <LayoutAnimationConfig skipExiting>
        {/* `skipExiting` needs a native view as its child. */}
        <View collapsable={false} className="flex-1">
          <FlashList
            {...listProps}
            ref={listRef}
            CellRendererComponent={AnimatedCell}
            contentContainerStyle={CONTENT_STYLE}
            maintainVisibleContentPosition={POSITION_MAINTENANCE}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            onScrollBeginDrag={closeOpenRow}
          />
        </View>
      </LayoutAnimationConfig>
    </CellAnimationContext>
  );
}
