import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { PermissionState } from '@/domain/records/deviceState';
import { notificationPayloadSchema, type LocalNotification } from '@/domain/reminders/notification';

import { toPermissionState } from '../toPermissionState';
import type { NotificationResponse, Notifier } from './Notifier';

const CHANNEL_ID = 'reminders';
const SCHEDULE_ITEM_CATEGORY_ID = 'scheduleItem';
const ANDROID_12_API_LEVEL = 31;

export function createDeviceNotifier(): Notifier {
  const reportedResponseKeys = new Set<string>();
  let isRegistered = false;

  // Without a handler, the system drops a notification that arrives in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  async function ensureRegistered(): Promise<void> {
    if (isRegistered) return;
    await registerChannelAndActions();
    isRegistered = true;
  }

  return {
    permission: getPermissionState,

    async requestPermission() {
      // Android shows its permission dialog only once a channel exists.
      await ensureRegistered();
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      return getPermissionState();
    },

    async schedule(itemId, dueAt, { title, body, target }) {
      if ((await getPermissionState()) !== 'granted') return null;
      await ensureRegistered();
      return Notifications.scheduleNotificationAsync({
        identifier: itemId,
        content: {
          title,
          body,
          sound: true,
          // iOS reports a date trigger back as an interval, so `dueAt` travels in the payload.
          data: { dueAt, target },
          ...(target.kind === 'scheduleItems' && { categoryIdentifier: SCHEDULE_ITEM_CATEGORY_ID }),
        },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: dueAt,
          channelId: CHANNEL_ID,
        },
      });
    },

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    dismiss: (id) => Notifications.dismissNotificationAsync(id),

    async getPendingNotifications() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(toLocalNotification);
    },

    async getDeliveredNotifications() {
      const notifications = await Notifications.getPresentedNotificationsAsync();
      return notifications.map(({ request }) => toLocalNotification(request));
    },

    subscribeToResponses(listener) {
      function reportResponse(response: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        const { id, dueAt, target } = toLocalNotification(response.notification.request);
        // On a cold start, Android delivers one response both as the last response and as an event.
        const key = `${id} ${dueAt} ${response.actionIdentifier}`;
        if (reportedResponseKeys.has(key)) return;
        reportedResponseKeys.add(key);
        listener({ action: toAction(response.actionIdentifier), target });
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(reportResponse);
      const lastResponse = Notifications.getLastNotificationResponse();
      if (lastResponse) reportResponse(lastResponse);
      return () => subscription.remove();
    },

    openExactAlarmSettings:
      Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL
        ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
        : undefined,
  };
}

async function registerChannelAndActions(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Reminders',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  // An action that does not open the app is lost when the app is not running.
  const options = { opensAppToForeground: true };
  await Notifications.setNotificationCategoryAsync(SCHEDULE_ITEM_CATEGORY_ID, [
    { identifier: 'log', buttonTitle: 'Log', options },
    { identifier: 'snooze', buttonTitle: 'Snooze 1 hour', options },
  ]);
}

async function getPermissionState(): Promise<PermissionState> {
  return toPermissionState(await Notifications.getPermissionsAsync());
}

/** A request with an unreadable payload gets `dueAt` 0, so the reconciler replaces or cancels it. */
function toLocalNotification({
  identifier,
  content,
}: Notifications.NotificationRequest): LocalNotification {
  const payload = notificationPayloadSchema.safeParse(content.data).data;
  return {
    id: identifier,
    title: content.title ?? '',
    body: content.body ?? '',
    dueAt: payload?.dueAt ?? 0,
    target: payload?.target ?? { kind: 'today' },
  };
}

function toAction(actionIdentifier: string): NotificationResponse['action'] {
  return actionIdentifier === 'log' || actionIdentifier === 'snooze' ? actionIdentifier : 'open';
}
