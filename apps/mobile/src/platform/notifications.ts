export interface LocalNotification {
  /** Scheduling an `id` again replaces the pending notification. */
  id: string;
  title: string;
  body: string;
  /** `alerts` sounds and interrupts; `updates` is silent. */
  channel: 'alerts' | 'updates';
  /** Omitted, the notification is shown at once. */
  delayMs?: number;
}

export interface Notifications {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  schedule(notification: LocalNotification): Promise<void>;
  /** Cancels the pending notification and dismisses the shown one. */
  cancel(id: string): Promise<void>;
  /** Dismisses every shown notification. Pending ones stay scheduled. */
  dismissAll(): Promise<void>;
  /**
   * Calls `listener` with the `id` of a tapped notification. A tap that no listener has received,
   * such as the one that launched the app, is delivered at once. Returns the unsubscriber.
   */
  onPress(listener: (id: string) => void): () => void;
}
