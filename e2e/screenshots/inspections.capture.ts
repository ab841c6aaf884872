import { expect, type Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { signInAsDemoDriver } from '../support/demoDriver';
import { controlApp, pressButton, setNetworkMode, signIn, test } from '../support/fixtures';
import { openInspections, reportWornTire, selectRadio } from '../support/inspections';
import { connectVehicle } from '../support/recorder';
import { drawSignature } from '../support/signature';

async function openDemoInspections(page: Page) {
  await signInAsDemoDriver(page);
  await openInspections(page);
  await expect(page.getByRole('button', { name: /1 defect/ })).toBeVisible();
}

test('Inspection Detail', async ({ page }) => {
  await openDemoInspections(page);
  await pressButton(page, /Unsafe/);
  await expect(page.getByTestId('defect-photo')).toBeVisible();
  await captureScreen(page, 'inspection-detail');
  await pressButton(page, /photo 1$/);
  await captureScreen(page, 'inspection-photo');
  await pressButton(page, 'Done');
  await page
    .getByText(/· Example Freight/)
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'inspection-detail-signature');
});

test('Inspection List and a pre-trip with an earlier defect', async ({ page }) => {
  await openDemoInspections(page);
  await connectVehicle(page);
  await pressButton(page, 'New inspection');
  await selectRadio(page, 'Pre-trip');
  await captureScreen(page, 'inspection-form-review');
  await pressButton(page, 'Mark the other 10 OK');
  await page.getByLabel('Odometer (miles)').fill('1,663,175');
  await page.getByLabel('Odometer (miles)').blur();
  await page.getByText('Truck', { exact: true }).evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, 'inspection-form-odometer', { isMainScreen: true });
  await page.getByRole('group', { name: /^Landing gear/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'inspection-form-trailer');
  await selectRadio(page, 'Post-trip');
  await pressButton(page, 'Close');
  await captureScreen(page, 'inspection-list', { isMainScreen: true });
});

test('Inspection Form', async ({ page, createAccount }) => {
  await signIn(page, await createAccount(['eld']));
  await openInspections(page);
  await expect(page.getByText('No inspections yet')).toBeVisible();
  await captureScreen(page, 'inspection-list-empty');
  await setNetworkMode(page, 'offline');
  await pressButton(page, 'New inspection');
  await expect(page.getByText('Go On Duty first?')).toBeInViewport();
  await captureScreen(page, 'inspection-on-duty');
  await pressButton(page, 'Not now');
  await pressButton(page, 'Submit inspection');
  await captureScreen(page, 'inspection-form-blank');
  await pressButton(page, 'Choose a truck');
  await captureScreen(page, 'inspection-vehicles');
  await pressButton(page, /^Unit 214/);
  await page.getByLabel('Odometer (miles)').fill('412,078');
  await selectRadio(page, 'Lights and reflectors: OK');
  await selectRadio(page, 'Coupling devices: OK');
  await selectRadio(page, 'Mirrors: OK');
  await reportWornTire(page, 1);
  await page.getByText('Walk-around').evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, 'inspection-form-blocked', { isMainScreen: true });
  await controlApp(page, ({ fakes }) =>
    fakes.imagePicker.store.setState({ hasCameraAccess: false }),
  );
  await pressButton(page, 'Tires: take a photo');
  await captureScreen(page, 'inspection-camera-denied');
  await pressButton(page, 'Not now');
  await selectRadio(page, 'Tires: OK');
  await captureScreen(page, 'inspection-remove-defect');
  await pressButton(page, 'Keep defect');
  await pressButton(page, 'Close');
  await captureScreen(page, 'inspection-list-draft');
  await pressButton(page, /1 defect not submitted/);
  await pressButton(page, 'Not now');
  await pressButton(page, /^Mark the other/);
  await selectRadio(page, 'Unsafe to operate');
  await page.getByRole('button', { name: 'Delete draft' }).scrollIntoViewIfNeeded();
  await drawSignature(page);
  await captureScreen(page, 'inspection-form-signed');
});
