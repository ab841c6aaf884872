import { resetPasswordElsewhere, updateDriver, waitForResetCode } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { signInAsDemoDriver } from '../support/demoDriver';
import { controlApp, pressButton, setNetworkMode, signIn, test } from '../support/fixtures';

test('sign-in and password reset', async ({ page, request, createAccount }) => {
  const { email } = await createAccount([]);
  await page.goto('/?panel=off');
  await page.getByLabel('Email').fill(email);
  await captureScreen(page, 'sign-in', { isMainScreen: true });
  await page.getByLabel('Password', { exact: true }).fill('wrong password');
  await pressButton(page, 'Sign in');
  await page.getByText('Email or password is incorrect').waitFor();
  await captureScreen(page, 'sign-in-wrong-password');

  await pressButton(page, 'Forgot password?');
  await captureScreen(page, 'reset-request');
  await pressButton(page, 'Send code');
  await page.getByLabel('8-digit code').fill('00000000');
  await pressButton(page, 'Continue');
  await page.getByText(/code is wrong/).waitFor();
  await captureScreen(page, 'reset-wrong-code');
  await page.getByLabel('8-digit code').fill(await waitForResetCode(request, email));
  await pressButton(page, 'Continue');
  await page.getByLabel('New password').fill('short');
  await pressButton(page, 'Save and sign in');
  await captureScreen(page, 'reset-short-password');
});

test('Settings', async ({ page }) => {
  await signInAsDemoDriver(page);
  await controlApp(page, ({ runtime }) => runtime.preferences.update({ voiceVolume: 0.8 }));
  await pressButton(page, 'Settings');
  await page.getByText('All synced').waitFor();
  await captureScreen(page, 'settings', { isMainScreen: true });
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'settings-sign-out');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Delete local data');
  await captureScreen(page, 'settings-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Data credits');
  await captureScreen(page, 'settings-credits');
});

test('Settings with unsent records', async ({ page, createAccount }) => {
  await signIn(page, await createAccount([]));
  await pressButton(page, 'Settings');
  const submitRating = (rating: number) =>
    controlApp(
      page,
      ({ runtime }, value) =>
        runtime.feedback.submitFeedback({ feature: 'route_risk', rating: value, text: '' }),
      rating,
    );
  await submitRating(0);
  await page.getByText('Not accepted').waitFor();
  await setNetworkMode(page, 'offline');
  await submitRating(4);
  await submitRating(5);
  await page.getByText('3 not sent').waitFor();
  await captureScreen(page, 'settings-unsent', { isMainScreen: true });
  await pressButton(page, 'Retry');
  await page.getByText(/^Still not sent/).waitFor();
  await captureScreen(page, 'settings-retry-offline');
  await pressButton(page, 'Sign out');
  await page.getByText('3 records not sent yet').waitFor();
  await captureScreen(page, 'settings-sign-out-unsent');
  await controlApp(page, ({ runtime }) => runtime.session.signOut());
  await page.getByText('This phone has unsent records').waitFor();
  await captureScreen(page, 'sign-in-unsent');
});

test('refused token and deactivated account', async ({ page, request, createAccount }) => {
  const account = await createAccount([]);
  await signIn(page, account);
  await resetPasswordElsewhere(request, account);
  await page.getByText('Sign in again').waitFor();
  await captureScreen(page, 'account-password-prompt');
  await pressButton(page, 'Later');
  await captureScreen(page, 'account-expired');

  await pressButton(page, 'Enter password');
  await page.getByLabel('Password', { exact: true }).fill(account.password);
  await pressButton(page, 'Sign in');
  await page.getByText('Your sign-in expired').waitFor({ state: 'hidden' });
  await updateDriver(account, { isActive: false });
  await page.getByText('Your fleet turned off this account').waitFor();
  await captureScreen(page, 'account-deactivated');
});
