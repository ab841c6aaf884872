import { NetworkError } from '../../../api/errors';
import { buildHazard, getTestPosition, TEST_ORIGIN } from '../../../test-utils/builders/hazards';
import { setNetworkMode } from '../../../test-utils/scenarios/device';
import {
  createDrivingApp,
  createRouteRiskApp,
  driveDistance,
  getDriveStatus,
  parkVehicle,
  startDrive,
} from '../../../test-utils/scenarios/routeRisk';
import { serveHazards } from '../../../test-utils/servers/routeRiskServer';

const HAZARD = buildHazard({ northM: 1000 });
const REFRESH_DELAY_SEC = 16 * 60;

it('alerts on a drive that starts offline after a restart', async () => {
  const app = await createRouteRiskApp([HAZARD]);
  await app.runtime.routeRisk.hazardCache.refreshAround(TEST_ORIGIN);
  await setNetworkMode(app, 'offline');
  const restartedApp = await app.restart();

  await startDrive(restartedApp);
  await driveDistance(restartedApp, 1000);

  expect(restartedApp.fakes.textToSpeech.getSpokenTexts()).toHaveLength(1);
});

it.each([{ northM: 80_000 }, { northM: -80_000 }, { eastM: 80_000 }, { eastM: -80_000 }])(
  'covers the position at %j',
  async (offset) => {
    const { hazardCache } = (await createDrivingApp()).runtime.routeRisk;

    const { isCovered } = await hazardCache.loadIndexAround(getTestPosition(offset));

    expect(isCovered).toBe(true);
  },
);

it('sends whole degrees and never a precise position', async () => {
  const app = await createDrivingApp();

  const boxes = app.server
    .getRequests('GET /hazards')
    .map(({ url }) => url.searchParams.get('bbox'));

  expect(boxes.join()).toMatch(/^(-?\d+,?)+$/);
});

it.each([
  { area: 'an area without hazards', mode: 'online', expectedStatus: 'on' },
  { area: 'an area that was never downloaded', mode: 'offline', expectedStatus: 'noHazardData' },
] as const)('has the status $expectedStatus in $area', async ({ mode, expectedStatus }) => {
  const app = await createRouteRiskApp([]);
  await setNetworkMode(app, mode);

  await startDrive(app);

  expect(getDriveStatus(app)).toBe(expectedStatus);
});

it('revalidates a cell with its ETag from the background task', async () => {
  const app = await createDrivingApp([HAZARD]);
  app.fakes.appLifecycle.store.setState({ isInForeground: false });

  await parkVehicle(app, REFRESH_DELAY_SEC);

  const etags = app.server
    .getRequests('GET /hazards')
    .map(({ headers }) => headers.get('If-None-Match'));
  expect(etags).toContain(`"${HAZARD.id}:true"`);
});

it.each([
  { change: 'is unchanged', hazards: [HAZARD], expectedCount: 1 },
  { change: 'became inactive', hazards: [{ ...HAZARD, active: false }], expectedCount: 0 },
  { change: 'was removed', hazards: [], expectedCount: 0 },
])(
  'triggers $expectedCount alerts after a refresh when the hazard $change',
  async ({ hazards, expectedCount }) => {
    const app = await createDrivingApp([HAZARD]);
    serveHazards(app.server, hazards);

    await parkVehicle(app, REFRESH_DELAY_SEC);
    await driveDistance(app, 1000);

    expect(app.fakes.textToSpeech.getSpokenTexts()).toHaveLength(expectedCount);
  },
);

it.each(['', '{"hazards": ['])('reports the truncated body %j as a network error', async (body) => {
  const app = await createRouteRiskApp();
  app.server.route('GET /hazards', () => new Response(body));

  const refresh = app.runtime.routeRisk.hazardCache.refreshAround(TEST_ORIGIN);

  await expect(refresh).rejects.toThrow(NetworkError);
});

it('saves every page of a cell', async () => {
  const app = await createRouteRiskApp();
  const { hazardCache } = app.runtime.routeRisk;
  app.server.route('GET /hazards', ({ url }) =>
    url.searchParams.has('cursor')
      ? { hazards: [buildHazard({ northM: 2000 })], nextCursor: null }
      : { hazards: [HAZARD], nextCursor: 'second-page' },
  );

  await hazardCache.refreshAround(TEST_ORIGIN);

  const { index } = await hazardCache.loadIndexAround(TEST_ORIGIN);
  expect(index.findNearby(TEST_ORIGIN, 5000)).toHaveLength(2);
});
