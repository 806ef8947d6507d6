import { Linking, Platform } from 'react-native';
import * as Notifications from 'expo-notifications';
import type { ReminderPermission, ReminderService } from './reminder-service';

const CHANNEL_ID = 'live-exam-reminders';

function mapPermission({
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): ReminderPermission {
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  // Android 13 reports `denied` before the first request too, so `status` cannot decide this.
  return canAskAgain ? 'requestable' : 'blocked';
}

export function createNativeReminderService(): ReminderService {
  // Without a handler, a notification that is due while the app is in the foreground is dropped.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    configureChannel: async (name) => {
      if (Platform.OS !== 'android') return;
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name,
        importance: Notifications.AndroidImportance.HIGH,
      });
    },
    getPermission: async () => mapPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => mapPermission(await Notifications.requestPermissionsAsync()),
    openSettings: () => Linking.openSettings(),
    listScheduledIds: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
    schedule: async ({ id, title, body, wallTimeMs }) => {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: wallTimeMs,
          channelId: CHANNEL_ID,
        },
      });
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    subscribeToPresses: (listener) => {
      const handleResponse = (response: Notifications.NotificationResponse): void => {
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.identifier);
      };
      // The press that launched the process is only available as the last response.
      const lastResponse = Notifications.getLastNotificationResponse();
      if (lastResponse) handleResponse(lastResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
