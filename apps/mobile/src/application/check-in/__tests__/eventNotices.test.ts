import { buildDriver } from '../../../test-utils/builders/driver';
import { advanceClock } from '../../../test-utils/scenarios/device';
import { createTestApp, flushAsyncWork, type TestApp } from '../../../test-utils/testApp';

const MESSAGE = { title: 'New driving event', body: 'Watch the video.', eventId: 'event-1' };
const NO_NOTICES = { bannerCount: 0, notificationCount: 0 };

async function createCheckInApp({ isInForeground = true, isMoving = false } = {}) {
  const app = await createTestApp();
  await app.signIn(buildDriver({ entitlements: ['checkin'] }));
  app.fakes.appLifecycle.store.setState({ isInForeground });
  app.runtime.vehicleMotion.reportMotion('gps', isMoving);
  return app;
}

async function stopVehicle({ runtime, fakes }: TestApp, durationMs = 180_000) {
  runtime.vehicleMotion.reportMotion('gps', false);
  fakes.clock.advance(durationMs);
  // In the background, timers run only during a location callback.
  await fakes.location.emitFixes([]);
  await flushAsyncWork();
}

function countNotices({ runtime, fakes }: TestApp) {
  return {
    bannerCount: runtime.checkIn.notices.store.getState().messages.length,
    notificationCount: fakes.notifications.getShownNotifications().length,
  };
}

describe.each([
  { isInForeground: true, expectedCounts: { bannerCount: 1, notificationCount: 0 } },
  { isInForeground: false, expectedCounts: { bannerCount: 0, notificationCount: 1 } },
])('with isInForeground $isInForeground', ({ isInForeground, expectedCounts }) => {
  it('shows one notice for a repeated message', async () => {
    const app = await createCheckInApp({ isInForeground });

    app.fakes.push.emitMessage(MESSAGE);
    app.fakes.push.emitMessage(MESSAGE);

    expect(countNotices(app)).toEqual(expectedCounts);
  });

  it('shows no notice while the vehicle moves', async () => {
    const app = await createCheckInApp({ isInForeground, isMoving: true });

    app.fakes.push.emitMessage(MESSAGE);

    expect(countNotices(app)).toEqual(NO_NOTICES);
  });

  it('shows a deferred notice when the vehicle stops', async () => {
    const app = await createCheckInApp({ isInForeground, isMoving: true });
    app.fakes.push.emitMessage(MESSAGE);

    await stopVehicle(app);

    expect(countNotices(app)).toEqual(expectedCounts);
  });

  it('removes the notice when its event is viewed', async () => {
    const app = await createCheckInApp({ isInForeground });
    app.fakes.push.emitMessage(MESSAGE);

    await app.runtime.checkIn.markEventViewed(MESSAGE.eventId);

    expect(countNotices(app)).toEqual(NO_NOTICES);
  });
});

it('dismisses the banner when the vehicle starts to move', async () => {
  const app = await createCheckInApp();
  app.fakes.push.emitMessage(MESSAGE);

  app.runtime.vehicleMotion.reportMotion('gps', true);

  expect(countNotices(app)).toEqual(NO_NOTICES);
});

describe('a deferred notice', () => {
  async function createAppWithDeferredNotice() {
    const app = await createCheckInApp({ isMoving: true });
    app.fakes.push.emitMessage(MESSAGE);
    await flushAsyncWork();
    return app;
  }

  it('is not shown during a stop or signal loss of less than 3 minutes', async () => {
    const app = await createAppWithDeferredNotice();

    await stopVehicle(app, 179_000);

    expect(countNotices(app)).toEqual(NO_NOTICES);
  });

  it('is shown after a restart', async () => {
    const app = await createAppWithDeferredNotice();
    const restartedApp = await app.restart();

    await stopVehicle(restartedApp);

    expect(restartedApp.runtime.checkIn.notices.store.getState().messages).toEqual([MESSAGE]);
  });

  it('is not shown after a restart while the vehicle still moves', async () => {
    const app = await createAppWithDeferredNotice();
    const restartedApp = await app.restart();
    restartedApp.runtime.vehicleMotion.reportMotion('gps', true);

    await advanceClock(restartedApp, 60_000);

    expect(countNotices(restartedApp)).toEqual(NO_NOTICES);
  });

  it('is not repeated at the next stop', async () => {
    const app = await createAppWithDeferredNotice();
    await stopVehicle(app);
    app.runtime.vehicleMotion.reportMotion('gps', true);

    await stopVehicle(app);

    expect(countNotices(app)).toEqual(NO_NOTICES);
  });

  it('is not shown once its event is viewed', async () => {
    const app = await createAppWithDeferredNotice();
    await app.runtime.checkIn.markEventViewed(MESSAGE.eventId);

    await stopVehicle(app);

    expect(countNotices(app)).toEqual(NO_NOTICES);
  });

  it('is not shown to the next driver', async () => {
    const app = await createAppWithDeferredNotice();
    await app.runtime.session.signOut();
    await app.signIn(buildDriver({ id: 'driver-2', entitlements: ['checkin'] }));

    await stopVehicle(app);

    expect(countNotices(app)).toEqual(NO_NOTICES);
  });
});
