import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, View } from 'react-native';

import { useCloseScreen } from '@/features/use-close-screen';
import { useWrite } from '@/features/use-write';
import { AppText } from '@/shared/ui/app-text';
import { ListGroup } from '@/shared/ui/list-group';
import { ListRow, ListSwitchRow } from '@/shared/ui/list-row';
import { Screen } from '@/shared/ui/screen';
import { StackHeader } from '@/shared/ui/stack-header';
import { showToast } from '@/shared/ui/toast';
import { useBottomPadding } from '@/shared/ui/use-bottom-padding';
import { useData, useReminders } from '@/stores/app-context';
import { selectReminderWarning } from '@/stores/reminder.store';
import { ReminderBanner } from '@/widgets/reminder-banner';

import { PermissionCard } from './permission-card';

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation('reminders');
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const paddingBottom = useBottomPadding();
  const { runWrite } = useWrite();
  const hidesDetails = useData((state) => state.settings.hideNotificationDetails);
  const updateSettings = useData((state) => state.updateSettings);
  const warning = useReminders(selectReminderWarning);
  const reminderCount = useReminders((state) => state.upcomingReminders.length);
  const sendTestReminder = useReminders((state) => state.sendTestReminder);

  async function runReminderTest(): Promise<void> {
    const result = await sendTestReminder();
    showToast({ tone: result === 'sent' ? 'success' : 'error', message: t(`test.${result}`) });
  }

  return (
    <Screen>
      <StackHeader title={t('title')} onBack={closeScreen} />
      <ScrollView contentContainerStyle={{ paddingBottom }}>
        <View className="gap-3 px-gutter">
          {warning === 'failed' && <ReminderBanner />}
          <PermissionCard />
          <ListGroup>
            <ListRow
              icon="calendar"
              label={t('upcoming.title')}
              description={t('upcoming.count', { count: reminderCount })}
              onPress={() => navigation.navigate('UpcomingReminders')}
            />
            <ListSwitchRow
              icon="eye-off"
              label={t('hideDetails.label')}
              description={t('hideDetails.description')}
              isOn={hidesDetails}
              onChange={(isOn) => runWrite(() => updateSettings({ hideNotificationDetails: isOn }))}
            />
            <ListRow
              icon="paper-plane"
              label={t('test.send')}
              onPress={runReminderTest}
              right={false}
            />
          </ListGroup>
          <View className="gap-1.5 px-1 pt-3">
            <AppText role="heading" variant="label">
              {t('delay.title')}
            </AppText>
            <AppText variant="caption" tone="muted">
              {t(Platform.OS === 'android' ? 'delay.android' : 'delay.ios')}
            </AppText>
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
}
