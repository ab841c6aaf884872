import { filterEvents, type DutyRecord, type LogEvent } from './events';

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

/**
 * `sortedEvents` includes replaced records, so an edit moves no interval. The recording device's
 * next status ends a drive. If that device never reports one, as after a dead battery, the first
 * status change that another device made after the drive's last intermediate log ends it.
 */
export function findDrivingIntervals(sortedEvents: readonly LogEvent[]): DrivingInterval[] {
  const records = filterEvents(sortedEvents, 'status');
  const lastMotionAtById = new Map(
    filterEvents(sortedEvents, 'intermediate').map((log) => [log.drivingId, log.startAt]),
  );
  const deviceIdsById = new Map(records.map(({ id, deviceId }) => [id, deviceId]));
  const reportedEndAtById = new Map<string, number>();
  for (const { drivingId, deviceId, startAt } of records) {
    if (drivingId && deviceIdsById.get(drivingId) === deviceId) {
      reportedEndAtById.set(drivingId, startAt);
    }
  }

  return records.filter(isAutomaticDriving).map(({ id, startAt }) => {
    const lastMotionAt = Math.max(startAt, lastMotionAtById.get(id) ?? startAt);
    const endAt =
      reportedEndAtById.get(id) ??
      records.find((record) => !record.isBackdated && record.startAt > lastMotionAt)?.startAt;
    return {
      recordId: id,
      startAt,
      endAt: endAt === undefined ? null : Math.max(endAt, lastMotionAt),
    };
  });
}
