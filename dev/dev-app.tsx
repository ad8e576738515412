import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { App } from '@/app';

import type { DevEnvironment } from './dev-environment';
import { DeveloperPanel } from './panel/developer-panel';

interface DevAppProps {
  environmentPromise: Promise<DevEnvironment>;
}

export function DevApp({ environmentPromise }: DevAppProps): ReactElement | null {
  const [environment, setEnvironment] = useState<DevEnvironment | null>(null);
  const [startCount, setStartCount] = useState(0);

  useEffect(() => {
    void environmentPromise.then(setEnvironment);
  }, [environmentPromise]);

  if (!environment) return null;
  return (
    <View className="flex-1">
      <App key={startCount} services={environment.services} />
      {!environment.isPanelHidden && (
        <DeveloperPanel environment={environment} onRestart={() => setStartCount(startCount + 1)} />
      )}
    </View>
  );
}
