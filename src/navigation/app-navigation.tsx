import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type NavigationState,
} from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';

import { useTheme } from '@/shared/theme/use-theme';
import { suspendTouches } from '@/shared/ui/touch-guard';

import { RootStack } from './root-stack';
import type { StackParamList } from './routes';
import { useNotificationRouting } from './use-notification-routing';

export function AppNavigation(): ReactElement {
  const navigation = useNavigationContainerRef<StackParamList>();
  const [isReady, setIsReady] = useState(false);
  useNotificationRouting(navigation, isReady);

  const routeCountRef = useRef(1);
  function suspendTouchesOnPush(state: NavigationState | undefined): void {
    const routeCount = state?.routes.length ?? 1;
    if (routeCount > routeCountRef.current) suspendTouches();
    routeCountRef.current = routeCount;
  }

  const { scheme, colors } = useTheme();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };

  return (
    <NavigationContainer
      ref={navigation}
      onReady={() => setIsReady(true)}
      onStateChange={suspendTouchesOnPush}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <RootStack />
    </NavigationContainer>
  );
}
