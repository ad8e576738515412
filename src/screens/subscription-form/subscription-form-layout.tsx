import { useRef, type ReactElement, type ReactNode } from 'react';
import { View, type ViewInstance } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import type { FormFieldName } from '@/domain/form/form-schema';
import { useCloseScreen } from '@/features/use-close-screen';
import { Screen } from '@/shared/ui/screen';
import { StackHeader } from '@/shared/ui/stack-header';
import { FormLayout } from '@/widgets/form-layout';

import { ScrollRequestContext } from './scroll-anchor';

interface SubscriptionFormLayoutProps {
  title: string;
  footer: ReactNode;
  /** The field to bring into view. `onScrolled` must reset it to null. */
  scrollTarget: FormFieldName | null;
  onScrolled: () => void;
  children: ReactNode;
}

/** Above a field that was scrolled to. It keeps the end of the previous one in view. */
const SCROLL_MARGIN = 72;

/** A `FormLayout` that scrolls to the `ScrollAnchor` of `scrollTarget`. */
export function SubscriptionFormLayout({
  title,
  footer,
  scrollTarget,
  onScrolled,
  children,
}: SubscriptionFormLayoutProps): ReactElement {
  const closeScreen = useCloseScreen();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<ViewInstance>(null);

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
      <FormLayout footer={footer} scrollViewRef={scrollViewRef}>
        <View ref={contentRef} collapsable={false} className="gap-3">
          <ScrollRequestContext value={scrollTarget && { fieldName: scrollTarget, scrollToView }}>
            {children}
          </ScrollRequestContext>
        </View>
      </FormLayout>
    </Screen>
  );
}
