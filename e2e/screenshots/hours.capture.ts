import { expect, type Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { signInAsDemoDriver } from '../support/demoDriver';
import { createDutyHistory } from '../support/dutyHistory';
import { driveVehicle, pressButton, signIn, test } from '../support/fixtures';
import { connectVehicle } from '../support/recorder';

async function openHours(page: Page) {
  await connectVehicle(page);
  await pressButton(page, /^ELD/);
  await expect(page.getByRole('timer', { name: /^Drive left/ })).toBeVisible();
}

test('Hours of Service on a workday', async ({ page }) => {
  await signInAsDemoDriver(page);
  await openHours(page);
  await captureScreen(page, 'hours', { isMainScreen: true });
  await pressButton(page, 'Previous day');
  await captureScreen(page, 'hours-previous-day');
  await pressButton(page, /^You can drive/);
  await captureScreen(page, 'hours-explanation');
  await page.getByText(/^All times are/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'hours-recap');
  await pressButton(page, /^Adverse driving conditions/);
  await pressButton(page, 'Declare and add 2 hours');
  await captureScreen(page, 'hours-adverse-conditions');
});

test('Hours of Service up to and past the limit', async ({ page, createAccount }) => {
  const account = await createAccount(['eld']);
  await createDutyHistory(account, [
    ['SB', 10],
    ['ON', 0.5],
    ['D', 6],
    ['OFF', 1.5],
    ['D', 4.6],
    ['ON', 0.25],
  ]);
  await signIn(page, account);
  await openHours(page);
  await captureScreen(page, 'hours-warning');
  await driveVehicle(page, { speedMph: 60, durationSec: 5 });
  await captureScreen(page, 'hours-moving', { isMainScreen: true });
  await driveVehicle(page, { speedMph: 60, durationSec: 2640, stepSec: 30 });
  await captureScreen(page, 'hours-moving-violation');
  await driveVehicle(page, { speedMph: 0, durationSec: 20 });
  await captureScreen(page, 'hours-violation');
  await pressButton(page, 'Back');
  await captureScreen(page, 'hours-home-tile');
});

test('Hours of Service during a rest', async ({ page, createAccount }) => {
  const account = await createAccount(['eld']);
  await createDutyHistory(account, [
    ['D', 7],
    ['SB', 8],
    ['D', 4],
    ['OFF', 1.6],
  ]);
  await signIn(page, account);
  await openHours(page);
  await captureScreen(page, 'hours-resting');
  await pressButton(page, /You can drive again/);
  await captureScreen(page, 'hours-rest-plan');
  await pressButton(page, 'Back');
  await pressButton(page, 'Change status');
  await page.getByRole('radio', { name: /On Duty/ }).click();
  await pressButton(page, 'Go On Duty');
  await expect(page.getByText(/short of your 10-hour split/)).toBeVisible();
  await captureScreen(page, 'hours-rest-shortfall');
});

test('Hours of Service before the log is downloaded', async ({ page, createAccount }) => {
  await page.route('**/duty?*', (route) => route.abort());
  await signIn(page, await createAccount(['eld']));
  await pressButton(page, /^ELD/);
  await expect(page.getByText('Your hours are unknown')).toBeVisible();
  await captureScreen(page, 'hours-unknown');
});
