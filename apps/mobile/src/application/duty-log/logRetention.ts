import { Mutex } from 'async-mutex';

import {
  deleteSyncedEventsBefore,
  listDriverEvents,
  storedRetentionStartMs,
  upsertLogEvents,
} from '../../db/repositories/logEvents';
import { resolveLog } from '../../domain/eld/log';
import { getRoadsideRange } from '../../domain/eld/report/dateRanges';
import { findDeletionBoundaryMs, needsDeletedDays } from '../../domain/eld/retention';
import { getInstantMs, getIsoDate } from '../../domain/timeZone';
import { fetchLogPage } from '../../sync/logEvents';
import { fetchAllPages } from '../../sync/pagination';
import type { Core } from '../core';
import type { LogStorage } from './logStorage';

export interface LogRetention {
  /** Deletes the signed-in driver's uploaded events that the last 8 log days do not need. */
  deleteLocalData(): Promise<void>;
  /** Downloads what `deleteLocalData` deleted, if anything. Rejects without a response. */
  downloadDeletedDays(): Promise<void>;
}

export function createLogRetention(core: Core, storage: LogStorage): LogRetention {
  const { liveUpdates, logClock, session, reportError } = core;
  const mutex = new Mutex();

  function downloadDeletedDays(): Promise<void> {
    return mutex.runExclusive(async () => {
      if (storage.store.getState().retentionStartMs === null) return;
      const { id, fleetId } = session.requireDriver();
      // All pages are stored immediately, because a status would extend over a missing page.
      const pages = await fetchAllPages((after) => fetchLogPage(session.getApiClient(id), after));
      await storage.runTransaction(async (transaction) => {
        for (const { events } of pages) await upsertLogEvents(transaction, fleetId, events);
        await storedRetentionStartMs.delete(transaction, id);
      });
    });
  }

  function downloadNeededDays(): void {
    const { log, retentionStartMs } = storage.store.getState();
    if (needsDeletedDays(log, retentionStartMs) && !mutex.isLocked()) {
      downloadDeletedDays().catch(reportError);
    }
  }

  storage.store.subscribe(downloadNeededDays);
  liveUpdates.subscribe('logs', downloadNeededDays);

  return {
    downloadDeletedDays,

    deleteLocalData() {
      const { id, timezone } = session.requireDriver();
      const fromDate = getRoadsideRange(getIsoDate(logClock.getNowMs(), timezone)).from;
      const retentionStartMs = getInstantMs(fromDate, timezone);
      return storage.runTransaction(async (transaction) => {
        const log = resolveLog(await listDriverEvents(transaction, id, 0));
        const boundaryMs = findDeletionBoundaryMs(log, retentionStartMs);
        if (boundaryMs === null) return;
        await deleteSyncedEventsBefore(transaction, id, boundaryMs);
        await storedRetentionStartMs.write(transaction, id, retentionStartMs);
      });
    },
  };
}
