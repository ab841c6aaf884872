import { screen } from '@testing-library/react-native';

import { buildHazard } from '../../../test-utils/builders/hazards';
import { renderApp } from '../../../test-utils/renderApp';
import { createRouteRiskApp } from '../../../test-utils/scenarios/routeRisk';
import { serveFlags } from '../../../test-utils/servers/routeRiskServer';

it.each([
  { distancesM: [1000, 39_000, 42_000], expected: '2 crash areas' },
  { distancesM: [42_000], expected: 'No crash areas' },
])('shows "$expected" for hazards at $distancesM meters', async ({ distancesM, expected }) => {
  const app = await createRouteRiskApp(distancesM.map((northM) => buildHazard({ northM })));

  await renderApp(app);

  const expectedText = `${expected} within 25 miles. Saved for driving without signal.`;
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('says when the nearby hazards were never downloaded', async () => {
  const app = await createRouteRiskApp([buildHazard()]);
  app.fakes.network.store.setState({ mode: 'offline' });

  await renderApp(app);

  expect(await screen.findByText('Crash areas near you aren’t downloaded yet.')).toBeOnTheScreen();
});

it('requests no hazards after the preview is withdrawn', async () => {
  const app = await createRouteRiskApp();
  serveFlags(app.server, { previewWithdrawn: true });
  await app.runtime.routeRisk.preview.refresh();

  await renderApp(app);

  expect(screen.getByText(/^No longer available/)).toBeOnTheScreen();
  expect(app.server.getRequests('GET /hazards')).toEqual([]);
});
