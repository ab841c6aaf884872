import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import type { RoadSegment } from '../../domain/roadConditions';
import { TEST_START_MS } from '../time';
import { getTestPosition } from './hazards';

const HALF_LENGTH_DEG = 0.6;

/** A road from west to east that passes `northM` north of `TEST_ORIGIN`. */
export function buildRoadSegment({
  northM = 1000,
  ageMin = 12,
  ...overrides
}: Partial<RoadSegment> & { northM?: number; ageMin?: number } = {}): RoadSegment {
  const { lat, lon } = getTestPosition({ northM });
  return {
    segmentId: `segment-${northM}`,
    roadName: 'I-40',
    condition: 'dry',
    updatedAt: new Date(TEST_START_MS - minutesToMilliseconds(ageMin)).toISOString(),
    geometry: [
      [
        [lon - HALF_LENGTH_DEG, lat],
        [lon + HALF_LENGTH_DEG, lat],
      ],
    ],
    ...overrides,
  };
}
