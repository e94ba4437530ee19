import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { NotificationContent } from '@/domain/reminders/notification';

import { createDeviceNotifier } from './createDeviceNotifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const library = jest.mocked(Notifications);
const DUE_AT = 1_800_000_000_000;
const CONTENT: NotificationContent = {
  title: 'Routine reminder',
  body: 'A step is due.',
  target: { kind: 'scheduleItems', itemIds: ['item-1'] },
};

function setPermission(permission: { granted: boolean; canAskAgain: boolean }): void {
  library.getPermissionsAsync.mockResolvedValue(
    permission as Notifications.NotificationPermissionsStatus,
  );
}

function createRequest(data: unknown = { dueAt: DUE_AT, target: CONTENT.target }) {
  const content = { title: CONTENT.title, body: CONTENT.body, data };
  return { identifier: 'item-1', content } as Notifications.NotificationRequest;
}

function createResponse(actionIdentifier: string) {
  return { actionIdentifier, notification: { date: DUE_AT, request: createRequest() } };
}

function emitResponse(response: Notifications.NotificationResponse): void {
  library.addNotificationResponseReceivedListener.mock.lastCall?.[0](response);
}

beforeEach(() => {
  jest.clearAllMocks();
  setPermission({ granted: true, canAskAgain: true });
  library.getLastNotificationResponse.mockReturnValue(null);
});

afterEach(() => jest.restoreAllMocks());

describe('permission', () => {
  it.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('maps %j to %s', async (permission, expectedState) => {
    setPermission(permission);
    expect(await createDeviceNotifier().permission()).toBe(expectedState);
  });

  it('creates the Android channel before the request', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    let channelCountAtRequest = 0;
    library.requestPermissionsAsync.mockImplementationOnce(() => {
      channelCountAtRequest = library.setNotificationChannelAsync.mock.calls.length;
      return library.getPermissionsAsync();
    });
    await createDeviceNotifier().requestPermission();
    expect(channelCountAtRequest).toBe(1);
  });
});

describe('schedule', () => {
  it('sends the item ID, an absolute date trigger and the action category', async () => {
    await createDeviceNotifier().schedule('item-1', DUE_AT, CONTENT);
    expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'item-1',
      content: {
        title: 'Routine reminder',
        body: 'A step is due.',
        sound: true,
        categoryIdentifier: 'scheduleItem',
        data: { dueAt: DUE_AT, target: { kind: 'scheduleItems', itemIds: ['item-1'] } },
      },
      trigger: { type: 'date', date: DUE_AT, channelId: 'reminders' },
    });
  });

  it('gives a reorder notification no actions', async () => {
    const content: NotificationContent = { ...CONTENT, target: { kind: 'vial', vialId: 'vial-1' } };
    await createDeviceNotifier().schedule('reorder:vial-1', DUE_AT, content);
    expect(library.scheduleNotificationAsync.mock.lastCall?.[0].content).not.toHaveProperty(
      'categoryIdentifier',
    );
  });

  it('registers actions that open the app', async () => {
    await createDeviceNotifier().schedule('item-1', DUE_AT, CONTENT);
    expect(library.setNotificationCategoryAsync).toHaveBeenCalledWith('scheduleItem', [
      { identifier: 'log', buttonTitle: 'Log', options: { opensAppToForeground: true } },
      {
        identifier: 'snooze',
        buttonTitle: 'Snooze 1 hour',
        options: { opensAppToForeground: true },
      },
    ]);
  });

  it('returns null without permission', async () => {
    setPermission({ granted: false, canAskAgain: false });
    expect(await createDeviceNotifier().schedule('item-1', DUE_AT, CONTENT)).toBeNull();
    expect(library.scheduleNotificationAsync).not.toHaveBeenCalled();
  });
});

describe('getPendingNotifications', () => {
  it('reads dueAt and the target from the payload', async () => {
    library.getAllScheduledNotificationsAsync.mockResolvedValue([createRequest()]);
    expect(await createDeviceNotifier().getPendingNotifications()).toEqual([
      { id: 'item-1', dueAt: DUE_AT, ...CONTENT },
    ]);
  });

  it('lists a request with an unreadable payload, so that it can be cancelled', async () => {
    library.getAllScheduledNotificationsAsync.mockResolvedValue([createRequest({ old: true })]);
    expect(await createDeviceNotifier().getPendingNotifications()).toMatchObject([
      { id: 'item-1', dueAt: 0, target: { kind: 'today' } },
    ]);
  });
});

describe('subscribeToResponses', () => {
  it.each([
    ['expo.modules.notifications.actions.DEFAULT', 'open'],
    ['log', 'log'],
    ['snooze', 'snooze'],
  ])('maps the action %s to %s', (actionIdentifier, expectedAction) => {
    const listener = jest.fn();
    createDeviceNotifier().subscribeToResponses(listener);
    emitResponse(createResponse(actionIdentifier));
    expect(listener).toHaveBeenCalledWith({ action: expectedAction, target: CONTENT.target });
  });

  it('reports the response that started the app', () => {
    library.getLastNotificationResponse.mockReturnValue(createResponse('log'));
    const listener = jest.fn();
    createDeviceNotifier().subscribeToResponses(listener);
    expect(listener).toHaveBeenCalledWith({ action: 'log', target: CONTENT.target });
  });

  it('clears the response that started the app', () => {
    library.getLastNotificationResponse.mockReturnValue(createResponse('log'));
    createDeviceNotifier().subscribeToResponses(jest.fn());
    expect(library.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('reports a response once when Android delivers it twice', () => {
    library.getLastNotificationResponse.mockReturnValue(createResponse('log'));
    const listener = jest.fn();
    createDeviceNotifier().subscribeToResponses(listener);
    emitResponse(createResponse('log'));
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

it('shows a notification that arrives in the foreground', async () => {
  createDeviceNotifier();
  const handler = library.setNotificationHandler.mock.lastCall?.[0];
  const behaviour = await handler?.handleNotification(createResponse('log').notification);
  expect(behaviour).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

describe('openExactAlarmSettings', () => {
  it('opens the system setting on Android 12', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(31);
    const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();
    await createDeviceNotifier().openExactAlarmSettings?.();
    expect(sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
  });

  it('is absent on iOS', () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    expect(createDeviceNotifier().openExactAlarmSettings).toBeUndefined();
  });
});
