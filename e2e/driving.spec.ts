import { expect, type APIRequestContext, type Page } from '@playwright/test';

import { API_URL } from './support/addresses';
import {
  controlApp,
  driveVehicle,
  getSpokenTexts,
  pressButton,
  signIn,
  test,
} from './support/fixtures';

// The first seeded hazard is 1,375 m down the demo route, and the second one's radius starts at 1,500 m.
const APPROACH_START_M = 700;
const APPROACH = { speedMph: 60, durationSec: 14 };

async function approachFirstHazard(page: Page) {
  await controlApp(
    page,
    async ({ fakes }, { routeDistanceM, approach }) => {
      fakes.vehicle.store.setState({ routeDistanceM });
      await fakes.vehicle.drive(approach);
      fakes.vehicle.store.setState({ speedMph: 0 });
    },
    { routeDistanceM: APPROACH_START_M, approach: APPROACH },
  );
}

function setPreviewWithdrawn(request: APIRequestContext, isWithdrawn: boolean) {
  return request.post(`${API_URL}/dev/preview`, { data: { isWithdrawn }, failOnStatusCode: true });
}

test.afterEach(({ request }) => setPreviewWithdrawn(request, false));

test.describe('on the hazard map', () => {
  test.beforeEach(async ({ page, createAccount }) => {
    await signIn(page, await createAccount([]));
    await pressButton(page, 'Open hazard map');
  });

  test('cancelling the disclaimer stays on the map', { tag: '@acceptance' }, async ({ page }) => {
    await pressButton(page, 'Start Driving Mode');
    await expect(page.getByText('Use it at your own risk')).toBeVisible();

    await pressButton(page, 'Cancel');

    await expect(page.getByText('Use it at your own risk')).toBeHidden();
    await expect(page.getByRole('button', { name: 'Start Driving Mode' })).toBeVisible();
  });

  test(
    'approaching a hazard speaks one alert and none again within 10 minutes',
    { tag: '@acceptance' },
    async ({ page }) => {
      const expectedTexts = ['Caution. Rear-end crash area in a quarter mile.'];
      await pressButton(page, 'Start Driving Mode');
      await pressButton(page, 'Agree');
      await expect(page.getByRole('status').getByText('Alerts on')).toBeVisible();

      await approachFirstHazard(page);
      await expect(page.getByTestId('hazard-alert')).toBeVisible();
      await expect.poll(() => getSpokenTexts(page)).toEqual(expectedTexts);

      await driveVehicle(page, { speedMph: 0, durationSec: 8 * 60, stepSec: 5 });
      await approachFirstHazard(page);
      // Lets the voice queue play an alert that the second approach triggered.
      await driveVehicle(page, { speedMph: 0, durationSec: 10 });
      expect(await getSpokenTexts(page)).toEqual(expectedTexts);
    },
  );

  test(
    'a denied location permission shows the Settings button',
    { tag: '@acceptance' },
    async ({ page }) => {
      await controlApp(page, ({ fakes }) => fakes.location.store.setState({ access: 'denied' }));

      await pressButton(page, 'Start Driving Mode');
      await pressButton(page, 'Agree');

      const prompt = page.getByRole('dialog');
      await expect(prompt.getByText('Location permission is off')).toBeVisible();
      await expect(prompt.getByRole('button', { name: 'Open Settings' })).toBeVisible();
    },
  );
});

test(
  'a withdrawn preview shows "This preview has ended"',
  { tag: '@acceptance' },
  async ({ page, request, createAccount }) => {
    await setPreviewWithdrawn(request, true);
    await signIn(page, await createAccount([]));

    await pressButton(page, 'Open hazard map');

    await expect(page.getByRole('heading', { name: 'This preview has ended' })).toBeVisible();
  },
);
