import { buildDutyHistory } from '../../../../test-utils/builders/logEvents';
import { TEST_START_MS } from '../../../../test-utils/time';
import { resolveLog } from '../../log';
import { listReachableDates, resolveClockTime, restoreSeconds } from '../editTimes';

const TIMEZONE = 'America/Chicago';

it.each([
  ['2026-11-01T01:10:00-05:00', '2026-11-01T01:30:00-05:00'],
  ['2026-11-01T01:10:00-06:00', '2026-11-01T01:30:00-06:00'],
  ['2026-11-01T09:00:00-06:00', '2026-11-01T01:30:00-06:00'],
])('resolves the repeated 1:30 AM from %s to %s', (reference, expected) => {
  const time = { date: '2026-11-01', hour: 1, minute: 30 };

  expect(resolveClockTime(time, TIMEZONE, Date.parse(reference))).toBe(Date.parse(expected));
});

it('takes the minute in which a drive ends as the end of the drive', () => {
  const log = resolveLog(
    buildDutyHistory(
      [
        ['D', 1],
        ['ON', 0],
      ],
      TEST_START_MS + 42_000,
    ),
  );

  expect(restoreSeconds(TEST_START_MS, log, undefined)).toBe(TEST_START_MS + 42_000);
});

it('offers the previous day only where no other record is in between', () => {
  const log = resolveLog(
    buildDutyHistory([
      ['SB', 12],
      ['ON', 4],
      ['OFF', 4],
    ]),
  );

  const dates = log.timeline.map((entry) =>
    listReachableDates(log, entry, TIMEZONE, TEST_START_MS),
  );

  expect(dates.slice(1)).toEqual([['2027-01-07', '2027-01-08'], ['2027-01-08']]);
});
