import type { StoreApi } from 'zustand/vanilla';

import type { LocalNotification, Notifications } from '../../src/platform/notifications';
import { createPersistentStore, type FakeEnvironment } from './environment';

interface NotificationsState {
  isPermitted: boolean;
  notifications: (LocalNotification & { showAtMs: number })[];
}

export interface FakeNotifications extends Notifications {
  store: StoreApi<NotificationsState>;
  /** The system shows a scheduled notification on time, even while no JavaScript runs. */
  getShownNotifications(): LocalNotification[];
  pressNotification(id: string): void;
}

export function createFakeNotifications({ storage, clock }: FakeEnvironment): FakeNotifications {
  const store = createPersistentStore<NotificationsState>(storage, 'notifications', {
    isPermitted: true,
    notifications: [],
  });
  const pressListeners = new Set<(id: string) => void>();
  let pendingPressId: string | null = null;

  function listOtherNotifications(id: string): NotificationsState['notifications'] {
    return store.getState().notifications.filter((notification) => notification.id !== id);
  }

  return {
    store,
    hasPermission: async () => store.getState().isPermitted,
    requestPermission: async () => store.getState().isPermitted,
    getShownNotifications: () =>
      store.getState().notifications.filter(({ showAtMs }) => showAtMs <= clock.getMonotonicMs()),

    pressNotification(id) {
      if (pressListeners.size === 0) pendingPressId = id;
      pressListeners.forEach((listener) => listener(id));
    },

    async schedule(notification) {
      if (!store.getState().isPermitted) return;
      const showAtMs = clock.getMonotonicMs() + (notification.delayMs ?? 0);
      store.setState({
        notifications: [...listOtherNotifications(notification.id), { ...notification, showAtMs }],
      });
    },

    async cancel(id) {
      store.setState({ notifications: listOtherNotifications(id) });
    },

    async dismissAll() {
      const nowMs = clock.getMonotonicMs();
      store.setState(({ notifications }) => ({
        notifications: notifications.filter(({ showAtMs }) => showAtMs > nowMs),
      }));
    },

    onPress(listener) {
      pressListeners.add(listener);
      if (pendingPressId) listener(pendingPressId);
      pendingPressId = null;
      return () => pressListeners.delete(listener);
    },
  };
}
