// Makes screenshots/overview.png and screenshots/guide.png, the sources of docs/images.
import path from 'node:path';

import type { Page } from '@playwright/test';

import { OUTPUT_DIRECTORY, takeScreenshot, waitForContent } from '../support/captureScreen';
import { signInAsDemoDriver } from '../support/demoDriver';
import { HIGH_SEVERITY_ALERT_DISTANCE_M, pinMovingVehicle } from '../support/driving';
import { pressButton, test } from '../support/fixtures';
import { openHazardMap } from '../support/hazardMap';
import { reportWornTire, selectRadio } from '../support/inspections';
import { connectVehicle } from '../support/recorder';
import { getSignButtons } from '../support/roadside';
import { drawSignature } from '../support/signature';

const SAFE_AREA_INSETS = { top: 16, bottom: 10 };
const STRIP_STYLE = `
  body { display: flex; gap: 24px; width: max-content; margin: 0; padding: 32px; background: #d9d7d1; }
  img { width: 368px; border-radius: 36px; }`;

test.use({ deviceScaleFactor: 2 });

async function capturePhone(page: Page) {
  await waitForContent(page);
  return takeScreenshot(page);
}

async function saveStrip(page: Page, name: string, screenshots: Buffer[]) {
  const images = screenshots.map(
    (screenshot) => `<img src="data:image/png;base64,${screenshot.toString('base64')}">`,
  );
  const stripPage = await page.context().newPage();
  await stripPage.setContent(`<!doctype html><style>${STRIP_STYLE}</style>${images.join('')}`);
  await stripPage.locator('body').screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`) });
}

function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

test.beforeEach(async ({ page }) => {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  await signInAsDemoDriver(page);
  await connectVehicle(page);
  await pressButton(page, 'Hide reminder');
});

test('overview picture', async ({ page }) => {
  const home = await capturePhone(page);

  await pressButton(page, /^ELD/);
  const hours = await capturePhone(page);
  await pressButton(page, 'Back');

  await pressButton(page, /^Check-in/);
  const activity = await capturePhone(page);
  await pressButton(page, 'Back');

  await openHazardMap(page);
  const hazardMap = await capturePhone(page);

  await pressButton(page, 'Start Driving Mode');
  await pressButton(page, 'Agree');
  await pinMovingVehicle(page, HIGH_SEVERITY_ALERT_DISTANCE_M);
  await page.getByTestId('hazard-alert').waitFor();
  const alert = await capturePhone(page);

  await saveStrip(page, 'overview', [home, hazardMap, alert, hours, activity]);
});

test('guide picture', async ({ page }) => {
  await pressButton(page, /^ELD/);
  await pressButton(page, 'Change status');
  await selectRadio(page, 'Meal break');
  const statusChange = await capturePhone(page);
  await pressButton(page, 'Close');

  await openTab(page, 'Inspections');
  await pressButton(page, 'New inspection');
  await reportWornTire(page, 1);
  await pressButton(page, /^Mark the other/);
  await page
    .getByRole('group', { name: 'Lights and reflectors', exact: true })
    .evaluate((element) => element.scrollIntoView());
  const inspectionForm = await capturePhone(page);
  await pressButton(page, 'Close');

  await openTab(page, 'Certify');
  await getSignButtons(page).last().click();
  await drawSignature(page);
  const signing = await capturePhone(page);
  await pressButton(page, 'Not ready');

  await openTab(page, 'Roadside');
  const roadside = await capturePhone(page);
  await pressButton(page, 'Back');

  await pressButton(page, /^Check-in/);
  await openTab(page, 'Performance');
  const performance = await capturePhone(page);

  await saveStrip(page, 'guide', [statusChange, inspectionForm, signing, roadside, performance]);
});
