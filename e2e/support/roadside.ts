import type { Page } from '@playwright/test';

import { pressButton } from './fixtures';
import { drawSignature } from './signature';

export async function openEldTab(page: Page, name: 'Certify' | 'Roadside') {
  await pressButton(page, /^ELD/);
  await page.getByRole('tab', { name }).click();
}

export function getSignButtons(page: Page) {
  return page.getByRole('button', { name: /^Sign \w+day/ });
}

export async function certifyOldestDay(page: Page) {
  await getSignButtons(page).first().click();
  await drawSignature(page);
  await pressButton(page, 'Agree');
  await page.getByRole('button', { name: 'Agree' }).waitFor({ state: 'hidden' });
}

/** Opens Send to officer and fills in its form. */
export async function fillTransferForm(page: Page, methodLabel: string, routingCode: string) {
  await pressButton(page, 'Send to officer');
  await page.getByRole('radio', { name: methodLabel }).click();
  await page.getByLabel('Routing code').fill(routingCode);
}
