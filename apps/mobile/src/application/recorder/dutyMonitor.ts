import { millisecondsInDay } from 'date-fns/constants';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SqlSession } from '../../db/database';
import { storedMonitorState, storedVehicleSelection } from '../../db/repositories/recorder';
import { DEVICE_OWNER_ID } from '../../db/repositories/storedValues';
import { getCurrentRecord, resolveLog, type ResolvedLog } from '../../domain/eld/log';
import { getDriverId, type LogProfile } from '../../domain/eld/logProfile';
import { draftDriveEnd } from '../../domain/recorder/automaticStatus';
import type { CurrentRecord } from '../../domain/recorder/currentRecord';
import { draftFaultChanges } from '../../domain/recorder/faultDetection';
import { advanceMonitor } from '../../domain/recorder/monitor';
import {
  applyFaults,
  getFaults,
  INITIAL_MONITOR_STATE,
  INITIAL_VEHICLE_TRACKING,
  type MonitorState,
} from '../../domain/recorder/monitorState';
import type { VehicleSelection } from '../../domain/recorder/vehicle';
import type { Core } from '../core';
import type { DutyLogFeature } from '../duty-log/dutyLogFeature';
import { createEventBuffer } from './eventBuffer';
import type { LinkState } from './recorderLink';

const CHECKPOINT_INTERVAL_MS = 15_000;
const DEVICE_HISTORY_MS = 30 * millisecondsInDay;

export interface MonitorSnapshot {
  selection: VehicleSelection | null;
  state: MonitorState;
  /** The unidentified driver profile's log. */
  deviceLog: ResolvedLog;
  hasStorageFailure: boolean;
}

/** Stores the monitor's state and events. The caller must not overlap calls. */
export interface DutyMonitor {
  store: StoreApi<MonitorSnapshot>;
  load(): Promise<void>;
  loadDeviceLog(): Promise<void>;
  /** The signed-in driver's current status, stored or not. */
  getDriverRecord(): CurrentRecord | undefined;
  /** Records what `link` reports. A storage failure becomes a malfunction, not a rejection. */
  observeLink(profile: LogProfile, link: LinkState): Promise<void>;
  /** Stores the events that a storage failure has left in the buffer. */
  flushEvents(): Promise<void>;
  updateState(getChanges: (state: MonitorState) => Partial<MonitorState>): Promise<void>;
  /** Ends automatic driving or a special category, before `profile` loses the recorder. */
  endDrive(profile: LogProfile, note: string): Promise<void>;
  /** Changes the signed-in driver's vehicle. */
  changeSelection(selection: VehicleSelection | null): Promise<void>;
}

function isCheckpointDue(state: MonitorState, savedState: MonitorState): boolean {
  return (
    state.motion.isMoving !== savedState.motion.isMoving ||
    state.status.recordId !== savedState.status.recordId ||
    state.clockOffsetMs !== savedState.clockOffsetMs ||
    Math.abs(state.observedAtMs - savedState.observedAtMs) >= CHECKPOINT_INTERVAL_MS
  );
}

export function createDutyMonitor(core: Core, dutyLog: DutyLogFeature): DutyMonitor {
  const { clock, database } = core.services;
  const store = createStore<MonitorSnapshot>(() => ({
    selection: null,
    state: INITIAL_MONITOR_STATE,
    deviceLog: resolveLog([]),
    hasStorageFailure: false,
  }));
  const buffer = createEventBuffer(core, dutyLog, loadDeviceLog);
  let savedState = INITIAL_MONITOR_STATE;

  async function loadDeviceLog(): Promise<void> {
    const fleetId = core.session.getDriver()?.fleetId ?? store.getState().selection?.fleetId;
    if (!fleetId) return;
    const fromMs = core.logClock.getNowMs() - DEVICE_HISTORY_MS;
    store.setState({ deviceLog: await dutyLog.readDeviceLog(fleetId, fromMs) });
  }

  async function readLog(driverId: string | null): Promise<ResolvedLog> {
    if (!driverId) return store.getState().deviceLog;
    const loaded = dutyLog.store.getState();
    if (loaded.driverId === driverId) return loaded.log;
    return dutyLog.readLog(driverId, core.logClock.getNowMs());
  }

  async function readRecord(driverId: string | null): Promise<CurrentRecord | undefined> {
    return buffer.findLatestRecord(driverId) ?? getCurrentRecord(await readLog(driverId));
  }

  async function saveState(session: SqlSession, state: MonitorState): Promise<void> {
    await storedMonitorState.write(session, DEVICE_OWNER_ID, state);
    savedState = state;
  }

  async function trackStorageFailure(operation: () => Promise<void>): Promise<void> {
    const { hasStorageFailure } = store.getState();
    try {
      await operation();
      if (hasStorageFailure) store.setState({ hasStorageFailure: false });
    } catch (error) {
      store.setState({ hasStorageFailure: true });
      if (!hasStorageFailure) core.reportError(error);
    }
  }

  async function observeLink(profile: LogProfile, link: LinkState): Promise<void> {
    const driverId = getDriverId(profile);
    const { state: previousState, deviceLog, hasStorageFailure } = store.getState();
    const { state, drafts } = advanceMonitor(previousState, {
      record: await readRecord(driverId),
      phoneNowMs: clock.getNowMs(),
      measuredClockOffsetMs: link.clockOffsetMs,
      reading: link.reading,
      lastFix: core.locationFeed.store.getState().lastFix,
      driverId,
      deviceLog,
      hasStorageFailure,
    });
    // Published first, because the new events take their time, odometer and indicators from it.
    store.setState({ state });
    if (drafts.length > 0) {
      buffer.addEvents(profile, drafts, (transaction) => saveState(transaction, state));
    }
    await buffer.flush();
    if (isCheckpointDue(state, savedState)) await saveState(database, state);
  }

  return {
    store,
    loadDeviceLog,
    flushEvents: buffer.flush,
    observeLink: (profile, link) => trackStorageFailure(() => observeLink(profile, link)),

    getDriverRecord() {
      const { driverId, log } = dutyLog.store.getState();
      return driverId ? (buffer.findLatestRecord(driverId) ?? getCurrentRecord(log)) : undefined;
    },

    async load() {
      savedState = (await storedMonitorState.read(database, DEVICE_OWNER_ID)) ?? savedState;
      const selection = await storedVehicleSelection.read(database, DEVICE_OWNER_ID);
      store.setState({ selection, state: savedState });
      await loadDeviceLog();
    },

    async updateState(getChanges) {
      const state = { ...store.getState().state, ...getChanges(store.getState().state) };
      await buffer.flush();
      await saveState(database, state);
      store.setState({ state });
    },

    async endDrive(profile, note) {
      await buffer.flush();
      const driverId = getDriverId(profile);
      const record = await readRecord(driverId);
      const draft = draftDriveEnd(store.getState().state.motion, { driverId, record });
      if (!draft) return;
      await dutyLog.append(profile, [{ ...draft, note }]);
      if (!driverId) await loadDeviceLog();
    },

    async changeSelection(selection) {
      const driver = core.session.requireDriver();
      const previous = store.getState().state;
      const faults = { malfunctions: previous.malfunctions, diagnostics: [] };
      const state = { ...applyFaults(previous, driver.id, faults), ...INITIAL_VEHICLE_TRACKING };
      const drafts = draftFaultChanges(getFaults(previous, driver.id), faults);
      await dutyLog.append(driver, drafts, async (transaction) => {
        await storedVehicleSelection.write(transaction, DEVICE_OWNER_ID, selection);
        await saveState(transaction, state);
      });
      store.setState({ selection, state });
      await loadDeviceLog();
    },
  };
}
