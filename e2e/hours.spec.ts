import { expect } from '@playwright/test';

import { createDutyHistory } from './support/dutyHistory';
import { driveVehicle, pressButton, signIn, test } from './support/fixtures';
import { connectVehicle } from './support/recorder';

const DANGER_COLOR = 'rgb(190, 42, 47)';

test(
  'shows no drive time left, in red, after 10.5 hours and 30 more minutes of driving',
  { tag: '@acceptance' },
  async ({ page, createAccount }) => {
    const account = await createAccount(['eld']);
    await createDutyHistory(account, [
      ['D', 6],
      ['OFF', 0.5],
      ['D', 4.5],
      ['ON', 0.25],
    ]);
    await signIn(page, account);
    await connectVehicle(page);
    await pressButton(page, /^ELD/);
    const driveTimer = page.getByRole('timer', { name: /^Drive left/ });
    await expect(driveTimer).toContainText('0:30');

    // Driving starts with the first frame that reports motion.
    await driveVehicle(page, { speedMph: 60, durationSec: 1 });
    await driveVehicle(page, { speedMph: 60, durationSec: 1800, stepSec: 30 });

    await expect(driveTimer.getByText('0:00')).toHaveCSS('color', DANGER_COLOR);
  },
);

test('restores declared adverse conditions on a second phone', async ({
  page,
  browser,
  createAccount,
}) => {
  const account = await createAccount(['eld']);
  await createDutyHistory(account, [
    ['D', 7],
    ['ON', 1],
  ]);
  await signIn(page, account);
  await pressButton(page, /^ELD/);
  await pressButton(page, /^You can drive 4 h\./);
  await pressButton(page, /^Adverse driving conditions/);
  await page.getByText('Snow or ice').click();
  await pressButton(page, 'Declare and add 2 hours');
  await expect
    .poll(async () =>
      (await account.fleetApi.get(`/fleet/drivers/${account.driverExternalId}/log`)).text(),
    )
    .toContain('Snow or ice');
  const secondPage = await browser.newPage();

  await signIn(secondPage, account);

  await expect(secondPage.getByRole('button', { name: /^ELD.* 6:00 Drive left/ })).toBeVisible();
  await secondPage.close();
});
