import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { getInstantMs } from '../apps/mobile/src/domain/timeZone';
import { INBOX_URL } from './support/addresses';
import { FLEET_TIMEZONE, getDateDaysAgo, postEvent } from './support/checkIn';
import { readDutyRecords } from './support/dutyHistory';
import {
  driveVehicle,
  getSpokenTexts,
  pressButton,
  setNetworkMode,
  signIn,
  test,
} from './support/fixtures';
import { finishInspection, reportWornTire, TIRE_NOTE } from './support/inspections';
import { waitForRecorderConnection } from './support/recorder';
import { certifyOldestDay, fillTransferForm, openEldTab } from './support/roadside';

function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

function driveFor(page: Page, minutes: number) {
  return driveVehicle(page, { speedMph: 60, durationSec: minutes * 60, stepSec: 5 });
}

function parkFor(page: Page, minutes: number) {
  return driveVehicle(page, { speedMph: 0, durationSec: minutes * 60, stepSec: 30 });
}

test('a whole day in all three tools reaches the server', async ({
  page,
  request,
  createAccount,
}) => {
  test.slow();
  const account = await createAccount(['checkin', 'eld']);
  const readFleetApi = async (path: string) => (await account.fleetApi.get(path)).json();
  const routingCode = `CA ${randomUUID()}`;
  // Starting yesterday morning keeps the shift within one log day, and in the server's past.
  const date = getDateDaysAgo(1);
  const startMs = getInstantMs(date, FLEET_TIMEZONE, 6);
  await page.clock.install({ time: startMs });

  await test.step('sign in and connect the truck', async () => {
    await signIn(page, account);
    await pressButton(page, /^ELD/);
    await pressButton(page, 'Choose truck');
    await pressButton(page, /^Unit 214/);
    await waitForRecorderConnection(page);
  });

  await test.step('pre-trip inspection, which starts the shift', async () => {
    await openTab(page, 'Inspections');
    await pressButton(page, 'New inspection');
    await pressButton(page, 'Go On Duty');
    await expect(page.getByText('Go On Duty first?')).toBeHidden();
    await parkFor(page, 2);
    await finishInspection(page, 'Safe');
    await expect(page.getByRole('button', { name: /^Pre-trip.*Synced/ })).toBeVisible();
  });

  await test.step('drive with alerts and the ELD running', async () => {
    await pressButton(page, 'Back');
    await pressButton(page, 'Open hazard map');
    await pressButton(page, 'Start Driving Mode');
    await pressButton(page, 'Agree');
    await expect(page.getByRole('status').getByText('Alerts on')).toBeVisible();
    await driveVehicle(page, { speedMph: 60, durationSec: 40 });
    await expect
      .poll(() => getSpokenTexts(page))
      .toContainEqual(expect.stringContaining('Rear-end crash area'));
    await driveFor(page, 2);
    await pressButton(page, 'Minimize Driving Mode');
    await pressButton(page, 'Back');
    await expect(page.getByRole('button', { name: /^ELD Driving since 6:/ })).toBeVisible();
    await pressButton(page, /^Return to Driving Mode/);
    await postEvent(account, ['hard_braking'], new Date(startMs + 4 * 60_000));
  });

  await test.step('alerts continue in a dead zone', async () => {
    await setNetworkMode(page, 'offline');
    const spokenCount = (await getSpokenTexts(page)).length;
    await driveFor(page, 4);
    await expect
      .poll(async () => (await getSpokenTexts(page)).slice(spokenCount))
      .toContainEqual(expect.stringMatching(/crash area/i));
  });

  await test.step('answer the stop prompt over Driving Mode', async () => {
    // The stop starts with the first frame that reports no motion.
    await driveVehicle(page, { speedMph: 0, durationSec: 5 });
    await parkFor(page, 5);
    await expect(page.getByText('Are you still driving?')).toBeVisible();
    await pressButton(page, 'Go On Duty');
    await expect(page.getByText('Are you still driving?')).toBeHidden();
  });

  await test.step('roadside stop with the screen locked', async () => {
    await pressButton(page, 'Minimize Driving Mode');
    await openEldTab(page, 'Roadside');
    await pressButton(page, 'Lock');
    await expect(page.getByRole('button', { name: /^Return to Driving Mode/ })).toBeHidden();
    await setNetworkMode(page, 'online');
    await fillTransferForm(page, 'Web services', routingCode);
    await pressButton(page, 'Continue');
    await pressButton(page, 'Send logs');
    await expect(page.getByRole('heading', { name: 'Accepted by FMCSA' })).toBeVisible({
      timeout: 60_000,
    });
    await pressButton(page, 'Done');
    await pressButton(page, 'Unlock');
  });

  await test.step('drive to the terminal and stop Driving Mode', async () => {
    await pressButton(page, /^Return to Driving Mode/);
    await driveFor(page, 2);
    await driveVehicle(page, { speedMph: 0, durationSec: 60, stepSec: 5 });
    await pressButton(page, 'Stop');
    await expect(page.getByText('Your log still shows Driving')).toBeVisible();
    await pressButton(page, 'Done');
  });

  await test.step('review the event of the morning', async () => {
    await pressButton(page, 'Back');
    await pressButton(page, /^Check-in/);
    await pressButton(page, /New Hard braking/);
    await page.getByLabel('Add a comment').fill('A car cut in');
    await pressButton(page, 'Send comment');
    await expect(page.getByLabel('Add a comment')).toBeEmpty();
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');
  });

  await test.step('post-trip inspection with a defect', async () => {
    await pressButton(page, /^ELD/);
    await openTab(page, 'Inspections');
    await expect(page.getByRole('button', { name: /^Pre-trip/ })).toBeVisible();
    await pressButton(page, 'New inspection');
    await pressButton(page, 'Go On Duty');
    await expect(page.getByText('Go On Duty first?')).toBeHidden();
    await reportWornTire(page, 1);
    await finishInspection(page, 'Safe');
    await expect(page.getByRole('button', { name: /^Post-trip.*Synced/ })).toBeVisible();
  });

  await test.step('go Off Duty and certify the day', async () => {
    await openTab(page, 'Hours');
    await pressButton(page, 'Change status');
    await page.getByRole('radio', { name: /^Off Duty/ }).click();
    await pressButton(page, 'Go Off Duty');
    await openTab(page, 'Certify');
    await pressButton(page, 'I’m done for today');
    await certifyOldestDay(page);
  });

  await test.step('the server has every record', async () => {
    await expect
      .poll(
        async () => (await readFleetApi(`/fleet/drivers/${account.driverExternalId}/log`)).events,
      )
      .toContainEqual(expect.objectContaining({ type: 'certification', date }));
    expect(await readDutyRecords(account)).toMatchObject([
      { status: 'ON', note: 'Pre-trip inspection' },
      { status: 'D', origin: 'auto' },
      { status: 'ON', origin: 'driver' },
      { status: 'D', origin: 'auto' },
      { status: 'ON', note: 'Post-trip inspection' },
      { status: 'OFF', origin: 'driver' },
    ]);
    expect((await readFleetApi('/fleet/inspections')).inspections).toMatchObject([
      { type: 'pre', state: 'synced', defects: [] },
      { type: 'post', state: 'synced', defects: [{ note: TIRE_NOTE }] },
    ]);
    expect(
      await readFleetApi(`/fleet/drivers/${account.driverExternalId}/events/event-1`),
    ).toMatchObject({ viewedAt: expect.any(String), comments: [{ text: 'A car cut in' }] });
    expect(await (await request.get(`${INBOX_URL}/fmcsa/submissions`)).json()).toContainEqual(
      expect.objectContaining({ comment: routingCode, errors: [] }),
    );
  });
});
