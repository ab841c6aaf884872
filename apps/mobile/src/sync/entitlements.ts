import type { StoreApi } from 'zustand/vanilla';

import { getActiveEntitlements, type Driver, type EntitlementName } from '../domain/driver';
import type { Clock } from '../platform/clock';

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
  const callbacks = new Set<(entitlements: EntitlementName[]) => void>();
  let entitlements: EntitlementName[] = [];
  let cancelExpiryTimer: (() => void) | undefined;

  function updateEntitlements(): void {
    const { driver } = sessionStore.getState();
    const activeEntitlements = driver ? getActiveEntitlements(driver, clock.getNowMs()) : [];
    cancelExpiryTimer?.();
    if (driver?.entitlementExpiries.some(({ name }) => activeEntitlements.includes(name))) {
      cancelExpiryTimer = clock.startTimer(updateEntitlements, EXPIRY_CHECK_INTERVAL_MS);
    }
    if (activeEntitlements.join() === entitlements.join()) return;
    entitlements = activeEntitlements;
    callbacks.forEach((callback) => callback(entitlements));
  }

  updateEntitlements();
  sessionStore.subscribe(updateEntitlements);

  return {
    get: () => entitlements,
    subscribe(callback) {
      callbacks.add(callback);
      return () => callbacks.delete(callback);
    },
  };
}
