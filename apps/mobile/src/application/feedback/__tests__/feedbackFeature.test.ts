import { setNetworkMode } from '../../../test-utils/scenarios/device';
import { createTestApp, flushAsyncWork } from '../../../test-utils/testApp';
import { TEST_START_MS } from '../../../test-utils/time';

const INPUT = { feature: 'route_risk', rating: 4, text: 'The ramp alert came in time.' } as const;

it('uploads feedback with its ID and creation time', async () => {
  const app = await createTestApp();
  const receivedRecords = app.server.acceptBatches('POST /feedback');
  await app.signIn();

  const id = await app.runtime.feedback.submitFeedback(INPUT);
  await flushAsyncWork();

  expect(receivedRecords).toEqual([
    { ...INPUT, id, createdAt: new Date(TEST_START_MS).toISOString() },
  ]);
});

it('uploads feedback that was submitted offline before a restart', async () => {
  const app = await createTestApp();
  const receivedRecords = app.server.acceptBatches('POST /feedback');
  await app.signIn();
  await setNetworkMode(app, 'offline');
  const id = await app.runtime.feedback.submitFeedback(INPUT);
  const restartedApp = await app.restart();

  await setNetworkMode(restartedApp, 'online');

  expect(receivedRecords).toMatchObject([{ id }]);
});
