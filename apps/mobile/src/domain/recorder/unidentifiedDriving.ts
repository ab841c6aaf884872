import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { filterEvents, type DutyRecord } from '../eld/events';
import type { ResolvedLog } from '../eld/log';
import { sumLast24HoursMs, sumPeriodsMs } from './periods';

// Appendix A 4.6.1.6.
const DIAGNOSTIC_THRESHOLD_MS = 30 * millisecondsInMinute;
const CLEARING_THRESHOLD_MS = 15 * millisecondsInMinute;
const DIAGNOSTIC_WINDOW_MS = 8 * millisecondsInDay;

export interface UnidentifiedDrive {
  start: DutyRecord;
  end: DutyRecord;
}

/** The finished drives that nobody has claimed and `driverId` has not declined, oldest first. */
export function listUnansweredDrives(
  deviceLog: ResolvedLog,
  driverId: string,
): UnidentifiedDrive[] {
  const answeredIds = new Set(
    filterEvents(deviceLog.events, 'claim')
      .filter((claim) => claim.isAccepted || claim.driverId === driverId)
      .flatMap(({ recordIds }) => recordIds),
  );
  const records = filterEvents(deviceLog.events, 'status').filter(({ id }) => !answeredIds.has(id));
  return records.flatMap((end) => {
    const start = records.find(({ id }) => id === end.drivingId);
    return start && start.startAt < end.startAt ? [{ start, end }] : [];
  });
}

/** Whether unclaimed driving sets the diagnostic or, if `isActive`, keeps it set. */
export function hasExcessUnidentifiedDriving(
  deviceLog: ResolvedLog,
  nowMs: number,
  isActive: boolean,
): boolean {
  const fromMs = nowMs - DIAGNOSTIC_WINDOW_MS;
  const drives = deviceLog.timeline
    .filter(({ status }) => status === 'D')
    .map(({ startAt, endAt }) => ({ startMs: startAt, endMs: endAt ?? nowMs }))
    .filter(({ endMs }) => endMs > fromMs);
  return isActive
    ? sumPeriodsMs(drives, fromMs, nowMs) > CLEARING_THRESHOLD_MS
    : drives.some(({ endMs }) => sumLast24HoursMs(drives, endMs) > DIAGNOSTIC_THRESHOLD_MS);
}
