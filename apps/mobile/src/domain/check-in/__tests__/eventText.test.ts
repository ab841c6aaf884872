import { joinMeasurement } from '../../units';
import { formatBehaviour, formatDayAndTime, formatEventDuration } from '../eventText';

it.each([
  ['speeding', 'Speeding'],
  ['failed_to_yield', 'Failed to yield'],
])('labels the behaviour %s as "%s"', (behaviour, expected) => {
  expect(formatBehaviour(behaviour)).toBe(expected);
});

it.each([
  [0, '0 sec'],
  [59.4, '59 sec'],
  [59.6, '1:00 min'],
  [182, '3:02 min'],
  [3782, '1:03:02 hr'],
])('formats %d seconds as "%s"', (durationSec, expected) => {
  expect(joinMeasurement(formatEventDuration(durationSec))).toBe(expected);
});

// Clocks in America/Chicago fall back on 2026-11-01 and spring forward on 2027-03-14.
it.each([
  ['2027-01-08T06:00:00Z', '2027-01-08', 'Today, 12:00 AM'],
  ['2027-01-08T05:59:59Z', '2027-01-08', 'Yesterday, 11:59 PM'],
  ['2027-01-01T05:59:59Z', '2027-01-08', 'Dec 31, 11:59 PM'],
  ['2026-01-08T18:00:00Z', '2027-01-08', 'Jan 8, 2026, 12:00 PM'],
  ['2026-11-01T05:00:00Z', '2026-11-02', 'Yesterday, 12:00 AM'],
  ['2026-11-02T05:59:59Z', '2026-11-02', 'Yesterday, 11:59 PM'],
  ['2027-03-14T05:59:59Z', '2027-03-15', 'Mar 13, 11:59 PM'],
  ['2027-03-15T05:00:00Z', '2027-03-15', 'Today, 12:00 AM'],
])('formats %s on %s as "%s" in the driver’s time zone', (instant, today, expected) => {
  expect(formatDayAndTime(instant, 'America/Chicago', today)).toBe(expected);
});
