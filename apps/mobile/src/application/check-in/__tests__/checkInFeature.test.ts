import { listEventComments } from '../../../db/repositories/checkIn';
import { buildDriver } from '../../../test-utils/builders/driver';
import { setNetworkMode } from '../../../test-utils/scenarios/device';
import { createTestApp, flushAsyncWork } from '../../../test-utils/testApp';

const VIEWED_ROUTE = 'POST /events/event-1/viewed';

async function createCheckInApp() {
  const app = await createTestApp();
  app.server.route(VIEWED_ROUTE, () => new Response(null, { status: 204 }));
  const receivedComments = app.server.acceptBatches('POST /event-comments');
  await app.signIn();
  return { ...app, receivedComments };
}

it('uploads one viewed mark for an event opened twice offline', async () => {
  const app = await createCheckInApp();
  await setNetworkMode(app, 'offline');
  await app.runtime.checkIn.markEventViewed('event-1');
  await app.runtime.checkIn.markEventViewed('event-1');
  await flushAsyncWork();

  await setNetworkMode(app, 'online');

  expect(app.server.getRequests(VIEWED_ROUTE)).toHaveLength(1);
});

it('uploads a comment that was written offline before a restart', async () => {
  const app = await createCheckInApp();
  await setNetworkMode(app, 'offline');
  await app.runtime.checkIn.addComment('event-1', 'a car cut in');
  const restartedApp = await app.restart();

  await setNetworkMode(restartedApp, 'online');

  expect(app.receivedComments).toMatchObject([{ eventId: 'event-1', text: 'a car cut in' }]);
});

it('keeps only unsent comments when local data is deleted', async () => {
  const app = await createCheckInApp();
  await app.runtime.checkIn.addComment('event-1', 'sent');
  await flushAsyncWork();
  await setNetworkMode(app, 'offline');
  await app.runtime.checkIn.addComment('event-1', 'unsent');

  await app.runtime.checkIn.deleteLocalData?.(buildDriver().id);

  expect(await listEventComments(app.database, 'event-1')).toMatchObject([{ text: 'unsent' }]);
});
