import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, View, type ScrollViewInstance } from 'react-native';

interface ChipRowProps {
  /** Names the group for screen readers. */
  label: string;
  role: 'radiogroup' | 'group';
  scrollRef?: Ref<ScrollViewInstance>;
  children: ReactNode;
}

/** Scrolls from edge to edge of the screen. Its parent must have the side gutter. */
export function ChipRow({ label, role, scrollRef, children }: ChipRowProps): ReactElement {
  return (
    <View className="-mx-gutter">
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View role={role} aria-label={label} className="flex-row gap-2 px-gutter">
          {children}
        </View>
      </ScrollView>
    </View>
  );
}
