import { containsInstant, type Period } from '../period';
import { filterEvents, type DutyRecord } from './events';
import type { ResolvedLog } from './log';
import { listEntriesInPeriod } from './timeline';

export interface DayRecord {
  record: DutyRecord;
  /** Before the day for the status that continues from an earlier day. */
  startAt: number;
  /** Null for the current status and for a conflict. */
  endAt: number | null;
  /** The record starts inside automatic driving and has no effect. */
  isConflict: boolean;
}

/** Lists the statuses in effect during a log day and the day's conflicts, newest first. */
export function listDayRecords(log: ResolvedLog, day: Period): DayRecord[] {
  const effectiveRecords = listEntriesInPeriod(log.timeline, day).map(
    ({ record, startAt, endAt }) => ({ record, startAt, endAt, isConflict: false }),
  );
  const conflicts = filterEvents(log.events, 'status')
    .filter(({ id, startAt }) => log.conflictIds.has(id) && containsInstant(day, startAt))
    .filter(({ id }) => !log.timeline.some(({ record }) => record.id === id))
    .map((record) => ({ record, startAt: record.startAt, endAt: null, isConflict: true }));
  return [...conflicts, ...effectiveRecords].sort(
    (first, second) => second.startAt - first.startAt,
  );
}

/** The records that `record` replaced, newest first. The last one is the original. */
export function listEarlierVersions(log: ResolvedLog, record: DutyRecord): DutyRecord[] {
  const parent = filterEvents(log.events, 'status').find(({ id }) => id === record.editedFrom);
  return parent ? [parent, ...listEarlierVersions(log, parent)] : [];
}
