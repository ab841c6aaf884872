import { expect, type Page, type Route } from '@playwright/test';

import { DEMO_CREDENTIALS, signIn } from './fixtures';

function acknowledgeUpload(route: Route) {
  const { records }: { records: { id: string }[] } = route.request().postDataJSON();
  return route.fulfill({ json: { results: records.map(({ id }) => ({ id, status: 'stored' })) } });
}

/** Signs in as the seeded driver, and waits until each tile of Home has its data. */
export async function signInAsDemoDriver(page: Page) {
  // Every capture shares this driver, so no log event may reach the server.
  await page.route('**/duty', acknowledgeUpload);
  await signIn(page, DEMO_CREDENTIALS);
  for (const tileText of ['Saved for driving without signal.', 'Drive left', 'Latest score']) {
    await expect(page.getByText(tileText)).toBeVisible();
  }
}
