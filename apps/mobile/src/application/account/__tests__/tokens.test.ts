import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';

import { FIRST_DRIVER, SECOND_DRIVER } from '../../../test-utils/builders/driver';
import {
  createSignedInApp,
  signInDriver,
  signOutDriver,
  submitRecord,
} from '../../../test-utils/scenarios/account';
import { setNetworkMode } from '../../../test-utils/scenarios/device';
import { buildErrorResponse } from '../../../test-utils/servers/fakeServer';
import { flushAsyncWork } from '../../../test-utils/testApp';

it.each([
  [23, 'token-1'],
  [24, 'token-2'],
])('after %i hours holds %s', async (ageHours, expectedToken) => {
  const app = await createSignedInApp();

  app.fakes.clock.advance(hoursToMilliseconds(ageHours));
  await flushAsyncWork();

  expect(await app.runtime.session.tokens.read(FIRST_DRIVER.id)).toBe(expectedToken);
});

it('renews an old token when the network reconnects', async () => {
  const app = await createSignedInApp();
  await setNetworkMode(app, 'offline');
  app.fakes.clock.advance(hoursToMilliseconds(48));
  await flushAsyncWork();

  await setNetworkMode(app, 'online');

  expect(await app.runtime.session.tokens.read(FIRST_DRIVER.id)).toBe('token-2');
});

it('revokes the token on sign-out', async () => {
  const app = await createSignedInApp();

  await signOutDriver(app);

  expect(app.server.sessionsByToken.size).toBe(0);
});

it('deletes the token from secure storage on sign-out', async () => {
  const app = await createSignedInApp();

  await signOutDriver(app);

  expect(await app.runtime.session.tokens.read(FIRST_DRIVER.id)).toBeNull();
});

it('restricts the token to uploads on sign-out with a pending record', async () => {
  const app = await createSignedInApp();
  app.server.route('POST /feedback', () => buildErrorResponse(500));
  await submitRecord(app);

  await signOutDriver(app);

  expect([...app.server.sessionsByToken.values()]).toMatchObject([{ isUploadOnly: true }]);
});

it('uploads and then revokes after an offline sign-out and a restart', async () => {
  const app = await createSignedInApp();
  await setNetworkMode(app, 'offline');
  const id = await submitRecord(app);
  await signOutDriver(app);

  await setNetworkMode(await app.restart(), 'online');

  expect(app.server.driverIdsByRecordId.has(id)).toBe(true);
  expect(app.server.sessionsByToken.size).toBe(0);
});

it('uploads the previous driver’s record under that driver’s token', async () => {
  const app = await createSignedInApp();
  app.server.route('POST /feedback', () => buildErrorResponse(500));
  const id = await submitRecord(app);
  await signOutDriver(app);
  await signInDriver(app, SECOND_DRIVER);

  app.server.route('POST /feedback', app.server.storeFeedback);
  await app.runtime.outbox.retryNow();

  expect(app.server.driverIdsByRecordId.get(id)).toBe(FIRST_DRIVER.id);
});

it('revokes an upload-only token when its driver signs in again', async () => {
  const app = await createSignedInApp();
  app.server.route('POST /feedback', () => buildErrorResponse(500));
  await submitRecord(app);
  await signOutDriver(app);

  await signInDriver(app, FIRST_DRIVER);

  expect([...app.server.sessionsByToken.keys()]).toEqual(['token-2']);
});

it('restricts the token of an offline sign-out while an upload gets no response', async () => {
  const app = await createSignedInApp();
  await setNetworkMode(app, 'offline');
  await submitRecord(app);
  await signOutDriver(app);
  app.server.route('POST /feedback', () => new Promise(() => {}));

  await setNetworkMode(app, 'online');

  expect([...app.server.sessionsByToken.values()]).toMatchObject([{ isUploadOnly: true }]);
});
