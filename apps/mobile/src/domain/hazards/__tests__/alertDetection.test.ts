import { buildHazard, buildLocationFix } from '../../../test-utils/builders/hazards';
import type { LocationFix } from '../../location';
import { createDetectionState, detectAlerts } from '../alertDetection';
import type { Hazard } from '../hazard';
import { createHazardIndex } from '../hazardIndex';

function replayFixes(hazards: Hazard[], fixes: LocationFix[]) {
  const index = createHazardIndex(hazards);
  let state = createDetectionState();
  const alertedHazards = fixes.flatMap((fix) => {
    const detection = detectAlerts(state, fix, index, fix.timestampMs);
    state = detection?.state ?? state;
    return detection?.alertedHazards ?? [];
  });
  return { alertedHazards, nextHazard: state.nextHazard };
}

describe('trigger', () => {
  it.each([
    { title: 'just inside its radius', hazard: { northM: 495 } },
    { title: '55 m beside the road', hazard: { northM: 300, eastM: 55 } },
    {
      title: 'east of north on a course of 359',
      hazard: { northM: 400, eastM: 10 },
      courseDeg: 359,
    },
    { title: 'west of north on a course of 1', hazard: { northM: 400, eastM: -10 }, courseDeg: 1 },
    { title: 'ahead on a westward course', hazard: { eastM: -400 }, courseDeg: 270 },
  ])('fires for a hazard $title', ({ hazard, courseDeg = 360 }) => {
    const hazards = [buildHazard(hazard)];

    const { alertedHazards } = replayFixes(hazards, [buildLocationFix({ courseDeg })]);

    expect(alertedHazards).toEqual(hazards);
  });

  it.each([
    { title: 'just outside its radius', hazard: { northM: 505 } },
    { title: 'on a street, beyond 250 m', hazard: { northM: 260, radiusM: 250 } },
    { title: 'behind the vehicle', hazard: { northM: -200 } },
    { title: 'on a parallel road 100 m away', hazard: { northM: 300, eastM: 100 } },
    { title: 'more than 45 degrees off the course', hazard: { northM: 30, eastM: 40 } },
    { title: 'that is inactive', hazard: { northM: 300, active: false } },
  ])('does not fire for a hazard $title', ({ hazard }) => {
    const { alertedHazards } = replayFixes([buildHazard(hazard)], [buildLocationFix()]);

    expect(alertedHazards).toEqual([]);
  });

  it('does not fire below 5 mph', () => {
    const fix = buildLocationFix({ speedMps: 2 });

    expect(replayFixes([buildHazard({ northM: 100 })], [fix]).alertedHazards).toEqual([]);
  });

  it.each([
    { platform: 'iOS', unknownValue: -1 },
    { platform: 'Android', unknownValue: 0 },
    { platform: 'a receiver without motion data', unknownValue: null },
  ])('derives an unknown course and speed on $platform', ({ unknownValue }) => {
    const motion = { speedMps: unknownValue, courseDeg: unknownValue };
    const eastHazard = buildHazard({ eastM: 400 });
    const fixes = [
      buildLocationFix(motion),
      buildLocationFix({ ...motion, eastM: 29, elapsedSec: 1 }),
    ];

    const { alertedHazards } = replayFixes([eastHazard, buildHazard({ northM: 400 })], fixes);

    expect(alertedHazards).toEqual([eastHazard]);
  });

  it('does not treat the position drift of a parked vehicle as motion', () => {
    const fixes = [0, 4, -3, 6, 2].map((northM, elapsedSec) =>
      buildLocationFix({ northM, elapsedSec, speedMps: 0, courseDeg: 0 }),
    );

    expect(replayFixes([buildHazard({ northM: 200 })], fixes).alertedHazards).toEqual([]);
  });

  it('orders simultaneous alerts by severity, then by distance', () => {
    const nearLow = buildHazard({ northM: 100, severity: 'low' });
    const farHigh = buildHazard({ northM: 400, severity: 'high' });
    const nearHigh = buildHazard({ northM: 300, severity: 'high' });

    const { alertedHazards } = replayFixes([nearLow, farHigh, nearHigh], [buildLocationFix()]);

    expect(alertedHazards).toEqual([nearHigh, farHigh, nearLow]);
  });
});

describe('repeat rule', () => {
  it.each([
    { elapsedSec: 1, expectedCount: 1 },
    { elapsedSec: 599, expectedCount: 1 },
    { elapsedSec: 600, expectedCount: 2 },
  ])(
    'triggers $expectedCount alerts for approaches $elapsedSec s apart',
    ({ elapsedSec, expectedCount }) => {
      const fixes = [buildLocationFix(), buildLocationFix({ elapsedSec })];

      const { alertedHazards } = replayFixes([buildHazard({ northM: 300 })], fixes);

      expect(alertedHazards).toHaveLength(expectedCount);
    },
  );

  it('applies to each hazard separately', () => {
    const hazards = [buildHazard({ northM: 300 }), buildHazard({ northM: 520 })];
    const fixes = [buildLocationFix(), buildLocationFix({ northM: 29, elapsedSec: 1 })];

    expect(replayFixes(hazards, fixes).alertedHazards).toEqual(hazards);
  });

  it('does not silence a hazard for an hour after the clock is set back by an hour', () => {
    const fixes = [buildLocationFix(), buildLocationFix({ elapsedSec: 700 - 3600 })];

    expect(replayFixes([buildHazard({ northM: 300 })], fixes).alertedHazards).toHaveLength(2);
  });
});

describe('next hazard', () => {
  it('is the nearest one ahead', () => {
    const nearHazard = buildHazard({ northM: 2000 });

    const { nextHazard } = replayFixes(
      [buildHazard({ northM: 4000 }), nearHazard],
      [buildLocationFix()],
    );

    expect(nextHazard).toMatchObject({ hazard: nearHazard, isImminent: false });
  });

  it.each([
    { title: 'beyond 5 km', hazard: { northM: 5100 } },
    { title: 'more than 15 degrees off the course', hazard: { northM: 2000, eastM: 600 } },
    { title: 'that is inactive', hazard: { northM: 2000, active: false } },
  ])('excludes a hazard $title', ({ hazard }) => {
    expect(replayFixes([buildHazard(hazard)], [buildLocationFix()]).nextHazard).toBeNull();
  });

  it.each([
    { title: 'in a bend of 40 degrees', fix: { courseDeg: 40 } },
    { title: 'while the vehicle stands still', fix: { speedMps: 0, courseDeg: 0 } },
  ])('stays $title', ({ fix }) => {
    const hazard = buildHazard({ northM: 2000 });
    const fixes = [buildLocationFix(), buildLocationFix({ ...fix, elapsedSec: 1 })];

    expect(replayFixes([hazard], fixes).nextHazard?.hazard).toEqual(hazard);
  });

  it.each([
    { title: 'after a turn of 50 degrees', fix: { courseDeg: 50, elapsedSec: 1 } },
    { title: 'once it is passed', fix: { northM: 2020, elapsedSec: 70 } },
    {
      title: 'when the first fix after a gap has no course',
      fix: { courseDeg: 0, elapsedSec: 300 },
    },
  ])('clears $title', ({ fix }) => {
    const fixes = [buildLocationFix(), buildLocationFix(fix)];

    expect(replayFixes([buildHazard({ northM: 2000 })], fixes).nextHazard).toBeNull();
  });
});
