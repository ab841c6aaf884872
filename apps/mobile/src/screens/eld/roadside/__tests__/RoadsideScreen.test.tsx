import { screen, userEvent } from '@testing-library/react-native';

import { simulateLog } from '../../../../test-utils/builders/simulatedLog';
import {
  pressButton,
  pressControl,
  renderApp,
  runAndFlush,
} from '../../../../test-utils/renderApp';
import {
  createRoadsideApp,
  EXPIRED_DRIVER,
  setTransferOutcome,
} from '../../../../test-utils/scenarios/roadside';
import { openRoadside } from '../../../../test-utils/screens/roadside';
import { buildErrorResponse } from '../../../../test-utils/servers/fakeServer';
import { createTestApp, type TestApp } from '../../../../test-utils/testApp';

function disconnectNetwork(app: TestApp) {
  return runAndFlush(() => app.fakes.network.store.setState({ mode: 'offline' }));
}

describe('display', () => {
  it('shows every header field after a restart without signal', async () => {
    const app = await createRoadsideApp();
    await disconnectNetwork(app);
    await openRoadside(await app.restart());

    await pressButton(/All log details/);

    for (const [label, value] of Object.entries({
      Driver: 'Test Driver',
      'Truck · Trailer': '214 · 5310',
      'Time zone': 'UTC−06:00',
      License: 'IL D1234567',
      'Shipping document': 'BOL 2027-01-07, BOL 2027-01-08',
      VIN: '1M8GDM9AXKP042788',
      'Current odometer': '414,975 mi',
      'Unidentified driving indicator': 'Off',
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

  it('shows the username as the origin of a login and a logout', async () => {
    await openRoadside();

    await pressControl('radio', 'Saturday, January 2');

    expect(screen.getAllByText(/^Seq \w+ · testdriver$/)).toHaveLength(2);
  });

  it('does not report an empty day before the log is downloaded', async () => {
    const app = await createTestApp();
    app.server.route('GET /duty', () => buildErrorResponse(500));
    await app.signIn();

    await openRoadside(app);

    expect(screen.getByText('Your full log isn’t on this phone yet')).toBeOnTheScreen();
    expect(screen.queryByText('No duty status records on this day')).not.toBeOnTheScreen();
  });

  it('shows unidentified driving as its own report, on its latest day', async () => {
    await openRoadside();

    await pressControl('radio', 'Unidentified driving');

    expect(screen.getByRole('radio', { name: /^Thursday, January 7/ })).toBeChecked();
    expect(screen.getAllByTestId('event-row')).toHaveLength(2);
  });
});

describe('after the entitlement expires', () => {
  async function openSavedLogs(app: TestApp) {
    await renderApp(app);
    await pressButton(/ELD/);
    await pressButton('Open saved logs');
  }

  async function createAppAfterSecondSignIn() {
    const app = await createRoadsideApp(simulateLog(8).events, EXPIRED_DRIVER);
    await app.runtime.session.signOut();
    await app.signIn(EXPIRED_DRIVER);
    return app;
  }

  it('opens from the locked tool', async () => {
    const app = await createRoadsideApp(simulateLog(8).events, EXPIRED_DRIVER);

    await openSavedLogs(app);

    expect(await screen.findByText('“Unloading”')).toBeOnTheScreen();
  });

  it('shows the saved grid with a warning after a second sign-in', async () => {
    const app = await createAppAfterSecondSignIn();

    await openSavedLogs(app);

    expect(await screen.findByText('Miles driven')).toBeOnTheScreen();
    expect(screen.getByText('Only the logs saved on this phone')).toBeOnTheScreen();
  });

  it('explains why a log that can be incomplete gives no file', async () => {
    await openSavedLogs(await createAppAfterSecondSignIn());
    await pressButton(/Save or share a copy/);

    await pressButton('Save or share');

    expect(await screen.findByText(/Ask your fleet for the full log/)).toBeOnTheScreen();
  });
});

describe('transfer', () => {
  async function enterRoutingCode(routingCode: string) {
    await pressButton('Send to officer');
    await userEvent.paste(await screen.findByLabelText('Routing code'), routingCode);
    await pressButton('Continue');
  }

  async function sendLogs(app: TestApp) {
    await enterRoutingCode('IL4821');
    await pressButton('Send logs');
    await runAndFlush(() => undefined);
    await runAndFlush(() => app.server.sockets.sendUpdate({ topic: 'transfers' }));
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

    expect(await screen.findByText(/^Your logs weren’t sent. Show the officer/)).toBeOnTheScreen();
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
    await pressButton('Done');

    await pressButton('Send to officer');

    expect(await screen.findByLabelText('Routing code')).toHaveDisplayValue('');
  });
});

describe('copy', () => {
  async function shareCopy(app: TestApp, preset: string) {
    await pressButton(/Save or share a copy/);
    await pressControl('radio', preset);
    await pressButton('Save or share');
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
