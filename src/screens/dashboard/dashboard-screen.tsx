import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/shared/ui/icon-button';
import { Screen } from '@/shared/ui/screen';
import { TabHeader } from '@/shared/ui/tab-header';
import { useData } from '@/stores/app-context';

import { DashboardList } from './dashboard-list';
import { EmptyDashboard } from './empty-dashboard';
import { Wordmark } from './wordmark';

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const hasRecords = useData((state) => state.subscriptions.length > 0);

  return (
    <Screen>
      <TabHeader
        title={<Wordmark />}
        right={
          hasRecords && (
            <IconButton
              icon="calendar-outline"
              label={t('calendar')}
              onPress={() => navigation.navigate('Calendar')}
            />
          )
        }
      />
      {hasRecords ? <DashboardList /> : <EmptyDashboard />}
    </Screen>
  );
}
