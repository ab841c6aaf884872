import { buildLocationFix } from '../../../test-utils/builders/hazards';
import { TEST_START_MS } from '../../../test-utils/time';
import { extendTrack } from '../fixFilter';

const TRACK = extendTrack([], buildLocationFix(), TEST_START_MS)!;

it.each([
  { title: 'a duplicate fix', fix: { elapsedSec: 0 }, nowSec: 1 },
  { title: 'an out-of-order fix', fix: { elapsedSec: -1 }, nowSec: 1 },
  { title: 'a fix that is delivered 6 s late', fix: { elapsedSec: 1 }, nowSec: 7 },
  { title: 'a fix with an error above 250 m', fix: { elapsedSec: 1, accuracyM: 251 }, nowSec: 1 },
])('discards $title', ({ fix, nowSec }) => {
  expect(extendTrack(TRACK, buildLocationFix(fix), TEST_START_MS + nowSec * 1000)).toBeNull();
});

it.each([250, null])('accepts a fix with the accuracy %s', (accuracyM) => {
  const fix = buildLocationFix({ elapsedSec: 1, accuracyM });

  expect(extendTrack(TRACK, fix, fix.timestampMs)).toHaveLength(2);
});

it('derives no motion from a fix that is more than 15 s old', () => {
  const fix = buildLocationFix({ northM: 460, elapsedSec: 16, speedMps: -1, courseDeg: -1 });

  expect(extendTrack(TRACK, fix, fix.timestampMs)).toMatchObject([
    { speedMps: 0, courseDeg: null },
  ]);
});
