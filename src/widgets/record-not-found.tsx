import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCloseScreen } from '@/features/use-close-screen';
import { Button } from '@/shared/ui/button';
import { Screen } from '@/shared/ui/screen';
import { StackHeader } from '@/shared/ui/stack-header';
import { StatusPage } from '@/shared/ui/status-page';

/** The whole screen of a route whose record no longer exists. */
export function RecordNotFound(): ReactElement {
  const { t } = useTranslation('actions');
  const closeScreen = useCloseScreen();

  return (
    <Screen>
      <StackHeader onBack={closeScreen} />
      <StatusPage icon="search" title={t('notFound.title')} message={t('notFound.message')}>
        <Button label={t('notFound.action')} onPress={closeScreen} />
      </StatusPage>
    </Screen>
  );
}
