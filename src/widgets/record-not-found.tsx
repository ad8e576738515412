import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/shared/ui/empty-state';
import { Screen } from '@/shared/ui/screen';
import { StackHeader } from '@/shared/ui/stack-header';

/** The whole screen of a route whose record no longer exists. */
export function RecordNotFound(): ReactElement {
  const { t } = useTranslation('actions');
  const navigation = useNavigation();

  return (
    <Screen>
      <StackHeader onBack={() => navigation.goBack()} />
      <EmptyState
        icon="search"
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('notFound.action'), onPress: () => navigation.goBack() }}
        className="mb-24 px-gutter"
      />
    </Screen>
  );
}
