import fc from 'fast-check';

import { MINUTE_MS } from '../../../test-utils/time';
import { DUTY_STATUSES } from '../../eld/events';
import { addDaysToIsoDate } from '../../timeZone';
import { getDayLog, roundDayTotals } from '../dayLog';
import type { DutyHistory } from '../dutyHistory';
import { findFirstLimit } from '../firstLimit';
import { calculateHoursOfService, createHoursCalculator } from '../hoursOfService';

const PROPERTY_OPTIONS = { seed: 395, numRuns: 300 };
const THRESHOLDS_MIN = [0, 29, 30, 119, 120, 180, 420, 480, 599, 600, 2040];

const durationArbitrary = fc.oneof(
  fc.constantFrom(...THRESHOLDS_MIN).map((minutes) => minutes * MINUTE_MS),
  fc.integer({ min: 1, max: 8 * 60 * MINUTE_MS }),
);

// The first two dates are 2 days before a daylight-saving change.
const historyArbitrary = fc
  .record({
    startDate: fc.constantFrom('2027-03-12', '2027-11-05', '2027-01-04'),
    timezone: fc.constantFrom('America/New_York', 'America/Phoenix', 'America/Anchorage'),
    cycleRule: fc.constantFrom('70/8', '60/7'),
    periods: fc.array(fc.tuple(fc.constantFrom(...DUTY_STATUSES), durationArbitrary), {
      maxLength: 40,
      size: 'max',
    }),
  })
  .map(({ periods, ...settings }) => {
    let nowMs = Date.parse(settings.startDate);
    const dutyRecords = periods.map(([status, durationMs]) => {
      nowMs += durationMs;
      return { status, startAt: nowMs - durationMs };
    });
    return { ...settings, dutyRecords, nowMs };
  });

const completeDayArbitrary = fc.tuple(historyArbitrary, fc.nat(4)).map(([history, dayOffset]) =>
  getDayLog({
    ...history,
    date: addDaysToIsoDate(history.startDate, dayOffset),
    nowMs: Infinity,
  }),
);

function sumTotals(totalsMs: Record<string, number>) {
  return Object.values(totalsMs).reduce((sumMs, totalMs) => sumMs + totalMs, 0);
}

function listViolationsAfterDrive(history: DutyHistory & { nowMs: number }, drivingMs: number) {
  const { violations } = calculateHoursOfService({
    ...history,
    dutyRecords: [...history.dutyRecords, { status: 'D', startAt: history.nowMs }],
    nowMs: history.nowMs + drivingMs,
  });
  return violations.map(({ rule, startAt, endAt }) => ({ rule, startAt, endAt }));
}

it('gives each day totals that equal its length', () => {
  fc.assert(
    fc.property(completeDayArbitrary, (day) => {
      expect(sumTotals(day.totalsMs)).toBe(day.endMs - day.startMs);
    }),
    PROPERTY_OPTIONS,
  );
});

it('keeps the length of a day when it rounds the totals', () => {
  fc.assert(
    fc.property(completeDayArbitrary, (day) => {
      expect(sumTotals(roundDayTotals(day.totalsMs))).toBe(day.endMs - day.startMs);
    }),
    PROPERTY_OPTIONS,
  );
});

it('returns the same result for a timer tick as for a full calculation', () => {
  fc.assert(
    fc.property(historyArbitrary, (history) => {
      expect(createHoursCalculator(history)(history.nowMs)).toEqual(
        calculateHoursOfService(history),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

it('ignores a record that starts after nowMs, wherever it is in the list', () => {
  fc.assert(
    fc.property(historyArbitrary, (history) => {
      const futureRecord = { status: 'D' as const, startAt: history.nowMs + 1 };
      const dutyRecords = [futureRecord, ...history.dutyRecords];

      expect(calculateHoursOfService({ ...history, dutyRecords })).toEqual(
        calculateHoursOfService(history),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

it('adds no violation for a drive that ends at the first limit', () => {
  fc.assert(
    fc.property(historyArbitrary, (history) => {
      const { remainingMs } = findFirstLimit(calculateHoursOfService(history));

      expect(listViolationsAfterDrive(history, remainingMs)).toEqual(
        listViolationsAfterDrive(history, 0),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

it('adds a violation for a drive that passes the first limit by a minute', () => {
  fc.assert(
    fc.property(historyArbitrary, (history) => {
      const { remainingMs } = findFirstLimit(calculateHoursOfService(history));

      expect(listViolationsAfterDrive(history, remainingMs + MINUTE_MS)).not.toEqual(
        listViolationsAfterDrive(history, 0),
      );
    }),
    PROPERTY_OPTIONS,
  );
});
