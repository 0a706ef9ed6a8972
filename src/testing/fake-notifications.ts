/** A notification adapter whose system prompt the user answers with `promptResult`. */
export function createFakeNotifications({
  permission = 'undetermined',
  promptResult = 'granted',
  token = 'apns:0a1b',
} = {}) {
  const notifications = {
    permission,
    getPermission: async () => notifications.permission,
    requestPermission: jest.fn(async () => (notifications.permission = promptResult)),
    getPushToken: async () => token,
    scheduleNotification: jest.fn(),
    cancelScheduledNotification: jest.fn(),
    getScheduledNotificationIds: async () => [],
    dismissNotifications: jest.fn(),
    clearNotifications: jest.fn(),
  };
  return notifications;
}
