import { expect } from '@playwright/test';

import { updateDriver } from './support/accounts';
import { createDutyHistory, proposeOffDuty, readDutyRecords } from './support/dutyHistory';
import { driveVehicle, pressButton, setNetworkMode, signIn, test } from './support/fixtures';
import { connectVehicle } from './support/recorder';

test(
  'a status change made offline is pending, then synced after reconnecting',
  { tag: '@acceptance' },
  async ({ page, createAccount }) => {
    const account = await createAccount(['eld']);
    await createDutyHistory(account, [['ON', 1]]);
    await signIn(page, account);
    await pressButton(page, /^ELD/);
    await expect(page.getByRole('heading', { name: 'On Duty' })).toBeVisible();
    await setNetworkMode(page, 'offline');

    await pressButton(page, 'Change status');
    await expect(page.getByLabel('Location', { exact: true })).toHaveValue(/Santa Clara/);
    await pressButton(page, 'Go Off Duty');

    const record = page.getByRole('button', { name: /^Off Duty.*Current/ });
    await expect(record).toContainText('Pending');
    await setNetworkMode(page, 'online');
    await expect(record).toContainText('Synced');
    expect(await readDutyRecords(account)).toMatchObject([{ status: 'ON' }, { status: 'OFF' }]);
  },
);

test('an edit reaches the fleet beside its original', async ({ page, createAccount }) => {
  const account = await createAccount(['eld']);
  const [originalId] = await createDutyHistory(account, [['ON', 1]]);
  await signIn(page, account);
  await pressButton(page, /^ELD/);

  await pressButton(page, /^On Duty.*Synced/);
  await pressButton(page, 'Edit');
  await page.getByRole('radio', { name: 'Sleeper' }).click();
  await page.getByLabel('Reason').fill('Was in the berth');
  await pressButton(page, 'Save edit');

  await expect
    .poll(() => readDutyRecords(account))
    .toMatchObject([
      { id: originalId, status: 'ON' },
      { editedFrom: originalId, status: 'SB', note: 'Was in the berth' },
    ]);
});

test('a proposal accepted on one phone changes the log on another', async ({
  page,
  browser,
  createAccount,
}) => {
  const account = await createAccount(['eld']);
  await createDutyHistory(account, [['ON', 1]]);
  const otherPage = await browser.newPage();
  for (const phonePage of [page, otherPage]) {
    await signIn(phonePage, account);
    await pressButton(phonePage, /^ELD/);
  }

  await proposeOffDuty(account);
  await pressButton(page, 'Review');
  await pressButton(page, 'Accept');

  await expect(otherPage.getByRole('heading', { name: 'Off Duty' })).toBeVisible();
  await otherPage.close();
});

test('a drive during which the entitlement expires reaches the fleet with its end', async ({
  page,
  createAccount,
}) => {
  const account = await createAccount(['eld']);
  await signIn(page, account);
  await connectVehicle(page);
  await driveVehicle(page, { speedMph: 60, durationSec: 120, stepSec: 30 });

  await updateDriver(account, {
    entitlements: [{ name: 'eld', expiresAt: '2020-01-01T00:00:00Z' }],
  });
  await expect(page.getByRole('button', { name: /^ELD/ })).toContainText('Ask your fleet');
  await driveVehicle(page, { speedMph: 0, durationSec: 600, stepSec: 30 });

  await expect
    .poll(() => readDutyRecords(account))
    .toMatchObject([{ status: 'D' }, { status: 'ON', origin: 'auto' }]);
});
