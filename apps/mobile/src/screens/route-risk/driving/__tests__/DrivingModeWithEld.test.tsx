import { screen } from '@testing-library/react-native';

import { buildDriver } from '../../../../test-utils/builders/driver';
import { pressButton, renderApp, runAndFlush } from '../../../../test-utils/renderApp';
import { listEvents } from '../../../../test-utils/scenarios/dutyLog';
import {
  createConnectedApp,
  driveMinutes,
  parkMinutes,
  setRecorderInRange,
} from '../../../../test-utils/scenarios/recorder';
import { startDrive } from '../../../../test-utils/scenarios/routeRisk';
import { serveFlags, serveHazards } from '../../../../test-utils/servers/routeRiskServer';
import { DARK_COLORS } from '../../../../theme/colors';

async function openDrivingMode(driver = buildDriver()) {
  const app = await createConnectedApp(driver);
  serveHazards(app.server, []);
  serveFlags(app.server);
  await startDrive(app);
  await renderApp(app);
  await pressButton(/^Return to Driving Mode/);
  return app;
}

it('shows a recorder disconnect', async () => {
  const app = await openDrivingMode();

  await runAndFlush(() => setRecorderInRange(app, false));

  expect(screen.getByText('Vehicle unit disconnected')).toBeOnTheScreen();
});

it('shows a malfunction', async () => {
  const app = await openDrivingMode();

  app.fakes.clock.shiftWallClock(15 * 60_000);
  await runAndFlush(() => parkMinutes(app, 1));

  expect(screen.getByText('ELD malfunction')).toBeOnTheScreen();
});

it.each([
  { isExempt: false, expectedCount: 1 },
  { isExempt: true, expectedCount: 0 },
])(
  'shows $expectedCount warning without a vehicle when isExempt is $isExempt',
  async ({ isExempt, expectedCount }) => {
    const eldProfile = { ...buildDriver().eldProfile, isExempt };
    const app = await openDrivingMode(buildDriver({ eldProfile }));

    await runAndFlush(() => app.runtime.recorder.selectVehicle(null));

    expect(screen.queryAllByText('ELD isn’t logging this drive')).toHaveLength(expectedCount);
  },
);

it('shows the stop prompt in the dark theme', async () => {
  const app = await openDrivingMode();
  await runAndFlush(() => driveMinutes(app, 1));

  await runAndFlush(() => parkMinutes(app, 5.5));

  expect(await screen.findByTestId('sheet')).toHaveStyle({
    backgroundColor: DARK_COLORS.background,
  });
});

it('offers a status change after Stop while the status is Driving', async () => {
  const app = await openDrivingMode();
  await runAndFlush(() => driveMinutes(app, 1));
  await runAndFlush(() => parkMinutes(app, 1));

  await pressButton('Stop');
  await pressButton('Change status');
  await pressButton('Go On Duty');

  expect(listEvents(app, 'status').map(({ status }) => status)).toEqual(['ON', 'D', 'ON']);
});
