import { screen, userEvent } from '@testing-library/react-native';

import { serveDutyLog } from '../../../../test-utils/dutyLogServer';
import {
  createConnectedApp,
  driveFor,
  listStatuses,
  parkFor,
  setEngineOn,
} from '../../../../test-utils/recorder';
import { pressButton, renderApp, runAndSettle } from '../../../../test-utils/renderApp';

describe('stop prompt', () => {
  async function renderStoppedApp() {
    const app = await createConnectedApp();
    await driveFor(app, 10);
    await parkFor(app, 5);
    await renderApp(app);
    return app;
  }

  it('counts down to On Duty', async () => {
    const app = await renderStoppedApp();

    await runAndSettle(() => parkFor(app, 0.5));

    expect(screen.getByRole('timer')).toHaveTextContent(/30 sec/);
  });

  it('replaces a sheet that is already open', async () => {
    const app = await createConnectedApp();
    await driveFor(app, 10);
    await parkFor(app, 4);
    await renderApp(app);
    await pressButton('Settings');
    await pressButton(/Sign out/);

    await runAndSettle(() => parkFor(app, 1));

    expect(await screen.findByText('Are you still driving?')).toBeOnTheScreen();
    expect(screen.queryByText('Sign out?')).toBeNull();
  });

  it.each([
    { label: 'Go On Duty', expectedStatus: ['ON', 15] },
    { label: 'Off Duty', expectedStatus: ['OFF', 15] },
    { label: 'Sleeper', expectedStatus: ['SB', 15] },
    { label: 'Still driving', expectedStatus: ['D', 0] },
  ])('records the answer "$label"', async ({ label, expectedStatus }) => {
    const app = await renderStoppedApp();

    await pressButton(label);
    await runAndSettle(() => parkFor(app, 2));

    expect(listStatuses(app).at(-1)).toEqual(expectedStatus);
  });
});

it('keeps personal conveyance that the driver confirms after a power cycle', async () => {
  const app = await createConnectedApp();
  await app.runtime.dutyLog.changeStatus({ status: 'OFF', specialCategory: 'PC', note: 'Motel' });
  await parkFor(app, 1);
  await setEngineOn(app, false);
  await setEngineOn(app, true);
  await renderApp(app);

  await pressButton('Keep personal conveyance');
  await runAndSettle(() => driveFor(app, 1));

  expect(listStatuses(app)).toEqual([['PC', 0]]);
});

describe('unidentified driving', () => {
  async function driveSignedOut() {
    const app = await createConnectedApp();
    await app.runtime.session.signOut();
    await parkFor(app, 1);
    await driveFor(app, 10);
    return app;
  }

  async function renderAfterSignIn() {
    const app = await driveSignedOut();
    await parkFor(app, 1);
    serveDutyLog(app.server);
    await app.signIn();
    await renderApp(app);
    return app;
  }

  it('warns on the sign-in screen', async () => {
    await renderApp(await driveSignedOut());

    expect(screen.getByText('Stop and sign in')).toBeOnTheScreen();
  });

  it('is claimed at the next sign-in', async () => {
    const app = await renderAfterSignIn();

    await userEvent.press(screen.getByText('That was me'));
    await pressButton('Save');

    expect(listStatuses(app)).toContainEqual(['D', 1]);
  });

  it('stays on the Hours screen when the driver puts it off', async () => {
    await renderAfterSignIn();

    await pressButton('Later');
    await pressButton(/ELD/);

    expect(await screen.findByText('1 unidentified drive')).toBeOnTheScreen();
  });
});
