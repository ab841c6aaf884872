import { screen, userEvent } from '@testing-library/react-native';

import { buildDriver } from '../../../test-utils/builders/driver';
import { renderApp, runAndFlush } from '../../../test-utils/renderApp';
import {
  createSignedInApp,
  signOutDriver,
  submitRecord,
} from '../../../test-utils/scenarios/account';
import { buildErrorResponse } from '../../../test-utils/servers/fakeServer';
import { createTestApp } from '../../../test-utils/testApp';

async function submitCredentials() {
  await userEvent.paste(screen.getByLabelText('Email'), 'driver@example.com');
  await userEvent.paste(screen.getByLabelText('Password'), 'secret');
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

it('opens Home after signing in', async () => {
  const app = await createTestApp();
  app.server.route('POST /auth/login', () => ({ token: 'token', driver: buildDriver() }));
  await renderApp(app);

  await submitCredentials();

  expect(await screen.findByText('Good afternoon')).toBeOnTheScreen();
});

it('says that the email or password is incorrect on a 401', async () => {
  const app = await createTestApp();
  app.server.route('POST /auth/login', () => buildErrorResponse(401));
  await renderApp(app);

  await submitCredentials();

  expect(await screen.findByText('Email or password is incorrect')).toBeOnTheScreen();
});

it('asks for a missing email at the field', async () => {
  await renderApp(await createTestApp());

  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(await screen.findByText('Enter your email')).toBeOnTheScreen();
});

it('offers a retry when the call times out after 15 seconds', async () => {
  const app = await createTestApp();
  const timeout = new AbortController();
  const createTimeoutSignal = jest
    .spyOn(AbortSignal, 'timeout')
    .mockReturnValueOnce(timeout.signal);
  app.fakes.network.store.setState({ mode: 'stalled' });
  await renderApp(app);
  await submitCredentials();

  await runAndFlush(() => timeout.abort());

  expect(createTimeoutSignal).toHaveBeenCalledWith(15_000);
  expect(screen.getByText(/taking too long/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('warns of a signed-out driver’s records that a revoked token cannot send', async () => {
  const app = await createSignedInApp();
  app.server.sessionsByToken.clear();
  await submitRecord(app);
  await signOutDriver(app);

  await renderApp(app);

  expect(await screen.findByText('This phone has unsent records')).toBeOnTheScreen();
});
