import { useLayoutEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View, type AccessibilityActionEvent, type ViewStyle } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { playHaptic } from '@/shared/theme/haptics';
import { SIZES } from '@/shared/theme/tokens';

import { closeOpenRow, setOpenRow } from './open-row';
import { SwipeAction, type RowAction } from './swipe-action';

interface SwipeableRowProps {
  /** Changes when the list recycles the row for another record. */
  recordId: string;
  /** The whole row as one sentence, for screen readers. */
  label: string;
  actions: readonly RowAction[];
  onPress: () => void;
  children: ReactNode;
}

/** One button and the gap before it. */
const ACTION_WIDTH = 100;
/** A swipe translates the card across the gutter to the edge of the screen. */
const CONTAINER_STYLE: ViewStyle = { overflow: 'visible' };

/** A swipe only reveals the actions. Screen readers reach them as accessibility actions. */
export function SwipeableRow({
  recordId,
  label,
  actions,
  onPress,
  children,
}: SwipeableRowProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [revealedId, setRevealedId] = useState<string | null>(null);

  useLayoutEffect(() => {
    if (revealedId === null || revealedId === recordId) return;
    // `reset` skips the animation but leaves tap-to-close enabled, which only `close` disables.
    swipeableRef.current?.reset();
    swipeableRef.current?.close();
  }, [recordId, revealedId]);

  function revealActions(): void {
    setOpenRow(swipeableRef.current);
    setRevealedId(recordId);
  }

  function runAction(action: RowAction): void {
    closeOpenRow();
    action.onPress();
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const action = actions.find(({ name }) => name === nativeEvent.actionName);
    if (action) runAction(action);
  }

  // The swipe measures this width when it starts. The buttons mount only once it has.
  function renderActions(): ReactElement {
    return (
      <View className="flex-row gap-2 pl-2" style={{ width: actions.length * ACTION_WIDTH }}>
        {revealedId === recordId &&
          actions.map((action) => (
            <SwipeAction key={action.name} action={action} onPress={() => runAction(action)} />
          ))}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={actions.length > 0}
      overshootFriction={8}
      rightThreshold={SIZES.touch}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={revealActions}
      onSwipeableWillOpen={() => playHaptic('light')}
      onSwipeableClose={() => setRevealedId(null)}
      containerStyle={CONTAINER_STYLE}
    >
      {/* This native button takes the `accessibility*` props; only `View` translates `aria-*`. */}
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={label}
        accessibilityActions={actions.map((action) => ({ name: action.name, label: action.label }))}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={onPress}
      >
        {({ pressed }) => (
          // A flattened view would re-parent its native children whenever its opacity changes.
          <View collapsable={false} className={pressed ? 'opacity-70' : 'opacity-100'}>
            {children}
          </View>
        )}
      </Pressable>
    </Swipeable>
  );
}
