import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SqlSession } from '../../db/database';
import {
  listDeviceEvents,
  listDriverEvents,
  storedEldDevice,
  storedLogDownload,
  upsertLogEvents,
} from '../../db/repositories/logEvents';
import { DEVICE_OWNER_ID } from '../../db/repositories/storedValues';
import type { Driver } from '../../domain/driver';
import { UNIDENTIFIED_USERNAME, type LogEvent } from '../../domain/eld/events';
import { resolveLog, type ResolvedLog } from '../../domain/eld/log';
import { createEvents, type EventDraft } from '../../domain/eld/newEvents';
import { EMPTY_VEHICLE_STATE, type VehicleState } from '../../domain/eld/vehicleState';
import { LOG_EVENT_UPLOADER } from '../../sync/logEvents';
import type { Core } from '../core';

const LOADED_HISTORY_MS = 30 * 24 * 3_600_000;

export interface DutyLogState {
  /** Whose log this is. Null while nobody is signed in, and until the log is read. */
  driverId: string | null;
  /** At least the last 30 days. It is a new object only after a change. */
  log: ResolvedLog;
  /** Until it is `restored`, `log` can lack records, so no timer may be derived from it. */
  history: 'restored' | 'downloading' | 'unknown';
}

/** A driver, or a fleet's unidentified driver profile. */
export type LogProfile = Driver | { fleetId: string };

/** Runs in the transaction that stores `events`. */
export type AppendHook = (transaction: SqlSession, events: LogEvent[]) => Promise<void>;

/** Drafts, or a function that derives them from the profile's log just before they are stored. */
export type DraftSource =
  | readonly EventDraft[]
  | ((log: ResolvedLog) => readonly EventDraft[] | Promise<readonly EventDraft[]>);

/** Serializes all changes to the log, and keeps `store` equal to what SQLite holds. */
export interface LogStorage {
  store: StoreApi<DutyLogState>;
  vehicleStore: StoreApi<VehicleState>;
  load(): Promise<void>;
  append(profile: LogProfile, drafts: DraftSource, onStored?: AppendHook): Promise<LogEvent[]>;
  readLog(driverId: string, fromMs: number): Promise<ResolvedLog>;
  readDeviceLog(fleetId: string, fromMs?: number): Promise<ResolvedLog>;
}

export function createLogStorage({ services, session, outbox, locationFeed }: Core): LogStorage {
  const { clock, database, generateId } = services;
  const store = createStore<DutyLogState>(() => ({
    driverId: null,
    log: resolveLog([]),
    history: 'downloading',
  }));
  const vehicleStore = createStore(() => EMPTY_VEHICLE_STATE);
  const queue = outbox.createQueue(LOG_EVENT_UPLOADER);
  const mutex = new Mutex();
  const getHistoryStartMs = (): number => clock.getNowMs() - LOADED_HISTORY_MS;

  async function readLog(driverId: string, fromMs: number): Promise<ResolvedLog> {
    return resolveLog(await listDriverEvents(database, driverId, fromMs));
  }

  async function readDeviceLog(fleetId: string, fromMs = 0): Promise<ResolvedLog> {
    return resolveLog(await listDeviceEvents(database, fleetId, fromMs));
  }

  async function getProfileLog(profile: LogProfile): Promise<ResolvedLog> {
    if (!('id' in profile)) return readDeviceLog(profile.fleetId, getHistoryStartMs());
    const { driverId, log } = store.getState();
    return driverId === profile.id ? log : readLog(profile.id, getHistoryStartMs());
  }

  async function appendEvents(
    profile: LogProfile,
    drafts: DraftSource,
    onStored?: AppendHook,
  ): Promise<LogEvent[]> {
    const driver = 'id' in profile ? profile : null;
    // Read before waiting for the lock, so that the events describe the moment of the call.
    const context = {
      driverId: driver?.id ?? null,
      eldUsername: driver?.eldProfile.eldUsername ?? UNIDENTIFIED_USERNAME,
      nowMs: Math.floor(clock.getNowMs()),
      lastFix: locationFeed.store.getState().lastFix,
      vehicleState: vehicleStore.getState(),
      generateId,
    };
    return mutex.runExclusive(async () => {
      const previousLog = await getProfileLog(profile);
      const device = (await storedEldDevice.read(database, DEVICE_OWNER_ID)) ?? {
        deviceId: generateId(),
        eventCount: 0,
      };
      const { events, log } = createEvents(
        previousLog,
        typeof drafts === 'function' ? await drafts(previousLog) : drafts,
        { ...context, ...device },
      );
      await database.runTransaction(async (transaction) => {
        const eventCount = device.eventCount + events.length;
        await storedEldDevice.write(transaction, DEVICE_OWNER_ID, { ...device, eventCount });
        await upsertLogEvents(transaction, profile.fleetId, events);
        for (const event of events) {
          await queue.enqueue(transaction, {
            id: event.id,
            owner: driver ? { driverId: driver.id } : { fleetId: profile.fleetId },
            payload: event,
            parentId: event.type === 'status' ? event.editedFrom : null,
          });
        }
        await onStored?.(transaction, events);
      });
      if (driver?.id === store.getState().driverId) store.setState({ log });
      return events;
    });
  }

  async function loadLog(): Promise<void> {
    const driverId = session.getDriver()?.id;
    if (!driverId) return;
    const log = await readLog(driverId, getHistoryStartMs());
    const download = await storedLogDownload.read(database, driverId);
    if (session.getDriver()?.id !== driverId) return;
    store.setState({ driverId, log, history: download?.isComplete ? 'restored' : 'downloading' });
  }

  session.store.subscribe(({ driver }, previousState) => {
    if (driver?.id !== previousState.driver?.id) store.setState(store.getInitialState());
  });

  return {
    store,
    vehicleStore,
    readLog,
    readDeviceLog,
    append: appendEvents,
    load: () => mutex.runExclusive(loadLog),
  };
}
