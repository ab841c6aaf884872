import { getAngleBetweenDeg, getBearingDeg, getDistanceM } from '../geometry';
import { ALERT_COOLDOWN_MS, MAX_AHEAD_ANGLE_DEG, MAX_CROSS_TRACK_M } from './alertRules';
import type { MovingFix } from './fixFilter';
import type { Hazard } from './hazard';

/** A hazard as seen from a moving vehicle. */
export interface HazardApproach {
  hazard: Hazard;
  distanceM: number;
  /** The angle between the course and the direction to the hazard. */
  offCourseDeg: number;
}

export function measureApproach(fix: MovingFix, hazard: Hazard): HazardApproach {
  return {
    hazard,
    distanceM: getDistanceM(fix, hazard),
    offCourseDeg: getAngleBetweenDeg(fix.courseDeg, getBearingDeg(fix, hazard)),
  };
}

export function isAhead({ offCourseDeg }: HazardApproach): boolean {
  return offCourseDeg <= MAX_AHEAD_ANGLE_DEG;
}

export function isTriggered(approach: HazardApproach): boolean {
  const { hazard, distanceM, offCourseDeg } = approach;
  const crossTrackM = distanceM * Math.sin((offCourseDeg * Math.PI) / 180);
  return (
    hazard.active &&
    distanceM <= hazard.radiusM &&
    isAhead(approach) &&
    crossTrackM <= MAX_CROSS_TRACK_M
  );
}

export function isInCooldown(lastFiredAtMs: number, nowMs: number): boolean {
  // With the absolute difference, a clock that was set back cannot silence a hazard for long.
  return Math.abs(nowMs - lastFiredAtMs) < ALERT_COOLDOWN_MS;
}
