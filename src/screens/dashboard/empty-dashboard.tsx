import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '@/shared/ui/button';
import { EmptyState } from '@/shared/ui/empty-state';

import { EmptyIllustration } from './empty-illustration';

export function EmptyDashboard(): ReactElement {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();

  return (
    <ScrollView contentContainerClassName="grow px-gutter pb-6">
      <EmptyState
        illustration={<EmptyIllustration />}
        title={t('empty.title')}
        message={t('empty.message')}
        action={{
          icon: 'add',
          label: t('empty.add'),
          onPress: () => navigation.navigate('SubscriptionForm'),
        }}
      >
        <View className="flex-row flex-wrap justify-center gap-x-6 pt-1">
          <Button
            variant="text"
            size="compact"
            label={t('empty.restore')}
            onPress={() => navigation.navigate('Restore')}
          />
          <Button
            variant="text"
            size="compact"
            label={t('empty.import')}
            onPress={() => navigation.navigate('Import')}
          />
        </View>
      </EmptyState>
    </ScrollView>
  );
}
