import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { REMINDER_LIMITS } from '@/domain/reminders/reminder-plan';

import {
  CATEGORY_ACTIONS,
  type NotificationData,
  type ReminderNotification,
  type ReminderPermission,
  type ReminderResponse,
  type ReminderScheduler,
  type SchedulerLabels,
} from './reminder-scheduler';

/** iOS turns a date trigger into an interval, so the instant is kept with the data. */
type StoredData = Partial<NotificationData & { fireAt: number }>;

const CHANNEL_ID = 'reminders';

function toReminderNotification({
  identifier,
  content,
}: Notifications.NotificationRequest): ReminderNotification {
  const storedData: StoredData = content.data ?? {};
  const { fireAt = 0, subscriptionId = null, billingDate = null, category = null } = storedData;
  return {
    id: identifier,
    fireAt: new Date(fireAt),
    title: content.title ?? '',
    body: content.body ?? '',
    data: { subscriptionId, billingDate, category },
  };
}

function toReminderResponse(response: Notifications.NotificationResponse): ReminderResponse {
  const { subscriptionId, billingDate } = toReminderNotification(
    response.notification.request,
  ).data;
  const button = CATEGORY_ACTIONS.renewal.find((action) => action === response.actionIdentifier);
  return { action: button ?? 'open', subscriptionId, billingDate };
}

async function configure(labels: SchedulerLabels): Promise<void> {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: labels.channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  await Notifications.setNotificationCategoriesAsync(
    Object.entries(CATEGORY_ACTIONS).map(([identifier, actions]) => ({
      identifier,
      actions: actions.map((action) => ({
        identifier: action,
        buttonTitle: labels[action],
        options: { opensAppToForeground: true },
      })),
    })),
  );
}

async function readPermission(): Promise<ReminderPermission> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (Platform.OS !== 'android') return status;
  // Android 13+ reports "denied" before the first prompt, and "granted" for a blocked channel.
  if (status !== Notifications.PermissionStatus.GRANTED) {
    return canAskAgain ? 'undetermined' : 'denied';
  }
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE ? 'denied' : 'granted';
}

export function createExpoScheduler(): ReminderScheduler {
  const isAndroid = Platform.OS === 'android';
  const handledResponseKeys = new Set<string>();
  let hasPrompted = false;

  async function getPermission(): Promise<ReminderPermission> {
    const permission = await readPermission();
    // Android's state after one refusal is the same as before the first prompt.
    return permission === 'undetermined' && hasPrompted ? 'denied' : permission;
  }

  return {
    limits: isAndroid ? REMINDER_LIMITS.android : REMINDER_LIMITS.ios,
    listsClearedAlarms: isAndroid,
    configure,

    async schedule(id, fireAt, title, body, data) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          sound: true,
          data: { ...data, fireAt: fireAt.getTime() },
          ...(data.category && { categoryIdentifier: data.category }),
        },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: CHANNEL_ID,
        },
      });
    },
    cancel: Notifications.cancelScheduledNotificationAsync,
    cancelAll: Notifications.cancelAllScheduledNotificationsAsync,
    async listPending() {
      return (await Notifications.getAllScheduledNotificationsAsync()).map(toReminderNotification);
    },

    async listDelivered() {
      const notifications = await Notifications.getPresentedNotificationsAsync();
      return notifications.map(({ request }) => toReminderNotification(request));
    },
    dismiss: Notifications.dismissNotificationAsync,
    dismissAll: Notifications.dismissAllNotificationsAsync,

    getPermission,
    async requestPermission() {
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      hasPrompted = true;
      return getPermission();
    },

    subscribeToResponses(listener) {
      function handleResponse(response: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        // A cold start can report one tap both to the listener and as the last response.
        const { date, request } = response.notification;
        const responseKey = `${request.identifier} ${date} ${response.actionIdentifier}`;
        if (handledResponseKeys.has(responseKey)) return;
        handledResponseKeys.add(responseKey);
        // Android leaves the notification displayed after a button press.
        Notifications.dismissNotificationAsync(request.identifier).catch(() => undefined);
        listener(toReminderResponse(response));
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
