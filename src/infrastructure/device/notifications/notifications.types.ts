/** `undetermined` means that the system would still show its prompt. After `denied`, only the phone's settings help. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  /** Scheduling an ID again replaces its notification. */
  id: string;
  title: string;
  body: string;
  /** The deep link path that a tap opens. */
  path: string;
  date: Date;
}

export interface NotificationAdapter {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Resolves to null where the phone cannot provide a token. */
  getPushToken(): Promise<string | null>;
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelScheduledNotification(id: string): Promise<void>;
  getScheduledNotificationIds(): Promise<string[]>;
  /** Removes the displayed notifications that open `deepLinkPath`. */
  dismissNotifications(deepLinkPath: string): Promise<void>;
  /** Removes every displayed and every scheduled notification. */
  clearNotifications(): Promise<void>;
  /** Reports the deep link path of each tapped notification, and returns the function that unsubscribes. */
  subscribeToTaps(listener: (deepLinkPath: string) => void): () => void;
}
