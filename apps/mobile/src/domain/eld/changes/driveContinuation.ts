import { isAutomaticDriving, MAX_EVENT_INTERVAL_MS } from '../automaticDriving';
import { filterEvents, type LogEvent } from '../events';
import { getCurrentRecord, type ResolvedLog } from '../log';
import type { EventDraft } from '../newEvents';
import { MAX_CLOCK_DEVIATION_MS } from './clockCorrection';

interface MotionContext {
  deviceId: string;
  nowMs: number;
  /** According to the vehicle unit or GPS. */
  isMoving: boolean;
  /** According to the vehicle unit. */
  lastMovedAtMs: number;
}

/**
 * Another device's status change ends a drive that has no later evidence of motion. If this device
 * is still recording that drive, the returned intermediate log is that evidence.
 */
export function draftDriveContinuation(
  log: ResolvedLog,
  downloadedEvents: readonly LogEvent[],
  { deviceId, nowMs, isMoving, lastMovedAtMs }: MotionContext,
): EventDraft[] {
  const drive = getCurrentRecord(log);
  if (!drive || !isAutomaticDriving(drive) || drive.deviceId !== deviceId) return [];

  const loggedAtMs =
    filterEvents(log.events, 'intermediate')
      .filter(({ drivingId }) => drivingId === drive.id)
      .at(-1)?.startAt ?? drive.startAt;
  // After a missed hourly log, a moving phone can be in another vehicle.
  const isStillMoving = isMoving && nowMs - loggedAtMs <= MAX_EVENT_INTERVAL_MS;
  const movedAtMs = Math.max(isStillMoving ? nowMs : lastMovedAtMs, loggedAtMs);
  const isSinceStop = (instantMs: number): boolean =>
    !isStillMoving && movedAtMs < instantMs && instantMs <= nowMs + MAX_CLOCK_DEVIATION_MS;

  const interruptions = filterEvents(downloadedEvents, 'status').filter(
    ({ isBackdated, startAt }) => !isBackdated && startAt > loggedAtMs,
  );
  if (interruptions.length === 0) return [];
  const conflictIds = interruptions
    .filter(({ startAt }) => !isSinceStop(startAt))
    .map(({ id }) => id);
  return [{ type: 'intermediate', drivingId: drive.id, startAt: movedAtMs, conflictIds }];
}
