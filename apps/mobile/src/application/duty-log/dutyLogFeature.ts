import type { StoreApi } from 'zustand/vanilla';

import { deleteSyncedEventsBefore } from '../../db/repositories/logEvents';
import { hasHeldEntitlement, type Driver } from '../../domain/driver';
import { draftClaim, type ClaimAnswer } from '../../domain/eld/claims';
import type { DutyStatus, LogEvent, SpecialCategory } from '../../domain/eld/events';
import type { ResolvedLog } from '../../domain/eld/log';
import type { VehicleState } from '../../domain/eld/vehicleState';
import type { Core, Feature } from '../core';
import { createLogDownloader } from './logDownload';
import {
  createLogStorage,
  LOADED_HISTORY_MS,
  type AppendHook,
  type DraftSource,
  type DutyLogState,
  type LogProfile,
} from './logStorage';

export interface StatusChange {
  status: DutyStatus;
  specialCategory?: SpecialCategory | null;
  note?: string;
  /** Stored only when there is no valid position. */
  locationText?: string;
}

export interface DutyLogFeature extends Feature {
  store: StoreApi<DutyLogState>;
  /** The recorder writes it, and each new event reads it. */
  vehicleStore: StoreApi<VehicleState>;
  /** Stores and enqueues events in one transaction. It waits for neither GPS nor the network. */
  append(profile: LogProfile, drafts: DraftSource, onStored?: AppendHook): Promise<LogEvent[]>;
  /** Records the signed-in driver's own choice of status. */
  changeStatus(change: StatusChange): Promise<void>;
  /** Claims or declines a drive of `readDeviceLog` for the signed-in driver. */
  answerUnidentifiedDriving(answer: ClaimAnswer): Promise<void>;
  /** Reads a driver's log from `fromMs` on, with the earlier events that lead up to `fromMs`. */
  readLog(driverId: string, fromMs: number): Promise<ResolvedLog>;
  /** Reads the unidentified profile's log, with this device's claims and malfunctions. */
  readDeviceLog(fleetId: string, fromMs?: number): Promise<ResolvedLog>;
  /** Downloads the signed-in driver's new events. Rejects when the server does not answer. */
  download(): Promise<void>;
}

export function createDutyLogFeature(core: Core): DutyLogFeature {
  const { session, services } = core;
  const storage = createLogStorage(core);
  const { store, vehicleStore, append, readLog, readDeviceLog } = storage;

  async function recordSession(driver: Driver, action: 'login' | 'logout'): Promise<void> {
    if (hasHeldEntitlement(driver, 'eld')) await append(driver, [{ type: 'session', action }]);
  }

  session.onSignIn(async (driver) => {
    await Promise.all([storage.load(), recordSession(driver, 'login')]);
  });
  session.onBeforeSignOut((driver) => recordSession(driver, 'logout'));

  return {
    store,
    vehicleStore,
    append,
    readLog,
    readDeviceLog,
    start: storage.load,
    download: createLogDownloader(core, storage),

    // The timers and a roadside inspection need the recent log (49 CFR 395.8(k)(2)), so it stays.
    async deleteLocalData(driverId) {
      const fromMs = services.clock.getNowMs() - LOADED_HISTORY_MS;
      await deleteSyncedEventsBefore(services.database, driverId, fromMs);
    },

    async changeStatus(change) {
      await append(session.requireDriver(), [{ ...change, type: 'status', origin: 'driver' }]);
    },

    async answerUnidentifiedDriving(answer) {
      const driver = session.requireDriver();
      await append(driver, async (log) =>
        draftClaim(answer, await readDeviceLog(driver.fleetId), log, services.generateId()),
      );
    },
  };
}
