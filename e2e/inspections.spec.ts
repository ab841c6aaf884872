import { expect } from '@playwright/test';

import {
  COMPONENT_LABELS,
  VEHICLE_COMPONENTS,
} from '../apps/mobile/src/domain/inspections/checklist';
import { pressButton, setNetworkMode, test } from './support/fixtures';
import {
  finishInspection,
  openInspections,
  reportWornTire,
  selectRadio,
  startShift,
  TIRE_NOTE,
} from './support/inspections';
import { drawSignature } from './support/signature';

test(
  'an unanswered item blocks the submission and is highlighted',
  { tag: '@acceptance' },
  async ({ page, createAccount }) => {
    const account = await createAccount(['eld']);
    await startShift(page, account);
    await pressButton(page, 'New inspection');
    for (const component of VEHICLE_COMPONENTS.filter((name) => name !== 'wheels')) {
      await selectRadio(page, `${COMPONENT_LABELS[component]}: OK`);
    }
    await drawSignature(page);

    await pressButton(page, 'Submit inspection');

    const item = page.getByRole('group', { name: 'Wheels and rims' });
    await expect(item.getByText('Answer this item')).toBeInViewport();
    await expect(item).toHaveCSS('background-color', 'rgb(251, 227, 225)');
    await expect(page.getByText('1 item still needs an answer')).toBeVisible();
    const { inspections } = await (await account.fleetApi.get('/fleet/inspections')).json();
    expect(inspections).toEqual([]);
  },
);

test('photos submitted offline reach storage once each after a reload', async ({
  page,
  request,
  createAccount,
}) => {
  const account = await createAccount(['eld']);
  await startShift(page, account);
  await setNetworkMode(page, 'offline');
  await pressButton(page, 'New inspection');
  await reportWornTire(page, 2);
  await pressButton(page, 'Add a trailer');
  await page.getByLabel('Trailer number').fill('5310');
  await pressButton(page, 'Mark all 8 OK');
  await finishInspection(page, 'Safe');
  const card = page.getByRole('button', { name: /^Pre-trip.*1 defect/ });
  await expect(card).toContainText('Pending');

  await page.reload();
  await openInspections(page);
  await expect(card).toContainText('Pending');
  await setNetworkMode(page, 'online');

  await expect(card).toContainText('Synced');
  const { defects } = await (await account.fleetApi.get('/fleet/defects')).json();
  expect(defects).toHaveLength(1);
  const links = await (await account.fleetApi.get(`/fleet/defects/${defects[0].id}/photos`)).json();
  expect(links).toHaveLength(2);
  for (const { key, url } of links) {
    const storedPhoto = await (await request.get(url)).body();
    const localUri = await page.evaluate(
      (value) => window.mileward.fakes.photoStorage.getUri(value),
      key,
    );
    expect(localUri).toBe(`data:image/jpeg;base64,${storedPhoto.toString('base64')}`);
  }
});

test('a certified repair opens a second driver’s pre-trip', async ({
  page,
  browser,
  createAccount,
}) => {
  const account = await createAccount(['eld']);
  await startShift(page, account);
  await pressButton(page, 'New inspection');
  await selectRadio(page, 'Post-trip');
  await reportWornTire(page, 1);
  await finishInspection(page, 'Unsafe');
  await expect(page.getByRole('button', { name: /^Post-trip.*Synced/ })).toBeVisible();

  const { defects } = await (await account.fleetApi.get('/fleet/defects')).json();
  await account.fleetApi.put(`/fleet/defects/${defects[0].id}/certification`, {
    data: { status: 'repaired', certifiedBy: 'Main shop', note: 'Replaced the tire' },
  });

  const secondPage = await browser.newPage();
  await startShift(secondPage, await createAccount(['eld'], account));
  await pressButton(secondPage, 'New inspection');
  await expect(secondPage.getByText(TIRE_NOTE)).toBeInViewport();
  await expect(secondPage.getByText('Repaired', { exact: true })).toBeVisible();
  await expect(secondPage.getByText('Replaced the tire')).toBeVisible();
  await finishInspection(secondPage, 'Safe');
  await expect(secondPage.getByRole('button', { name: /^Pre-trip.*Synced/ })).toBeVisible();
  const { inspections } = await (await account.fleetApi.get('/fleet/inspections')).json();
  expect(inspections.at(-1).reviewedDefects).toMatchObject([
    { id: defects[0].id, status: 'repaired' },
  ]);
  await secondPage.close();
});
