import { expect } from '@playwright/test';

import { pressButton, setNetworkMode, signIn, test } from './support/fixtures';

test(
  'ELD shows the locked message without the entitlement',
  { tag: '@acceptance' },
  async ({ page, createAccount }) => {
    await signIn(page, await createAccount(['checkin']));

    await pressButton(page, /^ELD/);

    await expect(
      page.getByRole('heading', { name: 'Ask your fleet to enable this' }),
    ).toBeVisible();
  },
);

test('the driver stays signed in after a restart without signal', async ({
  page,
  createAccount,
}) => {
  await signIn(page, await createAccount([]));
  await setNetworkMode(page, 'offline');

  await page.reload();

  await expect(page.getByText(/^Offline\. Last updated/)).toBeVisible();
});
