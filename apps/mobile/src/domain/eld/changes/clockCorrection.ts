import { millisecondsInMinute } from 'date-fns/constants';

import type { DutyRecord } from '../events';
import type { ResolvedLog } from '../log';
import type { EventDraft } from '../newEvents';
import { draftEdit } from './edits';

// The deviation from UTC that 49 CFR 395 subpart B, appendix A, 4.3.1.5 allows.
export const MAX_CLOCK_DEVIATION_MS = 10 * millisecondsInMinute;

const CORRECTION_NOTE = 'Time corrected: the phone clock was ahead';

/** Either the clock is behind now, or it was ahead when the latest records were made. */
export function isLogAheadOfClock({ timeline }: ResolvedLog, nowMs: number): boolean {
  return (timeline.at(-1)?.startAt ?? nowMs) > nowMs + MAX_CLOCK_DEVIATION_MS;
}

/** Automatic driving cannot move, so neither can the records after a drive in the future. */
export function canCorrectClock(log: ResolvedLog, nowMs: number): boolean {
  return (
    isLogAheadOfClock(log, nowMs) &&
    log.drivingIntervals.every(({ startAt, endAt }) => (endAt ?? startAt) <= nowMs)
  );
}

/** The least by which the clock was ahead when it dated the last misdated record. */
function estimateClockErrorMs(
  futureRecords: readonly DutyRecord[],
  nowMs: number,
  getMinAgeMs: (recordId: string) => number,
): number {
  const lastRecord = futureRecords.filter(({ recordedAt }) => recordedAt > nowMs).at(-1);
  if (!lastRecord) return 0;
  const nextChangeMs = futureRecords[futureRecords.indexOf(lastRecord) + 1]?.recordedAt ?? nowMs;
  // A period of one minute stays visible and editable.
  const latestStartMs = Math.min(
    nextChangeMs - millisecondsInMinute,
    nowMs - getMinAgeMs(lastRecord.id),
  );
  return lastRecord.startAt - Math.floor(latestStartMs);
}

/**
 * The edits that move the records after `nowMs`, which must be the true time, into the past. Those
 * that the wrong clock dated move together. Those that only followed them get their `recordedAt`.
 */
export function draftClockCorrection(
  log: ResolvedLog,
  nowMs: number,
  getMinAgeMs: (recordId: string) => number,
): EventDraft[] {
  if (!canCorrectClock(log, nowMs)) return [];
  const firstIndex = log.timeline.findIndex(({ startAt }) => startAt > nowMs);
  const futureRecords = log.timeline.slice(firstIndex).map(({ record }) => record);
  const clockErrorMs = estimateClockErrorMs(futureRecords, nowMs, getMinAgeMs);
  let previousStartAt = log.timeline[firstIndex - 1]?.startAt ?? -Infinity;

  return futureRecords.flatMap((record) => {
    const estimateMs =
      record.recordedAt > nowMs ? record.startAt - clockErrorMs : record.recordedAt;
    const startAt = Math.max(estimateMs, previousStartAt + 1);
    previousStartAt = startAt;
    return draftEdit(log, { ...record, editedFrom: record.id, startAt, note: CORRECTION_NOTE });
  });
}
