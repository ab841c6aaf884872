import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FakeAppLifecycle } from './fakeAppLifecycle';
import type { FakeClock } from './fakeClock';
import type { FakeNetwork } from './fakeNetwork';
import type { FakeVehicle } from './fakeVehicle';

/** `localStorage` in the browser preview, so that fakes keep their state across a reload. */
export type FakeStorage = Pick<Storage, 'getItem' | 'setItem' | 'removeItem'>;

/** The simulated device environment, which the other fakes observe. */
export interface FakeEnvironment {
  storage: FakeStorage;
  appLifecycle: FakeAppLifecycle;
  clock: FakeClock;
  network: FakeNetwork;
  vehicle: FakeVehicle;
}

export function createMemoryStorage(): FakeStorage {
  const values = new Map<string, string>();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => void values.set(key, value),
    removeItem: (key) => void values.delete(key),
  };
}

export function createPersistentStore<State extends object>(
  storage: FakeStorage,
  name: string,
  initialState: State,
): StoreApi<State> {
  return createStore<State>()(
    persist(() => initialState, {
      name: `fake.${name}`,
      storage: createJSONStorage(() => storage),
    }),
  );
}
