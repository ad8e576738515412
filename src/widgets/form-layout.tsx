import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

import { ScreenFooter } from '@/shared/ui/screen-footer';
import { useBottomPadding } from '@/shared/ui/use-bottom-padding';

interface FormLayoutProps {
  /** The children of a `ScreenFooter`. */
  footer: ReactNode;
  scrollViewRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** Reserves height for an error message below the focused input. */
const INPUT_CLEARANCE = 44;
const KEYBOARD_GAP = 12;

/** Scrolling fields and a footer, which both stay clear of the keyboard. */
export function FormLayout({ footer, scrollViewRef, children }: FormLayoutProps): ReactElement {
  // The keyboard covers the system bar, so the footer needs no inset above it.
  const hiddenPadding = useBottomPadding() - KEYBOARD_GAP;
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight - hiddenPadding + INPUT_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
      >
        <View className="gap-4 px-gutter pb-5">{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: hiddenPadding }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <ScreenFooter>{footer}</ScreenFooter>
      </KeyboardStickyView>
    </>
  );
}
