import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationAdapter, NotificationPermission } from './notifications.types';
import { i18n } from '../../i18n/i18n';

const ANDROID_CHANNEL_ID = 'default';

// Without a handler, a notification that arrives in the foreground is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function convertPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function getDeepLinkPath(notification: Notifications.Notification): unknown {
  return notification.request.content.data?.path;
}

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: i18n.t('notifications.title'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const nativeNotifications: NotificationAdapter = {
  getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    // Android shows its prompt only once a channel exists.
    await createAndroidChannel();
    return convertPermission(await Notifications.requestPermissionsAsync());
  },

  async getPushToken() {
    await createAndroidChannel();
    try {
      const { type, data } = await Notifications.getDevicePushTokenAsync();
      return `${type === 'ios' ? 'apns' : 'fcm'}:${data}`;
    } catch {
      // Expo Go on Android, a build without Firebase, and a phone without Google Play services have no token.
      return null;
    }
  },

  async scheduleNotification({ id, title, body, path, date }) {
    await createAndroidChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { path }, sound: true },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: ANDROID_CHANNEL_ID },
    });
  },

  cancelScheduledNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),

  getScheduledNotificationIds: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map((request) => request.identifier),

  async dismissNotifications(deepLinkPath) {
    const notifications = await Notifications.getPresentedNotificationsAsync();
    await Promise.all(
      notifications
        .filter((notification) => getDeepLinkPath(notification) === deepLinkPath)
        .map((notification) => Notifications.dismissNotificationAsync(notification.request.identifier)),
    );
  },

  async clearNotifications() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  subscribeToTaps(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null) {
      const path = response && getDeepLinkPath(response.notification);
      if (typeof path !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(path);
    }

    // The tap that launched the app precedes every subscription.
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
