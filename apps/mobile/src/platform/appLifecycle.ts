export interface AppLifecycle {
  isInForeground(): boolean;
  /** Calls `listener` each time the app returns to the foreground. Returns the unsubscriber. */
  onForeground(listener: () => void): () => void;
  openSystemSettings(): Promise<void>;
}
