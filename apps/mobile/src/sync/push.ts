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

/** Relays the notifications of the live update socket, so they arrive only while the app runs. */
export function createSocketPush({ liveUpdates, notifications }: PushDependencies): Push {
  return {
    async register() {
      await notifications.requestPermission();
    },
    onMessage: (callback) =>
      liveUpdates.subscribe('events', ({ notification }) => {
        if (notification) callback(notification);
      }),
  };
}
