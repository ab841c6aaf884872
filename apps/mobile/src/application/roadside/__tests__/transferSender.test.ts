import { advanceClock } from '../../../test-utils/scenarios/device';
import { createRoadsideApp, setTransferOutcome } from '../../../test-utils/scenarios/roadside';
import { buildErrorResponse } from '../../../test-utils/servers/fakeServer';
import { createTestApp, flushAsyncWork, type TestApp } from '../../../test-utils/testApp';
import { HOUR_MS } from '../../../test-utils/time';

const POLL_INTERVAL_MS = 3000;
const SIGN_ROUTE = 'POST /roadside/authentication-values';
const UPLOAD_ROUTE = 'POST /roadside/transfer';
const STATUS_ROUTE = 'GET /roadside/transfer/:id';

function loseResponse(): never {
  throw new Error('connection reset');
}

async function startTransfer(app: TestApp) {
  void app.runtime.roadside.transfers.send({ method: 'email', routingCode: 'IL4821' });
  await flushAsyncWork();
}

function getTransfer(app: TestApp) {
  return app.runtime.roadside.transfers.store.getState().transfer;
}

it('uploads a signed file with the routing code in header line 7', async () => {
  const app = await createRoadsideApp();

  await startTransfer(app);

  expect(app.server.getRequests(UPLOAD_ROUTE)[0]?.body).toMatchObject({
    method: 'email',
    routingCode: 'IL4821',
    fileName: 'Drive6728010827-000141200',
    fileContent: expect.stringContaining('\rTEST,MWDEV1,0123456789ABCDEF0123,IL4821,'),
  });
});

it.each(['sending', 'sent', 'accepted', 'rejected', 'failed'] as const)(
  'reports the server status %s',
  async (status) => {
    const app = await createRoadsideApp();
    await startTransfer(app);
    setTransferOutcome(app.server, status);

    await advanceClock(app, POLL_INTERVAL_MS);

    expect(getTransfer(app)?.status).toBe(status);
  },
);

it('stops polling after a final status', async () => {
  const app = await createRoadsideApp();
  setTransferOutcome(app.server, 'sent');
  await startTransfer(app);

  await advanceClock(app, POLL_INTERVAL_MS);
  await advanceClock(app, POLL_INTERVAL_MS);

  expect(app.server.getRequests(STATUS_ROUTE)).toHaveLength(1);
});

it('reports unconfirmed when the server is still sending after 90 seconds', async () => {
  const app = await createRoadsideApp();
  await startTransfer(app);

  await advanceClock(app, 90_000);

  expect(getTransfer(app)?.status).toBe('unconfirmed');
});

it('stops polling after an hour without a final status', async () => {
  const app = await createRoadsideApp();
  await startTransfer(app);

  await advanceClock(app, HOUR_MS);
  await advanceClock(app, POLL_INTERVAL_MS);

  expect(app.server.getRequests(STATUS_ROUTE)).toHaveLength(1);
});

const respondNotConfigured = () =>
  Response.json({ code: 'transfer_not_configured', detail: '' }, { status: 409 });

it.each([
  ['noSignal', SIGN_ROUTE, loseResponse],
  ['notConfigured', SIGN_ROUTE, respondNotConfigured],
  ['notSent', SIGN_ROUTE, () => buildErrorResponse(500)],
  ['notConfigured', UPLOAD_ROUTE, respondNotConfigured],
  ['notSent', UPLOAD_ROUTE, () => buildErrorResponse(429)],
  ['unconfirmed', UPLOAD_ROUTE, loseResponse],
  ['unconfirmed', UPLOAD_ROUTE, () => buildErrorResponse(504)],
])('reports %s after a failure of %s', async (expected, route, handler) => {
  const app = await createRoadsideApp();
  app.server.route(route, handler);

  await startTransfer(app);

  expect(getTransfer(app)?.status).toBe(expected);
});

it.each([
  ['sent', () => ({ status: 'sent' })],
  ['failed', () => buildErrorResponse(404)],
])('resolves a lost upload response to %s', async (expected, statusHandler) => {
  const app = await createRoadsideApp();
  app.server.route(UPLOAD_ROUTE, loseResponse);
  app.server.route(STATUS_ROUTE, statusHandler);
  await startTransfer(app);

  await advanceClock(app, POLL_INTERVAL_MS);

  expect(getTransfer(app)?.status).toBe(expected);
});

it('does not sign a log that is not fully downloaded', async () => {
  const app = await createTestApp();
  app.server.route('GET /duty', () => buildErrorResponse(500));
  await app.signIn();

  await startTransfer(app);

  expect(app.server.getRequests(SIGN_ROUTE)).toEqual([]);
});

it('discards the transfer at sign-out', async () => {
  const app = await createRoadsideApp();
  await startTransfer(app);

  await app.runtime.session.signOut();
  await advanceClock(app, POLL_INTERVAL_MS);

  expect(getTransfer(app)).toBeNull();
});
