import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { INBOX_URL } from './support/addresses';
import { createDutyHistory } from './support/dutyHistory';
import { DEMO_CREDENTIALS, pressButton, setNetworkMode, signIn, test } from './support/fixtures';
import { certifyOldestDay, fillTransferForm, getSignButtons, openEldTab } from './support/roadside';

const DELIVERY_TIMEOUT_MS = 45_000;

test('a day certified offline reaches the fleet', async ({ page, createAccount }) => {
  const account = await createAccount(['eld']);
  await createDutyHistory(account, [
    ['D', 4],
    ['OFF', 30],
  ]);
  await signIn(page, account);
  await pressButton(page, 'Review unsigned logs');
  const buttonLabel = (await getSignButtons(page).first().getAttribute('aria-label'))!;
  await setNetworkMode(page, 'offline');

  await certifyOldestDay(page);
  await expect(page.getByRole('button', { name: buttonLabel, exact: true })).toBeHidden();
  await setNetworkMode(page, 'online');

  await expect
    .poll(async () => {
      const response = await account.fleetApi.get(`/fleet/drivers/${account.driverExternalId}/log`);
      return (await response.json()).events;
    })
    .toContainEqual(expect.objectContaining({ type: 'certification' }));
});

test('Roadside View shows 8 days after a restart without signal', async ({ page }) => {
  await signIn(page, DEMO_CREDENTIALS);
  await expect(page.getByText('Drive left')).toBeVisible();
  await setNetworkMode(page, 'offline');
  await page.reload();

  await openEldTab(page, 'Roadside');
  const days = page.getByRole('radiogroup', { name: 'Log day' }).getByRole('radio');
  await days.first().click();

  await expect(days).toHaveCount(8);
  await expect(page.getByTestId('event-row').first()).toBeVisible();
});

test('the roadside lock survives a restart', async ({ page }) => {
  await signIn(page, DEMO_CREDENTIALS);
  await openEldTab(page, 'Roadside');
  await pressButton(page, 'Lock');
  await expect(page.getByRole('button', { name: 'Unlock' })).toBeVisible();

  await page.reload();

  await expect(page.getByRole('button', { name: 'Unlock' })).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
});

for (const { method, label, expected } of [
  { method: 'web_services', label: 'Web services', expected: 'Accepted by FMCSA' },
  { method: 'email', label: 'Email', expected: 'Sent by email' },
]) {
  test(`${label} delivers the routing code and a valid file`, async ({ page, request }) => {
    const routingCode = `IL ${randomUUID()}`;
    await signIn(page, DEMO_CREDENTIALS);
    await openEldTab(page, 'Roadside');
    await fillTransferForm(page, label, routingCode);

    await pressButton(page, 'Continue');
    await pressButton(page, 'Send logs');

    await expect(page.getByRole('heading', { name: expected })).toBeVisible({
      timeout: DELIVERY_TIMEOUT_MS,
    });
    const response = await request.get(`${INBOX_URL}/fmcsa/submissions`);
    expect(await response.json()).toContainEqual(
      expect.objectContaining({ method, comment: routingCode, errors: [] }),
    );
  });
}
