import { screen } from '@testing-library/react-native';

import { buildDutyHistory, buildDutyRecord } from '../../../../test-utils/builders/logEvents';
import { pressButton } from '../../../../test-utils/renderApp';
import { openDutyLog } from '../../../../test-utils/screens/dutyLog';
import { HOUR_MS, TEST_START_MS } from '../../../../test-utils/time';

const HISTORY = buildDutyHistory([
  ['D', 4],
  ['ON', 2],
]);

async function reviewSleeperProposal(startHoursAgo = 2) {
  const proposal = buildDutyRecord({
    origin: 'fleet',
    status: 'SB',
    editedFrom: HISTORY.at(-1)?.id,
    startAt: TEST_START_MS - startHoursAgo * HOUR_MS,
  });
  await openDutyLog([...HISTORY, proposal]);
  await pressButton('Review');
}

it('shows the effect of the proposal on the timers', async () => {
  await reviewSleeperProposal();

  expect(screen.getByLabelText('Cycle left: 66 hours, was 64 hours')).toBeOnTheScreen();
});

it.each([
  ['Accept', 'Sleeper'],
  ['Reject', 'On Duty'],
])('after %s, the status is %s', async (answer, expectedStatus) => {
  await reviewSleeperProposal();

  await pressButton(answer);
  await pressButton('Done');

  expect(await screen.findByRole('heading', { name: expectedStatus })).toBeOnTheScreen();
  expect(screen.queryByText(/Your fleet suggests/)).not.toBeOnTheScreen();
});

it('cannot accept a proposal that shortens automatic driving', async () => {
  await reviewSleeperProposal(3);

  expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
});
