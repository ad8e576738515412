import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { CommonActions, StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useRenewFromReminder } from '@/features/renew/use-renew-from-reminder';
import type { ReminderResponse } from '@/services/reminders/reminder-scheduler';
import { showToast } from '@/shared/ui/toast';
import { useAppContext } from '@/stores/app-context';

import type { StackParamList } from './routes';

/** Leaving one of these routes would discard what the user has entered or picked. */
const INPUT_ROUTES: readonly string[] = [
  'SubscriptionForm',
  'CategoryForm',
  'Budget',
  'DefaultOffsets',
  'Import',
  'Restore',
] satisfies (keyof StackParamList)[];

/** Handles taps on notifications once `isReady`, including the tap that launched the app. */
export function useNotificationRouting(
  navigation: NavigationContainerRef<StackParamList>,
  isReady: boolean,
): void {
  const { t } = useTranslation('actions');
  const { dataStore, services } = useAppContext();
  const { dismissAll: dismissSheets } = useBottomSheetModal();
  const renewFromReminder = useRenewFromReminder();

  function openDashboard(): void {
    if (navigation.getRootState()?.routes.some(({ name }) => INPUT_ROUTES.includes(name))) return;
    dismissSheets();
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Dashboard' }));
  }

  function openDetail(params: StackParamList['Detail']): void {
    const route = navigation.getCurrentRoute();
    if (route?.name === 'Detail' && route.params.subscriptionId === params.subscriptionId) {
      navigation.dispatch(CommonActions.setParams(params));
      return;
    }
    // Sheets draw above every screen. Pushing keeps an unsaved form underneath.
    dismissSheets();
    navigation.dispatch(StackActions.push('Detail', params));
  }

  const handleResponse = useEffectEvent((response: ReminderResponse) => {
    const { action, subscriptionId, billingDate } = response;
    if (subscriptionId === null) return;
    const subscription = dataStore.getState().subscriptions.find(({ id }) => id === subscriptionId);
    if (!subscription) {
      openDashboard();
      showToast({ tone: 'info', message: t('notification.deleted') });
      return;
    }
    const showsCancelSheet = action === 'howToCancel' && subscription.status !== 'canceled';
    openDetail({ subscriptionId, showsCancelSheet });
    if (action === 'markRenewed' && billingDate) renewFromReminder(subscription, billingDate);
  });

  useEffect(() => {
    if (isReady) return services.scheduler.subscribeToResponses(handleResponse);
  }, [isReady, services]);
}
