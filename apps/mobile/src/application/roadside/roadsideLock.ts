import { createStore, type StoreApi } from 'zustand/vanilla';

import { storedRoadsideLock } from '../../db/repositories/roadside';
import { DEVICE_OWNER_ID } from '../../db/repositories/storedValues';
import type { Services } from '../services';

/** Confines the app to Roadside View while an officer holds the phone. */
export interface RoadsideLock {
  store: StoreApi<{ isLocked: boolean }>;
  restore(): Promise<void>;
  /** Resolves to false on a phone without a screen lock, where anybody could unlock. */
  lock(): Promise<boolean>;
  /** Resolves to false when the passcode or biometrics are refused. */
  unlock(): Promise<boolean>;
}

export function createRoadsideLock({ database, deviceAuthentication }: Services): RoadsideLock {
  // Locked until `restore` succeeds, so that a failed read cannot release the lock.
  const store = createStore(() => ({ isLocked: true }));

  return {
    store,

    async restore() {
      const isLocked = await storedRoadsideLock.read(database, DEVICE_OWNER_ID);
      store.setState({ isLocked: isLocked ?? false });
    },

    async lock() {
      if (!(await deviceAuthentication.isEnrolled())) return false;
      await storedRoadsideLock.write(database, DEVICE_OWNER_ID, true);
      store.setState({ isLocked: true });
      return true;
    },

    async unlock() {
      // Only the owner can remove the phone's screen lock, and doing so must not lock them out.
      const isOwner =
        !(await deviceAuthentication.isEnrolled()) ||
        (await deviceAuthentication.authenticate('Unlock Mileward'));
      if (!isOwner) return false;
      // In `finally`, so that a failed write cannot keep the driver out.
      await storedRoadsideLock
        .delete(database, DEVICE_OWNER_ID)
        .finally(() => store.setState({ isLocked: false }));
      return true;
    },
  };
}
