import { expect, type Page } from '@playwright/test';

import { TIME_ZONE_ROUTE } from '../apps/mobile/dev/fakes/timeZoneRoute';
import type { ApiLogEvent } from '../apps/mobile/src/sync/logEvents';
import {
  controlApp,
  driveVehicle,
  pressButton,
  setNetworkMode,
  signIn,
  test,
  type Account,
} from './support/fixtures';
import {
  connectVehicle,
  setEngineOn,
  setRecorderState,
  waitForRecorderConnection,
} from './support/recorder';

// The shift changes the phone's time zone, which Chromium refuses while Playwright overrides it.
test.use({ timezoneId: '' });

function driveFor(page: Page, minutes: number, speedMph = 60) {
  return driveVehicle(page, { speedMph, durationSec: minutes * 60, stepSec: 30 });
}

function parkFor(page: Page, minutes: number) {
  return driveFor(page, minutes, 0);
}

function describeEvent(event: ApiLogEvent): string {
  if (event.type === 'status') return `${event.specialCategory ?? event.status} ${event.origin}`;
  if ('code' in event) return `${event.type} ${event.code} ${event.isActive ? 'set' : 'cleared'}`;
  return 'action' in event ? event.action : event.type;
}

async function readServerLog({ fleetApi }: Account, path: string) {
  const { events }: { events: ApiLogEvent[] } = await (await fleetApi.get(path)).json();
  return events.sort((first, second) => first.sequenceId - second.sequenceId);
}

test('a simulated shift reaches the server as the phone recorded it', async ({
  page,
  createAccount,
}) => {
  test.slow();
  const account = await createAccount(['eld']);
  const logPath = `/fleet/drivers/${account.driverExternalId}/log`;
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'America/Chicago' });
  await signIn(page, account);
  await controlApp(
    page,
    ({ fakes }, route) => fakes.vehicle.store.setState({ route }),
    TIME_ZONE_ROUTE,
  );

  await test.step('pre-trip', async () => {
    await pressButton(page, /^ELD/);
    await pressButton(page, 'Choose truck');
    await pressButton(page, /^Unit 214/);
    await waitForRecorderConnection(page);
    await controlApp(page, ({ runtime }) => runtime.dutyLog.changeStatus({ status: 'ON' }));
    await parkFor(page, 15);
  });
  await test.step('dock wait with a missed prompt', async () => {
    await driveFor(page, 20);
    await parkFor(page, 5.5);
    await expect(page.getByText('Are you still driving?')).toBeVisible();
    await parkFor(page, 10);
    await expect(page.getByText('Are you still driving?')).toBeHidden();
  });
  await test.step('Bluetooth drop without signal', async () => {
    await setNetworkMode(page, 'offline');
    await driveFor(page, 5);
    await setRecorderState(page, { isInRange: false });
    await expect(page.getByRole('alert').getByText('Vehicle unit disconnected')).toBeVisible();
    await driveFor(page, 10);
    await setRecorderState(page, { isInRange: true });
    await driveFor(page, 3);
  });
  await test.step('time zone crossing and process restart', async () => {
    await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'America/New_York' });
    await page.reload();
    await waitForRecorderConnection(page);
    await driveFor(page, 50);
  });
  await test.step('personal conveyance', async () => {
    await parkFor(page, 1);
    await controlApp(page, ({ runtime }) =>
      runtime.dutyLog.changeStatus({ status: 'OFF', specialCategory: 'PC', note: 'Motel' }),
    );
    await driveFor(page, 10, 30);
    await parkFor(page, 1);
    await setEngineOn(page, false);
    await controlApp(page, ({ runtime }) => runtime.dutyLog.changeStatus({ status: 'OFF' }));
    await setNetworkMode(page, 'online');
  });

  await expect
    .poll(async () => (await readServerLog(account, logPath)).map(describeEvent))
    .toEqual([
      'login',
      'powerUp',
      'ON driver',
      'D auto',
      'ON auto',
      'D auto',
      'diagnostic 2 set',
      'diagnostic 2 cleared',
      'intermediate',
      'PC driver',
      'specialCategory',
      'shutDown',
      'OFF driver',
      'specialCategory',
    ]);
  const phoneEvents = await controlApp(
    page,
    ({ runtime }) => runtime.dutyLog.store.getState().log.events,
  );
  const serverEvents = await readServerLog(account, logPath);
  expect(phoneEvents).toMatchObject(
    serverEvents.map(({ id, startAt, locationText, odometer }) => ({
      id,
      startAt: Date.parse(startAt),
      locationText,
      odometer,
    })),
  );
});

test('the stop prompt replaces an open sheet, which then returns', async ({
  page,
  createAccount,
}) => {
  await signIn(page, await createAccount(['eld']));
  await connectVehicle(page);
  await driveFor(page, 1);
  await parkFor(page, 4);
  await pressButton(page, 'Settings');
  await pressButton(page, /Sign out/);
  await expect(page.getByText('Sign out?')).toBeVisible();

  await parkFor(page, 1.5);
  await expect(page.getByText('Sign out?')).toBeHidden();
  await pressButton(page, 'Off Duty');

  await expect(page.getByText('Sign out?')).toBeVisible();
});

test('a claimed unidentified drive reaches both logs on the server', async ({
  page,
  createAccount,
}) => {
  const account = await createAccount(['eld']);
  const describeLog = async (path: string) =>
    (await readServerLog(account, path)).map(describeEvent);
  await signIn(page, account);
  await connectVehicle(page);
  await controlApp(page, ({ runtime }) => runtime.session.signOut());
  await driveFor(page, 5);
  await parkFor(page, 1);
  await signIn(page, account);

  await page.getByText('That was me').click();
  await pressButton(page, 'Save');

  await expect
    .poll(() => describeLog(`/fleet/drivers/${account.driverExternalId}/log`))
    .toEqual(expect.arrayContaining(['D unidentified', 'claim']));
  await expect.poll(() => describeLog('/fleet/unidentified-log')).toContain('D auto');
});
