import { expect, type Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { createDutyHistory } from '../support/dutyHistory';
import {
  controlApp,
  driveVehicle,
  pressButton,
  setNetworkMode,
  signIn,
  test,
  type Account,
} from '../support/fixtures';
import { connectVehicle, setEngineOn, setRecorderState } from '../support/recorder';

async function openHours(page: Page, account: Account) {
  await createDutyHistory(account, [['ON', 0.01]]);
  await signIn(page, account);
  await pressButton(page, /^ELD/);
}

test('Vehicle selection', async ({ page, createAccount }) => {
  const account = await createAccount(['eld']);
  await account.fleetApi.put('/fleet/vehicles/unit-307', {
    data: { unitNumber: '307', vin: '1M8GDM9A1KP042789', recorderId: 'MW-307' },
  });
  await openHours(page, account);
  await captureScreen(page, 'recorder-no-vehicle');
  await pressButton(page, 'Choose truck');
  await captureScreen(page, 'recorder-vehicle-list');

  await setRecorderState(page, { access: 'denied' });
  await pressButton(page, /^Unit 214/);
  await captureScreen(page, 'recorder-bluetooth-denied');
  await setRecorderState(page, { access: 'off' });
  await expect(page.getByText('Bluetooth is off')).toBeVisible();
  await captureScreen(page, 'recorder-bluetooth-off');
  await setRecorderState(page, { access: 'ready' });
  await expect(page.getByText('Engine hours')).toBeVisible();
  await captureScreen(page, 'recorder-connected', { isMainScreen: true });
});

test('Vehicle selection without signal', async ({ page, createAccount }) => {
  await openHours(page, await createAccount(['eld']));
  await setNetworkMode(page, 'offline');
  await pressButton(page, 'Choose truck');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'recorder-vehicle-list-offline');
});

test('Disconnect and malfunction', async ({ page, createAccount }) => {
  await openHours(page, await createAccount(['eld']));
  await connectVehicle(page);
  await setRecorderState(page, { isInRange: false });
  await captureScreen(page, 'recorder-disconnected');
  await driveVehicle(page, { speedMph: 0, durationSec: 31 * 60, stepSec: 60 });
  await captureScreen(page, 'recorder-malfunction');
  await page.getByRole('button', { name: 'What to do' }).first().click();
  await captureScreen(page, 'recorder-help');
});

test('Motion during a disconnect', async ({ page, createAccount }) => {
  await openHours(page, await createAccount(['eld']));
  await connectVehicle(page);
  await setRecorderState(page, { isInRange: false });
  await driveVehicle(page, { speedMph: 55, durationSec: 300, stepSec: 60 });
  await driveVehicle(page, { speedMph: 0, durationSec: 60, stepSec: 30 });
  await setRecorderState(page, { isInRange: true });
  await expect(page.getByRole('alert').getByText('Truck moved while disconnected')).toBeVisible();
  await captureScreen(page, 'recorder-diagnostic');
  await pressButton(page, 'What to do');
  await captureScreen(page, 'recorder-diagnostic-help');
});

test('Prompts', async ({ page, createAccount }) => {
  await openHours(page, await createAccount(['eld']));
  await connectVehicle(page);
  await driveVehicle(page, { speedMph: 55, durationSec: 600, stepSec: 30 });
  await driveVehicle(page, { speedMph: 0, durationSec: 310, stepSec: 5 });
  await captureScreen(page, 'recorder-stop-prompt', { isMainScreen: true });

  await controlApp(page, ({ runtime }) =>
    runtime.dutyLog.changeStatus({ status: 'OFF', specialCategory: 'PC', note: 'To motel' }),
  );
  await driveVehicle(page, { speedMph: 0, durationSec: 1 });
  await setEngineOn(page, false);
  await setEngineOn(page, true);
  await expect(page.getByText('Still on personal conveyance?')).toBeVisible();
  await captureScreen(page, 'recorder-conveyance-prompt');
});

test('Unidentified driving', async ({ page, createAccount }) => {
  const account = await createAccount(['eld']);
  await openHours(page, account);
  await connectVehicle(page);
  await controlApp(page, ({ runtime }) => runtime.session.signOut());
  await driveVehicle(page, { speedMph: 35, durationSec: 420, stepSec: 30 });
  await captureScreen(page, 'recorder-unidentified-warning');
  await driveVehicle(page, { speedMph: 0, durationSec: 60, stepSec: 30 });
  await signIn(page, account);
  await page.getByText('That was me').click();
  await captureScreen(page, 'recorder-unidentified-prompt');
});
