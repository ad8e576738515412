import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { EmptyState } from '@/shared/ui/empty-state';
import { Screen } from '@/shared/ui/screen';

interface CrashScreenProps {
  onRetry: () => void;
}

export function CrashScreen({ onRetry }: CrashScreenProps): ReactElement {
  const { t } = useTranslation('startup');

  return (
    <Screen>
      <ScrollView contentContainerClassName="grow px-gutter">
        <EmptyState
          icon="warning"
          title={t('crash.title')}
          message={t('crash.message')}
          action={{ label: t('crash.action'), icon: 'refresh', onPress: onRetry }}
        />
      </ScrollView>
    </Screen>
  );
}
