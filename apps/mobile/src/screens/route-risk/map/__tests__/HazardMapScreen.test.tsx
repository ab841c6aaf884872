import { screen } from '@testing-library/react-native';

import type { LocationAccess } from '../../../../domain/location';
import { buildHazard, TEST_ORIGIN } from '../../../../test-utils/builders/hazards';
import { pressButton, runAndFlush } from '../../../../test-utils/renderApp';
import { createRouteRiskApp } from '../../../../test-utils/scenarios/routeRisk';
import {
  moveMap,
  openHazardMap,
  toggleRoadConditions,
} from '../../../../test-utils/screens/hazardMap';
import { buildErrorResponse } from '../../../../test-utils/servers/fakeServer';
import { serveFlags } from '../../../../test-utils/servers/routeRiskServer';

const DENVER = { lat: 39.74, lon: -104.99 };
const DENVER_CAMERA = { center: DENVER, zoom: 11 };
const COUNTRY_CAMERA = { center: TEST_ORIGIN, zoom: 2 };

describe('markers', () => {
  it('counts the hazards in view by severity', async () => {
    const app = await createRouteRiskApp([
      buildHazard({ northM: 500, severity: 'high' }),
      buildHazard({ northM: 900, severity: 'low' }),
      buildHazard({ northM: 30_000, severity: 'high' }),
    ]);

    await openHazardMap(app);

    expect(screen.getByText('2 crash areas in view')).toBeOnTheScreen();
    expect(screen.getByText('1 High')).toBeOnTheScreen();
  });

  it('shows the details of a pressed marker', async () => {
    const hazard = buildHazard({
      id: 'ramp',
      northM: 1400,
      eastM: 1400,
      type: 'ramp',
      severity: 'high',
      crashCount: 37,
    });
    await openHazardMap(await createRouteRiskApp([hazard]));

    await pressButton('Marker ramp');

    for (const text of ['Ramp crash area', 'I-35 · 1.2 mi northeast', 'High', '37', '2020–24']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('omits the road and the years when the records lack them', async () => {
    const hazard = buildHazard({ northM: 1600, roadName: null, firstYear: null, lastYear: null });
    await openHazardMap(await createRouteRiskApp([hazard]));

    await pressButton(/^Marker/);

    expect(screen.getByText('1.0 mi north')).toBeOnTheScreen();
    expect(screen.queryByText('On record')).not.toBeOnTheScreen();
  });

  it('returns to the summary when the details are closed', async () => {
    await openHazardMap(await createRouteRiskApp([buildHazard()]));
    await pressButton(/^Marker/);

    await pressButton('Close details');

    expect(screen.getByText('1 crash area in view')).toBeOnTheScreen();
  });
});

describe('camera', () => {
  it('loads the hazards of a distant area', async () => {
    await openHazardMap(await createRouteRiskApp([buildHazard({ id: 'denver', ...DENVER })]));

    await moveMap(DENVER_CAMERA);

    expect(screen.getByLabelText('Marker denver')).toBeOnTheScreen();
  });

  it('recenters on the driver', async () => {
    await openHazardMap(await createRouteRiskApp());
    await moveMap(DENVER_CAMERA);

    await pressButton('Center on my position');

    expect(screen.getByTestId('map-center')).toHaveTextContent('35.50, -97.50');
  });

  it('asks to zoom in when a wide view has more than one page of hazards', async () => {
    const app = await createRouteRiskApp();
    await openHazardMap(app);
    app.server.route('GET /hazards', () => ({ hazards: [buildHazard()], nextCursor: 'next' }));

    await moveMap(COUNTRY_CAMERA);

    expect(screen.getByText('Zoom in to see crash areas')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Marker/)).not.toBeOnTheScreen();
  });
});

describe('requests', () => {
  it.each(['GET /hazards', 'GET /road-conditions'])('sends whole degrees to %s', async (route) => {
    const app = await createRouteRiskApp();
    await openHazardMap(app);
    await toggleRoadConditions();

    await moveMap(DENVER_CAMERA);

    const boxes = app.server.getRequests(route).map(({ url }) => url.searchParams.get('bbox'));
    expect(boxes.join()).toMatch(/^[-\d,]+$/);
  });

  it('ends the preview when the server answers 410', async () => {
    const app = await createRouteRiskApp();
    await openHazardMap(app);
    serveFlags(app.server, { previewWithdrawn: true });
    app.server.route('GET /hazards', () => buildErrorResponse(410));

    await moveMap(DENVER_CAMERA);

    expect(screen.getByText('This preview has ended')).toBeOnTheScreen();
  });
});

it('names a server error as the reason for showing saved hazards', async () => {
  const app = await createRouteRiskApp([buildHazard()]);
  await app.runtime.routeRisk.hazardCache.refreshAround(TEST_ORIGIN);
  app.server.route('GET /hazards', () => buildErrorResponse(500));

  await openHazardMap(app);

  expect(screen.getByText(/^Mileward is having trouble/)).toBeOnTheScreen();
});

describe('without signal', () => {
  async function openOfflineMap(hazards = [buildHazard()]) {
    const app = await createRouteRiskApp(hazards);
    await app.runtime.routeRisk.hazardCache.refreshAround(TEST_ORIGIN);
    app.fakes.network.store.setState({ mode: 'offline' });
    await openHazardMap(app);
    return app;
  }

  it('shows the saved hazards with their download time', async () => {
    await openOfflineMap();

    expect(screen.getByText('1 crash area in view')).toBeOnTheScreen();
    expect(screen.getByText('Offline. Last updated 1:12 PM.')).toBeOnTheScreen();
  });

  it('reports a saved area without hazards as empty', async () => {
    await openOfflineMap([]);

    expect(screen.getByText('No crash areas here')).toBeOnTheScreen();
  });

  it('reports an area that was never saved as not downloaded', async () => {
    await openOfflineMap();

    await moveMap(DENVER_CAMERA);

    expect(screen.getByText('This area isn’t downloaded')).toBeOnTheScreen();
    expect(screen.getByText('Shaded area')).toBeOnTheScreen();
  });

  it('warns when the view extends beyond the saved cells', async () => {
    await openOfflineMap();

    await moveMap({ center: TEST_ORIGIN, zoom: 6 });

    expect(screen.getByText('Part of this area isn’t downloaded')).toBeOnTheScreen();
  });

  it('asks to zoom in from a view of the whole country', async () => {
    await openOfflineMap();

    await moveMap(COUNTRY_CAMERA);

    expect(screen.getByText('Zoom in to see crash areas')).toBeOnTheScreen();
  });

  it('loads the missing area when the signal returns', async () => {
    const app = await openOfflineMap([buildHazard(DENVER)]);
    await moveMap(DENVER_CAMERA);

    await runAndFlush(() => app.fakes.network.store.setState({ mode: 'online' }));

    expect(screen.getByText('1 crash area in view')).toBeOnTheScreen();
  });
});

describe('without a position', () => {
  async function openMapWithAccess(access: LocationAccess) {
    const app = await createRouteRiskApp([buildHazard(), buildHazard({ id: 'denver', ...DENVER })]);
    app.fakes.location.store.setState({ access });
    await app.runtime.locationFeed.refresh();
    await openHazardMap(app);
    return app;
  }

  it('opens on the whole country without a permission prompt', async () => {
    const app = await openMapWithAccess('undetermined');

    expect(screen.getByText('2 crash areas in view')).toBeOnTheScreen();
    expect(app.fakes.location.store.getState().access).toBe('undetermined');
  });

  it('centers on the driver once location is allowed', async () => {
    await openMapWithAccess('undetermined');

    await pressButton('Use my location');

    expect(screen.getByTestId('map-center')).toHaveTextContent('35.50, -97.50');
  });

  it.each([
    { access: 'denied', method: 'openSystemSettings' },
    { access: 'approximate', method: 'openSystemSettings' },
    { access: 'servicesOff', method: 'openLocationSettings' },
  ] as const)('calls $method when access is $access', async ({ access, method }) => {
    const app = await openMapWithAccess(access);
    const openSettings = jest.spyOn(app.fakes.appLifecycle, method);

    await pressButton('Turn on');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it('says when there is no GPS signal', async () => {
    const app = await createRouteRiskApp();
    app.fakes.location.store.setState({ hasSignal: false });

    await openHazardMap(app);

    expect(screen.getByText('No GPS signal')).toBeOnTheScreen();
  });
});
