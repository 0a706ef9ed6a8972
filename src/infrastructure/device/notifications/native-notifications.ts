import * as Notifications from 'expo-notifications';

import type { NotificationAdapter } from './notifications.types';

export const nativeNotifications: NotificationAdapter = {
  subscribeToTaps(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null) {
      const path = response?.notification.request.content.data?.path;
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
