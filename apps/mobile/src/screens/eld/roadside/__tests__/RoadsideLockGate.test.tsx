import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { pressButton, renderApp, runAndFlush } from '../../../../test-utils/renderApp';
import {
  createConnectedApp,
  driveMinutes,
  parkMinutes,
} from '../../../../test-utils/scenarios/recorder';
import { startDrive } from '../../../../test-utils/scenarios/routeRisk';
import { openRoadside } from '../../../../test-utils/screens/roadside';
import { buildEvent, serveCheckIn } from '../../../../test-utils/servers/checkInServer';
import { buildErrorResponse } from '../../../../test-utils/servers/fakeServer';
import { serveFlags, serveHazards } from '../../../../test-utils/servers/routeRiskServer';
import { flushAsyncWork, type TestApp } from '../../../../test-utils/testApp';

it('removes every way out of Roadside View', async () => {
  await openRoadside();

  await pressButton('Lock');

  await screen.findByText('Locked');
  expect(screen.queryByRole('tab')).not.toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Back|Save or share/ })).not.toBeOnTheScreen();
});

it("consumes Android's Back button", async () => {
  await openRoadside();
  const addListener = jest.spyOn(BackHandler, 'addEventListener');

  await pressButton('Lock');

  await screen.findByText('Locked');
  const handleBackPress = addListener.mock.lastCall?.[1] as () => boolean;
  expect(handleBackPress()).toBe(true);
});

it('returns to the Roadside tab after unlocking', async () => {
  await openRoadside();
  await pressButton('Lock');

  await pressButton('Unlock');

  expect(await screen.findByRole('tab', { name: /Roadside/ })).toBeSelected();
});

it('shows no tab until a slow unlock has finished, so that its navigation undoes no tap', async () => {
  const app = await openRoadside();
  await pressButton('Lock');
  let finishWrite!: () => void;
  void app.database.runTransaction(() => new Promise<void>((resolve) => (finishWrite = resolve)));

  await pressButton('Unlock');

  expect(screen.queryAllByRole('tab')).toEqual([]);
  await runAndFlush(finishWrite);
  expect(screen.getByRole('tab', { name: /Roadside/ })).toBeSelected();
});

it('does not lock a phone without a passcode', async () => {
  const app = await openRoadside();
  app.fakes.deviceAuthentication.store.setState({ passcode: 'none' });

  await pressButton('Lock');

  expect(await screen.findByText(/^Set a passcode/)).toBeOnTheScreen();
});

describe('an interruption', () => {
  function receiveEvent({ fakes }: TestApp) {
    fakes.push.emitMessage({ title: 'New driving event', body: '', eventId: 'event-1' });
  }

  async function pressEventNotification(app: TestApp) {
    const { appLifecycle, notifications } = app.fakes;
    appLifecycle.store.setState({ isInForeground: false });
    receiveEvent(app);
    await flushAsyncWork();
    notifications.getShownNotifications().forEach(({ id }) => notifications.pressNotification(id));
  }

  async function refuseToken({ server, runtime }: TestApp) {
    server.route('GET /me', () => buildErrorResponse(401));
    await runtime.session.refreshDriver();
  }

  async function triggerStopPrompt(app: TestApp) {
    await driveMinutes(app, 1);
    await parkMinutes(app, 5);
  }

  const INTERRUPTIONS = [
    { name: 'an event notice', interrupt: receiveEvent, text: 'New driving event' },
    { name: 'the password sheet', interrupt: refuseToken, text: 'Sign in again' },
    { name: 'the stop prompt', interrupt: triggerStopPrompt, text: 'Are you still driving?' },
    { name: 'the drive bar', interrupt: startDrive, text: 'Driving Mode' },
  ];

  async function renderLockedApp() {
    const app = await createConnectedApp();
    serveCheckIn(app.server, { events: [buildEvent()] });
    serveFlags(app.server);
    serveHazards(app.server, []);
    await app.runtime.roadside.screenLock.lock();
    await renderApp(app);
    return app;
  }

  it('by a tapped notification opens no other screen', async () => {
    const app = await renderLockedApp();

    await runAndFlush(() => pressEventNotification(app));

    expect(screen.getByText('Locked')).toBeOnTheScreen();
    expect(screen.queryByText('Today, 9:14 AM')).not.toBeOnTheScreen();
  });

  it.each(INTERRUPTIONS)('by $name waits for the unlock', async ({ interrupt, text }) => {
    const app = await renderLockedApp();

    await runAndFlush(() => interrupt(app));
    const elementsWhileLocked = screen.queryAllByText(text);
    await pressButton('Unlock');

    expect(elementsWhileLocked).toHaveLength(0);
    expect(await screen.findByText(text)).toBeOnTheScreen();
  });
});
