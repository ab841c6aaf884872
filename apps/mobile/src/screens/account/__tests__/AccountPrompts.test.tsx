import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { renderApp, runAndFlush } from '../../../test-utils/renderApp';
import { createSignedInApp, submitRecord } from '../../../test-utils/scenarios/account';

async function renderWithRefusedToken({ isMoving = false } = {}) {
  const app = await createSignedInApp();
  app.runtime.vehicleMotion.reportMotion('gps', isMoving);
  app.server.sessionsByToken.clear();
  await submitRecord(app);
  await renderApp(app);
  return app;
}

it('does not ask for the password while the vehicle moves', async () => {
  await renderWithRefusedToken({ isMoving: true });

  expect(screen.queryByText('Sign in again')).not.toBeOnTheScreen();
});

it('asks for the password when the vehicle stops', async () => {
  const app = await renderWithRefusedToken({ isMoving: true });

  await runAndFlush(() => app.runtime.vehicleMotion.reportMotion('gps', false));

  expect(screen.getByText('Sign in again')).toBeOnTheScreen();
});

it('uploads the pending record after the password is entered', async () => {
  const app = await renderWithRefusedToken();

  await userEvent.paste(screen.getByLabelText('Password'), 'secret');
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  await waitFor(() => expect(app.server.driverIdsByRecordId.size).toBe(1));
});

it('offers the password on Home after "Later"', async () => {
  await renderWithRefusedToken();

  await userEvent.press(screen.getByRole('button', { name: 'Later' }));

  expect(await screen.findByRole('button', { name: 'Enter password' })).toBeOnTheScreen();
});

it('explains a deactivation instead of asking for the password', async () => {
  const app = await createSignedInApp();
  await renderApp(app);
  app.server.route('GET /me', () => Response.json({ code: 'driver_deactivated' }, { status: 401 }));

  await runAndFlush(() => app.server.sockets.closeConnections(4401));

  expect(screen.getByText('Your fleet turned off this account')).toBeOnTheScreen();
  expect(screen.queryByText('Sign in again')).not.toBeOnTheScreen();
});
