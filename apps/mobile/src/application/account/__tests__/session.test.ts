import { FIRST_DRIVER } from '../../../test-utils/builders/driver';
import {
  createSignedInApp,
  signInDriver,
  signOutDriver,
  submitRecord,
} from '../../../test-utils/scenarios/account';
import { buildErrorResponse } from '../../../test-utils/servers/fakeServer';
import { flushAsyncWork } from '../../../test-utils/testApp';

it('keeps the driver signed in when the token is refused', async () => {
  const app = await createSignedInApp();
  app.server.sessionsByToken.clear();

  await submitRecord(app);

  expect(app.runtime.session.store.getState()).toMatchObject({
    driver: { id: FIRST_DRIVER.id },
    tokenStatus: 'refused',
  });
});

it('keeps the tools unlocked when the token is refused', async () => {
  const app = await createSignedInApp(['eld']);
  app.server.sessionsByToken.clear();

  await app.runtime.session.refreshDriver();

  expect(app.runtime.entitlements.get()).toEqual(['eld']);
});

it('detects a revoked token when the socket is refused', async () => {
  const app = await createSignedInApp();
  app.server.sessionsByToken.clear();

  app.server.sockets.closeConnections(4401);
  await flushAsyncWork();

  expect(app.runtime.session.store.getState().tokenStatus).toBe('refused');
});

it('does not treat a re-entered password as a new sign-in', async () => {
  const app = await createSignedInApp();
  const listener = jest.fn(async () => {});
  app.runtime.session.onSignIn(listener);

  await signInDriver(app, FIRST_DRIVER);

  expect(listener).not.toHaveBeenCalled();
});

it('ignores a late 401 for a token that has been replaced', async () => {
  const app = await createSignedInApp();
  app.server.route('GET /me', async () => {
    await signInDriver(app, FIRST_DRIVER);
    return buildErrorResponse(401);
  });

  await app.runtime.session.refreshDriver();

  expect(app.runtime.session.store.getState().tokenStatus).toBe('valid');
});

it('ignores a driver record that arrives after sign-out', async () => {
  const app = await createSignedInApp();
  app.server.route('GET /me', async () => {
    await signOutDriver(app);
    return FIRST_DRIVER;
  });

  await app.runtime.session.refreshDriver();

  expect(app.runtime.session.getDriver()).toBeNull();
});

it('does not ask for the password while secure storage is locked', async () => {
  const app = await createSignedInApp();
  jest.spyOn(app.runtime.services.secureStorage, 'getItem').mockRejectedValue(new Error('locked'));

  await submitRecord(app);

  expect(app.runtime.session.store.getState().tokenStatus).toBe('valid');
});

it('removes the driver’s shown notifications on sign-out', async () => {
  const app = await createSignedInApp();
  await app.fakes.notifications.schedule({ id: 'event', title: '', body: '', channel: 'updates' });

  await signOutDriver(app);

  expect(app.fakes.notifications.getShownNotifications()).toEqual([]);
});
