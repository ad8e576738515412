import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCloseScreen } from '@/features/use-close-screen';
import { Banner } from '@/shared/ui/banner';
import { EmptyState } from '@/shared/ui/empty-state';
import { Screen } from '@/shared/ui/screen';
import { StackHeader } from '@/shared/ui/stack-header';
import { useReminders } from '@/stores/app-context';
import { ReminderBanner } from '@/widgets/reminder-banner';
import { ScreenList } from '@/widgets/screen-list';

import { DayHeader } from './day-header';
import { createReminderListItems, type ReminderListItem } from './reminder-list-items';
import { ReminderRow } from './reminder-row';

function renderListItem(item: ReminderListItem): ReactElement {
  return item.type === 'day' ? (
    <DayHeader date={item.date} />
  ) : (
    <ReminderRow reminder={item.reminder} />
  );
}

export function UpcomingRemindersScreen(): ReactElement {
  const { t } = useTranslation('reminders');
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const reminders = useReminders((state) => state.upcomingReminders);
  const hasSchedulingFailed = useReminders((state) => state.hasSchedulingFailed);
  const addAction = {
    icon: 'add',
    label: t('upcoming.addSubscription'),
    onPress: () => navigation.navigate('SubscriptionForm'),
  } as const;

  return (
    <Screen>
      <StackHeader title={t('upcoming.title')} onBack={closeScreen} />
      <ScreenList
        items={createReminderListItems(reminders)}
        getKey={({ key }) => key}
        getItemType={({ type }) => type}
        renderRow={renderListItem}
        header={<ReminderBanner />}
        emptyState={
          <EmptyState
            icon="notifications"
            title={t('upcoming.emptyTitle')}
            message={hasSchedulingFailed ? undefined : t('upcoming.emptyMessage')}
            action={hasSchedulingFailed ? undefined : addAction}
            className="mt-16"
          />
        }
        footer={
          reminders.length === 0 ? null : (
            <Banner
              icon="refresh"
              title={t('upcoming.refreshTitle')}
              message={t('upcoming.refreshMessage')}
              className="mt-2"
            />
          )
        }
      />
    </Screen>
  );
}
