export interface AppLifecycle {
  isInForeground(): boolean;
  /** Calls `listener` each time the app returns to the foreground. Returns the unsubscriber. */
  onForeground(listener: () => void): () => void;
  /** Opens the app's own page, which has its permissions. */
  openSystemSettings(): Promise<void>;
  /** Opens the page with the phone's location switch, or the nearest one that an app may open. */
  openLocationSettings(): Promise<void>;
}
