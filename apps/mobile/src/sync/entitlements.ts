import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { getActiveEntitlements, type Driver, type EntitlementName } from '../domain/driver';
import type { Clock } from '../platform/clock';
import { createRestartableTimer } from '../platform/timer';

export interface Entitlements {
  /** Returns the same array until the set changes. */
  get(): EntitlementName[];
  /** Returns the unsubscriber. */
  subscribe(callback: (entitlements: EntitlementName[]) => void): () => void;
}

export interface EntitlementsDependencies {
  sessionStore: Pick<StoreApi<{ driver: Driver | null }>, 'getState' | 'subscribe'>;
  clock: Clock;
}

const EXPIRY_CHECK_INTERVAL_MS = 60_000;

/** Reads the entitlements from the signed-in Driver record. */
export function createDriverEntitlements({
  sessionStore,
  clock,
}: EntitlementsDependencies): Entitlements {
  const store = createStore<{ names: EntitlementName[] }>(() => ({ names: [] }));
  const expiryTimer = createRestartableTimer(clock);

  function updateEntitlements(): void {
    const { driver } = sessionStore.getState();
    const activeNames = driver ? getActiveEntitlements(driver, clock.getNowMs()) : [];
    expiryTimer.cancel();
    if (driver?.entitlementExpiries.some(({ name }) => activeNames.includes(name))) {
      expiryTimer.restart(updateEntitlements, EXPIRY_CHECK_INTERVAL_MS);
    }
    if (!shallow(activeNames, store.getState().names)) store.setState({ names: activeNames });
  }

  updateEntitlements();
  sessionStore.subscribe(updateEntitlements);

  return {
    get: () => store.getState().names,
    subscribe: (callback) => store.subscribe(({ names }) => callback(names)),
  };
}
