import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useBottomPadding } from './use-bottom-padding';

interface ScreenFooterProps {
  /** Buttons with the `grow` class. They share a row, and stack when their labels do not fit. */
  children: ReactNode;
}

export function ScreenFooter({ children }: ScreenFooterProps): ReactElement {
  const paddingBottom = useBottomPadding();

  return (
    <View
      className="flex-row flex-wrap gap-3 border-t border-border bg-background px-gutter pt-3"
      style={{ paddingBottom }}
    >
      {children}
    </View>
  );
}
