import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ThemeProvider, type Appearance } from '@/shared/theme/theme-provider';

import { useSheetStackStore } from './sheet-stack.store';
import { ToastHost } from './toast-host';
import { TouchGuard } from './touch-guard';

interface UiProvidersProps {
  appearance: Appearance;
  children: ReactNode;
}

/** Sheets render here, so a context that their content reads must be mounted above. */
export function UiProviders({ appearance, children }: UiProvidersProps): ReactElement {
  const hasOpenSheet = useSheetStackStore(({ sheetIds }) => sheetIds.length > 0);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider appearance={appearance}>
            <BottomSheetModalProvider>
              <View collapsable={false} aria-hidden={hasOpenSheet} className="flex-1">
                {children}
              </View>
            </BottomSheetModalProvider>
            <ToastHost />
            <TouchGuard />
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
