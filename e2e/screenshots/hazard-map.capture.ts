import { expect } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { signInAsDemoDriver } from '../support/demoDriver';
import { controlApp, pressButton, setNetworkMode, test } from '../support/fixtures';
import { dragMap, getSummary, openHazardMap, zoomMap } from '../support/hazardMap';

test.beforeEach(async ({ page }) => {
  await signInAsDemoDriver(page);
});

test('Hazard Map', async ({ page }) => {
  await openHazardMap(page);
  await captureScreen(page, 'hazard-map', { isMainScreen: true });
  await pressButton(page, 'Show list');
  await captureScreen(page, 'hazard-map-list', { isMainScreen: true });
  await page.getByTestId('hazard-row').filter({ hasText: 'High' }).first().click();
  await captureScreen(page, 'hazard-map-selected', { isMainScreen: true });
});

test('Hazard Map loading', async ({ page }) => {
  await setNetworkMode(page, 'stalled');
  await controlApp(page, ({ runtime }) => runtime.routeRisk.hazardCache.clear());
  await expect(page.getByText('Saved for driving without signal.')).toBeHidden();
  await pressButton(page, 'Open hazard map');
  await captureScreen(page, 'hazard-map-loading', { isLoading: true });
});

test('Hazard Map offline', async ({ page }) => {
  await setNetworkMode(page, 'offline');
  await openHazardMap(page);
  await captureScreen(page, 'hazard-map-offline');
  await zoomMap(page, -5.5);
  await expect(page.getByText('Part of this area isn’t downloaded')).toBeVisible();
  await captureScreen(page, 'hazard-map-partly-downloaded');
  await dragMap(page, 0, 300);
  await dragMap(page, 0, 200);
  await expect(page.getByText('This area isn’t downloaded', { exact: true })).toBeVisible();
  await captureScreen(page, 'hazard-map-not-downloaded');
  await zoomMap(page, -3);
  await expect(page.getByText('Zoom in to see crash areas')).toBeVisible();
  await captureScreen(page, 'hazard-map-zoomed-out');
});

test('Hazard Map without hazards or location', async ({ page }) => {
  await openHazardMap(page);
  await zoomMap(page, 2.4);
  await expect(page.getByText('No crash areas here')).toBeVisible();
  await captureScreen(page, 'hazard-map-empty');
  await controlApp(page, ({ fakes }) => fakes.location.store.setState({ access: 'undetermined' }));
  await page.reload();
  await openHazardMap(page);
  await captureScreen(page, 'hazard-map-no-location');
  await controlApp(page, ({ fakes }) => fakes.mapTiles.store.setState({ canLoad: false }));
  await captureScreen(page, 'hazard-map-no-tiles-no-location');
  await pressButton(page, 'Use my location');
  await page.getByTestId('hazard-row').first().click();
  await captureScreen(page, 'hazard-map-no-tiles');
});

test('Road Conditions', async ({ page }) => {
  await openHazardMap(page);
  await zoomMap(page, -0.8);
  await page.getByRole('switch').click();
  await expect(page.getByText('Uncolored roads have no report')).toBeVisible();
  await expect(getSummary(page)).toBeVisible();
  await captureScreen(page, 'road-conditions-map', { isMainScreen: true });
  await pressButton(page, /Reports$/);
  await captureScreen(page, 'road-conditions', { isMainScreen: true });
  await pressButton(page, 'Back');
  await setNetworkMode(page, 'offline');
  await pressButton(page, /Reports$/);
  await captureScreen(page, 'road-conditions-offline');
});

test('Road Conditions without reports', async ({ page }) => {
  await page.route('**/road-conditions?*', (route) =>
    route.fulfill({ json: { segments: [], nextCursor: null } }),
  );
  await openHazardMap(page);
  await pressButton(page, 'Show list');
  await setNetworkMode(page, 'stalled');
  await pressButton(page, /^Road conditions/);
  await captureScreen(page, 'road-conditions-loading', { isLoading: true });
  await expect(page.getByText('Can’t load road conditions')).toBeVisible({ timeout: 30_000 });
  await captureScreen(page, 'road-conditions-error');
  await setNetworkMode(page, 'online');
  await expect(page.getByText('No reports nearby')).toBeVisible();
  await captureScreen(page, 'road-conditions-empty');
});

test('Feedback', async ({ page }) => {
  await openHazardMap(page);
  await pressButton(page, 'Show list');
  await pressButton(page, /^Road conditions/);
  await pressButton(page, 'Give feedback');
  await pressButton(page, 'Send feedback');
  await captureScreen(page, 'feedback-invalid');
  await page.getByRole('radio', { name: /^4 stars/ }).click();
  await page
    .getByLabel('Comment')
    .fill('The snow report on SR-17 was right. I would like chain controls too.');
  await captureScreen(page, 'feedback', { isMainScreen: true });
  await setNetworkMode(page, 'offline');
  await pressButton(page, 'Send feedback');
  await expect(page.getByText('Feedback saved')).toBeVisible();
  await captureScreen(page, 'feedback-saved');
  await setNetworkMode(page, 'online');
  await expect(page.getByText('Feedback sent')).toBeVisible();
  await captureScreen(page, 'feedback-sent');
});

test('Feedback chooser', async ({ page }) => {
  await pressButton(page, 'Settings');
  await pressButton(page, 'Send feedback');
  await captureScreen(page, 'feedback-chooser');
});
