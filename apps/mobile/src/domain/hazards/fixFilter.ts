import { getBearingDeg, getDistanceM } from '../geometry';
import type { LocationFix, Position } from '../location';
import {
  MAX_BASELINE_AGE_MS,
  MAX_FIX_AGE_MS,
  MAX_FIX_ERROR_M,
  MIN_BASELINE_DISTANCE_M,
  MIN_MOVING_SPEED_MPS,
  STATIONARY_DISTANCE_M,
} from './alertRules';

/** An accepted fix, with the receiver's unknown values derived from earlier fixes. */
export interface VehicleFix extends Position {
  timestampMs: number;
  speedMps: number;
  courseDeg: number | null;
}

export type MovingFix = VehicleFix & { courseDeg: number };

export function isMovingFix(fix: VehicleFix): fix is MovingFix {
  return fix.speedMps >= MIN_MOVING_SPEED_MPS && fix.courseDeg !== null;
}

/**
 * Returns the recent accepted fixes, newest first, after adding `fix` to `track`.
 * Returns null when `fix` is stale, inaccurate, a duplicate or out of order.
 */
export function extendTrack(
  track: VehicleFix[],
  fix: LocationFix,
  nowMs: number,
): [VehicleFix, ...VehicleFix[]] | null {
  // The absolute age also discards the track after the phone's clock is set back.
  const recentFixes = track.filter(
    ({ timestampMs }) => Math.abs(fix.timestampMs - timestampMs) <= MAX_BASELINE_AGE_MS,
  );
  const isStale = nowMs - fix.timestampMs > MAX_FIX_AGE_MS;
  const isInaccurate = (fix.accuracyM ?? 0) > MAX_FIX_ERROR_M;
  const isNewest = recentFixes.every(({ timestampMs }) => timestampMs < fix.timestampMs);
  if (isStale || isInaccurate || !isNewest) return null;

  const derivedMotion = deriveMotion(recentFixes, fix);
  const vehicleFix = {
    lat: fix.lat,
    lon: fix.lon,
    timestampMs: fix.timestampMs,
    speedMps: isKnownValue(fix.speedMps) ? fix.speedMps : derivedMotion.speedMps,
    courseDeg: isKnownValue(fix.courseDeg) ? fix.courseDeg : derivedMotion.courseDeg,
  };
  return [vehicleFix, ...recentFixes];
}

// iOS reports an unknown speed or course as -1, and Android as 0.
function isKnownValue(value: number | null): value is number {
  return value !== null && value > 0;
}

function deriveMotion(
  recentFixes: VehicleFix[],
  fix: LocationFix,
): Pick<VehicleFix, 'speedMps' | 'courseDeg'> {
  const [previousFix] = recentFixes;
  const isStationary = previousFix && getDistanceM(previousFix, fix) < STATIONARY_DISTANCE_M;
  const baseline = recentFixes.find(
    (earlierFix) => getDistanceM(earlierFix, fix) >= MIN_BASELINE_DISTANCE_M,
  );
  if (isStationary || !baseline) return { speedMps: 0, courseDeg: null };

  const elapsedSec = (fix.timestampMs - baseline.timestampMs) / 1000;
  return {
    speedMps: getDistanceM(baseline, fix) / elapsedSec,
    courseDeg: getBearingDeg(baseline, fix),
  };
}
