import { buildDriver } from '../../test-utils/builders/driver';
import { createTestApp } from '../../test-utils/testApp';

const NOTIFICATION = { title: 'New event', body: 'Hard braking', eventId: 'event-1' };

it('delivers only the updates that carry a notification', async () => {
  const app = await createTestApp();
  const callback = jest.fn();
  app.runtime.push.onMessage(callback);
  await app.signIn();

  app.server.sockets.sendUpdate({ topic: 'events' });
  app.server.sockets.sendUpdate({ topic: 'events', notification: NOTIFICATION });

  expect(callback.mock.calls).toEqual([[NOTIFICATION]]);
});

it.each([
  [1, 'checkin'],
  [0, 'eld'],
] as const)('registers %i times for a driver with %s', async (expectedCount, entitlement) => {
  const app = await createTestApp();
  const register = jest.spyOn(app.runtime.push, 'register');

  await app.signIn(buildDriver({ entitlements: [entitlement] }));

  expect(register).toHaveBeenCalledTimes(expectedCount);
});

it('signs in although the registration fails', async () => {
  const app = await createTestApp();
  app.fakes.push.store.setState({ failsRegistration: true });

  const driver = await app.signIn();

  expect(app.runtime.session.getDriver()).toEqual(driver);
});

it('retries a failed registration on the next launch', async () => {
  const app = await createTestApp();
  app.fakes.push.store.setState({ failsRegistration: true });
  await app.signIn();
  await app.runtime.session.signOut();
  const restartedApp = await app.restart();
  const register = jest.spyOn(restartedApp.runtime.push, 'register');

  await restartedApp.signIn();

  expect(register).toHaveBeenCalledTimes(1);
});
