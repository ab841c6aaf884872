import { screen } from '@testing-library/react-native';

import { buildDutyHistory } from '../../../../test-utils/builders/logEvents';
import { TEST_SIGNATURE } from '../../../../test-utils/builders/signature';
import {
  pressButton,
  pressControl,
  renderApp,
  runAndFlush,
} from '../../../../test-utils/renderApp';
import { signInWithLog } from '../../../../test-utils/scenarios/dutyLog';
import { drawSignature } from '../../../../test-utils/screens/signature';
import { serveDutyLog } from '../../../../test-utils/servers/dutyLogServer';
import { buildErrorResponse } from '../../../../test-utils/servers/fakeServer';
import { createTestApp } from '../../../../test-utils/testApp';

// Starts on Thursday at 6:12 AM, with 9 hours of driving and no break.
const HISTORY = buildDutyHistory([
  ['ON', 1],
  ['D', 9],
  ['OFF', 20],
  ['SB', 2],
]);

async function renderHome() {
  const app = await createTestApp();
  const dutyServer = serveDutyLog(app.server);
  const driver = await signInWithLog(app, HISTORY);
  await renderApp(app);
  return { app, driver, dutyServer };
}

async function openCertifyLogs() {
  const context = await renderHome();
  await pressButton('Review unsigned logs');
  return context;
}

async function signDay(title = 'Thursday, Jan 7') {
  await pressButton(`Sign ${title}`);
  await drawSignature();
  await pressButton('Agree');
  await screen.findByText('All days are signed');
}

it('mentions uncertified days once after sign-in', async () => {
  await renderHome();

  expect(screen.getAllByText(/1 day to certify/)).toHaveLength(1);
});

it('opens from the notice on Home', async () => {
  await renderHome();
  await pressButton('Hide reminder');

  await pressButton('Sign now');

  expect(screen.getByRole('button', { name: 'Sign Thursday, Jan 7' })).toBeOnTheScreen();
});

it.each(['Hide reminder', 'Review unsigned logs'])('ends the reminder after %s', async (name) => {
  await renderHome();

  await pressButton(name);

  expect(screen.queryByText('You have 1 day to certify')).not.toBeOnTheScreen();
});

it("shows a day's violations and missing trip details", async () => {
  await openCertifyLogs();

  expect(screen.getByText('Drove without a 30-minute break')).toBeOnTheScreen();
  expect(screen.getByText('No trailer or shipping document')).toBeOnTheScreen();
});

it('requires a signature for Agree', async () => {
  await openCertifyLogs();
  await pressButton('Sign Thursday, Jan 7');

  await pressButton('Agree');

  expect(await screen.findByText('Sign in the box first')).toBeOnTheScreen();
});

it('leaves the day uncertified after Not ready', async () => {
  await openCertifyLogs();
  await pressButton('Sign Thursday, Jan 7');
  await drawSignature();

  await pressButton('Not ready');

  expect(screen.getByText('1 day to certify')).toBeOnTheScreen();
});

it('uploads an offline certification when signal returns', async () => {
  const { app, dutyServer } = await openCertifyLogs();
  await runAndFlush(() => app.fakes.network.store.setState({ mode: 'offline' }));
  await signDay();

  await runAndFlush(() => app.fakes.network.store.setState({ mode: 'online' }));

  expect(dutyServer.events).toContainEqual(
    expect.objectContaining({ date: '2027-01-07', signature: TEST_SIGNATURE }),
  );
});

it('asks for recertification after an edit', async () => {
  const { app, driver } = await openCertifyLogs();
  await signDay();
  const { id: editedFrom, startAt } = HISTORY[0]!;

  await runAndFlush(() =>
    app.runtime.dutyLog.append(driver, [
      { type: 'status', status: 'OFF', origin: 'driver', isBackdated: true, editedFrom, startAt },
    ]),
  );

  expect(screen.getByText('Changed since you signed it')).toBeOnTheScreen();
});

it('certifies today for a driver who has finished work', async () => {
  await openCertifyLogs();
  await signDay();

  await pressButton('I’m done for today');
  await signDay('Friday, Jan 8');

  expect(screen.getByText(/^Today’s log is signed too/)).toBeOnTheScreen();
});

it('offers no day until the whole log is downloaded', async () => {
  const app = await createTestApp();
  app.server.route('GET /duty', () => buildErrorResponse(500));
  await app.signIn();
  await renderApp(app);

  await pressButton(/ELD/);
  await pressControl('tab', /Certify/);

  expect(await screen.findByText('Your full log isn’t on this phone yet')).toBeOnTheScreen();
});
