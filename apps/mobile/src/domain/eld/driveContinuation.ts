import { isAutomaticDriving } from './automaticDriving';
import { filterEvents, type LogEvent } from './events';
import type { ResolvedLog } from './log';
import type { EventDraft } from './newEvents';

// A drive in progress has an event every hour, and ends 6 minutes after the vehicle stops.
const MAX_EVENT_INTERVAL_MS = 66 * 60_000;

/**
 * Another device's status change ends a drive that has no later evidence of motion. If this device
 * is still recording that drive, the returned intermediate log is that evidence, and the other
 * device's record becomes a conflict.
 */
export function draftDriveContinuation(
  log: ResolvedLog,
  downloadedEvents: readonly LogEvent[],
  { deviceId, nowMs }: { deviceId: string; nowMs: number },
): EventDraft[] {
  const drive = log.timeline.at(-1)?.record;
  if (!drive || !isAutomaticDriving(drive) || drive.deviceId !== deviceId) return [];

  const lastMotionAt =
    filterEvents(log.events, 'intermediate')
      .filter(({ drivingId }) => drivingId === drive.id)
      .at(-1)?.startAt ?? drive.startAt;
  const interruptionsAtMs = filterEvents(downloadedEvents, 'status')
    .filter(({ isBackdated, startAt }) => !isBackdated && startAt > lastMotionAt)
    .map(({ startAt }) => startAt);
  if (interruptionsAtMs.length === 0 || nowMs - lastMotionAt > MAX_EVENT_INTERVAL_MS) return [];
  // The other device's clock can be ahead of this one.
  const startAt = Math.max(nowMs, ...interruptionsAtMs);
  return [{ type: 'intermediate', drivingId: drive.id, startAt }];
}
