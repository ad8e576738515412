import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/shared/ui/empty-state';

export function SpendingEmptyState(): ReactElement {
  const { t } = useTranslation('spending');
  const navigation = useNavigation();

  return (
    <EmptyState
      icon="stats-chart"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{
        icon: 'add',
        label: t('empty.action'),
        onPress: () => navigation.navigate('SubscriptionForm'),
      }}
    />
  );
}
