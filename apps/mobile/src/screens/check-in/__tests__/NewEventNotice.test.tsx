import { screen } from '@testing-library/react-native';

import { buildDriver } from '../../../test-utils/builders/driver';
import { pressButton, renderApp, runAndFlush } from '../../../test-utils/renderApp';
import { renderHomeWithCheckIn } from '../../../test-utils/screens/checkIn';
import { buildEvent, serveCheckIn } from '../../../test-utils/servers/checkInServer';
import { createTestApp, type TestApp } from '../../../test-utils/testApp';

const MESSAGE = { title: 'New driving event', body: 'Watch the video.', eventId: 'event-1' };
const EVENT_TITLE = 'Today, 9:14 AM';

async function createAppWithNotification() {
  const app = await createTestApp();
  serveCheckIn(app.server, { events: [buildEvent()] });
  await app.signIn(buildDriver({ entitlements: ['checkin'] }));
  app.fakes.appLifecycle.store.setState({ isInForeground: false });
  app.fakes.push.emitMessage(MESSAGE);
  return app;
}

function pressNotification({ fakes: { notifications } }: TestApp) {
  const [notification] = notifications.getShownNotifications();
  if (!notification) throw new Error('no notification is shown');
  notifications.pressNotification(notification.id);
}

it('opens the event of a tapped banner', async () => {
  const app = await renderHomeWithCheckIn({ events: [buildEvent()] });
  await runAndFlush(() => app.fakes.push.emitMessage(MESSAGE));

  await pressButton(/New driving event/);

  expect(screen.getByRole('heading', { name: EVENT_TITLE })).toBeOnTheScreen();
});

it('opens the event of a tapped notification', async () => {
  const app = await createAppWithNotification();
  await renderApp(app);

  await runAndFlush(() => pressNotification(app));

  expect(screen.getByRole('heading', { name: EVENT_TITLE })).toBeOnTheScreen();
});

it('opens the event of the notification that launched the app', async () => {
  const app = await createAppWithNotification();
  const restartedApp = await app.restart();
  pressNotification(restartedApp);

  await renderApp(restartedApp);

  expect(await screen.findByRole('heading', { name: EVENT_TITLE })).toBeOnTheScreen();
});

it('stays on Home when the notification of the previous driver is tapped', async () => {
  const app = await createAppWithNotification();
  // A push can still arrive after sign-out has dismissed the earlier ones.
  jest.spyOn(app.fakes.notifications, 'dismissAll').mockResolvedValue();
  await app.runtime.session.signOut();
  await app.signIn(buildDriver({ id: 'driver-2', entitlements: ['checkin'] }));
  await renderApp(app);

  await runAndFlush(() => pressNotification(app));

  expect(screen.getByRole('button', { name: /Check-in/ })).toBeOnTheScreen();
});
