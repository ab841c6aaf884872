import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SqlSession } from '../../db/database';
import { storedMonitorState, storedVehicleSelection } from '../../db/repositories/recorder';
import { DEVICE_OWNER_ID } from '../../db/repositories/storedValues';
import { isAutomaticDriving } from '../../domain/eld/automaticDriving';
import { resolveLog, type ResolvedLog } from '../../domain/eld/log';
import type { TimelineEntry } from '../../domain/eld/timeline';
import { draftFaultChanges } from '../../domain/recorder/faultDetection';
import { advanceMonitor, type MonitorStep } from '../../domain/recorder/monitor';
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
import type { LogProfile } from '../duty-log/logStorage';
import type { LinkState } from './recorderLink';

const CHECKPOINT_INTERVAL_MS = 15_000;
const DEVICE_HISTORY_MS = 30 * 24 * 3_600_000;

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
  /** Records what `link` reports. A storage failure becomes a malfunction, not a rejection. */
  observeLink(profile: LogProfile, link: LinkState): Promise<void>;
  updateState(getChanges: (state: MonitorState) => Partial<MonitorState>): Promise<void>;
  /** Ends the automatic driving of a profile that is about to lose the recorder. */
  endDrive(profile: LogProfile, note: string): Promise<void>;
  /** Changes the signed-in driver's vehicle. */
  changeSelection(selection: VehicleSelection | null): Promise<void>;
}

export function getDriverId(profile: LogProfile): string | null {
  return 'id' in profile ? profile.id : null;
}

export function createDutyMonitor(core: Core, dutyLog: DutyLogFeature): DutyMonitor {
  const { clock, database } = core.services;
  const store = createStore<MonitorSnapshot>(() => ({
    selection: null,
    state: INITIAL_MONITOR_STATE,
    deviceLog: resolveLog([]),
    hasStorageFailure: false,
  }));
  let savedState = INITIAL_MONITOR_STATE;

  async function loadDeviceLog(): Promise<void> {
    const fleetId = core.session.getDriver()?.fleetId ?? store.getState().selection?.fleetId;
    if (!fleetId) return;
    const fromMs = clock.getNowMs() - DEVICE_HISTORY_MS;
    store.setState({ deviceLog: await dutyLog.readDeviceLog(fleetId, fromMs) });
  }

  async function getCurrentEntry(profile: LogProfile): Promise<TimelineEntry | undefined> {
    const driverId = getDriverId(profile);
    if (!driverId) return store.getState().deviceLog.timeline.at(-1);
    const loaded = dutyLog.store.getState();
    const isLoaded = loaded.driverId === driverId;
    const log = isLoaded ? loaded.log : await dutyLog.readLog(driverId, clock.getNowMs());
    return log.timeline.at(-1);
  }

  async function saveState(session: SqlSession, state: MonitorState): Promise<void> {
    await storedMonitorState.write(session, DEVICE_OWNER_ID, state);
    savedState = state;
  }

  function isCheckpointDue({ motion, observedAtMs }: MonitorState): boolean {
    return (
      motion.isMoving !== savedState.motion.isMoving ||
      Math.abs(observedAtMs - savedState.observedAtMs) >= CHECKPOINT_INTERVAL_MS
    );
  }

  async function saveStep(profile: LogProfile, { state, drafts }: MonitorStep): Promise<void> {
    if (drafts.length > 0) {
      await dutyLog.append(profile, drafts, (transaction) => saveState(transaction, state));
      if (!getDriverId(profile)) await loadDeviceLog();
    } else if (isCheckpointDue(state)) {
      await saveState(database, state);
    }
  }

  return {
    store,
    loadDeviceLog,

    async load() {
      savedState = (await storedMonitorState.read(database, DEVICE_OWNER_ID)) ?? savedState;
      const selection = await storedVehicleSelection.read(database, DEVICE_OWNER_ID);
      store.setState({ selection, state: savedState });
      await loadDeviceLog();
    },

    async observeLink(profile, { reading, clockOffsetMs }) {
      const { state, deviceLog, hasStorageFailure } = store.getState();
      try {
        const step = advanceMonitor(state, {
          entry: await getCurrentEntry(profile),
          driverId: getDriverId(profile),
          phoneNowMs: clock.getNowMs(),
          measuredClockOffsetMs: clockOffsetMs,
          lastFix: core.locationFeed.store.getState().lastFix,
          reading,
          deviceLog,
          hasStorageFailure,
        });
        // Published first, because the new events take their odometer and indicators from it.
        store.setState({ state: step.state });
        await saveStep(profile, step);
        if (hasStorageFailure) store.setState({ hasStorageFailure: false });
      } catch (error) {
        // With the earlier state restored, the next observation drafts the same events again.
        const { motion } = store.getState().state;
        store.setState({ state: { ...state, motion }, hasStorageFailure: true });
        if (!hasStorageFailure) core.reportError(error);
      }
    },

    async updateState(getChanges) {
      const state = { ...store.getState().state, ...getChanges(store.getState().state) };
      await saveState(database, state);
      store.setState({ state });
    },

    async endDrive(profile, note) {
      const entry = await getCurrentEntry(profile);
      if (!entry || !isAutomaticDriving(entry.record)) return;
      const { state } = store.getState();
      const lastMovedAtMs = state.motion.stoppedAtMs ?? state.lastReading?.readAtMs ?? 0;
      // Nobody is on duty in the unidentified profile, so its drive ends with the last motion.
      const details = getDriverId(profile)
        ? { origin: 'driver' as const }
        : { startAt: lastMovedAtMs + state.clockOffsetMs };
      await saveStep(profile, {
        state,
        drafts: [{ type: 'status', status: 'ON', note, ...details }],
      });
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
