import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getNotificationChannelAsync,
  getPermissionsAsync,
  getPresentedNotificationsAsync,
  PermissionStatus,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationCategoriesAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationRequest,
  type NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { IsoInstant } from '@/domain/iso-date';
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
type StoredData = Partial<NotificationData & { fireAt: IsoInstant }>;

const CHANNEL_ID = 'reminders';

/** Leaves out nulls, since iOS expects property-list values in a notification's data. */
function toStoredData(data: NotificationData, fireAt: Date): StoredData {
  const entries = Object.entries(data).filter(([, value]) => value !== null);
  return { ...Object.fromEntries(entries), fireAt: fireAt.toISOString() };
}

function toReminderNotification({
  identifier,
  content,
}: NotificationRequest): ReminderNotification {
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

function toReminderResponse(response: NotificationResponse): ReminderResponse {
  const { subscriptionId, billingDate } = toReminderNotification(
    response.notification.request,
  ).data;
  const button = CATEGORY_ACTIONS.renewal.find((action) => action === response.actionIdentifier);
  return { action: button ?? 'open', subscriptionId, billingDate };
}

async function configure(labels: SchedulerLabels): Promise<void> {
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  if (Platform.OS === 'android') {
    await setNotificationChannelAsync(CHANNEL_ID, {
      name: labels.channelName,
      importance: AndroidImportance.HIGH,
    });
  }
  await setNotificationCategoriesAsync(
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
  const { status, canAskAgain } = await getPermissionsAsync();
  if (Platform.OS !== 'android') return status;
  // Android 13+ reports "denied" before the first prompt, and "granted" for a blocked channel.
  if (status !== PermissionStatus.GRANTED) {
    return canAskAgain ? 'undetermined' : 'denied';
  }
  const channel = await getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === AndroidImportance.NONE ? 'denied' : 'granted';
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
      await scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          sound: true,
          data: toStoredData(data, fireAt),
          ...(data.category && { categoryIdentifier: data.category }),
        },
        trigger: {
          type: SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: CHANNEL_ID,
        },
      });
    },
    cancel: cancelScheduledNotificationAsync,
    cancelAll: cancelAllScheduledNotificationsAsync,
    async listPending() {
      return (await getAllScheduledNotificationsAsync()).map(toReminderNotification);
    },

    async listDelivered() {
      const notifications = await getPresentedNotificationsAsync();
      return notifications.map(({ request }) => toReminderNotification(request));
    },
    dismiss: dismissNotificationAsync,
    dismissAll: dismissAllNotificationsAsync,

    getPermission,
    async requestPermission() {
      await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      hasPrompted = true;
      return getPermission();
    },

    subscribeToResponses(listener) {
      function handleResponse(response: NotificationResponse): void {
        clearLastNotificationResponse();
        // A cold start can report one tap both to the listener and as the last response.
        const { date, request } = response.notification;
        const responseKey = `${request.identifier} ${date} ${response.actionIdentifier}`;
        if (handledResponseKeys.has(responseKey)) return;
        handledResponseKeys.add(responseKey);
        // Android leaves the notification displayed after a button press.
        dismissNotificationAsync(request.identifier).catch(() => undefined);
        listener(toReminderResponse(response));
      }

      const subscription = addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
