import { expect } from '@playwright/test';

import { controlApp, pressButton, setNetworkMode, signIn, test } from './support/fixtures';
import { getSummary, openHazardMap, zoomMap } from './support/hazardMap';

test.beforeEach(async ({ page, createAccount }) => {
  await signIn(page, await createAccount([]));
});

test('a marker opens the details of its hazard', async ({ page }) => {
  await openHazardMap(page);
  await zoomMap(page, 2);

  await page.getByRole('button', { name: 'Rear-end crash area' }).first().click();

  await expect(page.getByRole('heading', { name: 'Rear-end crash area' })).toBeVisible();
  await expect(page.getByText('US-101 · 0.9 mi east')).toBeVisible();
});

test('zooming out loads the hazards of the whole country', async ({ page }) => {
  await openHazardMap(page);

  await zoomMap(page, -9.5);

  await expect(getSummary(page)).toHaveText(/^1,\d{3} crash areas/);
});

test('the saved hazards are listed after a restart without signal or tiles', async ({ page }) => {
  await expect(page.getByText('Saved for driving without signal.')).toBeVisible();
  await setNetworkMode(page, 'offline');
  await controlApp(page, ({ fakes }) => fakes.mapTiles.store.setState({ canLoad: false }));

  await page.reload();
  await pressButton(page, 'Open hazard map');

  await expect(page.getByText('The map couldn’t load')).toBeVisible();
  await expect(page.getByTestId('hazard-row').first()).toContainText('US-101');
});

test('road conditions are drawn on the map and listed with their age', async ({ page }) => {
  await openHazardMap(page);

  await page.getByRole('switch', { name: 'Road conditions, preview' }).click();
  await expect(page.getByTestId('unknown-line').first()).toBeAttached();
  await pressButton(page, /Reports$/);

  const staleRow = page.getByTestId('segment-row').filter({ hasText: 'I-880' });
  await expect(staleRow).toContainText(/Unknown.*Reported \d+ days? ago/);
});

test('feedback given offline reaches the server after reconnecting', async ({ page }) => {
  await openHazardMap(page);
  await pressButton(page, 'Show list');
  await pressButton(page, /^Road conditions/);
  await pressButton(page, 'Give feedback');
  await setNetworkMode(page, 'offline');

  await page.getByRole('radio', { name: /^4 stars/ }).click();
  await pressButton(page, 'Send feedback');
  await expect(page.getByText('Feedback saved')).toBeVisible();
  await setNetworkMode(page, 'online');

  await expect(page.getByText('Feedback sent')).toBeVisible();
});
