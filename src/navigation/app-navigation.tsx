import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useTheme } from '@/shared/theme/use-theme';

import { RootStack } from './root-stack';
import type { StackParamList } from './routes';
import { useNotificationRouting } from './use-notification-routing';

export function AppNavigation(): ReactElement {
  const navigation = useNavigationContainerRef<StackParamList>();
  const [isReady, setIsReady] = useState(false);
  useNotificationRouting(navigation, isReady);

  const { scheme, colors } = useTheme();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };

  return (
    <NavigationContainer
      ref={navigation}
      onReady={() => setIsReady(true)}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <RootStack />
    </NavigationContainer>
  );
}
