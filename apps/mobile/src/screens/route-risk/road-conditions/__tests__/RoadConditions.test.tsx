import { screen } from '@testing-library/react-native';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';

import type { RoadSegment } from '../../../../domain/roadConditions';
import { getTestPosition, TEST_ORIGIN } from '../../../../test-utils/builders/hazards';
import { buildRoadSegment } from '../../../../test-utils/builders/roadSegments';
import { pressButton, runAndFlush } from '../../../../test-utils/renderApp';
import { createRouteRiskApp } from '../../../../test-utils/scenarios/routeRisk';
import {
  moveMap,
  openHazardMap,
  openRoadConditions,
  toggleRoadConditions,
} from '../../../../test-utils/screens/hazardMap';
import { buildErrorResponse } from '../../../../test-utils/servers/fakeServer';
import { serveFlags } from '../../../../test-utils/servers/routeRiskServer';

const ROUTE = 'GET /road-conditions';

async function createAppWithSegments(segments: RoadSegment[]) {
  const app = await createRouteRiskApp();
  app.server.route(ROUTE, () => ({ segments, nextCursor: null }));
  return app;
}

describe('map layer', () => {
  it('requests nothing while it is off', async () => {
    const app = await createAppWithSegments([buildRoadSegment()]);

    await openHazardMap(app);

    expect(app.server.getRequests(ROUTE)).toEqual([]);
  });

  it.each([
    { ageMin: 12, expected: 'dry' },
    { ageMin: 180, expected: 'unknown' },
  ])('draws a dry report of $ageMin minutes as $expected', async ({ ageMin, expected }) => {
    await openHazardMap(
      await createAppWithSegments([buildRoadSegment({ segmentId: 'a', ageMin })]),
    );

    await toggleRoadConditions();

    expect(screen.getByText(`Line a: ${expected}`)).toBeOnTheScreen();
  });

  it('removes the lines when it is switched off', async () => {
    await openHazardMap(await createAppWithSegments([buildRoadSegment()]));
    await toggleRoadConditions();

    await toggleRoadConditions();

    expect(screen.queryByText(/^Line/)).not.toBeOnTheScreen();
  });

  it('asks to zoom in from a wide view', async () => {
    await openHazardMap(await createAppWithSegments([buildRoadSegment()]));
    await toggleRoadConditions();

    await moveMap({ center: TEST_ORIGIN, zoom: 5 });

    expect(screen.getByText('Zoom in to see conditions')).toBeOnTheScreen();
  });

  it('opens the reports around a distant map center', async () => {
    await openHazardMap(await createAppWithSegments([buildRoadSegment({ northM: 200_000 })]));
    await toggleRoadConditions();
    await moveMap({ center: getTestPosition({ northM: 199_000 }), zoom: 11 });

    await pressButton(/Reports/);

    expect(screen.getByText('Within 25 miles of the map’s center')).toBeOnTheScreen();
  });
});

describe('screen', () => {
  it('lists the nearest segment first, with its condition and age', async () => {
    const app = await createAppWithSegments([
      buildRoadSegment({ northM: 8000, roadName: 'I-44', condition: 'ice', ageMin: 70 }),
      buildRoadSegment({ northM: -1600, roadName: null, condition: 'wet', ageMin: 12 }),
    ]);

    await openRoadConditions(app);

    const rows = screen.getAllByTestId('segment-row');
    expect(rows[0]).toHaveTextContent(/Unnamed road.*Wet.*1\.0 mi south.*Reported 12 min ago/);
    expect(rows[1]).toHaveTextContent(/I-44.*Ice.*5\.0 mi north.*Reported 1 hour ago/);
  });

  it('changes a report to unknown when it becomes stale on screen', async () => {
    const app = await createAppWithSegments([buildRoadSegment({ condition: 'dry' })]);
    await openRoadConditions(app);

    await runAndFlush(() => app.fakes.clock.advance(hoursToMilliseconds(2)));

    expect(screen.getByTestId('segment-row')).toHaveTextContent(/Unknown/);
  });

  it('lists the segments of every page', async () => {
    const app = await createRouteRiskApp();
    app.server.route(ROUTE, ({ url }) =>
      url.searchParams.has('cursor')
        ? { segments: [buildRoadSegment({ northM: 2000 })], nextCursor: null }
        : { segments: [buildRoadSegment({ northM: 1000 })], nextCursor: 'next' },
    );

    await openRoadConditions(app);

    expect(screen.getAllByTestId('segment-row')).toHaveLength(2);
  });

  it('says when nothing is reported nearby', async () => {
    await openRoadConditions(await createAppWithSegments([buildRoadSegment({ northM: 60_000 })]));

    expect(screen.getByText('No reports nearby')).toBeOnTheScreen();
  });

  it('shows the saved reports under a banner without signal', async () => {
    const app = await createAppWithSegments([buildRoadSegment()]);
    await openRoadConditions(app);
    await pressButton('Back');
    await runAndFlush(() => app.fakes.network.store.setState({ mode: 'offline' }));

    await pressButton(/Road conditions/);

    expect(screen.getByText(/^Offline\. Last updated/)).toBeOnTheScreen();
    expect(screen.getByText('I-40')).toBeOnTheScreen();
  });

  it('loads the reports on Retry after a failure', async () => {
    const app = await createRouteRiskApp();
    app.server.route(ROUTE, () => buildErrorResponse(500));
    await openRoadConditions(app);
    app.server.route(ROUTE, () => ({ segments: [buildRoadSegment()], nextCursor: null }));

    await pressButton('Retry');

    expect(screen.getByText('I-40')).toBeOnTheScreen();
  });

  it('ends the preview when the server answers 410', async () => {
    const app = await createRouteRiskApp();
    app.server.route(ROUTE, () => {
      serveFlags(app.server, { previewWithdrawn: true });
      return buildErrorResponse(410);
    });

    await openRoadConditions(app);

    expect(screen.getByText('This preview has ended')).toBeOnTheScreen();
  });
});
