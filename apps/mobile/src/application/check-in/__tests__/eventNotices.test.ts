import { buildDriver } from '../../../test-utils/builders';
import { createTestApp, type TestApp } from '../../../test-utils/testApp';

const MESSAGE = { title: 'New driving event', body: 'Watch the video.', eventId: 'event-1' };
const NO_NOTICES = { bannerCount: 0, notificationCount: 0 };

async function createSignedInApp({ isInForeground = true, isMoving = false } = {}) {
  const app = await createTestApp();
  await app.signIn(buildDriver({ entitlements: ['checkin'] }));
  app.fakes.appLifecycle.store.setState({ isInForeground });
  app.runtime.vehicleMotion.reportMotion('gps', isMoving);
  return app;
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
    const app = await createSignedInApp({ isInForeground });

    app.fakes.push.emitMessage(MESSAGE);
    app.fakes.push.emitMessage(MESSAGE);

    expect(countNotices(app)).toEqual(expectedCounts);
  });

  it('shows no notice while the vehicle moves', async () => {
    const app = await createSignedInApp({ isInForeground, isMoving: true });

    app.fakes.push.emitMessage(MESSAGE);

    expect(countNotices(app)).toEqual(NO_NOTICES);
  });

  it('shows a deferred notice when the vehicle stops', async () => {
    const app = await createSignedInApp({ isInForeground, isMoving: true });
    app.fakes.push.emitMessage(MESSAGE);

    app.runtime.vehicleMotion.reportMotion('gps', false);

    expect(countNotices(app)).toEqual(expectedCounts);
  });

  it('removes the notice when its event is viewed', async () => {
    const app = await createSignedInApp({ isInForeground });
    app.fakes.push.emitMessage(MESSAGE);

    await app.runtime.checkIn.markEventViewed(MESSAGE.eventId);

    expect(countNotices(app)).toEqual(NO_NOTICES);
  });
});

it('dismisses the banner when the vehicle starts to move', async () => {
  const app = await createSignedInApp();
  app.fakes.push.emitMessage(MESSAGE);

  app.runtime.vehicleMotion.reportMotion('gps', true);

  expect(countNotices(app)).toEqual(NO_NOTICES);
});

it('shows no deferred notice to the next driver', async () => {
  const app = await createSignedInApp({ isMoving: true });
  app.fakes.push.emitMessage(MESSAGE);
  await app.runtime.session.signOut();
  await app.signIn(buildDriver({ id: 'driver-2', entitlements: ['checkin'] }));

  app.runtime.vehicleMotion.reportMotion('gps', false);

  expect(countNotices(app)).toEqual(NO_NOTICES);
});
