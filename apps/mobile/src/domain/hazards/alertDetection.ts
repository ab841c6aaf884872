import type { LocationFix } from '../location';
import { LOOKAHEAD_DISTANCE_M } from './alertRules';
import { extendTrack, isMovingFix, type MovingFix, type VehicleFix } from './fixFilter';
import { SEVERITY_RANKS, type Hazard } from './hazard';
import type { HazardIndex } from './hazardIndex';
import { selectNextHazard, type NextHazard } from './nextHazard';
import { isInCooldown, isTriggered, measureApproach, type HazardApproach } from './trigger';

export interface FiredAlert {
  hazardId: string;
  firedAtMs: number;
}

interface DetectionState {
  /** Recent accepted fixes, newest first. */
  track: VehicleFix[];
  lastMovingFix: MovingFix | null;
  nextHazard: NextHazard | null;
  recentAlerts: FiredAlert[];
}

interface Detection {
  state: DetectionState;
  fix: VehicleFix;
  /** Highest severity first. */
  alertedHazards: Hazard[];
}

export function createDetectionState(recentAlerts: FiredAlert[] = []): DetectionState {
  return { track: [], lastMovingFix: null, nextHazard: null, recentAlerts };
}

/** Runs one fix through the filter, the trigger and the cooldown. Returns null if it is discarded. */
export function detectAlerts(
  state: DetectionState,
  locationFix: LocationFix,
  index: HazardIndex,
  nowMs: number,
): Detection | null {
  const track = extendTrack(state.track, locationFix, nowMs);
  if (!track) return null;

  const [fix, previousFix] = track;
  if (!isMovingFix(fix)) {
    // A stop keeps the display. After a gap in the fixes, the vehicle can be anywhere.
    return {
      fix,
      alertedHazards: [],
      state: { ...state, track, nextHazard: previousFix ? state.nextHazard : null },
    };
  }

  const approaches = index
    .findNearby(fix, LOOKAHEAD_DISTANCE_M)
    .map((hazard) => measureApproach(fix, hazard));
  const alertsInCooldown = state.recentAlerts.filter(({ firedAtMs }) =>
    isInCooldown(firedAtMs, nowMs),
  );
  const alertedHazards = approaches
    .filter(isTriggered)
    .sort(compareUrgency)
    .map(({ hazard }) => hazard)
    .filter(({ id }) => !alertsInCooldown.some(({ hazardId }) => hazardId === id));
  const newAlerts = alertedHazards.map(({ id }) => ({ hazardId: id, firedAtMs: nowMs }));

  return {
    fix,
    alertedHazards,
    state: {
      track,
      lastMovingFix: fix,
      nextHazard: selectNextHazard(approaches, state.nextHazard),
      recentAlerts: [...alertsInCooldown, ...newAlerts],
    },
  };
}

function compareUrgency(first: HazardApproach, second: HazardApproach): number {
  return (
    SEVERITY_RANKS[second.hazard.severity] - SEVERITY_RANKS[first.hazard.severity] ||
    first.distanceM - second.distanceM
  );
}
