import { Mutex } from 'async-mutex';

import type { ApiClient } from '../api/client';
import type { Database, SqlSession } from '../db/database';
import {
  clearRetryDelays,
  deleteOutboxEntry,
  getNextAttemptAtMs,
  insertOutboxEntry,
  listDueEntries,
  postponeOutboxEntry,
  rejectOutboxEntry,
  type NewOutboxEntry,
  type OutboxEntry,
} from '../db/repositories/outbox';
import type { Driver } from '../domain/driver';
import type { Clock } from '../platform/clock';
import { getRetryDelayMs, MAX_RETRY_DELAY_MS } from './backoff';
import { uploadBatch, type RecordResult, type Uploader } from './uploadBatch';

export interface OutboxQueue<Payload> {
  /** Call it in the transaction that stores the record. The upload starts after the commit. */
  enqueue(transaction: SqlSession, entry: NewOutboxEntry<Payload>): Promise<void>;
}

export interface Outbox {
  /** Each queue uploads independently, so a slow photo never delays a duty record. */
  createQueue<Payload>(uploader: Uploader<Payload>): OutboxQueue<Payload>;
  /** Uploads every entry whose retry delay has passed. */
  flush(): Promise<void>;
  /** Like `flush`, but reads nothing unless a retry is due. For location callbacks. */
  flushIfRetryIsDue(): Promise<void>;
  /** Uploads every pending entry, whatever its retry delay. */
  retryNow(): Promise<void>;
  /** Calls `listener` each time that no due entry is left. */
  onFlushed(listener: () => void): void;
  /** Returns what the driver calls a record of `kind`. */
  getLabel(kind: string): string;
}

interface Dependencies {
  database: Database;
  clock: Clock;
  getSignedInDriver(): Driver | null;
  getApiClient(driverId: string): ApiClient;
  reportError(error: unknown): void;
}

interface QueueState {
  uploader: Uploader<unknown>;
  mutex: Mutex;
  nextAttemptAtMs: number | null;
  cancelRetryTimer?: () => void;
}

export function createOutbox(dependencies: Dependencies): Outbox {
  const { database, clock, getSignedInDriver, getApiClient, reportError } = dependencies;
  const queues: QueueState[] = [];
  const flushListeners: (() => void)[] = [];

  async function storeOutcome(
    transaction: SqlSession,
    entry: OutboxEntry,
    result: RecordResult | undefined,
    retryAtMs: number,
  ): Promise<void> {
    if (!result) {
      await postponeOutboxEntry(transaction, entry.id, retryAtMs);
    } else if (result.status === 'rejected') {
      await rejectOutboxEntry(transaction, entry.id, result.detail ?? 'rejected');
    } else {
      await deleteOutboxEntry(transaction, entry.id);
    }
  }

  /** Returns false when the queue has no due entry. */
  async function sendNextBatch(uploader: Uploader<unknown>): Promise<boolean> {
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
    const entries = dueEntries.filter(
      (entry) => (entry.driverId ?? signedInDriver?.id) === senderId,
    );
    const results = await uploadBatch(uploader, getApiClient(senderId), entries).catch(
      (error: unknown) => {
        reportError(error);
        return [];
      },
    );
    const retryAtMs = clock.getNowMs() + getRetryDelayMs(firstEntry.attemptCount);
    await database.runTransaction(async (transaction) => {
      for (const entry of entries) {
        const result = results.find(({ id }) => id === entry.id);
        await storeOutcome(transaction, entry, result, retryAtMs);
      }
    });
    return true;
  }

  async function scheduleRetry(queue: QueueState): Promise<void> {
    const fleetId = getSignedInDriver()?.fleetId ?? null;
    queue.nextAttemptAtMs = await getNextAttemptAtMs(database, queue.uploader.kind, fleetId);
    queue.cancelRetryTimer?.();
    if (queue.nextAttemptAtMs !== null) {
      const delayMs = Math.min(queue.nextAttemptAtMs - clock.getNowMs(), MAX_RETRY_DELAY_MS);
      queue.cancelRetryTimer = clock.startTimer(() => void flush().catch(reportError), delayMs);
    }
  }

  /** Returns the number of batches sent. */
  async function drainQueue(queue: QueueState): Promise<number> {
    queue.nextAttemptAtMs = null;
    let batchCount = 0;
    while (await sendNextBatch(queue.uploader)) batchCount += 1;
    await scheduleRetry(queue);
    return batchCount;
  }

  async function flush(): Promise<void> {
    const batchCounts = await Promise.all(
      queues.map((queue) => queue.mutex.runExclusive(() => drainQueue(queue))),
    );
    // An uploaded parent can release an entry of a queue that had already finished.
    if (batchCounts.some((batchCount) => batchCount > 0)) return flush();
    flushListeners.forEach((listener) => listener());
  }

  return {
    createQueue(uploader) {
      queues.push({ uploader, mutex: new Mutex(), nextAttemptAtMs: null });
      return {
        async enqueue(transaction, entry) {
          await insertOutboxEntry(transaction, uploader.kind, entry, clock.getNowMs());
          // Not awaited: its first read waits for the open transaction to end.
          flush().catch(reportError);
        },
      };
    },
    flush,
    onFlushed: (listener) => flushListeners.push(listener),
    getLabel: (kind) =>
      queues.find(({ uploader }) => uploader.kind === kind)?.uploader.label ?? 'Record',
    async flushIfRetryIsDue() {
      const nowMs = clock.getNowMs();
      if (queues.some(({ nextAttemptAtMs }) => (nextAttemptAtMs ?? Infinity) <= nowMs))
        await flush();
    },
    async retryNow() {
      await clearRetryDelays(database);
      await flush();
    },
  };
}
