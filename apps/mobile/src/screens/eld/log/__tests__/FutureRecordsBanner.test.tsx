import { screen } from '@testing-library/react-native';

import { buildDutyRecord } from '../../../../test-utils/builders/logEvents';
import { pressButton } from '../../../../test-utils/renderApp';
import { openDutyLog } from '../../../../test-utils/screens/dutyLog';
import { HOUR_MS, TEST_START_MS } from '../../../../test-utils/time';

const startAt = TEST_START_MS + 72 * HOUR_MS;

it('moves a future record back once the driver confirms the time', async () => {
  await openDutyLog([buildDutyRecord({ status: 'OFF', startAt })]);

  await pressButton('Fix');
  await pressButton('Yes, fix times');

  expect(await screen.findByText('Time corrected: the phone clock was ahead')).toBeOnTheScreen();
  expect(screen.queryByText('Your last record is in the future')).not.toBeOnTheScreen();
});

it('offers no fix for automatic driving', async () => {
  await openDutyLog([buildDutyRecord({ status: 'D', startAt })]);

  expect(await screen.findByText('Your last record is in the future')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Fix' })).not.toBeOnTheScreen();
});
