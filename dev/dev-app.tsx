import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { App } from '@/app';

import type { DevEnvironment } from './dev-environment';
import { DeveloperPanel } from './panel/developer-panel';
import { PreviewSplash } from './stand-ins/preview-splash';

interface DevAppProps {
  environmentPromise: Promise<DevEnvironment>;
}

export function DevApp({ environmentPromise }: DevAppProps): ReactElement {
  const [environment, setEnvironment] = useState<DevEnvironment | null>(null);
  const [startCount, setStartCount] = useState(0);

  useEffect(() => {
    void environmentPromise.then(setEnvironment);
  }, [environmentPromise]);

  return (
    <View className="flex-1">
      <PreviewSplash />
      {environment && <App key={startCount} services={environment.services} />}
      {environment && !environment.isPanelHidden && (
        <DeveloperPanel environment={environment} onRestart={() => setStartCount(startCount + 1)} />
      )}
    </View>
  );
}
