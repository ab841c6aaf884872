import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppLifecycle } from '../../src/platform/appLifecycle';

export interface FakeAppLifecycle extends AppLifecycle {
  store: StoreApi<{ isInForeground: boolean; settingsOpenCount: number }>;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const store = createStore(() => ({ isInForeground: true, settingsOpenCount: 0 }));

  async function openSettings(): Promise<void> {
    store.setState(({ settingsOpenCount }) => ({ settingsOpenCount: settingsOpenCount + 1 }));
  }

  return {
    store,
    isInForeground: () => store.getState().isInForeground,
    onForeground: (listener) =>
      store.subscribe((state, previousState) => {
        if (state.isInForeground && !previousState.isInForeground) listener();
      }),
    openSystemSettings: openSettings,
    openLocationSettings: openSettings,
  };
}
