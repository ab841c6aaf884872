export interface Network {
  fetch(request: Request, init: { signal: AbortSignal }): Promise<Response>;
  /** Calls `listener` when the phone gains or loses a connection. Returns the unsubscriber. */
  onChange(listener: (isConnected: boolean) => void): () => void;
}
