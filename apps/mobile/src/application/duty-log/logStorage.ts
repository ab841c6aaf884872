import { Mutex } from 'async-mutex';
import { millisecondsInDay } from 'date-fns/constants';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SqlSession } from '../../db/database';
import {
  listDeviceEvents,
  listDriverEvents,
  storedEldDevice,
  storedRetentionStartMs,
  storedLogDownload,
  upsertLogEvents,
} from '../../db/repositories/logEvents';
import { DEVICE_OWNER_ID } from '../../db/repositories/storedValues';
import type { Driver } from '../../domain/driver';
import { CERTIFIABLE_DAY_COUNT } from '../../domain/eld/certification';
import { draftDriveContinuation } from '../../domain/eld/changes/driveContinuation';
import type { PositionContext } from '../../domain/eld/eventLocation';
import type { LogEvent } from '../../domain/eld/events';
import { resolveLog, type ResolvedLog } from '../../domain/eld/log';
import type { LogProfile } from '../../domain/eld/logProfile';
import type { EventDraft } from '../../domain/eld/newEvents';
import type { VehicleState } from '../../domain/eld/vehicleState';
import type { LogPage } from '../../sync/logEvents';
import type { Core } from '../core';
import { createEventWriter, type AppendHook, type EventContext } from './eventWriter';

// The cycle violations of the oldest certifiable day depend on the 7 days before it.
const LOADED_HISTORY_MS = (CERTIFIABLE_DAY_COUNT + 8) * millisecondsInDay;

export interface DutyLogState {
  /** The owner of `log`. Null while nobody is signed in, and until the log is read. */
  driverId: string | null;
  /** At least the last 38 days. It is a new object only after a change. */
  log: ResolvedLog;
  /** Until it is `restored`, `log` can lack records, so no timer may be derived from it. */
  history: 'restored' | 'downloading' | 'unknown';
  /** The start of the first log day that `deleteLocalData` kept. Null if no day is missing. */
  retentionStartMs: number | null;
}

/** Drafts, or a function that derives them from the profile's log just before they are stored. */
export type DraftSource =
  | readonly EventDraft[]
  | ((log: ResolvedLog) => readonly EventDraft[] | Promise<readonly EventDraft[]>);

/** Serializes all changes to the log, and keeps `store` equal to what SQLite holds. */
export interface LogStorage {
  store: StoreApi<DutyLogState>;
  vehicleStore: StoreApi<VehicleState>;
  /** The current time, location fix and vehicle state, all on the log clock. */
  getPositionContext(): PositionContext;
  load(): Promise<void>;
  storePage(driver: Driver, page: LogPage): Promise<void>;
  /** Reloads `store` after `changeRows` commits. */
  runTransaction(changeRows: (transaction: SqlSession) => Promise<void>): Promise<void>;
  append(profile: LogProfile, drafts: DraftSource, onStored?: AppendHook): Promise<LogEvent[]>;
  /** Captures the time, position and reading for an `append` that can run later, or be retried. */
  prepareAppend(
    profile: LogProfile,
    drafts: DraftSource,
    onStored?: AppendHook,
  ): () => Promise<LogEvent[]>;
  readLog(driverId: string, fromMs: number): Promise<ResolvedLog>;
  readDeviceLog(fleetId: string, fromMs?: number): Promise<ResolvedLog>;
}

export function createLogStorage(core: Core): LogStorage {
  const { session, logClock, vehicleMotion, reportError } = core;
  const { database } = core.services;
  const store = createStore<DutyLogState>(() => ({
    driverId: null,
    log: resolveLog([]),
    history: 'downloading',
    retentionStartMs: null,
  }));
  const writer = createEventWriter(core);
  const mutex = new Mutex();
  const getHistoryStartMs = (): number => logClock.getNowMs() - LOADED_HISTORY_MS;

  async function readLog(driverId: string, fromMs: number): Promise<ResolvedLog> {
    return resolveLog(await listDriverEvents(database, driverId, fromMs));
  }

  async function readDeviceLog(fleetId: string, fromMs = 0): Promise<ResolvedLog> {
    return resolveLog(await listDeviceEvents(database, fleetId, fromMs));
  }

  async function getProfileLog({ driverId, fleetId }: EventContext): Promise<ResolvedLog> {
    if (!driverId) return readDeviceLog(fleetId, getHistoryStartMs());
    const state = store.getState();
    return state.driverId === driverId ? state.log : readLog(driverId, getHistoryStartMs());
  }

  async function appendEvents(
    context: EventContext,
    source: DraftSource,
    onStored?: AppendHook,
  ): Promise<LogEvent[]> {
    const previousLog = await getProfileLog(context);
    const drafts = typeof source === 'function' ? await source(previousLog) : source;
    const { events, log } = await writer.writeEvents(previousLog, drafts, context, onStored);
    if (context.driverId && context.driverId === store.getState().driverId) store.setState({ log });
    return events;
  }

  const prepareAppend: LogStorage['prepareAppend'] = (profile, drafts, onStored) => {
    const context = writer.captureContext(profile);
    return () => mutex.runExclusive(() => appendEvents(context, drafts, onStored));
  };

  async function loadLog(): Promise<void> {
    const driverId = session.getDriver()?.id;
    if (!driverId) return;
    const log = await readLog(driverId, getHistoryStartMs());
    const download = await storedLogDownload.read(database, driverId);
    const retentionStartMs = await storedRetentionStartMs.read(database, driverId);
    if (session.getDriver()?.id !== driverId) return;
    const history = download?.isComplete ? 'restored' : store.getState().history;
    store.setState({ driverId, log, history, retentionStartMs });
  }

  async function storePage(driver: Driver, page: LogPage): Promise<void> {
    const device = await storedEldDevice.read(database, DEVICE_OWNER_ID);
    const { driverId, log, history } = store.getState();
    if (page.events.length === 0 && history === 'restored') return;

    const context = writer.captureContext(driver);
    const motion = { ...context.vehicleState, ...vehicleMotion.store.getState() };
    const drafts =
      device && driverId === driver.id
        ? draftDriveContinuation(log, page.events, { ...context, ...device, ...motion })
        : [];
    if (drafts.length > 0) await appendEvents(context, drafts);
    await database.runTransaction(async (transaction) => {
      await upsertLogEvents(transaction, driver.fleetId, page.events);
      await storedLogDownload.write(transaction, driver.id, {
        serverSequence: page.lastSequence,
        isComplete: !page.hasMore && session.getDriver()?.id === driver.id,
      });
    });
    if (!page.hasMore) await loadLog();
    else if (driverId === driver.id) store.setState({ history: 'downloading' });
  }

  async function markDownloadIncomplete(driverId: string): Promise<void> {
    const download = await storedLogDownload.read(database, driverId);
    if (download) {
      await storedLogDownload.write(database, driverId, { ...download, isComplete: false });
    }
  }

  session.onDriverChange((previousDriver) => {
    store.setState(store.getInitialState());
    // The driver can work on another phone before the next sign-in on this one.
    if (previousDriver) {
      mutex.runExclusive(() => markDownloadIncomplete(previousDriver.id)).catch(reportError);
    }
  });

  return {
    store,
    vehicleStore: writer.vehicleStore,
    getPositionContext: writer.getPositionContext,
    readLog,
    readDeviceLog,
    prepareAppend,
    append: (profile, drafts, onStored) => prepareAppend(profile, drafts, onStored)(),
    storePage: (driver, page) => mutex.runExclusive(() => storePage(driver, page)),
    runTransaction: (changeRows) =>
      mutex.runExclusive(async () => {
        await database.runTransaction(changeRows);
        await loadLog();
      }),
    load: () => mutex.runExclusive(loadLog),
  };
}
