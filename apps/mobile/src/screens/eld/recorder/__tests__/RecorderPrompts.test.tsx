import { screen, userEvent } from '@testing-library/react-native';

import { pressButton, renderApp, runAndFlush } from '../../../../test-utils/renderApp';
import { listStatuses } from '../../../../test-utils/scenarios/dutyLog';
import {
  createConnectedApp,
  driveMinutes,
  parkMinutes,
  setEngineOn,
} from '../../../../test-utils/scenarios/recorder';
import { serveDutyLog } from '../../../../test-utils/servers/dutyLogServer';

describe('stop prompt', () => {
  async function renderStoppedApp() {
    const app = await createConnectedApp();
    await driveMinutes(app, 10);
    await parkMinutes(app, 5);
    await renderApp(app);
    return app;
  }

  it('counts down to On Duty', async () => {
    const app = await renderStoppedApp();

    await runAndFlush(() => parkMinutes(app, 0.5));

    expect(screen.getByRole('timer')).toHaveTextContent(/30 sec/);
  });

  it('replaces a sheet that is already open', async () => {
    const app = await createConnectedApp();
    await driveMinutes(app, 10);
    await parkMinutes(app, 4);
    await renderApp(app);
    await pressButton('Settings');
    await pressButton(/Sign out/);

    await runAndFlush(() => parkMinutes(app, 1));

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
    await runAndFlush(() => parkMinutes(app, 2));

    expect(listStatuses(app).at(-1)).toEqual(expectedStatus);
  });
});

it('keeps personal conveyance that the driver confirms after a power cycle', async () => {
  const app = await createConnectedApp();
  await app.runtime.dutyLog.changeStatus({ status: 'OFF', specialCategory: 'PC', note: 'Motel' });
  await parkMinutes(app, 1);
  await setEngineOn(app, false);
  await setEngineOn(app, true);
  await renderApp(app);

  await pressButton('Keep personal conveyance');
  await runAndFlush(() => driveMinutes(app, 1));

  expect(listStatuses(app)).toEqual([['PC', 0]]);
});

describe('unidentified driving', () => {
  async function driveSignedOut() {
    const app = await createConnectedApp();
    await app.runtime.session.signOut();
    await parkMinutes(app, 1);
    await driveMinutes(app, 10);
    return app;
  }

  async function renderAfterSignIn() {
    const app = await driveSignedOut();
    await parkMinutes(app, 1);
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
