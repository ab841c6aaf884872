import type { StoreApi } from 'zustand/vanilla';

import type { LocationAccess, LocationFix } from '../../src/domain/location';
import { MPS_PER_MPH } from '../../src/domain/units';
import type { FixHandler, LocationProvider } from '../../src/platform/location';
import { createPersistentStore, type FakeEnvironment } from './environment';

interface LocationState {
  access: LocationAccess;
  /** What the driver chooses in the system prompts. */
  promptAnswer: 'denied' | 'approximate' | 'foreground' | 'background';
  hasSignal: boolean;
  isSubscribed: boolean;
}

export interface FakeLocation extends LocationProvider {
  store: StoreApi<LocationState>;
  /** Runs the background task handler with `fixes`. */
  emitFixes: FixHandler;
}

/** Follows Android, the stricter platform, in the background. */
export function createFakeLocation({
  storage,
  appLifecycle,
  clock,
  vehicle,
}: FakeEnvironment): FakeLocation {
  const store = createPersistentStore<LocationState>(storage, 'location', {
    access: 'background',
    promptAnswer: 'background',
    hasSignal: true,
    isSubscribed: false,
  });
  let fixHandler: FixHandler | undefined;
  let pendingCallbackCount = 0;

  clock.suspendTimersWhile(() => !appLifecycle.isInForeground() && pendingCallbackCount === 0);

  function buildFix(): LocationFix {
    const { speedMph } = vehicle.store.getState();
    const { lat, lon, courseDeg } = vehicle.getPose();
    return {
      lat,
      lon,
      timestampMs: clock.getNowMs(),
      speedMps: speedMph * MPS_PER_MPH,
      courseDeg: speedMph > 0 ? courseDeg : 0,
      accuracyM: 5,
    };
  }

  async function emitFixes(fixes: LocationFix[]): Promise<void> {
    pendingCallbackCount += 1;
    try {
      clock.advance(0);
      await fixHandler?.(fixes);
    } finally {
      pendingCallbackCount -= 1;
    }
  }

  vehicle.onTick(async () => {
    const { access, hasSignal, isSubscribed } = store.getState();
    const isAllowed =
      access === 'background' || (access === 'foreground' && appLifecycle.isInForeground());
    if (isSubscribed && hasSignal && isAllowed) await emitFixes([buildFix()]);
  });

  return {
    store,
    emitFixes,
    getAccess: async () => store.getState().access,

    async requestForegroundPermission() {
      const { access, promptAnswer } = store.getState();
      if (access !== 'undetermined') return;
      store.setState({ access: promptAnswer === 'background' ? 'foreground' : promptAnswer });
    },

    async requestBackgroundPermission() {
      if (store.getState().promptAnswer === 'background') store.setState({ access: 'background' });
    },

    async getCurrentFix() {
      if (!store.getState().hasSignal) throw new Error('The fake receiver has no signal');
      return buildFix();
    },

    setFixHandler(handler) {
      fixHandler = handler;
    },

    async startUpdates() {
      if (!appLifecycle.isInForeground()) return 'needsForeground';
      store.setState({ isSubscribed: true });
      return 'started';
    },

    async stopUpdates() {
      store.setState({ isSubscribed: false });
    },
  };
}
