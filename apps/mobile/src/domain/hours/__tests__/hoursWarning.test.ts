import { buildHoursSnapshot } from '../../../test-utils/hours';
import { findDueWarning } from '../hoursWarning';

it.each([
  ['D 5, SB 8, D 1', 'Your 14-hour window is used up. Drive only if you will finish a split.'],
  ['D 5, SB 8, D 5:30', '30 minutes left on your 11-hour limit.'],
  ['ON 10, SB 8, D 3:45', '15 minutes left on your 14-hour window.'],
  ['ON 10, SB 8, D 4', 'Your 14-hour window is used up. Stop when safe and rest 10 hours.'],
])('warns of the limits under a pending split after %s', (schedule, expected) => {
  expect(findDueWarning(buildHoursSnapshot(schedule).hours)?.text).toBe(expected);
});
