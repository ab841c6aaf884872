import { screen, userEvent } from '@testing-library/react-native';

import { renderApp, runAndFlush } from '../../../../test-utils/renderApp';
import {
  createConnectedApp,
  parkMinutes,
  setRecorderInRange,
} from '../../../../test-utils/scenarios/recorder';
import type { TestApp } from '../../../../test-utils/testApp';

async function openHours(app: TestApp) {
  await renderApp(app);
  await userEvent.press(screen.getByText('ELD'));
}

it('shows a disconnect at once', async () => {
  const app = await createConnectedApp();
  await openHours(app);

  await runAndFlush(() => setRecorderInRange(app, false));

  expect(screen.getAllByText('Vehicle unit disconnected')[0]).toBeOnTheScreen();
});

it('gives the required steps for a malfunction', async () => {
  const app = await createConnectedApp();
  app.fakes.clock.shiftWallClock(3_600_000);
  await parkMinutes(app, 1);
  await openHours(app);

  await userEvent.press(screen.getByText('What to do'));

  expect(screen.getByText('Phone clock is wrong')).toBeOnTheScreen();
  expect(screen.getByText('Tell your fleet in writing within 24 hours.')).toBeOnTheScreen();
});

it('asks for background location', async () => {
  const app = await createConnectedApp();
  app.fakes.location.store.setState({ access: 'foreground' });

  await openHours(await app.restart());

  expect(screen.getByText('Allow precise location all the time')).toBeOnTheScreen();
});
