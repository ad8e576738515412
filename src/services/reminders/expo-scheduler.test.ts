import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createExpoScheduler } from './expo-scheduler';
import type { NotificationData, ReminderScheduler } from './reminder-scheduler';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, LOW: 4, HIGH: 6 },
  DEFAULT_ACTION_IDENTIFIER: 'expo.modules.notifications.actions.DEFAULT',
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoriesAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const FIRE_AT = new Date('2027-01-13T08:00:00Z');
const DATA: NotificationData = {
  subscriptionId: 'id-1',
  billingDate: '2027-01-16',
  category: 'renewal',
};
const LABELS = { channelName: 'Reminders', markRenewed: 'Renewed', howToCancel: 'Cancel' };

function createScheduler(platform: 'ios' | 'android'): ReminderScheduler {
  jest.replaceProperty(Platform, 'OS', platform);
  return createExpoScheduler();
}

function mockPermission(status: string, canAskAgain: boolean, granted = status === 'granted') {
  const permission = { status, canAskAgain, granted, expires: 'never' };
  library.getPermissionsAsync.mockResolvedValue(
    permission as Notifications.NotificationPermissionsStatus,
  );
}

function buildResponse(actionIdentifier: string, date = 1) {
  const request = { identifier: 'reminder-1', content: { data: { ...DATA } } };
  return {
    actionIdentifier,
    notification: { date, request },
  } as unknown as Notifications.NotificationResponse;
}

function emitResponse(response: Notifications.NotificationResponse): void {
  library.addNotificationResponseReceivedListener.mock.lastCall?.[0](response);
}

function subscribeToResponses(platform: 'ios' | 'android' = 'ios'): jest.Mock {
  const listener = jest.fn();
  createScheduler(platform).subscribeToResponses(listener);
  return listener;
}

beforeEach(() => {
  jest.resetAllMocks();
  library.dismissNotificationAsync.mockResolvedValue();
});

afterEach(() => jest.restoreAllMocks());

describe('scheduling', () => {
  async function scheduleRequest(data = DATA) {
    await createScheduler('ios').schedule('reminder-1', FIRE_AT, 'Title', 'Body', data);
    return library.scheduleNotificationAsync.mock.lastCall?.[0];
  }

  it('uses a date trigger that carries the channel', async () => {
    const expected = { type: 'date', date: FIRE_AT, channelId: 'reminders' };
    expect((await scheduleRequest())?.trigger).toEqual(expected);
  });

  it('selects the buttons by category', async () => {
    expect((await scheduleRequest())?.content.categoryIdentifier).toBe('renewal');
  });

  it('stores no null in the data', async () => {
    const request = await scheduleRequest({
      subscriptionId: null,
      billingDate: null,
      category: null,
    });
    expect(request?.content.data).toEqual({ fireAt: FIRE_AT.toISOString() });
  });

  it('recovers the instant after iOS turns the trigger into an interval', async () => {
    const listed = { ...(await scheduleRequest()), trigger: { type: 'timeInterval', seconds: 60 } };
    library.getAllScheduledNotificationsAsync.mockResolvedValue([
      listed as Notifications.NotificationRequest,
    ]);
    expect(await createScheduler('ios').listPending()).toEqual([
      { id: 'reminder-1', fireAt: FIRE_AT, title: 'Title', body: 'Body', data: DATA },
    ]);
  });

  it.each([
    ['ios', { limits: { capacity: 60, inactivityDayCount: null }, listsClearedAlarms: false }],
    ['android', { limits: { capacity: 200, inactivityDayCount: 75 }, listsClearedAlarms: true }],
  ] as const)('declares the limits of %s', (platform, expected) => {
    expect(createScheduler(platform)).toMatchObject(expected);
  });
});

describe('configure', () => {
  it('creates a named, high-importance channel on Android', async () => {
    await createScheduler('android').configure(LABELS);
    expect(library.setNotificationChannelAsync).toHaveBeenCalledWith('reminders', {
      name: 'Reminders',
      importance: library.AndroidImportance.HIGH,
    });
  });

  it('makes every button open the app', async () => {
    await createScheduler('ios').configure(LABELS);
    const options = { opensAppToForeground: true };
    const markRenewed = { identifier: 'markRenewed', buttonTitle: 'Renewed', options };
    const howToCancel = { identifier: 'howToCancel', buttonTitle: 'Cancel', options };
    expect(library.setNotificationCategoriesAsync).toHaveBeenCalledWith([
      { identifier: 'renewal', actions: [markRenewed, howToCancel] },
      { identifier: 'cancellation', actions: [howToCancel] },
    ]);
  });

  it('displays a reminder that arrives in the foreground', async () => {
    await createScheduler('ios').configure(LABELS);
    const handler = library.setNotificationHandler.mock.lastCall?.[0];
    const behavior = await handler?.handleNotification(buildResponse('').notification);
    expect(behavior).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
  });
});

describe('permission', () => {
  it.each(['granted', 'denied', 'undetermined'])('is %s when iOS says so', async (status) => {
    mockPermission(status, true);
    expect(await createScheduler('ios').getPermission()).toBe(status);
  });

  it('is not requested as provisional on iOS', async () => {
    mockPermission('granted', true);
    await createScheduler('ios').requestPermission();
    expect(library.requestPermissionsAsync).toHaveBeenCalledWith({
      ios: { allowAlert: true, allowSound: true },
    });
  });

  it('is undetermined on Android 13 before the first prompt', async () => {
    mockPermission('denied', true);
    expect(await createScheduler('android').getPermission()).toBe('undetermined');
  });

  it('is denied on Android after a refusal, though the system could ask again', async () => {
    mockPermission('denied', true);
    const scheduler = createScheduler('android');
    await scheduler.requestPermission();
    expect(await scheduler.getPermission()).toBe('denied');
  });

  it('follows the status on Android when the granted flag disagrees', async () => {
    mockPermission('denied', false, true);
    expect(await createScheduler('android').getPermission()).toBe('denied');
  });

  it.each([
    ['denied', 'NONE'],
    ['granted', 'LOW'],
  ] as const)('is %s on Android when the channel importance is %s', async (expected, level) => {
    mockPermission('granted', true);
    const channel = { importance: library.AndroidImportance[level] };
    library.getNotificationChannelAsync.mockResolvedValue(
      channel as Notifications.NotificationChannel,
    );
    expect(await createScheduler('android').getPermission()).toBe(expected);
  });
});

describe('responses', () => {
  const tap = buildResponse(Notifications.DEFAULT_ACTION_IDENTIFIER);

  it.each([
    ['open', Notifications.DEFAULT_ACTION_IDENTIFIER],
    ['markRenewed', 'markRenewed'],
    ['howToCancel', 'howToCancel'],
  ])('reports the %s action', (action, actionIdentifier) => {
    const listener = subscribeToResponses();
    emitResponse(buildResponse(actionIdentifier));
    expect(listener).toHaveBeenCalledWith({
      action,
      subscriptionId: 'id-1',
      billingDate: '2027-01-16',
    });
  });

  it('reports the tap that launched the app', () => {
    library.getLastNotificationResponse.mockReturnValue(tap);
    expect(subscribeToResponses()).toHaveBeenCalledTimes(1);
  });

  it('reports a tap once when both paths deliver it', () => {
    library.getLastNotificationResponse.mockReturnValue(tap);
    const listener = subscribeToResponses();
    emitResponse(tap);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports a tap on a later notification with the same id', () => {
    const listener = subscribeToResponses();
    emitResponse(buildResponse('markRenewed', 1));
    emitResponse(buildResponse('markRenewed', 2));
    expect(listener).toHaveBeenCalledTimes(2);
  });

  it('clears the last response, so that a reload does not repeat it', () => {
    subscribeToResponses();
    emitResponse(tap);
    expect(library.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('dismisses the notification after a button press on Android', () => {
    subscribeToResponses('android');
    emitResponse(buildResponse('markRenewed'));
    expect(library.dismissNotificationAsync).toHaveBeenCalledWith('reminder-1');
  });
});
