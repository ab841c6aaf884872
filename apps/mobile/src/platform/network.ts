export interface Network {
  fetch(request: Request, init: { signal: AbortSignal }): Promise<Response>;
  /** Calls `listener` when a connection is gained, lost or replaced. Returns the unsubscriber. */
  onChange(listener: (isConnected: boolean) => void): () => void;
}
