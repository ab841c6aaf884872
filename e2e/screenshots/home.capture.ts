import { expect } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { DEMO_CREDENTIALS, pressButton, setNetworkMode, signIn, test } from '../support/fixtures';

test('Home with every tool', async ({ page }) => {
  await signIn(page, DEMO_CREDENTIALS);
  for (const tileText of ['Saved for driving without signal.', 'Drive left', 'Latest score']) {
    await expect(page.getByText(tileText)).toBeVisible();
  }
  await captureScreen(page, 'home', { isMainScreen: true });
});

test('Home offline with locked tools', async ({ page, createAccount }) => {
  await signIn(page, await createAccount([]));
  await setNetworkMode(page, 'offline');
  await captureScreen(page, 'home-offline-locked');
  await pressButton(page, /^Check-in/);
  await captureScreen(page, 'home-tool-locked');
});
