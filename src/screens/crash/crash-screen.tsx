import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/ui/button';
import { Screen } from '@/shared/ui/screen';
import { StatusPage } from '@/shared/ui/status-page';

interface CrashScreenProps {
  onRetry: () => void;
}

export function CrashScreen({ onRetry }: CrashScreenProps): ReactElement {
  const { t } = useTranslation('startup');

  return (
    <Screen>
      <StatusPage icon="warning" title={t('crash.title')} message={t('crash.message')}>
        <Button icon="refresh" label={t('crash.action')} onPress={onRetry} />
      </StatusPage>
    </Screen>
  );
}
