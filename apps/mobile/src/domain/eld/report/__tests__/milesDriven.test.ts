import { buildDutyRecord } from '../../../../test-utils/builders/logEvents';
import { TEST_VEHICLE } from '../../../../test-utils/builders/vehicle';
import { HOUR_MS } from '../../../../test-utils/time';
import type { DutyStatus } from '../../events';
import { resolveLog } from '../../log';
import { EMPTY_READING, EMPTY_VEHICLE_STATE } from '../../vehicleState';
import { calculateMilesDriven } from '../milesDriven';

type Sample = [hour: number, status: DutyStatus, odometer: number | null];

const DAY = { startMs: 0, endMs: 24 * HOUR_MS };
const vehicleState = {
  ...EMPTY_VEHICLE_STATE,
  vehicle: TEST_VEHICLE,
  reading: { ...EMPTY_READING, odometer: 500 },
};

// prettier-ignore
const CASES: { name: string; samples: Sample[]; expected: number | null }[] = [
  { name: 'a day of rest', samples: [[0, 'OFF', null]], expected: 0 },
  { name: 'a drive and then a yard move', samples: [[6, 'D', 100], [7, 'ON', 160], [8, 'OFF', 163]], expected: 60 },
  { name: 'a drive across midnight', samples: [[-0.5, 'D', 100], [0.5, 'OFF', 160]], expected: 30 },
  { name: 'a drive in progress', samples: [[11, 'D', 445]], expected: 55 },
  { name: 'a drive without a reading', samples: [[6, 'D', null], [7, 'ON', 160]], expected: null },
];

it.each(CASES)('returns $expected for $name', ({ samples, expected }) => {
  const log = resolveLog(
    samples.map(([hour, status, odometer]) =>
      buildDutyRecord({ startAt: hour * HOUR_MS, status, odometer, origin: 'driver' }),
    ),
  );

  expect(calculateMilesDriven(log, DAY, { nowMs: 12 * HOUR_MS, vehicleState })).toBe(expected);
});
