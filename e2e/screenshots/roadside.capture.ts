import type { Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { signInAsDemoDriver } from '../support/demoDriver';
import { createDutyHistory } from '../support/dutyHistory';
import {
  controlApp,
  DEMO_CREDENTIALS,
  pressButton,
  setNetworkMode,
  signIn,
  test,
} from '../support/fixtures';
import {
  certifyOldestDay,
  fillTransferForm,
  getSignButtons,
  openEldTab,
} from '../support/roadside';
import { drawSignature } from '../support/signature';

function scrollToText(page: Page, text: string) {
  return page
    .getByText(text, { exact: true })
    .evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

async function openRoadside(page: Page) {
  await signInAsDemoDriver(page);
  await openEldTab(page, 'Roadside');
  await page.getByText('Miles driven').waitFor();
}

test('Certify Logs', async ({ page }) => {
  await signInAsDemoDriver(page);
  await page.getByText(/^You have .* to certify$/).waitFor();
  await captureScreen(page, 'certify-reminder');
  await pressButton(page, 'Review unsigned logs');
  await captureScreen(page, 'certify', { isMainScreen: true });
  await getSignButtons(page).first().click();
  await drawSignature(page);
  await captureScreen(page, 'certify-signing');
});

test('Certify Logs with violations, then empty', async ({ page, createAccount }) => {
  const account = await createAccount(['eld']);
  await createDutyHistory(account, [
    ['ON', 1],
    ['D', 12],
    ['OFF', 26],
  ]);
  await signIn(page, account);
  await pressButton(page, 'Review unsigned logs');
  await captureScreen(page, 'certify-violations');
  while (await getSignButtons(page).count()) await certifyOldestDay(page);
  await captureScreen(page, 'certify-empty');
});

test('Roadside View', async ({ page }) => {
  await openRoadside(page);
  await captureScreen(page, 'roadside', { isMainScreen: true });
  await scrollToText(page, 'Miles driven');
  await captureScreen(page, 'roadside-events');
  await pressButton(page, 'All log details');
  await scrollToText(page, 'Record date');
  await captureScreen(page, 'roadside-details');
  await scrollToText(page, 'Documents');
  await captureScreen(page, 'roadside-documents');
  await pressButton(page, /^Malfunction instructions/);
  await captureScreen(page, 'roadside-instructions');
  await pressButton(page, 'Done');
  await pressButton(page, 'Lock');
  await captureScreen(page, 'roadside-locked');
});

test('Roadside View of unidentified driving', async ({ page, createAccount }) => {
  await signIn(page, await createAccount(['eld']));
  await openEldTab(page, 'Roadside');
  await pressButton(page, 'Lock');
  await controlApp(page, async ({ runtime: { dutyLog, services, session } }) => {
    const nowMs = services.clock.getNowMs();
    await dutyLog.append({ fleetId: session.requireDriver().fleetId }, [
      { type: 'status', status: 'D', startAt: nowMs - 7_200_000 },
      { type: 'status', status: 'OFF', startAt: nowMs - 3_600_000 },
    ]);
  });
  await page.getByRole('radio', { name: 'Unidentified driving' }).click();
  await captureScreen(page, 'roadside-unidentified');
});

test('Send to officer', async ({ page }) => {
  await openRoadside(page);
  await fillTransferForm(page, 'Web services', 'IL4821');
  await captureScreen(page, 'transfer-form');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'transfer-confirmation');
  await pressButton(page, 'Send logs');
  await page.getByRole('heading', { name: 'Accepted by FMCSA' }).waitFor();
  await captureScreen(page, 'transfer-accepted');
  await pressButton(page, 'Done');
  await captureScreen(page, 'transfer-banner');
});

test('Send to officer and a copy without signal', async ({ page }) => {
  await openRoadside(page);
  await setNetworkMode(page, 'stalled');
  await fillTransferForm(page, 'Email', 'IL4821');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Send logs');
  await captureScreen(page, 'transfer-sending');
  await page.getByRole('heading', { name: 'No signal' }).waitFor();
  await captureScreen(page, 'transfer-no-signal');
  await pressButton(page, 'Show logs');
  await setNetworkMode(page, 'offline');
  await pressButton(page, /^Save or share a copy/);
  await pressButton(page, 'Save or share');
  await page.getByText('Unsigned copy made').waitFor();
  await captureScreen(page, 'log-copy');
});

for (const { name, heading, response } of [
  {
    name: 'rejected',
    heading: 'Rejected by FMCSA',
    response: {
      status: 202,
      json: {
        status: 'rejected',
        rejectionReason: 'Invalid VIN: the check digit is wrong\nMissing field: power unit number',
      },
    },
  },
  {
    name: 'not-configured',
    heading: 'Transfer isn’t set up',
    response: { status: 409, json: { code: 'transfer_not_configured', detail: '' } },
  },
]) {
  test(`Send to officer, ${name}`, async ({ page }) => {
    await page.route('**/roadside/transfer', (route) => route.fulfill(response));
    await openRoadside(page);
    await fillTransferForm(page, 'Web services', 'IL4821');
    await pressButton(page, 'Continue');
    await pressButton(page, 'Send logs');
    await page.getByRole('heading', { name: heading }).waitFor();
    await captureScreen(page, `transfer-${name}`);
  });
}

test('Roadside View and Certify Logs with an incomplete log', async ({ page }) => {
  await page.route(/\/duty\?/, (route) => route.abort());
  await signIn(page, DEMO_CREDENTIALS);
  await openEldTab(page, 'Roadside');
  await page.getByText('All log details').waitFor();
  await captureScreen(page, 'roadside-incomplete');
  await page.getByRole('tab', { name: 'Certify' }).click();
  await captureScreen(page, 'certify-incomplete');
});
