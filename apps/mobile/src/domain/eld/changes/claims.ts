import { filterEvents } from '../events';
import type { ResolvedLog } from '../log';
import { copyEventFields, type EventDraft } from '../newEvents';
import { findEntryAt } from '../timeline';

export interface ClaimAnswer {
  /** The ID of a finished driving record of the unidentified profile. */
  recordId: string;
  isAccepted: boolean;
  note: string;
}

/**
 * The events with which a driver claims or declines one unidentified drive. A claim copies the
 * drive into `driverLog` as `newDrivingId`, and resumes the driver's own status after it.
 */
export function draftClaim(
  { recordId, isAccepted, note }: ClaimAnswer,
  deviceLog: ResolvedLog,
  driverLog: ResolvedLog,
  newDrivingId: string,
): EventDraft[] {
  const records = filterEvents(deviceLog.events, 'status');
  const drive = records.find(({ id }) => id === recordId);
  const stop = records.find(({ drivingId }) => drivingId === recordId);
  if (!drive || !stop) throw new Error(`recordId ${recordId} is not a finished unidentified drive`);
  if (drive.recordStatus !== 'active') return [];

  const intermediateLogs = filterEvents(deviceLog.events, 'intermediate').filter(
    ({ drivingId }) => drivingId === recordId,
  );
  const recordIds = [drive, ...intermediateLogs, stop].map(({ id }) => id);
  const claim: EventDraft = { type: 'claim', origin: 'driver', recordIds, isAccepted, note };
  if (!isAccepted) return [claim];

  const statusAtStop = findEntryAt(driverLog.timeline, stop.startAt)?.status ?? 'ON';
  const claimed = { origin: 'unidentified', note } as const;
  const claimedStatus = { ...claimed, type: 'status', isBackdated: true } as const;
  return [
    { ...copyEventFields(drive), ...claimedStatus, status: 'D', newId: newDrivingId },
    ...intermediateLogs.map((log): EventDraft => ({
      ...copyEventFields(log),
      ...claimed,
      type: 'intermediate',
      drivingId: newDrivingId,
    })),
    {
      ...copyEventFields(stop),
      ...claimedStatus,
      status: statusAtStop === 'D' ? 'ON' : statusAtStop,
      drivingId: newDrivingId,
    },
    claim,
  ];
}
