import { buildLocationFix } from '../../../test-utils/builders/hazards';
import { MPS_PER_MPH } from '../../units';
import { getGpsSpeedMph } from '../motion';

it.each([
  { speedMps: null, expectedSpeedMph: null },
  { speedMps: -1, expectedSpeedMph: null },
  { speedMps: 1.5, expectedSpeedMph: 0 },
  { speedMps: 32 * MPS_PER_MPH, expectedSpeedMph: 32 },
])('reads a GPS speed of $speedMps m/s as $expectedSpeedMph', ({ speedMps, expectedSpeedMph }) => {
  expect(getGpsSpeedMph(buildLocationFix({ speedMps }))).toBe(expectedSpeedMph);
});
