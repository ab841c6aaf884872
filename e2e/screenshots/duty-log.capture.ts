import { expect, type Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { signInAsDemoDriver } from '../support/demoDriver';
import { createDutyHistory, proposeOffDuty } from '../support/dutyHistory';
import { controlApp, pressButton, setNetworkMode, signIn, test } from '../support/fixtures';

/** Goes offline once the log is restored, so that no change reaches the shared demo driver. */
async function openDemoLog(page: Page) {
  await signInAsDemoDriver(page);
  await pressButton(page, /^ELD/);
  await expect(page.getByRole('heading', { name: 'On Duty' })).toBeVisible();
  await setNetworkMode(page, 'offline');
}

test('Status Change', async ({ page }) => {
  await openDemoLog(page);
  await pressButton(page, 'Change status');
  await page.getByRole('radio', { name: 'Meal break' }).click();
  await captureScreen(page, 'status-change', { isMainScreen: true });
});

test('Status Change without a position', async ({ page }) => {
  await openDemoLog(page);
  await controlApp(page, ({ fakes }) => {
    fakes.location.store.setState({ hasSignal: false });
    fakes.clock.advance(5 * 60_000);
  });
  await pressButton(page, 'Change status');
  await page.getByRole('switch', { name: 'Personal conveyance' }).click();
  await captureScreen(page, 'status-change-no-position');
  await pressButton(page, 'Start personal conveyance');
  await captureScreen(page, 'status-change-invalid');
});

test('Editing and adding records', async ({ page }) => {
  await openDemoLog(page);
  await page
    .getByRole('button', { name: /^On Duty.*Unloading/ })
    .first()
    .click();
  await pressButton(page, 'Edit');
  await page.getByRole('radio', { name: 'Sleeper' }).click();
  await captureScreen(page, 'edit-record', { isMainScreen: true });
  await page.getByLabel('Reason').fill('Was in the berth while they unloaded');
  await pressButton(page, 'Save edit');
  const editedRecord = page.getByRole('button', { name: /^Sleeper.*Edited/ });
  await editedRecord.evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'day-records', { isMainScreen: true });
  await editedRecord.click();
  await captureScreen(page, 'record-details');
  await pressButton(page, 'Close');
  await pressButton(page, 'Add a missing record');
  await page.getByRole('switch', { name: 'Set an end time' }).click();
  await captureScreen(page, 'add-record');
});

test('A conflict with recorded driving', async ({ page, createAccount }) => {
  const account = await createAccount(['eld']);
  await createDutyHistory(account, [
    ['D', 0.3],
    ['ON', 0.05],
  ]);
  await createDutyHistory(account, [['OFF', 0.1]]);
  await signIn(page, account);
  await pressButton(page, /^ELD/);
  const conflict = page.getByRole('button', { name: /Conflict/ });
  await expect(page.getByRole('heading', { name: 'On Duty' })).toBeVisible();
  // Just after midnight, the conflict is on the previous log day.
  if (await conflict.isHidden()) await pressButton(page, 'Previous day');
  await conflict.evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'day-records-conflict');
  await conflict.click();
  await captureScreen(page, 'record-details-conflict');
});

test('Trip details', async ({ page }) => {
  await openDemoLog(page);
  await pressButton(page, /^Trip details/);
  await page.getByRole('switch', { name: 'Co-driver' }).click();
  await captureScreen(page, 'trip-details');
});

test('Trip details of a past day', async ({ page, createAccount }) => {
  const account = await createAccount(['eld']);
  await createDutyHistory(account, [
    ['D', 0.01],
    ['OFF', 25],
  ]);
  await signIn(page, account);
  await pressButton(page, /^ELD/);
  await page.getByRole('tab', { name: /Certify/ }).click();
  await pressButton(page, 'Add');
  await page.getByLabel('Trailers').fill('5310');
  await page.getByLabel('Shipping document').fill('BOL-48213');
  await captureScreen(page, 'trip-details-past-day');
  await pressButton(page, 'Save trip details');
  await expect(page.getByText('No trailer or shipping document')).toHaveCount(0);
});

test('Records in the future', async ({ page }) => {
  await openDemoLog(page);
  await controlApp(page, async ({ fakes, runtime }) => {
    fakes.clock.shiftWallClock(86_400_000);
    await runtime.dutyLog.changeStatus({ status: 'OFF', locationText: 'Santa Clara, CA' });
    fakes.clock.shiftWallClock(-86_400_000);
  });
  await captureScreen(page, 'future-records');
  await pressButton(page, 'Fix');
  await captureScreen(page, 'future-records-confirmation');
  await pressButton(page, 'Yes, fix times');
  await expect(page.getByText(/^Time corrected/)).toBeVisible();
});

test('Days removed by Delete local data', async ({ page }) => {
  await openDemoLog(page);
  await controlApp(page, ({ runtime }) => runtime.dutyLog.deleteLocalData());
  await page.getByRole('button', { name: 'Previous day' }).click({ clickCount: 7, delay: 100 });
  await page.getByRole('button', { name: 'Download' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'deleted-days');
  await pressButton(page, 'Download');
  await captureScreen(page, 'deleted-days-offline');
  await setNetworkMode(page, 'online');
  await pressButton(page, 'Retry');
  await expect(page.getByRole('button', { name: 'Previous day' })).toBeEnabled();
});

test('Proposed edits', async ({ page, createAccount }) => {
  const account = await createAccount(['eld']);
  await createDutyHistory(account, [
    ['SB', 10],
    ['ON', 0.5],
    ['D', 5],
    ['ON', 2.5],
  ]);
  await proposeOffDuty(account, -60);
  await proposeOffDuty(account);
  await signIn(page, account);
  await pressButton(page, /^ELD/);
  await expect(page.getByText('Your fleet suggests 2 edits')).toBeVisible();
  await captureScreen(page, 'proposed-edits-banner');
  await pressButton(page, 'Review');
  await captureScreen(page, 'proposed-edit-refused');
  await pressButton(page, 'Reject');
  await pressButton(page, 'Review next edit');
  await captureScreen(page, 'proposed-edit');
  await pressButton(page, 'Accept');
  await captureScreen(page, 'proposed-edit-accepted');
});
