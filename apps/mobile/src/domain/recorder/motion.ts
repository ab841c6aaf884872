import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { LocationFix } from '../location';
import { MPS_PER_MPH } from '../units';
import { MAX_READING_INTERVAL_MS, type Observation, type ReadingGap } from './observation';

// Appendix A 4.3.1.2.
const MOTION_THRESHOLD_MPH = 5;
const STOP_CONFIRMATION_MS = 3000;
// Nobody can shorten automatic driving, so it includes at most this much time without evidence of
// motion. A longer outage is a malfunction, after which the driver completes the log.
const MAX_ASSUMED_DRIVING_MS = 30 * millisecondsInMinute;
const CRUISING_SPEED_MPH = 55;

export interface Motion {
  isMoving: boolean;
  /** When the speed reached 0. `isMoving` stays true for 3 seconds after it. */
  stoppedAtMs: number | null;
  /** When the speed was last known. */
  observedAtMs: number;
}

export const UNKNOWN_MOTION: Motion = { isMoving: false, stoppedAtMs: null, observedAtMs: 0 };

export function getLastMovedAtMs({ stoppedAtMs, observedAtMs }: Motion): number {
  return stoppedAtMs ?? observedAtMs;
}

/** Null when unknown, and 0 up to the motion threshold, which GPS noise and walking stay below. */
export function getGpsSpeedMph(fix: LocationFix | null): number | null {
  // iOS reports an unknown speed as negative.
  if (!fix || fix.speedMps === null || fix.speedMps < 0) return null;
  const speedMph = fix.speedMps / MPS_PER_MPH;
  return speedMph > MOTION_THRESHOLD_MPH ? speedMph : 0;
}

/** Whether the miles of `gap` account for its time, unlike a night of idling or another shift. */
function isContinuousDrive(gap: ReadingGap): boolean {
  const elapsedMs = gap.hasEngineStart ? gap.endMs - gap.startMs : gap.engineTimeMs;
  const cruisingMs = (gap.distanceMi / CRUISING_SPEED_MPH) * millisecondsInHour;
  return gap.distanceMi > 0 && elapsedMs - cruisingMs <= MAX_ASSUMED_DRIVING_MS;
}

/** The motion just before `observation`, after any time in which the speed was unknown. */
export function inferMotion(motion: Motion, { nowMs, gap }: Observation): Motion {
  const unobservedMs = nowMs - motion.observedAtMs;
  const hasExpired = motion.isMoving && unobservedMs > MAX_ASSUMED_DRIVING_MS;
  if (!gap && !hasExpired) return motion;
  const hasContinuedDriving =
    gap && unobservedMs > MAX_READING_INTERVAL_MS && isContinuousDrive(gap);
  const stoppedAtMs = hasContinuedDriving
    ? gap.startMs + gap.engineTimeMs
    : getLastMovedAtMs(motion);
  return { ...motion, isMoving: false, stoppedAtMs };
}

export function advanceMotion(motion: Motion, speedMph: number | null, nowMs: number): Motion {
  if (speedMph === null) return motion;
  if (speedMph > (motion.isMoving ? 0 : MOTION_THRESHOLD_MPH)) {
    return { isMoving: true, stoppedAtMs: null, observedAtMs: nowMs };
  }
  const stoppedAtMs = motion.stoppedAtMs ?? nowMs;
  const isMoving = motion.isMoving && nowMs - stoppedAtMs < STOP_CONFIRMATION_MS;
  return { isMoving, stoppedAtMs, observedAtMs: nowMs };
}
