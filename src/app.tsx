import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';

import { AppNavigation } from '@/navigation/app-navigation';
import { ErrorBoundary } from '@/screens/crash/error-boundary';
import { RecoveryScreen } from '@/screens/recovery/recovery-screen';
import type { Services } from '@/services/services';
import { LocalizationProvider } from '@/shared/i18n/localization-provider';
import { FONT_ASSETS } from '@/shared/theme/fonts';
import { UiProviders } from '@/shared/ui/ui-providers';
import { AppContext, useData } from '@/stores/app-context';
import { createAppContext, startApp } from '@/stores/app-lifecycle';

interface AppProps {
  services: Services;
}

void SplashScreen.preventAutoHideAsync();

function AppContent(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const loadStatus = useData((state) => state.loadStatus);
  const language = useData((state) => state.settings.language);
  const appearance = useData((state) => state.settings.appearance);
  const isReady = loadStatus !== 'loading' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <LocalizationProvider language={language}>
      <UiProviders appearance={appearance}>
        <ErrorBoundary>
          {loadStatus === 'ready' ? <AppNavigation /> : <RecoveryScreen />}
        </ErrorBoundary>
      </UiProviders>
    </LocalizationProvider>
  );
}

export function App({ services }: AppProps): ReactElement {
  const [context] = useState(() => createAppContext(services));
  useEffect(() => startApp(context), [context]);

  return (
    <AppContext value={context}>
      <AppContent />
    </AppContext>
  );
}
