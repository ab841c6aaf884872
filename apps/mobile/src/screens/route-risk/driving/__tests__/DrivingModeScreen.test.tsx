import { screen } from '@testing-library/react-native';

import { buildHazard } from '../../../../test-utils/builders/hazards';
import { pressButton, renderApp, runAndFlush } from '../../../../test-utils/renderApp';
import {
  createDrivingApp,
  driveDistance,
  getDriveStatus,
} from '../../../../test-utils/scenarios/routeRisk';
import { serveFlags } from '../../../../test-utils/servers/routeRiskServer';
import type { TestApp } from '../../../../test-utils/testApp';

async function openDrivingMode() {
  const app = await createDrivingApp([buildHazard({ northM: 2000 })]);
  await renderApp(app);
  await pressButton(/^Return to Driving Mode/);
  return app;
}

it('shows the speed', async () => {
  const app = await openDrivingMode();

  await runAndFlush(() => driveDistance(app, 60));

  expect(screen.getByLabelText('Speed 65 mph')).toBeOnTheScreen();
});

it('shows the next hazard and its distance', async () => {
  const app = await openDrivingMode();

  await runAndFlush(() => driveDistance(app, 60));

  expect(screen.getByTestId('next-hazard')).toHaveTextContent(
    /1\.2 miRear-end crash areaMedium · 14 crashes/,
  );
});

it('shows the alert card inside the warning distance', async () => {
  const app = await openDrivingMode();

  await runAndFlush(() => driveDistance(app, 1600));

  expect(screen.getByTestId('hazard-alert')).toBeOnTheScreen();
});

it('shows the muted status after Mute', async () => {
  await openDrivingMode();

  await pressButton('Mute');

  expect(screen.getByText('Muted')).toBeOnTheScreen();
});

it('keeps the screen awake until Stop', async () => {
  const app = await openDrivingMode();
  expect(app.fakes.wakeLock.isHeld()).toBe(true);

  await pressButton('Stop');

  expect(app.fakes.wakeLock.isHeld()).toBe(false);
});

it('keeps the drive running after the driver leaves the screen, with a way back', async () => {
  const app = await openDrivingMode();

  await pressButton('Minimize Driving Mode');

  expect(getDriveStatus(app)).toBe('on');
  expect(
    screen.getByRole('button', { name: 'Return to Driving Mode. Alerts on' }),
  ).toBeOnTheScreen();
});

it.each([
  {
    warning: 'Alerts stop behind another app',
    changeSetting: ({ fakes }: TestApp) => fakes.location.store.setState({ access: 'foreground' }),
  },
  {
    warning: 'Alerts are off',
    changeSetting: ({ fakes }: TestApp) => fakes.location.store.setState({ access: 'servicesOff' }),
  },
  {
    warning: 'Notifications are off',
    changeSetting: ({ fakes }: TestApp) =>
      fakes.notifications.store.setState({ isPermitted: false }),
  },
])('warns "$warning" on return from Settings', async ({ warning, changeSetting }) => {
  const app = await openDrivingMode();

  await runAndFlush(() => {
    app.fakes.appLifecycle.store.setState({ isInForeground: false });
    changeSetting(app);
    app.fakes.appLifecycle.store.setState({ isInForeground: true });
  });

  expect(screen.getByText(warning)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});

it('says that only a chime sounds when the voice fails', async () => {
  const app = await openDrivingMode();
  app.fakes.textToSpeech.store.setState({ isEngineAvailable: false });

  await runAndFlush(() => driveDistance(app, 1700));

  expect(screen.getByText('You’ll hear only a chime.')).toBeOnTheScreen();
});

it('keeps the voice warning after Try again until something is spoken', async () => {
  const app = await openDrivingMode();
  jest.spyOn(app.fakes.textToSpeech, 'speak').mockResolvedValue('failed');
  await runAndFlush(() => driveDistance(app, 1700));

  await pressButton('Retry');

  expect(screen.getByText('Voice unavailable')).toBeOnTheScreen();
});

it('plays a test alert, because the app cannot tell whether the speaker is audible', async () => {
  const app = await openDrivingMode();

  await pressButton('Play a test alert');

  expect(app.fakes.textToSpeech.getSpokenTexts()).toEqual([
    expect.stringMatching(/^This is a test/),
  ]);
});

it('warns that downloads have stopped when the server refuses the sign-in', async () => {
  const app = await openDrivingMode();

  await runAndFlush(() => app.runtime.session.store.setState({ tokenStatus: 'refused' }));

  expect(screen.getByText('New areas can’t download')).toBeOnTheScreen();
});

it('summarizes the drive after Stop', async () => {
  const app = await openDrivingMode();
  await runAndFlush(() => driveDistance(app, 3250));

  await pressButton('Stop');

  expect(screen.getByText('2.0 mi')).toBeOnTheScreen();
});

it('offers feedback after Stop', async () => {
  await openDrivingMode();
  await pressButton('Stop');

  await pressButton('Rate the alerts');

  expect(screen.getByText('How useful is Route Risk?')).toBeOnTheScreen();
});

it('shows "This preview has ended" when the preview is withdrawn during a drive', async () => {
  const app = await openDrivingMode();
  serveFlags(app.server, { previewWithdrawn: true });

  await runAndFlush(() => app.server.sockets.sendUpdate({ topic: 'flags' }));

  expect(screen.getByRole('heading', { name: 'This preview has ended' })).toBeOnTheScreen();
});
