import { millisecondsInMinute } from 'date-fns/constants';

import { filterEvents, type DutyRecord, type LogEvent } from './events';

// A drive in progress has an event every hour, and ends 6 minutes after the vehicle stops.
export const MAX_EVENT_INTERVAL_MS = 66 * millisecondsInMinute;

/** Driving that the vehicle recorded. No other record can shorten it (49 CFR 395.30(c)). */
export interface DrivingInterval {
  recordId: string;
  startAt: number;
  /** Null while the drive continues. */
  endAt: number | null;
}

export function isAutomaticDriving({
  status,
  origin,
}: Pick<DutyRecord, 'status' | 'origin'>): boolean {
  return status === 'D' && (origin === 'auto' || origin === 'unidentified');
}

/** How much later than the clock an automatic drive had to start, to follow the previous record. */
export function getDriveShiftMs(record: DutyRecord): number {
  return isAutomaticDriving(record) ? Math.max(record.startAt - record.recordedAt, 0) : 0;
}

/** Excludes a status change that a drive continued through, or that was edited before its start. */
function listDriveEndCandidates(sortedEvents: readonly LogEvent[]): DutyRecord[] {
  const records = filterEvents(sortedEvents, 'status');
  const conflictIds = new Set(
    filterEvents(sortedEvents, 'intermediate').flatMap((log) => log.conflictIds ?? []),
  );
  const editedAtById = new Map(records.map((edit) => [edit.editedFrom, edit.recordedAt]));
  return records.filter(
    ({ id, isBackdated, startAt }) =>
      !isBackdated && !conflictIds.has(id) && startAt <= (editedAtById.get(id) ?? Infinity),
  );
}

/** Maps a driving record's ID to the start of the next status on the device that recorded it. */
function findReportedEnds(records: readonly DutyRecord[]): Map<string, number> {
  const deviceIdsById = new Map(records.map(({ id, deviceId }) => [id, deviceId]));
  const endAtById = new Map<string, number>();
  for (const { drivingId, deviceId, startAt } of records) {
    if (drivingId && deviceIdsById.get(drivingId) === deviceId) endAtById.set(drivingId, startAt);
  }
  return endAtById;
}

/**
 * `sortedEvents` includes replaced records, so an edit moves no interval. The recording device's
 * next status ends a drive. If that device never reports one, as after a dead battery, the first
 * status change that another device made after the drive's last intermediate log ends it. Only the
 * time up to the first missed intermediate log then counts as recorded; the rest is editable.
 */
export function findDrivingIntervals(sortedEvents: readonly LogEvent[]): DrivingInterval[] {
  const records = filterEvents(sortedEvents, 'status');
  const lastMotionAtById = new Map(
    filterEvents(sortedEvents, 'intermediate').map((log) => [log.drivingId, log.startAt]),
  );
  const endCandidates = listDriveEndCandidates(sortedEvents);
  const reportedEndAtById = findReportedEnds(records);

  return records.filter(isAutomaticDriving).map(({ id, startAt }) => {
    const lastMotionAt = Math.max(startAt, lastMotionAtById.get(id) ?? startAt);
    const nextChange = endCandidates.find((record) => record.startAt > lastMotionAt);
    const endAt =
      reportedEndAtById.get(id) ??
      (nextChange && Math.min(nextChange.startAt, lastMotionAt + MAX_EVENT_INTERVAL_MS));
    return {
      recordId: id,
      startAt,
      endAt: endAt === undefined ? null : Math.max(endAt, lastMotionAt),
    };
  });
}
