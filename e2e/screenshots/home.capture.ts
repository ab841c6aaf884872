import { captureScreen } from '../support/captureScreen';
import { signInAsDemoDriver } from '../support/demoDriver';
import { pressButton, setNetworkMode, signIn, test } from '../support/fixtures';

test('Home with every tool', async ({ page }) => {
  await signInAsDemoDriver(page);
  await captureScreen(page, 'home', { isMainScreen: true });
});

test('Home offline with locked tools', async ({ page, createAccount }) => {
  await signIn(page, await createAccount([]));
  await setNetworkMode(page, 'offline');
  await captureScreen(page, 'home-offline-locked');
  await pressButton(page, /^Check-in/);
  await captureScreen(page, 'home-tool-locked');
});
