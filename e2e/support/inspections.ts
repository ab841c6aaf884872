import { expect, type Page } from '@playwright/test';

import { createDutyHistory } from './dutyHistory';
import { pressButton, signIn, type Account } from './fixtures';
import { connectVehicle } from './recorder';
import { drawSignature } from './signature';

export const TIRE_NOTE = 'Left steer tire worn on outer edge';

export function selectRadio(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export async function openInspections(page: Page) {
  await pressButton(page, /^ELD/);
  await page.getByRole('tab', { name: 'Inspections' }).click();
}

/** Opens the Inspections tab for a driver who is On Duty in the connected vehicle "214". */
export async function startShift(page: Page, account: Account) {
  await createDutyHistory(account, [['ON', 0.1]]);
  await signIn(page, account);
  await connectVehicle(page);
  await openInspections(page);
  await expect(page.getByText('No inspections yet')).toBeVisible();
}

export async function reportWornTire(page: Page, photoCount: number) {
  await selectRadio(page, 'Tires: defect');
  await page.getByLabel('Tires: what’s wrong?').fill(TIRE_NOTE);
  for (let count = 1; count <= photoCount; count += 1) {
    await pressButton(page, 'Tires: take a photo');
    await expect(page.getByText(`${count} of 4 photos`)).toBeVisible();
  }
}

export async function finishInspection(page: Page, condition: 'Safe' | 'Unsafe') {
  await pressButton(page, /^Mark .* OK$/);
  await selectRadio(page, `${condition} to operate`);
  await drawSignature(page);
  await pressButton(page, 'Submit inspection');
}
