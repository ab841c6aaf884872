import { buildHoursSnapshot } from '../../../../test-utils/builders/hours';
import { summarizeHours } from '../hoursSummary';

/** 63 hours of work in 7 days, with no restart. */
const FULL_WEEK = 'ON 9, OFF 15, '.repeat(7);
const LATE_EVENING_MS = Date.parse('2027-01-08T23:30:00-06:00');

function getSummaryText(...input: Parameters<typeof buildHoursSnapshot>) {
  const { title, message } = summarizeHours(buildHoursSnapshot(...input));
  return `${title} ${message}`;
}

it.each([
  ['OFF 10', 'You can drive 8 h. The 30-minute break comes first.'],
  ['D 6:45, ON 1', 'You can drive 4 h 15 min. The 11-hour limit comes first.'],
  ['ON 12', 'You can drive 2 h. The 14-hour window comes first.'],
  [`${FULL_WEEK}ON 6`, 'You can drive 1 h. The 70-hour cycle comes first.'],
])('names the first limit after %s', (schedule, expected) => {
  expect(getSummaryText(schedule)).toBe(expected);
});

it.each([
  ['D 6, ON 1, D 5:20', '20 min over the 11-hour limit. Stop when safe and rest 10 hours.'],
  ['D 8', 'Your 30-minute break is due. Stop when safe and take 30 minutes.'],
  ['D 5, SB 8, D 3', '2 h over the 14-hour window. You can drive 3 h if you then finish a split.'],
  ['ON 15', 'Your 14-hour window is used up. To drive, rest 10 hours.'],
])('describes the required rest after %s', (schedule, expected) => {
  expect(getSummaryText(schedule)).toBe(expected);
});

it.each([
  { cause: 'the break', schedule: 'D 8, ON 0:10', expected: '2:32 PM' },
  { cause: 'a split', schedule: 'D 7, SB 8, D 4, OFF 1', expected: '3:12 PM' },
  { cause: 'the reset', schedule: 'D 6, ON 1, D 5, OFF 4', expected: '8:12 PM' },
  { cause: 'the recap', schedule: `${FULL_WEEK}ON 7, OFF 1`, expected: 'Sat 12:00 AM' },
])('states when $cause restores driving time', ({ schedule, expected }) => {
  expect(getSummaryText(schedule)).toContain(`You can drive again at ${expected} CST.`);
});

it('counts the hours that return at midnight during the drive', () => {
  const text = getSummaryText(`${FULL_WEEK}ON 6`, { nowMs: LATE_EVENING_MS });

  expect(text).toBe('You can drive 7 h 30 min. The 70-hour cycle comes first.');
});

it('does not count the hours that return after the cycle has expired', () => {
  const text = getSummaryText(`${FULL_WEEK}ON 6:45`, { nowMs: LATE_EVENING_MS });

  expect(text).toContain('You can drive 15 min.');
});

it('rounds driving time left down', () => {
  expect(getSummaryText('D 6:45:01, ON 1')).toContain('You can drive 4 h 14 min.');
});

it('rounds the time at which driving resumes up', () => {
  expect(getSummaryText('D 8, ON 0:09:59')).toContain('2:33 PM');
});

it('names the zone of a completion time in the hour that occurs twice', () => {
  const nowMs = Date.parse('2027-11-06T20:30:00-05:00');

  expect(getSummaryText('D 6, ON 1, D 5, OFF 4', { nowMs })).toContain('Sun 1:30 AM CST');
});

it.each([
  ['D 7:29', 'normal'],
  ['D 7:30', 'warning'],
  ['D 7:59', 'warning'],
  ['D 7:59:01', 'expired'],
])('after %s has the level %s', (schedule, expected) => {
  expect(summarizeHours(buildHoursSnapshot(schedule)).level).toBe(expected);
});
