import { MPS_PER_MPH } from '../units';
import type { Observation, ReadingGap } from './observation';

// Appendix A 4.3.1.2.
const MOTION_THRESHOLD_MPH = 5;
const STOP_CONFIRMATION_MS = 3000;
const MIN_GAP_DISTANCE_MI = 0.1;

export interface Motion {
  isMoving: boolean;
  /** When the speed reached 0. `isMoving` stays true for 3 seconds after it. */
  stoppedAtMs: number | null;
}

export const UNKNOWN_MOTION: Motion = { isMoving: false, stoppedAtMs: null };

/** Assumes the most driving that `gap` allows: all of its engine time, if the odometer advanced. */
export function inferMotion(motion: Motion, gap: ReadingGap): Motion {
  const stoppedAtMs =
    gap.distanceMi >= MIN_GAP_DISTANCE_MI
      ? gap.startMs + gap.engineTimeMs
      : (motion.stoppedAtMs ?? gap.startMs);
  return { isMoving: false, stoppedAtMs };
}

export function advanceMotion(motion: Motion, { nowMs, reading, fix }: Observation): Motion {
  if (!reading) {
    // GPS speed may not start Driving, but it keeps the stop timer from ending a drive too early.
    const isPhoneMoving = (fix?.speedMps ?? 0) > MOTION_THRESHOLD_MPH * MPS_PER_MPH;
    return isPhoneMoving && !motion.isMoving ? { ...motion, stoppedAtMs: nowMs } : motion;
  }
  if (reading.speedMph > (motion.isMoving ? 0 : MOTION_THRESHOLD_MPH)) {
    return { isMoving: true, stoppedAtMs: null };
  }
  const stoppedAtMs = motion.stoppedAtMs ?? nowMs;
  return { isMoving: motion.isMoving && nowMs - stoppedAtMs < STOP_CONFIRMATION_MS, stoppedAtMs };
}
