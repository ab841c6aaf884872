import { TEST_ORIGIN } from '../../test-utils/builders/hazards';
import { buildRoadSegment } from '../../test-utils/builders/roadSegments';
import { TEST_START_MS } from '../../test-utils/time';
import { formatReportAge, getDisplayedCondition, listNearbySegments } from '../roadConditions';

it.each([
  { ageMin: 120, expected: 'dry' },
  { ageMin: 121, expected: 'unknown' },
  { ageMin: -15, expected: 'dry' },
  { ageMin: -16, expected: 'unknown' },
])('displays a dry report of $ageMin minutes as $expected', ({ ageMin, expected }) => {
  expect(getDisplayedCondition(buildRoadSegment({ ageMin }), TEST_START_MS)).toBe(expected);
});

it.each([
  { ageMin: -60, expected: 'Report time unknown' },
  { ageMin: 0, expected: 'Reported just now' },
  { ageMin: 59, expected: 'Reported 59 min ago' },
  { ageMin: 60, expected: 'Reported 1 hour ago' },
  { ageMin: 3000, expected: 'Reported 2 days ago' },
])('formats an age of $ageMin minutes as "$expected"', ({ ageMin, expected }) => {
  expect(formatReportAge(buildRoadSegment({ ageMin }), TEST_START_MS)).toBe(expected);
});

it('locates a segment at its nearest point between two distant vertices', () => {
  const [segment] = listNearbySegments([buildRoadSegment()], TEST_ORIGIN);

  expect(segment?.lon).toBeCloseTo(TEST_ORIGIN.lon);
});
