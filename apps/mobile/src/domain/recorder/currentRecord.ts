import type { DutyRecord } from '../eld/events';

/** What the monitor reads of a profile's current status, which can still be waiting for storage. */
export type CurrentRecord = Pick<
  DutyRecord,
  'id' | 'status' | 'specialCategory' | 'origin' | 'startAt'
> &
  Partial<Pick<DutyRecord, 'locationSource'>>;

/** Whether `record` accounts for a moving vehicle: Driving, personal conveyance or yard move. */
export function coversMotion(record: CurrentRecord | undefined): boolean {
  return record !== undefined && (record.status === 'D' || record.specialCategory !== null);
}
