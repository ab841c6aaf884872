import { screen, userEvent } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { buildDriver, TEST_START_MS } from '../../../../test-utils/builders';
import { renderApp, runAndSettle } from '../../../../test-utils/renderApp';
import { createRoadsideApp, setTransferOutcome } from '../../../../test-utils/roadside';
import { simulateLog } from '../../../../test-utils/simulatedLog';
import type { TestApp } from '../../../../test-utils/testApp';

async function pressControl(role: string, name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

async function openRoadside(app?: TestApp) {
  const openedApp = app ?? (await createRoadsideApp());
  await renderApp(openedApp);
  await userEvent.press(screen.getByText('ELD'));
  await pressControl('tab', /Roadside/);
  await screen.findByText('All log details');
  return openedApp;
}

function disconnectNetwork(app: TestApp) {
  return runAndSettle(() => app.fakes.network.store.setState({ mode: 'offline' }));
}

describe('display', () => {
  it('shows every header field after a restart without signal', async () => {
    const app = await createRoadsideApp();
    await disconnectNetwork(app);
    await openRoadside(await app.restart());

    await pressControl('button', /All log details/);

    for (const [label, value] of Object.entries({
      Driver: 'Test Driver',
      'Truck · Trailer': '214 · 5310',
      'Time zone': 'UTC−06:00',
      License: 'IL D1234567',
      'Shipping document': 'BOL 2027-01-07, BOL 2027-01-08',
      VIN: '1M8GDM9AXKP042788',
      'Current odometer': '414,975 mi',
      'Unidentified records': 'Yes',
      'ELD identifier': 'MWDEV1',
    })) {
      expect(screen.getByTestId(`header-${label}`)).toHaveTextContent(label + value);
    }
  });

  it.each([
    ['Saturday, January 2', 'Personal conveyance started'],
    ['Sunday, January 3', /Inactive, changed$/],
    ['Sunday, January 3', 'Timing malfunction (T) logged'],
    ['Sunday, January 3', 'Recertified Jan 3'],
  ])('lists the events of %s, including %s', async (day, expected) => {
    await openRoadside();

    await pressControl('radio', day);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('shows unidentified driving as its own report, on its latest day', async () => {
    await openRoadside();

    await pressControl('radio', 'Unidentified driving');

    expect(screen.getByRole('radio', { name: /^Thursday, January 7/ })).toBeChecked();
    expect(screen.getAllByTestId('event-row')).toHaveLength(2);
  });

  it('opens from the locked tool after the entitlement expires', async () => {
    const expiresAt = new Date(TEST_START_MS - 1).toISOString();
    const driver = buildDriver({ entitlementExpiries: [{ name: 'eld', expiresAt }] });
    await renderApp(await createRoadsideApp(simulateLog(8).events, driver));
    await userEvent.press(screen.getByText('ELD'));

    await pressControl('button', 'Open saved logs');

    expect(await screen.findByText('“Unloading”')).toBeOnTheScreen();
  });
});

describe('lock', () => {
  it('removes every way out of Roadside View', async () => {
    await openRoadside();

    await pressControl('button', 'Lock');

    await screen.findByText('Locked');
    expect(screen.queryByRole('tab')).not.toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Back|Save or share/ })).not.toBeOnTheScreen();
  });

  it("consumes Android's Back button", async () => {
    await openRoadside();
    const addListener = jest.spyOn(BackHandler, 'addEventListener');

    await pressControl('button', 'Lock');

    await screen.findByText('Locked');
    const handleBackPress = addListener.mock.lastCall?.[1] as () => boolean;
    expect(handleBackPress()).toBe(true);
  });

  it('returns to the Roadside tab after unlocking', async () => {
    await openRoadside();
    await pressControl('button', 'Lock');

    await pressControl('button', 'Unlock');

    expect(await screen.findByRole('tab', { name: /Roadside/ })).toBeSelected();
  });

  it('does not lock a phone without a passcode', async () => {
    const app = await openRoadside();
    app.fakes.deviceAuthentication.store.setState({ passcode: 'none' });

    await pressControl('button', 'Lock');

    expect(await screen.findByText(/^Set a passcode/)).toBeOnTheScreen();
  });
});

describe('transfer', () => {
  async function enterRoutingCode(routingCode: string) {
    await pressControl('button', 'Send to officer');
    await userEvent.paste(await screen.findByLabelText('Routing code'), routingCode);
    await pressControl('button', 'Continue');
  }

  async function sendLogs(app: TestApp) {
    await enterRoutingCode('IL4821');
    await pressControl('button', 'Send logs');
    await runAndSettle(() => undefined);
    await runAndSettle(() => app.server.sockets.sendUpdate({ topic: 'transfers' }));
  }

  it('shows the reason of a rejection', async () => {
    const app = await openRoadside();
    setTransferOutcome(app.server, 'rejected', 'Invalid VIN');

    await sendLogs(app);

    expect(await screen.findByText('Invalid VIN')).toBeOnTheScreen();
  });

  it('says to show the display without signal', async () => {
    const app = await openRoadside();
    await disconnectNetwork(app);

    await sendLogs(app);

    expect(await screen.findByText(/^Your logs were not sent. Show the officer/)).toBeOnTheScreen();
  });

  it('refuses a routing code over 60 characters', async () => {
    await openRoadside();

    await enterRoutingCode('A'.repeat(61));

    expect(await screen.findByText('Use at most 60 characters')).toBeOnTheScreen();
  });

  it('does not carry the routing code over to the next transfer', async () => {
    const app = await openRoadside();
    setTransferOutcome(app.server, 'accepted');
    await sendLogs(app);
    await pressControl('button', 'Done');

    await pressControl('button', 'Send to officer');

    expect(await screen.findByLabelText('Routing code')).toHaveDisplayValue('');
  });
});

describe('copy', () => {
  async function shareCopy(app: TestApp, preset: string) {
    await pressControl('button', /Save or share a copy/);
    await pressControl('radio', preset);
    await pressControl('button', 'Save or share');
    await screen.findByText(/copy made$/);
    return app.fakes.fileSharing.store.getState().sharedFiles[0];
  }

  it('holds records older than the loaded log', async () => {
    const app = await openRoadside(await createRoadsideApp(simulateLog(60).events));

    const file = await shareCopy(app, '6 months');

    expect(file?.content).toContain('BOL 2026-11-10');
  });

  it('is labelled unsigned without signal', async () => {
    const app = await openRoadside();
    await disconnectNetwork(app);

    const file = await shareCopy(app, '8 days');

    expect(file?.name).toBe('Drive6728010827-UNSIGNED0.csv');
    expect(screen.getByText('Unsigned copy made')).toBeOnTheScreen();
  });
});
