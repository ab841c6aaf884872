import { canCorrectClock, draftClockCorrection } from '../../domain/eld/changes/clockCorrection';
import { getCurrentRecord, type ResolvedLog } from '../../domain/eld/log';
import type { Core } from '../core';
import type { LogStorage } from './logStorage';

/**
 * Moves future-dated records into the past as soon as the vehicle unit verifies the clock. Returns
 * the correcting function, for a driver who confirms the clock without a vehicle unit.
 */
export function createClockCorrector(core: Core, storage: LogStorage): () => Promise<void> {
  const { logClock, session, reportError } = core;
  const { clock } = core.services;
  // When each record became the current one, on the monotonic clock.
  const seenAtMsById = new Map<string, number>();
  let correctedLog: ResolvedLog | undefined;

  function getMinAgeMs(recordId: string): number {
    const seenAtMs = seenAtMsById.get(recordId);
    return seenAtMs === undefined ? 0 : clock.getMonotonicMs() - seenAtMs;
  }

  async function correctFutureRecords(): Promise<void> {
    const nowMs = logClock.getNowMs();
    await storage.append(session.requireDriver(), (log) =>
      draftClockCorrection(log, nowMs, getMinAgeMs),
    );
  }

  storage.store.subscribe(({ log }) => {
    const recordId = getCurrentRecord(log)?.id;
    if (recordId && !seenAtMsById.has(recordId)) seenAtMsById.set(recordId, clock.getMonotonicMs());
  });

  // The recorder publishes a frame before it appends Driving, so the correction is stored first.
  storage.vehicleStore.subscribe(({ isClockVerified }) => {
    const { log } = storage.store.getState();
    if (!isClockVerified || log === correctedLog || !canCorrectClock(log, logClock.getNowMs())) {
      return;
    }
    correctedLog = log;
    correctFutureRecords().catch(reportError);
  });

  return correctFutureRecords;
}
