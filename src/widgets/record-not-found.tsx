import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCloseScreen } from '@/features/use-close-screen';
import { EmptyState } from '@/shared/ui/empty-state';
import { Screen } from '@/shared/ui/screen';
import { StackHeader } from '@/shared/ui/stack-header';

/** The whole screen of a route whose record no longer exists. */
export function RecordNotFound(): ReactElement {
  const { t } = useTranslation('actions');
  const closeScreen = useCloseScreen();

  return (
    <Screen>
      <StackHeader onBack={closeScreen} />
      <EmptyState
        icon="search"
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('notFound.action'), onPress: closeScreen }}
        className="mb-24 px-gutter"
      />
    </Screen>
  );
}
