import type { Driver } from '../../driver';
import { isAutomaticDriving } from '../automaticDriving';
import type { DutyStatus, SpecialCategory } from '../events';
import { getCurrentRecord, type ResolvedLog } from '../log';

/** The special category that the fleet lets `driver` combine with `status`, if any. */
export function getAllowedCategory(
  { eldProfile }: Driver,
  status: DutyStatus,
): SpecialCategory | null {
  if (status === 'OFF' && eldProfile.allowsPersonalConveyance) return 'PC';
  return status === 'ON' && eldProfile.allowsYardMove ? 'YM' : null;
}

/** A moving vehicle starts and continues automatic driving; only a stopped driver can end it. */
export function canSelectStatus(log: ResolvedLog, status: DutyStatus, isMoving: boolean): boolean {
  const currentRecord = getCurrentRecord(log);
  const isInAutomaticDrive = currentRecord !== undefined && isAutomaticDriving(currentRecord);
  if (status === 'D') return !isMoving && !isInAutomaticDrive;
  return !isMoving || !isInAutomaticDrive;
}

export function predictNextStatus(log: ResolvedLog): DutyStatus {
  const currentEntry = log.timeline.at(-1);
  if (currentEntry?.specialCategory) return currentEntry.status;
  return currentEntry?.status === 'ON' ? 'OFF' : 'ON';
}
