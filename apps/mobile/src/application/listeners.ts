interface AsyncListeners<Value> {
  /** Returns the unsubscriber. */
  add(listener: (value: Value) => Promise<void>): () => void;
  /** Runs every listener and waits for all of them. One failure does not affect the others. */
  notify(value: Value): Promise<void>;
}

export function createAsyncListeners<Value>(
  reportError: (error: unknown) => void,
): AsyncListeners<Value> {
  const listeners = new Set<(value: Value) => Promise<void>>();
  return {
    add(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async notify(value) {
      await Promise.all([...listeners].map((listener) => listener(value).catch(reportError)));
    },
  };
}
