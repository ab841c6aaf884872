import { getDestination } from '../../domain/geometry';
import type { Hazard } from '../../domain/hazards/hazard';
import type { LocationFix, Position } from '../../domain/location';
import { TEST_START_MS } from '../time';

/** The center of a grid cell. Hazards and fixes are positioned relative to it. */
export const TEST_ORIGIN: Position = { lat: 35.5, lon: -97.5 };

interface Offset {
  northM?: number;
  eastM?: number;
}

export function getTestPosition({ northM = 0, eastM = 0 }: Offset): Position {
  return getDestination(getDestination(TEST_ORIGIN, northM, 0), eastM, 90);
}

export function buildHazard({
  northM = 0,
  eastM = 0,
  ...overrides
}: Partial<Hazard> & Offset = {}): Hazard {
  return {
    ...getTestPosition({ northM, eastM }),
    id: `hazard-${northM}-${eastM}`,
    type: 'rear_end',
    severity: 'med',
    crashCount: 14,
    active: true,
    radiusM: 500,
    roadName: 'I-35',
    firstYear: 2020,
    lastYear: 2024,
    ...overrides,
  };
}

/** By default the vehicle heads north at 65 mph. A course of 0 would mean "unknown". */
export function buildLocationFix({
  northM,
  eastM,
  elapsedSec = 0,
  ...overrides
}: Partial<LocationFix> & Offset & { elapsedSec?: number } = {}): LocationFix {
  return {
    ...getTestPosition({ northM, eastM }),
    timestampMs: TEST_START_MS + elapsedSec * 1000,
    speedMps: 29,
    courseDeg: 360,
    accuracyM: 5,
    ...overrides,
  };
}
