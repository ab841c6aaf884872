import { buildDriver } from '../../test-utils/builders/driver';
import { createTestApp, flushAsyncWork } from '../../test-utils/testApp';

async function createSubscribedApp() {
  const app = await createTestApp();
  const driver = await app.signIn();
  const listener = jest.fn();
  app.runtime.liveUpdates.subscribe('logs', listener);
  return { ...app, driver, listener, sockets: app.server.sockets };
}

afterEach(() => jest.restoreAllMocks());

it('sends the token as the first message, not in the URL', async () => {
  const { driver, sockets } = await createSubscribedApp();

  expect(sockets.getConnections()).toMatchObject([
    { url: 'wss://api.test/ws', receivedTexts: [`{"token":"token-${driver.id}"}`] },
  ]);
});

it.each([
  [1, { type: 'update', update: { topic: 'logs' } }],
  [1, { type: 'ready' }],
  [0, { type: 'update', update: { topic: 'flags' } }],
  [0, { type: 'update', update: { topic: 'unknownTopic' } }],
  [0, { type: 'heartbeat' }],
])('notifies a logs listener %i times for %j', async (expectedCount, message) => {
  const { listener, sockets } = await createSubscribedApp();

  sockets.sendMessage(message);

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

it('refetches the entitlements on a driver update', async () => {
  const { runtime, server, sockets } = await createSubscribedApp();
  server.route('GET /me', () => buildDriver({ entitlements: ['eld'] }));

  sockets.sendUpdate({ topic: 'driver' });
  await flushAsyncWork();

  expect(runtime.entitlements.get()).toEqual(['eld']);
});

it('doubles the reconnect delay up to a minute', async () => {
  const { fakes, sockets } = await createSubscribedApp();
  jest.spyOn(Math, 'random').mockReturnValue(0);

  const delaysSec = Array.from({ length: 7 }, () => {
    const closedAtMs = fakes.clock.getNowMs();
    sockets.closeConnections(1006);
    while (sockets.getConnections().length === 0) fakes.clock.advance(1000);
    return (fakes.clock.getNowMs() - closedAtMs) / 1000;
  });

  expect(delaysSec).toEqual([2, 4, 8, 16, 32, 60, 60]);
});

it('closes a socket that is idle for 75 seconds', async () => {
  const { fakes, sockets } = await createSubscribedApp();

  fakes.clock.advance(75_000);

  expect(sockets.getConnections()).toEqual([]);
});

it('keeps a socket that receives heartbeats', async () => {
  const { fakes, sockets } = await createSubscribedApp();
  const [connection] = sockets.getConnections();

  fakes.clock.advance(60_000);
  sockets.sendMessage({ type: 'heartbeat' });
  fakes.clock.advance(60_000);

  expect(sockets.getConnections()[0]).toBe(connection);
});

it('reconnects without a delay when the network reconnects', async () => {
  const { fakes, sockets } = await createSubscribedApp();
  fakes.network.store.setState({ mode: 'offline' });
  const offlineConnectionCount = sockets.getConnections().length;

  fakes.network.store.setState({ mode: 'online' });

  expect([offlineConnectionCount, sockets.getConnections().length]).toEqual([0, 1]);
});

it('stays disconnected after sign-out', async () => {
  const { fakes, runtime, sockets } = await createSubscribedApp();

  await runtime.session.signOut();
  fakes.clock.advance(300_000);

  expect(sockets.getConnections()).toEqual([]);
});
