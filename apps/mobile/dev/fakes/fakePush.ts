import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  createSocketPush,
  type Push,
  type PushDependencies,
  type PushMessage,
} from '../../src/sync/push';

export interface FakePush {
  store: StoreApi<{ failsRegistration: boolean }>;
  emitMessage(message: PushMessage): void;
  /** Delegates to the real implementation, and adds the emitted messages. */
  createPush(dependencies: PushDependencies): Push;
}

export function createFakePush(): FakePush {
  const store = createStore(() => ({ failsRegistration: false }));
  const callbacks = new Set<(message: PushMessage) => void>();
  return {
    store,
    emitMessage: (message) => callbacks.forEach((callback) => callback(message)),
    createPush(dependencies) {
      const realPush = createSocketPush(dependencies);
      return {
        async register() {
          if (store.getState().failsRegistration) {
            throw new Error('The fake push registration failed');
          }
          await realPush.register();
        },
        onMessage(callback) {
          callbacks.add(callback);
          const unsubscribe = realPush.onMessage(callback);
          return () => {
            callbacks.delete(callback);
            unsubscribe();
          };
        },
      };
    },
  };
}
