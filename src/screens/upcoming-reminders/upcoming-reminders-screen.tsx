import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCloseScreen } from '@/features/use-close-screen';
import { ReminderBanner } from '@/widgets/reminder-banner';
import { SIZES } from '@/shared/theme/tokens';
import { Banner } from '@/shared/ui/banner';
import { EmptyState } from '@/shared/ui/empty-state';
import { Screen } from '@/shared/ui/screen';
import { StackHeader } from '@/shared/ui/stack-header';
import { useBottomPadding } from '@/shared/ui/use-bottom-padding';
import { useReminders } from '@/stores/app-context';

import { DayHeader } from './day-header';
import { createReminderListItems, type ReminderListItem } from './reminder-list-items';
import { ReminderRow } from './reminder-row';

function renderListItem({ item }: { item: ReminderListItem }): ReactElement {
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
  const paddingBottom = useBottomPadding();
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
      <FlashList
        data={createReminderListItems(reminders)}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={renderListItem}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: SIZES.gutter, paddingBottom }}
        ListHeaderComponent={ReminderBanner}
        ListEmptyComponent={
          <EmptyState
            icon="notifications"
            title={t('upcoming.emptyTitle')}
            message={hasSchedulingFailed ? undefined : t('upcoming.emptyMessage')}
            action={hasSchedulingFailed ? undefined : addAction}
            className="mt-16"
          />
        }
        ListFooterComponent={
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
