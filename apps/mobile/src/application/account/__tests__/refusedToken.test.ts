import { buildHazard } from '../../../test-utils/builders/hazards';
import { listStatuses } from '../../../test-utils/scenarios/dutyLog';
import { createConnectedApp, driveMinutes } from '../../../test-utils/scenarios/recorder';
import { createDrivingApp, driveDistance } from '../../../test-utils/scenarios/routeRisk';
import { buildErrorResponse } from '../../../test-utils/servers/fakeServer';
import type { TestApp } from '../../../test-utils/testApp';

async function refuseEveryRequest({ fakes, runtime }: TestApp) {
  jest.spyOn(fakes.network, 'fetch').mockImplementation(async () => buildErrorResponse(401));
  await runtime.session.refreshDriver();
  expect(runtime.session.store.getState().tokenStatus).toBe('refused');
}

it('keeps speaking hazard alerts', async () => {
  const app = await createDrivingApp([buildHazard({ northM: 1000 })]);
  await refuseEveryRequest(app);

  await driveDistance(app, 1000);

  expect(app.fakes.textToSpeech.getSpokenTexts()).toEqual([expect.stringMatching(/crash area/i)]);
});

it('keeps recording driving', async () => {
  const app = await createConnectedApp();
  await refuseEveryRequest(app);

  await driveMinutes(app, 2);

  expect(listStatuses(app).map(([status]) => status)).toContain('D');
});
