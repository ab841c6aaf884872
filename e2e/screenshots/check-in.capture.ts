import { expect } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { signInAsDemoDriver } from '../support/demoDriver';
import { openPerformance, postEvent, postScores, VIDEO_URL_PATTERN } from '../support/checkIn';
import { controlApp, pressButton, setNetworkMode, signIn, test } from '../support/fixtures';

test('Check-in with 90 days of history', async ({ page }) => {
  // The seeded events must stay new for the other captures.
  await page.route('**/viewed', (route) => route.fulfill({ status: 204 }));
  await signInAsDemoDriver(page);
  await pressButton(page, /^Check-in/);
  await captureScreen(page, 'activity', { isMainScreen: true });
  await pressButton(page, /New Following distance/);
  await captureScreen(page, 'event-detail', { isMainScreen: true });
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Performance' }).click();
  await captureScreen(page, 'performance', { isMainScreen: true });
  await pressButton(page, /^Following distance, /);
  await captureScreen(page, 'behaviour-detail', { isMainScreen: true });
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Activity' }).click();
  await setNetworkMode(page, 'offline');
  await captureScreen(page, 'activity-offline');
  await pressButton(page, /New Speeding/);
  await captureScreen(page, 'event-offline');
});

test('the first event of a new account', async ({ page, createAccount }) => {
  const account = await createAccount(['checkin']);
  await signIn(page, account);
  await pressButton(page, /^Check-in/);
  await captureScreen(page, 'activity-empty');
  await postEvent(account, ['failedToYieldToPedestrianAtMarkedCrosswalk', 'phone_use', 'speeding']);
  await expect(page.getByText('New driving event')).toBeVisible();
  await captureScreen(page, 'new-event-notice');

  await pressButton(page, /New Failed to yield/);
  await page.route(VIDEO_URL_PATTERN, (route) => route.fulfill({ status: 403 }), { times: 1 });
  await pressButton(page, 'Play video');
  await expect(page.getByText('Video unavailable, retry')).toBeVisible();
  await captureScreen(page, 'event-video-unavailable');
  await pressButton(page, 'Video unavailable, retry');
  await captureScreen(page, 'event-video-playing');
  await controlApp(page, ({ runtime }) => runtime.vehicleMotion.reportMotion('gps', true));
  await captureScreen(page, 'event-while-moving');
  await controlApp(page, ({ runtime }) => runtime.vehicleMotion.reportMotion('gps', false));

  await page.getByLabel('Add a comment').fill('A car cut in from the left lane and braked.');
  await pressButton(page, 'Send comment');
  await expect(page.getByText('Synced')).toBeVisible();
  await pressButton(page, 'Send comment');
  await captureScreen(page, 'event-comment');
  await pressButton(page, 'Back');
  await page.getByRole('radio', { name: /^New/ }).click();
  await captureScreen(page, 'activity-caught-up');

  await pressButton(page, 'Show all events');
  await pressButton(page, /Failed to yield/);
  await account.fleetApi.delete(`/fleet/drivers/${account.driverExternalId}/events/event-1`);
  await expect(page.getByText('This event was removed')).toBeVisible();
  await captureScreen(page, 'event-removed');
});

test('Performance with few scores', async ({ page, createAccount }) => {
  const account = await createAccount(['checkin']);
  await signIn(page, account);
  await openPerformance(page);
  await captureScreen(page, 'performance-empty');
  const scoresByDaysAgo = { 2: 71, 3: 64, 4: 0, 5: 58, 20: 77, 41: 90, 42: 94, 43: 100, 89: 82 };
  await postScores(
    account,
    Object.entries(scoresByDaysAgo).map(([daysAgo, score]) => ({
      daysAgo: Number(daysAgo),
      score,
    })),
  );
  await page.getByRole('slider').click({ position: { x: 100, y: 80 } });
  await captureScreen(page, 'performance-sparse');
});

test('Activity without saved events', async ({ page, createAccount }) => {
  await page.route('**/events?*', (route) => route.fulfill({ status: 500 }));
  await signIn(page, await createAccount(['checkin']));
  await pressButton(page, /^Check-in/);
  await captureScreen(page, 'activity-error');
  await setNetworkMode(page, 'stalled');
  await captureScreen(page, 'activity-loading', { isLoading: true });
});
