import type { ApiSchemas } from '../../api/client';
import { getUnsentStates } from '../../db/repositories/outbox';
import { FIRST_DRIVER } from '../../test-utils/builders/driver';
import { createSignedInApp, submitRecord } from '../../test-utils/scenarios/account';
import { setNetworkMode } from '../../test-utils/scenarios/device';
import { INVALID_TEXT, MALFORMED_TEXT } from '../../test-utils/servers/accountServer';
import { buildErrorResponse } from '../../test-utils/servers/fakeServer';
import { flushAsyncWork } from '../../test-utils/testApp';

it.each([401, 403, 408, 429, 500, 503])('keeps a record pending after a %i', async (status) => {
  const app = await createSignedInApp();
  app.server.route('POST /feedback', () => buildErrorResponse(status));

  const id = await submitRecord(app);

  expect([...(await getUnsentStates(app.database))]).toEqual([[id, 'pending']]);
});

it('keeps a record pending after a captive portal’s 200', async () => {
  const app = await createSignedInApp();
  app.server.route('POST /feedback', () => new Response('<html>Truck stop Wi-Fi</html>'));

  const id = await submitRecord(app);

  expect([...(await getUnsentStates(app.database))]).toEqual([[id, 'pending']]);
});

it.each([400, 404, 405])('keeps a record pending after a proxy’s %i page', async (status) => {
  const app = await createSignedInApp();
  app.server.route('POST /feedback', () => new Response('<html>No backend</html>', { status }));

  const id = await submitRecord(app);

  expect([...(await getUnsentStates(app.database))]).toEqual([[id, 'pending']]);
});

it('uploads a backlog over a connection that carries 64 KiB before the timeout', async () => {
  const app = await createSignedInApp();
  app.server.route<ApiSchemas['FeedbackBatch']>('POST /feedback', (request) => {
    if (JSON.stringify(request.body).length > 64 * 1024) throw new Error('The request timed out');
    return app.server.storeFeedback(request);
  });
  await setNetworkMode(app, 'offline');
  for (const letter of 'abc') await submitRecord(app, letter.repeat(30_000));

  await setNetworkMode(app, 'online');

  expect(app.server.driverIdsByRecordId.size).toBe(3);
});

it('uploads a record that is larger than a batch', async () => {
  const app = await createSignedInApp();

  const id = await submitRecord(app, 'a'.repeat(200_000));

  expect(app.server.driverIdsByRecordId.has(id)).toBe(true);
});

it('retries a record while another queue waits for a response', async () => {
  const app = await createSignedInApp();
  const upload = () => new Promise<never>(() => {});
  const queue = app.runtime.outbox.createQueue({ kind: 'slow', label: '', batchSize: 1, upload });
  const entry = { id: 'slow', owner: { driverId: FIRST_DRIVER.id }, payload: {} };
  await app.database.runTransaction((transaction) => queue.enqueue(transaction, entry));
  app.server.route('POST /feedback', () => buildErrorResponse(500));
  const id = await submitRecord(app);
  app.server.route('POST /feedback', app.server.storeFeedback);

  app.fakes.clock.advance(2000);
  await flushAsyncWork();

  expect(app.server.driverIdsByRecordId.has(id)).toBe(true);
});

it.each([INVALID_TEXT, MALFORMED_TEXT])('rejects only the %s record of a batch', async (text) => {
  const app = await createSignedInApp();
  await setNetworkMode(app, 'offline');
  await submitRecord(app);
  const rejectedId = await submitRecord(app, text);
  await submitRecord(app);

  await setNetworkMode(app, 'online');

  expect([...(await getUnsentStates(app.database))]).toEqual([[rejectedId, 'rejected']]);
});

it.each([
  ['runs normally', 0],
  ['is set back a day', -86_400_000],
])('retries after the backoff delay when the clock %s', async (_description, shiftMs) => {
  const app = await createSignedInApp();
  app.server.route('POST /feedback', () => buildErrorResponse(500));
  const id = await submitRecord(app);
  app.server.route('POST /feedback', app.server.storeFeedback);

  app.fakes.clock.shiftWallClock(shiftMs);
  app.fakes.clock.advance(2000);
  await flushAsyncWork();

  expect(app.server.driverIdsByRecordId.has(id)).toBe(true);
});

it('defers a record while its parent is unsent', async () => {
  const app = await createSignedInApp();
  const upload = jest.fn();
  const queue = app.runtime.outbox.createQueue({ kind: 'child', label: '', batchSize: 1, upload });
  const parentId = await submitRecord(app, INVALID_TEXT);
  const entry = { id: 'child', owner: { driverId: FIRST_DRIVER.id }, payload: {}, parentId };

  await app.database.runTransaction((transaction) => queue.enqueue(transaction, entry));
  await flushAsyncWork();

  expect(upload).not.toHaveBeenCalled();
});
