import type { Notifications } from '../platform/notifications';
import type { LiveUpdates } from './liveUpdates';

export interface PushMessage {
  title: string;
  body: string;
  eventId: string;
}

export interface Push {
  register(): Promise<void>;
  /** Returns the unsubscriber. */
  onMessage(callback: (message: PushMessage) => void): () => void;
}

export interface PushDependencies {
  liveUpdates: LiveUpdates;
  notifications: Notifications;
}

export function createSocketPush(_dependencies: PushDependencies): Push {
  return { register: async () => {}, onMessage: () => () => {} };
}
