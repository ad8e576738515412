import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View, type ViewInstance } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import type { FormFieldName } from '@/domain/form/form-schema';
import { useCloseScreen } from '@/features/use-close-screen';
import { Screen } from '@/shared/ui/screen';
import { ScreenFooter } from '@/shared/ui/screen-footer';
import { StackHeader } from '@/shared/ui/stack-header';
import { useBottomPadding } from '@/shared/ui/use-bottom-padding';

import { ScrollRequestContext } from './scroll-anchor';

interface SubscriptionFormLayoutProps {
  title: string;
  footer: ReactNode;
  /** The field to bring into view. `onScrolled` must reset it to null. */
  scrollTarget: FormFieldName | null;
  onScrolled: () => void;
  children: ReactNode;
}

/** Between the footer's button and the keyboard. */
const KEYBOARD_GAP = 12;
/** Above a field that was scrolled to. It keeps the end of the previous one in view. */
const SCROLL_MARGIN = 72;

/** The footer rides on the keyboard, and the focused field stays above both. */
export function SubscriptionFormLayout({
  title,
  footer,
  scrollTarget,
  onScrolled,
  children,
}: SubscriptionFormLayoutProps): ReactElement {
  const closeScreen = useCloseScreen();
  const bottomPadding = useBottomPadding();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<ViewInstance>(null);
  const [footerHeight, setFooterHeight] = useState(0);

  function scrollToView(view: ViewInstance): void {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - SCROLL_MARGIN) }),
    );
    onScrolled();
  }

  return (
    <Screen>
      <StackHeader title={title} backKind="close" onBack={closeScreen} />
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + KEYBOARD_GAP}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
      >
        <View ref={contentRef} collapsable={false} className="gap-3 px-gutter pb-4">
          <ScrollRequestContext value={scrollTarget && { fieldName: scrollTarget, scrollToView }}>
            {children}
          </ScrollRequestContext>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottomPadding - KEYBOARD_GAP }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        <ScreenFooter>{footer}</ScreenFooter>
      </KeyboardStickyView>
    </Screen>
  );
}
