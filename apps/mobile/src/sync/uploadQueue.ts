import { Mutex } from 'async-mutex';

import type { ApiClient } from '../api/client';
import type { Database } from '../db/database';
import {
  deleteOutboxEntry,
  getNextAttemptAtMs,
  listDueEntries,
  postponeOutboxEntry,
  rejectOutboxEntry,
  type OutboxEntry,
} from '../db/repositories/outbox';
import type { Driver } from '../domain/driver';
import type { Clock } from '../platform/clock';
import { createRestartableTimer } from '../platform/timer';
import { getRetryDelayMs, MAX_RETRY_DELAY_MS } from './backoff';
import { limitBatchLength, uploadBatch, type RecordResult, type Uploader } from './uploadBatch';

/** Uploads the outbox entries of one kind, one request at a time, with its own retry timer. */
export interface UploadQueue {
  uploader: Uploader<unknown>;
  /** Sends every due entry, and returns the number of batches. */
  drain(): Promise<number>;
  isRetryDue(): boolean;
}

export interface UploadDependencies {
  database: Database;
  clock: Clock;
  getSignedInDriver(): Driver | null;
  getApiClient(driverId: string): ApiClient;
  reportError(error: unknown): void;
}

export function createUploadQueue(
  { database, clock, getSignedInDriver, getApiClient, reportError }: UploadDependencies,
  uploader: Uploader<unknown>,
  onRetryDue: () => void,
): UploadQueue {
  const mutex = new Mutex();
  const retryTimer = createRestartableTimer(clock);
  let nextAttemptAtMs: number | null = null;

  function storeResults(
    entries: OutboxEntry[],
    results: RecordResult[],
    retryAtMs: number,
  ): Promise<void> {
    const resultsById = new Map(results.map((result) => [result.id, result]));
    return database.runTransaction(async (transaction) => {
      for (const { id } of entries) {
        const result = resultsById.get(id);
        if (!result) {
          await postponeOutboxEntry(transaction, id, retryAtMs);
        } else if (result.status === 'rejected') {
          await rejectOutboxEntry(transaction, id, result.detail ?? 'rejected');
        } else {
          await deleteOutboxEntry(transaction, id);
        }
      }
    });
  }

  /** Returns false when the queue has no due entry. */
  async function sendNextBatch(): Promise<boolean> {
    const signedInDriver = getSignedInDriver();
    const dueEntries = await listDueEntries(database, {
      kind: uploader.kind,
      fleetId: signedInDriver?.fleetId ?? null,
      nowMs: clock.getNowMs(),
      maxDelayMs: MAX_RETRY_DELAY_MS,
      limit: uploader.batchSize,
    });
    const [firstEntry] = dueEntries;
    const senderId = firstEntry?.driverId ?? signedInDriver?.id;
    if (!firstEntry || !senderId) return false;

    // A request has one token, so it carries only the entries of that token's driver.
    const entries = limitBatchLength(
      dueEntries.filter((entry) => (entry.driverId ?? signedInDriver?.id) === senderId),
    );
    const results = await uploadBatch(uploader, getApiClient(senderId), entries).catch(
      (error: unknown) => {
        reportError(error);
        return [];
      },
    );
    const retryAtMs = clock.getNowMs() + getRetryDelayMs(firstEntry.attemptCount);
    await storeResults(entries, results, retryAtMs);
    return true;
  }

  async function scheduleRetry(): Promise<void> {
    const fleetId = getSignedInDriver()?.fleetId ?? null;
    nextAttemptAtMs = await getNextAttemptAtMs(database, uploader.kind, fleetId);
    if (nextAttemptAtMs === null) return;
    const delayMs = Math.min(nextAttemptAtMs - clock.getNowMs(), MAX_RETRY_DELAY_MS);
    retryTimer.restart(onRetryDue, delayMs);
  }

  async function sendDueEntries(): Promise<number> {
    retryTimer.cancel();
    nextAttemptAtMs = null;
    let batchCount = 0;
    while (await sendNextBatch()) batchCount += 1;
    await scheduleRetry();
    return batchCount;
  }

  return {
    uploader,
    drain: () => mutex.runExclusive(sendDueEntries),
    isRetryDue: () => nextAttemptAtMs !== null && clock.getNowMs() >= nextAttemptAtMs,
  };
}
