import { buildHoursSnapshot } from '../../../../test-utils/builders/hours';
import { TEST_START_MS } from '../../../../test-utils/time';
import { explainMilestone, explainTimers } from '../timerExplanations';

it.each([
  ['D 5, OFF 10', 'Your window opens when you go on duty or drive.'],
  [
    'D 5, SB 7:30, ON 1',
    'You have 8 h left if you later finish a split with 2 hours 30 minutes of rest.',
  ],
  [
    'D 5, OFF 4, ON 1',
    'You have 8 h left if you later finish a split with 7 hours in the sleeper.',
  ],
  ['D 7, SB 8, D 4, OFF 1', 'Its start moves once this rest completes your split.'],
  ['D 7, SB 8, D 4, OFF 2', 'Your split moved the start to 8:12 AM.'],
])('explains the window after %s', (schedule, expected) => {
  const { hours, timezone } = buildHoursSnapshot(schedule);

  expect(explainTimers(hours, timezone).WINDOW_14).toContain(expected);
});

it.each([
  ['break', 'D 8, OFF 0:30', '3 h to drive'],
  ['break', 'ON 6, D 8, OFF 0:30', 'Gives no driving time yet'],
  ['shortSplitRest', 'D 5, OFF 2', 'Counts with 8 hours in the sleeper later'],
  ['longSplitRest', 'D 5, SB 7', 'Counts with 3 hours of rest later'],
  ['split', 'D 5, SB 8, D 2, ON 3, OFF 2', '8 h 30 min to drive, 9 h window'],
  ['reset', 'D 5, OFF 10', '11 h to drive, 14 h window'],
  ['restart', 'D 5, OFF 34', '70 h in a new cycle'],
] as const)('states what the %s gives after %s', (kind, schedule, expected) => {
  const { hours, calculateHours } = buildHoursSnapshot(schedule);

  expect(explainMilestone({ kind, completesAtMs: hours.nowMs }, calculateHours)).toBe(expected);
});

it('states the hours at the displayed completion time, which is rounded up', () => {
  const completesAtMs = TEST_START_MS + 20_000;
  const { calculateHours } = buildHoursSnapshot('ON 4, D 8, OFF 0:30', { nowMs: completesAtMs });

  const explanation = explainMilestone({ kind: 'break', completesAtMs }, calculateHours);

  expect(explanation).toBe('1 h 29 min to drive');
});
