import { HOUR_MS } from '../../test-utils/time';
import { getDayBounds, getIsoDate } from '../timeZone';

it.each([
  { date: '2027-01-08', expectedHours: 24 },
  { date: '2027-03-14', expectedHours: 23 },
  { date: '2027-11-07', expectedHours: 25 },
])('gives $date a length of $expectedHours hours', ({ date, expectedHours }) => {
  const { startMs, endMs } = getDayBounds(date, 'America/Chicago');

  expect((endMs - startMs) / HOUR_MS).toBe(expectedHours);
});

it('takes the date from the given zone, not from the phone', () => {
  expect(getIsoDate(Date.parse('2027-01-09T00:30:00-06:00'), 'America/Chicago')).toBe('2027-01-09');
});

it('names a zone that the runtime does not support', () => {
  expect(() => getIsoDate(0, 'Mars/Olympus')).toThrow('Mars/Olympus');
});
