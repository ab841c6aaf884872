import { getTestPosition, TEST_ORIGIN } from '../../test-utils/builders/hazards';
import { formatRelativePosition } from '../proximity';

it.each([
  { northM: 3200, eastM: -100, units: 'imperial', expected: '2.0 mi north' },
  { northM: -1000, eastM: -1000, units: 'metric', expected: '1.4 km southwest' },
  { northM: 2, eastM: 0, units: 'imperial', expected: 'Right here' },
] as const)('formats an offset as "$expected"', ({ northM, eastM, units, expected }) => {
  const target = getTestPosition({ northM, eastM });

  expect(formatRelativePosition(TEST_ORIGIN, target, units)).toBe(expected);
});
