import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { canTrackLocation, type LocationAccess, type LocationFix } from '../domain/location';
import type { FixHandler } from '../platform/location';
import { applyTimeout } from '../platform/timeout';
import { createAsyncListeners } from './listeners';
import type { Services } from './services';

const MAX_CURRENT_FIX_AGE_MS = 15_000;
const CURRENT_FIX_TIMEOUT_MS = 8000;

type LocationConsumer = 'drive' | 'eld';

interface LocationState {
  access: LocationAccess;
  /** The newest fix from any request, unfiltered. It can be arbitrarily old. */
  lastFix: LocationFix | null;
  /** Updates are needed but did not start. They are started again in the foreground. */
  needsForeground: boolean;
}

/** The one background location subscription, which runs while any consumer needs it. */
export interface LocationFeed {
  store: StoreApi<LocationState>;
  acquire(consumer: LocationConsumer): Promise<void>;
  release(consumer: LocationConsumer): Promise<void>;
  /** Reads the permissions again, and starts or stops updates to match the consumers. */
  refresh(): Promise<LocationAccess>;
  /** Calls `refresh` if access changed. Quick settings change it without an app state event. */
  checkAccess(): Promise<void>;
  /** Shows the system prompts that `level` needs. */
  requestAccess(level: 'foreground' | 'background'): Promise<LocationAccess>;
  /** Resolves to null without precise permission or GPS signal. Never shows a prompt. */
  getCurrentFix(): Promise<LocationFix | null>;
  /** `handler` must await its work: Android suspends JavaScript between callbacks. */
  onFixes(handler: FixHandler): () => void;
  /** Called by the runtime for each location callback. Calls can overlap. */
  deliverFixes: FixHandler;
}

export function createLocationFeed(
  { clock, location }: Services,
  reportError: (error: unknown) => void,
): LocationFeed {
  const store = createStore<LocationState>(() => ({
    access: 'undetermined',
    lastFix: null,
    needsForeground: false,
  }));
  const fixListeners = createAsyncListeners<LocationFix[]>(reportError);
  const consumers = new Set<LocationConsumer>();
  const mutex = new Mutex();

  async function startUpdates(): Promise<void> {
    try {
      store.setState({ needsForeground: (await location.startUpdates()) === 'needsForeground' });
    } catch (error) {
      store.setState({ needsForeground: true });
      throw error;
    }
  }

  function refreshSubscription(): Promise<LocationAccess> {
    return mutex.runExclusive(async () => {
      const access = await location.getAccess();
      store.setState({ access });
      if (consumers.size === 0) {
        await location.stopUpdates();
        store.setState({ needsForeground: false });
      } else if (canTrackLocation(access)) {
        await startUpdates();
      }
      return access;
    });
  }

  return {
    store,
    refresh: refreshSubscription,
    onFixes: fixListeners.add,

    async acquire(consumer) {
      consumers.add(consumer);
      await refreshSubscription();
    },

    async release(consumer) {
      if (consumers.delete(consumer)) await refreshSubscription();
    },

    async checkAccess() {
      if ((await location.getAccess()) !== store.getState().access) await refreshSubscription();
    },

    async requestAccess(level) {
      await location.requestForegroundPermission();
      if (level === 'background' && (await location.getAccess()) === 'foreground') {
        await location.requestBackgroundPermission();
      }
      return refreshSubscription();
    },

    async getCurrentFix() {
      const { lastFix } = store.getState();
      if (lastFix && Math.abs(clock.getNowMs() - lastFix.timestampMs) <= MAX_CURRENT_FIX_AGE_MS) {
        return lastFix;
      }
      if (!canTrackLocation(await location.getAccess())) return null;
      // The provider rejects when the receiver has no position, which is an ordinary outcome.
      const fix = await applyTimeout(clock, CURRENT_FIX_TIMEOUT_MS, location.getCurrentFix()).catch(
        () => null,
      );
      if (fix) store.setState({ lastFix: fix });
      return fix;
    },

    async deliverFixes(fixes) {
      const sortedFixes = [...fixes].sort(
        (first, second) => first.timestampMs - second.timestampMs,
      );
      const lastFix = sortedFixes.at(-1);
      if (lastFix) store.setState({ lastFix });
      await fixListeners.notify(sortedFixes);
    },
  };
}
