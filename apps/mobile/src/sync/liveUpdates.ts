import type { Clock } from '../platform/clock';
import type { SocketFactory } from '../platform/socket';

export const TOPICS = [
  'driver',
  'flags',
  'vehicles',
  'logs',
  'transfers',
  'inspections',
  'events',
  'scores',
] as const;

export type Topic = (typeof TOPICS)[number];

export interface LiveUpdates {
  /**
   * Calls `listener` when the server's data of `topic` changed, or may have changed unnoticed.
   * Returns the unsubscriber.
   */
  subscribe(topic: Topic, listener: () => void): () => void;
  /** Notifies the listeners of every topic, after a period in which updates could be missed. */
  catchUp(): void;
}

interface Dependencies {
  apiUrl: string;
  clock: Clock;
  sockets: SocketFactory;
  getToken(): Promise<string | null>;
  reportError(error: unknown): void;
}

export function createLiveUpdates(_dependencies: Dependencies): LiveUpdates {
  const subscriptions = new Set<{ topic: Topic; listener: () => void }>();
  return {
    subscribe(topic, listener) {
      const subscription = { topic, listener };
      subscriptions.add(subscription);
      return () => subscriptions.delete(subscription);
    },
    catchUp: () => subscriptions.forEach(({ listener }) => listener()),
  };
}
