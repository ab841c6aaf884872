import { formatDistance, formatSpeed, joinMeasurement } from '../units';

it.each([
  [100, 'imperial', '350 ft'],
  [500, 'imperial', '0.3 mi'],
  [16_090, 'imperial', '10 mi'],
  [2_000_000, 'imperial', '1,243 mi'],
  [494, 'metric', '490 m'],
  [996, 'metric', '1.0 km'],
] as const)('formats %d m in %s units as %s', (distanceM, units, expected) => {
  expect(joinMeasurement(formatDistance(distanceM, units))).toBe(expected);
});

it.each([
  ['imperial', '65 mph'],
  ['metric', '104 km/h'],
] as const)('formats 29 m/s in %s units as %s', (units, expected) => {
  expect(joinMeasurement(formatSpeed(29, units))).toBe(expected);
});
