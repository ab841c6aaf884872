import { isRequestError } from '../api/errors';
import type { Entitlements } from '../sync/entitlements';
import { createLiveUpdates, type LiveUpdates } from '../sync/liveUpdates';
import { createOutbox, type Outbox } from '../sync/outbox';
import type { Push } from '../sync/push';
import { createSession, type Session } from './account/session';
import { createConnectivity, type Connectivity } from './connectivity';
import { createLocationFeed, type LocationFeed } from './locationFeed';
import { createLogClock, type LogClock } from './logClock';
import { createPreferencesManager, type PreferencesManager } from './preferences';
import type { Services } from './services';
import { createVehicleMotion, type VehicleMotion } from './vehicleMotion';
import { createVoiceQueue, type VoiceQueue } from './voiceQueue';

/** The dependencies of every feature. */
export interface Core {
  services: Services;
  connectivity: Connectivity;
  entitlements: Entitlements;
  liveUpdates: LiveUpdates;
  locationFeed: LocationFeed;
  logClock: LogClock;
  outbox: Outbox;
  preferences: PreferencesManager;
  push: Push;
  session: Session;
  vehicleMotion: VehicleMotion;
  voiceQueue: VoiceQueue;
  /** Logs the failure of work that no caller awaits. A failed request is expected, not logged. */
  reportError(error: unknown): void;
}

/** The lifecycle hooks that the runtime calls on each feature. */
export interface Feature {
  /**
   * Restores the feature's state from the phone, after the session is restored. Screens and
   * location callbacks wait for it, so it must not wait for the network, GPS or Bluetooth.
   */
  start?(): Promise<void>;
  /** Removes what the feature stores for `driverId`, except unsent records and drafts. */
  deleteLocalData?(driverId: string): Promise<void>;
}

export function createCore(services: Services): Core {
  const { apiUrl, clock, database, network, notifications, sockets, textToSpeech } = services;

  function reportError(error: unknown): void {
    if (!isRequestError(error)) services.logError(error);
  }

  const connectivity = createConnectivity(network);
  const session = createSession(services, connectivity, reportError);
  const preferences = createPreferencesManager(database, session);
  const liveUpdates = createLiveUpdates({
    apiUrl,
    clock,
    sockets,
    getToken: () => session.tokens.read(session.requireDriver().id),
    reportError,
  });

  return {
    services,
    connectivity,
    session,
    preferences,
    liveUpdates,
    reportError,
    entitlements: services.createEntitlements({ sessionStore: session.store, clock }),
    push: services.createPush({ liveUpdates, notifications }),
    locationFeed: createLocationFeed(services, reportError),
    logClock: createLogClock(clock.getNowMs),
    vehicleMotion: createVehicleMotion(),
    outbox: createOutbox({
      database,
      clock,
      getSignedInDriver: session.getDriver,
      getApiClient: session.getApiClient,
      reportError,
    }),
    voiceQueue: createVoiceQueue({
      textToSpeech,
      getVolume: () => preferences.store.getState().voiceVolume,
      reportError,
    }),
  };
}
