import type { NotificationAdapter } from '@/infrastructure/device/notifications/notifications.types';

export const browserNotifications: NotificationAdapter = {
  subscribeToTaps: () => () => undefined,
};
