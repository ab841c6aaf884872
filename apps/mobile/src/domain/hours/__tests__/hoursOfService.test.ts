import { buildHoursInput, buildHoursSnapshot } from '../../../test-utils/builders/hours';
import { HOUR_MS } from '../../../test-utils/time';
import { canDeclareAdverseConditions } from '../adverseConditions';
import { getDayLog } from '../dayLog';
import { calculateHoursOfService, createHoursCalculator } from '../hoursOfService';
import { listRecapDays } from '../recap';

it('does not read earlier shifts on a timer tick', () => {
  const input = buildHoursInput('OFF 10, D 8, OFF 10, D 1');
  const getStartAt = jest.fn(() => input.nowMs - 30 * HOUR_MS);
  const firstRecord = {
    status: 'ON' as const,
    get startAt() {
      return getStartAt();
    },
  };
  const calculateHours = createHoursCalculator({
    ...input,
    dutyRecords: [firstRecord, ...input.dutyRecords],
  });
  getStartAt.mockClear();

  calculateHours(input.nowMs);

  expect(getStartAt).not.toHaveBeenCalled();
});

it.each([
  { date: '2027-03-14', expectedHours: 23 },
  { date: '2027-11-07', expectedHours: 25 },
])('gives the log day $date $expectedHours hours', ({ date, expectedHours }) => {
  const day = getDayLog({ ...buildHoursInput('SB 1'), date, nowMs: Infinity });

  expect(day.totalsMs.SB).toBe(expectedHours * HOUR_MS);
});

describe('adverse driving conditions', () => {
  function calculateWithDeclaration(schedule: string) {
    const input = buildHoursInput(schedule);
    const dutyRecords = input.dutyRecords.map((record, index) => ({
      ...record,
      hasAdverseConditions: index === 0,
    }));
    return calculateHoursOfService({ ...input, dutyRecords });
  }

  it('add 2 hours to the driving limit and the window only', () => {
    expect(calculateWithDeclaration('D 7, ON 1, D 5')).toMatchObject({
      driveRemainingMs: HOUR_MS,
      windowRemainingMs: 3 * HOUR_MS,
      breakRemainingMs: 3 * HOUR_MS,
      cycleRemainingMs: 57 * HOUR_MS,
      violations: [],
    });
  });

  it('end with the shift', () => {
    expect(calculateWithDeclaration('D 7, OFF 10, D 1').driveRemainingMs).toBe(10 * HOUR_MS);
  });

  it.each([
    { schedule: 'D 5, ON 1', expected: true },
    { schedule: 'D 5, OFF 3', expected: true },
    { schedule: 'D 5, OFF 10', expected: false },
    { schedule: 'D 7, SB 8, D 4, OFF 2', expected: false },
    { schedule: 'D 7, SB 8, D 4, OFF 2, ON 0:05', expected: true },
  ])('can be declared after $schedule: $expected', ({ schedule, expected }) => {
    expect(canDeclareAdverseConditions(buildHoursSnapshot(schedule).hours)).toBe(expected);
  });
});

describe('driving past the window after the first rest of a split', () => {
  const SCHEDULE = 'D 5, SB 8, D 3';

  it('is a provisional violation', () => {
    expect(buildHoursSnapshot(SCHEDULE).hours.violations).toMatchObject([
      { rule: 'WINDOW_14', isProvisional: true },
    ]);
  });

  it('is no violation once the split is complete', () => {
    expect(buildHoursSnapshot(`${SCHEDULE}, OFF 2`).hours.violations).toEqual([]);
  });
});

describe('OFF time that adjoins 7 hours of SB', () => {
  it.each(['D 5, SB 7, OFF 1, D 1, OFF 2', 'D 5, OFF 2, D 1, OFF 1, SB 7'])(
    'does not count toward the 10 hours of a split in %s',
    (schedule) => {
      expect(buildHoursSnapshot(schedule).hours.shift.isSplit).toBe(false);
    },
  );

  it.each(['D 5, SB 7, OFF 1, D 1, OFF 3', 'D 5, OFF 3, D 1, SB 7, OFF 1'])(
    'counts against the window in %s',
    (schedule) => {
      expect(buildHoursSnapshot(schedule).hours.windowRemainingMs).toBe(12 * HOUR_MS);
    },
  );

  it('is excluded from the window if the other rest is the long one', () => {
    const { hours } = buildHoursSnapshot('D 5, SB 7, D 1, SB 7, OFF 1');

    expect(hours.windowRemainingMs).toBe(13 * HOUR_MS);
  });
});

describe('the recap', () => {
  // 1 hour of work on January 1, 2 hours on January 2, and so on up to 8 hours today.
  const SCHEDULE = `${[1, 2, 3, 4, 5, 6, 7].map((hours) => `ON ${hours}, OFF ${24 - hours}`).join()}, ON 8`;

  it.each([
    { cycleRule: '70/8', expectedHours: [1, 2, 3, 4, 5, 6, 7] },
    { cycleRule: '60/7', expectedHours: [2, 3, 4, 5, 6, 7, 8] },
  ] as const)('returns the oldest day first under $cycleRule', ({ cycleRule, expectedHours }) => {
    const recapDays = listRecapDays(buildHoursSnapshot(SCHEDULE, { cycleRule }).hours);

    expect(recapDays.map(({ returningMs }) => returningMs / HOUR_MS)).toEqual(expectedHours);
  });

  it('starts tomorrow', () => {
    expect(listRecapDays(buildHoursSnapshot(SCHEDULE).hours)[0]?.date).toBe('2027-01-09');
  });

  it('returns nothing from before a restart', () => {
    const recapDays = listRecapDays(buildHoursSnapshot(`${SCHEDULE}, OFF 34`).hours);

    expect(recapDays.filter(({ returningMs }) => returningMs > 0)).toEqual([]);
  });
});
