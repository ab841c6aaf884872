import { buildHoursInput, buildHoursSnapshot } from '../../../test-utils/builders/hours';
import { findRestShortfall, listRestMilestones } from '../restMilestones';
import { formatTimer } from '../text/durationText';

it.each([
  ['D 5', []],
  ['D 5, ON 0:10', ['break 0:20']],
  ['D 5, OFF 0:10', ['break 0:20', 'shortSplitRest 1:50', 'reset 9:50', 'restart 33:50']],
  ['D 5, OFF 1, SB 2', ['longSplitRest 5:00', 'reset 7:00', 'restart 31:00']],
  ['D 5, SB 7, D 3, OFF 2', ['split 1:00', 'reset 8:00', 'restart 32:00']],
  ['D 5, OFF 2, D 3, SB 7', ['split 1:00', 'reset 3:00', 'restart 27:00']],
  ['D 5, OFF 2, D 3, OFF 7', ['reset 3:00', 'restart 27:00']],
  ['D 5, OFF 2, D 3, OFF 1, SB 7', ['split 1:00', 'reset 2:00', 'restart 26:00']],
  [
    'D 3, OFF 3, D 4, OFF 2, D 3, SB 6',
    ['split 1:00', 'split 2:00', 'reset 4:00', 'restart 28:00'],
  ],
  ['D 2, SB 7, D 3, SB 6, D 3, OFF 2', ['reset 8:00', 'restart 32:00']],
  ['D 5, OFF 34', []],
])('lists the rest still needed after %s', (schedule, expected) => {
  const { hours } = buildHoursSnapshot(schedule);

  const milestones = listRestMilestones(hours);

  expect(
    milestones.map(
      ({ kind, completesAtMs }) => `${kind} ${formatTimer(completesAtMs - hours.nowMs)}`,
    ),
  ).toEqual(expected);
});

it.each([
  ['D 5, OFF 0:25', 'D', '5 min short of your 30-minute break'],
  ['D 5, SB 6:30', 'OFF', '30 min short of your 7-hour part of a split'],
  ['D 5, SB 8, D 3, OFF 1:40', 'ON', '20 min short of your 10-hour split'],
  ['D 5, OFF 2, D 3, SB 7:30', 'OFF', '30 min short of your 10-hour split'],
  ['D 3, OFF 3, D 4, OFF 2, D 3, SB 7:50', 'ON', '10 min short of your 10-hour split'],
  ['D 5, OFF 9:59:59', 'ON', '1 min short of your 10-hour reset'],
  ['D 5, OFF 33', 'ON', '1 h short of your 34-hour restart'],
] as const)('asks before a change from %s to %s', (schedule, nextStatus, expected) => {
  expect(findRestShortfall(buildHoursInput(schedule), nextStatus)?.title).toBe(expected);
});

it.each([
  ['D 5, OFF 0:25', 'ON'],
  ['D 5, OFF 9:50', 'SB'],
  ['D 5, OFF 5', 'ON'],
  ['D 5, OFF 10', 'ON'],
] as const)('does not ask before a change from %s to %s', (schedule, nextStatus) => {
  expect(findRestShortfall(buildHoursInput(schedule), nextStatus)).toBeUndefined();
});
