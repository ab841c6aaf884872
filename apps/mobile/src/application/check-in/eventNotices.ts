import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  deleteDeferredNotice,
  insertDeferredNotice,
  listDeferredNotices,
} from '../../db/repositories/checkIn';
import { createRestartableTimer } from '../../platform/timer';
import type { PushMessage } from '../../sync/push';
import type { Core } from '../core';

// `isMoving` is also false at a red light, during a signal loss, and before the first reading.
const MIN_STOP_DURATION_MS = 180_000;

/**
 * Presents push messages about new events: as a banner in the foreground, otherwise as a system
 * notification. During a drive they are deferred in SQLite, so that they survive process death.
 */
export interface EventNotices {
  /** The messages of the banner, oldest first. */
  store: StoreApi<{ messages: PushMessage[] }>;
  /** Call it once, after the session is restored. */
  watchMotion(): void;
  dismissBanner(): void;
  cancelNotice(driverId: string, eventId: string): Promise<void>;
  /** Calls `listener` when a notification of `driverId` is tapped. Returns the unsubscriber. */
  onNotificationPress(driverId: string, listener: (eventId: string) => void): () => void;
}

function buildNotificationIdPrefix(driverId: string): string {
  return `event:${driverId}:`;
}

export function createEventNotices(core: Core): EventNotices {
  const { entitlements, push, reportError, session, vehicleMotion } = core;
  const { appLifecycle, clock, database, notifications } = core.services;
  const store = createStore<{ messages: PushMessage[] }>(() => ({ messages: [] }));
  const stopTimer = createRestartableTimer(clock);
  let isDeferring = false;

  function dismissBanner(): void {
    store.setState({ messages: [] });
  }

  function listOtherMessages(eventId: string): PushMessage[] {
    return store.getState().messages.filter((message) => message.eventId !== eventId);
  }

  async function presentMessage(driverId: string, message: PushMessage): Promise<void> {
    const { eventId, title, body } = message;
    if (!entitlements.get().includes('checkin')) return;
    if (appLifecycle.isInForeground()) {
      store.setState({ messages: [...listOtherMessages(eventId), message] });
    } else {
      const id = buildNotificationIdPrefix(driverId) + eventId;
      await notifications.schedule({ id, title, body, channel: 'updates' });
    }
  }

  async function receiveMessage(message: PushMessage): Promise<void> {
    const driver = session.getDriver();
    if (!driver) return;
    if (isDeferring) await insertDeferredNotice(database, driver.id, message);
    else await presentMessage(driver.id, message);
  }

  async function endDeferral(): Promise<void> {
    isDeferring = false;
    const driver = session.getDriver();
    if (!driver) return;
    for (const message of await listDeferredNotices(database, driver.id)) {
      // The vehicle can start to move during an `await`.
      if (isDeferring) return;
      await presentMessage(driver.id, message);
      await deleteDeferredNotice(database, message.eventId);
    }
  }

  function handleMotion({ isMoving }: { isMoving: boolean }): void {
    stopTimer.cancel();
    if (isMoving) {
      isDeferring = true;
      dismissBanner();
    } else {
      stopTimer.restart(() => void endDeferral().catch(reportError), MIN_STOP_DURATION_MS);
    }
  }

  push.onMessage((message) => void receiveMessage(message).catch(reportError));
  session.onDriverChange(dismissBanner);

  return {
    store,
    dismissBanner,

    watchMotion() {
      handleMotion(vehicleMotion.store.getState());
      vehicleMotion.store.subscribe(handleMotion);
    },

    async cancelNotice(driverId, eventId) {
      store.setState({ messages: listOtherMessages(eventId) });
      await Promise.all([
        deleteDeferredNotice(database, eventId),
        notifications.cancel(buildNotificationIdPrefix(driverId) + eventId),
      ]);
    },

    onNotificationPress(driverId, listener) {
      const prefix = buildNotificationIdPrefix(driverId);
      return notifications.onPress((id) => {
        if (id.startsWith(prefix)) listener(id.slice(prefix.length));
      });
    },
  };
}
