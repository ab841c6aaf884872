import { randomInt } from 'node:crypto';

import { expect, type APIRequestContext } from '@playwright/test';

import {
  resetPasswordElsewhere,
  runOperatorCommand,
  updateDriver,
  waitForResetCode,
} from './support/accounts';
import { API_URL } from './support/addresses';
import { controlApp, pressButton, setNetworkMode, signIn, test } from './support/fixtures';

/** Returns the email of a driver who has no password yet. */
async function createFleetWithDriver(request: APIRequestContext) {
  const usdotNumber = randomInt(100_000_000, 1_000_000_000);
  const email = `driver-${usdotNumber}@example.com`;
  const apiKey = await runOperatorCommand(request, [
    'create-fleet',
    '--carrier-name=Example Freight',
    `--usdot-number=${usdotNumber}`,
    '--main-office-address=100 Example Way, Joliet, IL 60431',
    '--home-terminal-address=200 Example Way, Joliet, IL 60431',
    '--timezone=America/Chicago',
    '--cycle-rule=70/8',
  ]);
  await request.put(`${API_URL}/fleet/drivers/1001`, {
    headers: { 'X-API-Key': apiKey },
    data: {
      email,
      firstName: 'New',
      lastName: 'Driver',
      eldUsername: 'newdriver',
      licenseNumber: 'D1234567',
      licenseState: 'IL',
      entitlements: [{ name: 'checkin' }],
    },
    failOnStatusCode: true,
  });
  return email;
}

test('a new fleet’s driver sets a password from the mail and signs in', async ({
  page,
  request,
}) => {
  const email = await createFleetWithDriver(request);
  const password = 'my first password';
  await page.goto('/?panel=off');

  await pressButton(page, 'Forgot password?');
  await page.getByLabel('Your email').fill(email);
  await pressButton(page, 'Send code');
  await page.getByLabel('8-digit code').fill(await waitForResetCode(request, email));
  await pressButton(page, 'Continue');
  await page.getByLabel('New password').fill(password);
  await pressButton(page, 'Save and sign in');
  await pressButton(page, 'Settings');
  await pressButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('heading', { name: 'Mileward' })).toBeVisible();
  await signIn(page, { email, password });

  await pressButton(page, 'Settings');
  await expect(page.getByText('New Driver')).toBeVisible();
});

test('an entitlement that the fleet expires locks the tile of an open app', async ({
  page,
  createAccount,
}) => {
  const account = await createAccount(['checkin']);
  const socketReady = page
    .waitForEvent('websocket', { predicate: (socket) => socket.url().endsWith('/ws'), timeout: 0 })
    .then((socket) => socket.waitForEvent('framereceived'));
  await signIn(page, account);
  await socketReady;

  await updateDriver(account, {
    entitlements: [{ name: 'checkin', expiresAt: '2020-01-01T00:00:00Z' }],
  });

  await expect(page.getByRole('button', { name: /^Check-in/ })).toContainText(
    'Ask your fleet to enable this',
  );
});

test('a record survives a revoked token and uploads after the password', async ({
  page,
  request,
  createAccount,
}) => {
  const account = await createAccount([]);
  await signIn(page, account);
  await pressButton(page, 'Settings');
  await setNetworkMode(page, 'offline');
  await controlApp(page, ({ runtime }) =>
    runtime.feedback.submitFeedback({ feature: 'route_risk', rating: 5, text: '' }),
  );
  await expect(page.getByText('1 not sent')).toBeVisible();

  await resetPasswordElsewhere(request, account);
  await setNetworkMode(page, 'online');
  await page.getByLabel('Password', { exact: true }).fill(account.password);
  await pressButton(page, 'Sign in');

  await expect(page.getByText('All synced')).toBeVisible();
});
