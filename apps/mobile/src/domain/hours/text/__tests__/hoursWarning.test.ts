import { buildHoursSnapshot } from '../../../../test-utils/builders/hours';
import { findDueWarning } from '../hoursWarning';

function getWarningText(schedule: string) {
  return findDueWarning(buildHoursSnapshot(schedule).hours)?.text;
}

it.each([
  ['D 5, SB 8, D 1', 'Your 14-hour window is used up.'],
  ['D 5, SB 8, D 5:30', '30 minutes left on your 11-hour limit.'],
  ['ON 10, SB 8, D 3:45', '15 minutes left on your 14-hour window.'],
  ['D 1, SB 8, D 8, ON 0:05', 'Your 14-hour window is used up.'],
])('warns that driving past the window depends on a split after %s', (schedule, expected) => {
  expect(getWarningText(schedule)).toBe(`${expected} Drive only if you will finish a split.`);
});

it.each([
  ['D 8, OFF 2, D 3', 'rest 10 hours'],
  ['D 7, SB 8, D 4', 'finish your split with 2 hours of rest'],
  ['D 6, OFF 3, ON 2, D 5', 'finish your split with 7 hours in the sleeper'],
  ['ON 1, SB 8, D 6, ON 1, D 5', 'rest 10 hours'],
  ['ON 1, OFF 3, D 6, ON 1, D 5', 'rest 10 hours in the sleeper'],
  ['D 1, SB 8, D 8', 'take 30 minutes'],
])('at the limit after %s, tells the driver to %s', (schedule, expected) => {
  expect(getWarningText(schedule)).toContain(`Stop when safe and ${expected}.`);
});
