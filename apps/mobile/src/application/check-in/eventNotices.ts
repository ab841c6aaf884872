import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PushMessage } from '../../sync/push';
import type { Core } from '../core';

const NOTIFICATION_ID_PREFIX = 'event:';

/**
 * Presents push messages about new events: as a banner in the foreground, otherwise as a system
 * notification. While the vehicle moves they are deferred.
 */
export interface EventNotices {
  /** The messages of the banner, oldest first. */
  store: StoreApi<{ messages: PushMessage[] }>;
  dismissBanner(): void;
  cancelNotice(eventId: string): void;
  /** Calls `listener` when a system notification is tapped. Returns the unsubscriber. */
  onNotificationPress(listener: (eventId: string) => void): () => void;
}

export function createEventNotices(core: Core): EventNotices {
  const { entitlements, push, reportError, session, vehicleMotion } = core;
  const { appLifecycle, notifications } = core.services;
  const store = createStore<{ messages: PushMessage[] }>(() => ({ messages: [] }));
  const deferredMessages = new Map<string, PushMessage>();

  function dismissBanner(): void {
    store.setState({ messages: [] });
  }

  function listOtherMessages(eventId: string): PushMessage[] {
    return store.getState().messages.filter((message) => message.eventId !== eventId);
  }

  function presentMessage(message: PushMessage): void {
    const { eventId, title, body } = message;
    if (!entitlements.get().includes('checkin')) return;
    if (vehicleMotion.store.getState().isMoving) {
      deferredMessages.set(eventId, message);
    } else if (appLifecycle.isInForeground()) {
      store.setState({ messages: [...listOtherMessages(eventId), message] });
    } else {
      const id = NOTIFICATION_ID_PREFIX + eventId;
      notifications.schedule({ id, title, body, channel: 'updates' }).catch(reportError);
    }
  }

  push.onMessage(presentMessage);
  vehicleMotion.store.subscribe(({ isMoving }) => {
    if (isMoving) {
      dismissBanner();
    } else {
      deferredMessages.forEach(presentMessage);
      deferredMessages.clear();
    }
  });
  session.store.subscribe((state, previousState) => {
    if (state.driver?.id === previousState.driver?.id) return;
    deferredMessages.clear();
    dismissBanner();
  });

  return {
    store,
    dismissBanner,

    cancelNotice(eventId) {
      deferredMessages.delete(eventId);
      store.setState({ messages: listOtherMessages(eventId) });
      notifications.cancel(NOTIFICATION_ID_PREFIX + eventId).catch(reportError);
    },

    onNotificationPress: (listener) =>
      notifications.onPress((id) => {
        if (id.startsWith(NOTIFICATION_ID_PREFIX))
          listener(id.slice(NOTIFICATION_ID_PREFIX.length));
      }),
  };
}
