import type { SqlSession } from '../db/database';
import {
  clearRetryDelays,
  insertOutboxEntry,
  type NewOutboxEntry,
} from '../db/repositories/outbox';
import type { Uploader } from './uploadBatch';
import { createUploadQueue, type UploadDependencies, type UploadQueue } from './uploadQueue';

export interface OutboxQueue<Payload> {
  /** Call it in the transaction that stores the record. The upload starts after the commit. */
  enqueue(transaction: SqlSession, entry: NewOutboxEntry<Payload>): Promise<void>;
}

export interface Outbox {
  /** Each queue uploads independently, so a slow photo never delays a duty record. */
  createQueue<Payload>(uploader: Uploader<Payload>): OutboxQueue<Payload>;
  /** For location callbacks, between which Android suspends the retry timers. */
  flushIfRetryIsDue(): Promise<void>;
  /** Uploads every pending entry, whatever its retry delay. */
  retryNow(): Promise<void>;
  /** Calls `listener` each time that no due entry is left. */
  onFlushed(listener: () => void): void;
  /** Returns what the driver calls a record of `kind`. */
  getLabel(kind: string): string;
}

export function createOutbox(dependencies: UploadDependencies): Outbox {
  const { database, clock, reportError } = dependencies;
  const queues: UploadQueue[] = [];
  const flushListeners: (() => void)[] = [];

  async function flushQueues(): Promise<void> {
    const batchCounts = await Promise.all(queues.map((queue) => queue.drain()));
    // An uploaded parent can release an entry of a queue that had already finished.
    if (batchCounts.some((batchCount) => batchCount > 0)) return flushQueues();
    flushListeners.forEach((listener) => listener());
  }

  function startFlush(): void {
    flushQueues().catch(reportError);
  }

  return {
    createQueue(uploader) {
      queues.push(createUploadQueue(dependencies, uploader, startFlush));
      return {
        async enqueue(transaction, entry) {
          await insertOutboxEntry(transaction, uploader.kind, entry, clock.getNowMs());
          // Its first read waits for the open transaction to end.
          startFlush();
        },
      };
    },
    onFlushed: (listener) => flushListeners.push(listener),
    getLabel: (kind) =>
      queues.find(({ uploader }) => uploader.kind === kind)?.uploader.label ?? 'Record',
    async flushIfRetryIsDue() {
      if (queues.some((queue) => queue.isRetryDue())) await flushQueues();
    },
    async retryNow() {
      await clearRetryDelays(database);
      await flushQueues();
    },
  };
}
