import { screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '../../../test-utils/renderApp';
import { createSignedInApp, signOutDriver } from '../../../test-utils/scenarios/account';
import { buildErrorResponse } from '../../../test-utils/servers/fakeServer';

async function submitField(label: string, value: string, buttonName: string) {
  await userEvent.paste(await screen.findByLabelText(label), value);
  await userEvent.press(screen.getByRole('button', { name: buttonName }));
}

async function openReset() {
  const app = await createSignedInApp();
  await signOutDriver(app);
  await renderApp(app);
  await submitField('Email', 'driver@example.com', 'Forgot password?');
  return app;
}

async function submitCode(code: string) {
  await userEvent.press(await screen.findByRole('button', { name: 'Send code' }));
  await submitField('8-digit code', code, 'Continue');
}

it('signs in with the email, a code pasted with spaces and the new password', async () => {
  const app = await openReset();

  await submitCode(' 1234 5678 ');
  await submitField('New password', 'a new password', 'Save and sign in');

  expect(await screen.findByText('Good afternoon')).toBeOnTheScreen();
  expect(app.server.getRequests('POST /auth/reset/confirm')).toMatchObject([
    { body: { email: 'driver@example.com', code: '12345678', password: 'a new password' } },
  ]);
});

it('returns a driver with a refused token to Home', async () => {
  const app = await createSignedInApp();
  app.server.sessionsByToken.clear();
  await app.runtime.session.refreshDriver();
  await renderApp(app);
  await userEvent.press(screen.getByRole('button', { name: 'Forgot password?' }));

  await submitCode('12345678');
  await submitField('New password', 'a new password', 'Save and sign in');

  expect(await screen.findByText('Good afternoon')).toBeOnTheScreen();
  expect(screen.queryByText('Your sign-in expired')).not.toBeOnTheScreen();
});

it('requests no mail for a driver who already has a code', async () => {
  const app = await openReset();

  await userEvent.press(screen.getByRole('button', { name: 'I already have a code' }));

  expect(await screen.findByLabelText('8-digit code')).toBeOnTheScreen();
  expect(app.server.getRequests('POST /auth/reset')).toEqual([]);
});

it.each([
  [401, /code is wrong or has expired/],
  [429, /Wait 15 minutes/],
  [500, /Mileward is having trouble/],
])('explains a %i for the code', async (status, expectedMessage) => {
  const app = await openReset();
  app.server.route('POST /auth/reset/verify', () => buildErrorResponse(status));

  await submitCode('12345678');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('asks for all digits of a short code', async () => {
  await openReset();

  await submitCode('1234');

  expect(await screen.findByText('Enter the 8 digits from the email')).toBeOnTheScreen();
});

it('asks for a longer password', async () => {
  await openReset();
  await submitCode('12345678');

  await submitField('New password', 'short', 'Save and sign in');

  expect(await screen.findByText('Use at least 8 characters')).toBeOnTheScreen();
});
