import { expect, type Page } from '@playwright/test';

import { controlApp, DEMO_CREDENTIALS, signIn } from './fixtures';

/** Signs in as the seeded driver, and waits until each tile of Home has its data. */
export async function signInAsDemoDriver(page: Page) {
  await signIn(page, DEMO_CREDENTIALS);
  for (const tileText of ['Saved for driving without signal.', 'Drive left', 'Latest score']) {
    await expect(page.getByText(tileText)).toBeVisible();
  }
  await controlApp(page, ({ runtime }) => runtime.account.uploadPendingRecords());
  // Every capture shares this driver, so no later record may reach the server.
  await page.route('**/duty', (route) => route.fulfill({ status: 500 }));
}
