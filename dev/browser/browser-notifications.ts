import type {
  NotificationAdapter,
  NotificationPermission,
} from '@/infrastructure/device/notifications/notifications.types';

// End-to-end tests read and write these sessionStorage keys, and dispatch the event, to play the phone's system.
const PERMISSION_KEY = 'notificationPermission';
const PUSH_TOKEN_KEY = 'pushToken';
const SCHEDULE_KEY = 'scheduledNotifications';
const TAPPED_PATH_KEY = 'tappedNotificationPath';
const TAP_EVENT = 'notificationtap';

function readPermission(): NotificationPermission {
  return (sessionStorage.getItem(PERMISSION_KEY) as NotificationPermission | null) ?? 'undetermined';
}

function readSchedule(): Record<string, unknown> {
  return JSON.parse(sessionStorage.getItem(SCHEDULE_KEY) ?? '{}');
}

/** Grants permission when asked, and displays nothing. The development inbox shows the pushes to its token. */
export const browserNotifications: NotificationAdapter = {
  getPermission: async () => readPermission(),

  async requestPermission() {
    if (readPermission() === 'undetermined') sessionStorage.setItem(PERMISSION_KEY, 'granted');
    return readPermission();
  },

  async getPushToken() {
    const token = sessionStorage.getItem(PUSH_TOKEN_KEY) ?? `browser:${crypto.randomUUID()}`;
    sessionStorage.setItem(PUSH_TOKEN_KEY, token);
    return token;
  },

  scheduleNotification: async (notification) =>
    sessionStorage.setItem(SCHEDULE_KEY, JSON.stringify({ ...readSchedule(), [notification.id]: notification })),

  cancelScheduledNotification: async (id) =>
    sessionStorage.setItem(SCHEDULE_KEY, JSON.stringify({ ...readSchedule(), [id]: undefined })),

  getScheduledNotificationIds: async () => Object.keys(readSchedule()),

  dismissNotifications: async () => undefined,

  clearNotifications: async () => sessionStorage.removeItem(SCHEDULE_KEY),

  subscribeToTaps(listener) {
    function reportTap() {
      const path = sessionStorage.getItem(TAPPED_PATH_KEY);
      sessionStorage.removeItem(TAPPED_PATH_KEY);
      if (path) listener(path);
    }

    reportTap();
    window.addEventListener(TAP_EVENT, reportTap);
    return () => window.removeEventListener(TAP_EVENT, reportTap);
  },
};
