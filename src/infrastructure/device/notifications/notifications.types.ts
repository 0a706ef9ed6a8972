export interface NotificationAdapter {
  /** Reports the deep link path of each tapped notification, and returns the function that unsubscribes. */
  subscribeToTaps(listener: (deepLinkPath: string) => void): () => void;
}
