import { fireEvent, screen, userEvent, within } from '@testing-library/react-native';

import { getUnsentStates } from '../../../db/repositories/outbox';
import { DEFAULT_PREFERENCES } from '../../../domain/preferences';
import { FIRST_DRIVER, SECOND_DRIVER } from '../../../test-utils/builders/driver';
import { pressButton, renderApp, runAndFlush } from '../../../test-utils/renderApp';
import {
  createSignedInApp,
  signInDriver,
  signOutDriver,
  submitRecord,
} from '../../../test-utils/scenarios/account';
import { setNetworkMode } from '../../../test-utils/scenarios/device';
import { INVALID_TEXT } from '../../../test-utils/servers/accountServer';
import { buildErrorResponse } from '../../../test-utils/servers/fakeServer';
import type { TestApp } from '../../../test-utils/testApp';

async function openSettings(app: TestApp) {
  await renderApp(app);
  await pressButton('Settings');
}

describe('preferences', () => {
  it('speaks the test alert at the chosen volume', async () => {
    const app = await createSignedInApp();
    await openSettings(app);

    await fireEvent(screen.getByLabelText('Voice volume'), 'valueChange', 40);
    await pressButton('Play a test alert');

    expect(app.fakes.textToSpeech.store.getState().utterances).toEqual([
      { text: 'This is a test. Caution. Ramp crash area in a quarter mile.', volume: 0.4 },
    ]);
  });

  it('says so when the test alert cannot be spoken', async () => {
    const app = await createSignedInApp();
    app.fakes.textToSpeech.store.setState({ isEngineAvailable: false });
    await openSettings(app);

    await pressButton('Play a test alert');

    expect(await screen.findByText('Voice is unavailable')).toBeOnTheScreen();
  });

  it.each([
    ['Kilometers', { units: 'metric' }],
    ['Dark', { theme: 'dark' }],
  ])('remembers %s after a restart', async (name, expected) => {
    const app = await createSignedInApp();
    await openSettings(app);

    await userEvent.press(screen.getByRole('radio', { name }));
    await screen.unmount();

    const { runtime } = await app.restart();
    expect(runtime.preferences.store.getState()).toMatchObject(expected);
  });
});

describe('unsent records', () => {
  it('lists pending and rejected records separately', async () => {
    const app = await createSignedInApp();
    await submitRecord(app, INVALID_TEXT);
    await setNetworkMode(app, 'offline');
    await submitRecord(app);

    await openSettings(app);

    expect(await screen.findByText('2 not sent')).toBeOnTheScreen();
    expect(screen.getByText('Pending')).toBeOnTheScreen();
    expect(screen.getByText('Not accepted')).toBeOnTheScreen();
  });

  it('sends a rejected record again on Retry', async () => {
    const app = await createSignedInApp();
    app.server.route('POST /feedback', () => buildErrorResponse(422));
    await submitRecord(app);
    app.server.route('POST /feedback', app.server.storeFeedback);
    await openSettings(app);

    await pressButton('Retry');

    expect(await screen.findByText('All synced')).toBeOnTheScreen();
  });

  it('gives the server’s reason for a rejection', async () => {
    const app = await createSignedInApp();
    app.server.route('POST /feedback', () => buildErrorResponse(422, 'rating is invalid'));
    await submitRecord(app);

    await openSettings(app);

    expect(await screen.findByText('Feedback: “rating is invalid”')).toBeOnTheScreen();
  });

  it('says before sign-out that a refused token sends nothing', async () => {
    const app = await createSignedInApp();
    await openSettings(app);
    app.server.sessionsByToken.clear();
    await runAndFlush(() => submitRecord(app));
    await pressButton('Later');

    await pressButton(/Sign out/);

    expect(await screen.findByText(/nothing is sent until you enter/)).toBeOnTheScreen();
  });

  it('shows the next driver none of the previous driver’s records', async () => {
    const app = await createSignedInApp();
    await submitRecord(app, INVALID_TEXT);
    await signOutDriver(app);
    await signInDriver(app, SECOND_DRIVER);

    await openSettings(app);

    expect(await screen.findByText('All synced')).toBeOnTheScreen();
  });
});

describe.each([
  {
    rowName: /Sign out/,
    sheetTitle: 'Sign out?',
    confirmLabel: 'Sign out',
    result: 'Forgot password?',
  },
  {
    rowName: /Delete local data/,
    sheetTitle: 'Delete local data?',
    confirmLabel: 'Delete',
    result: 'Local data deleted',
  },
])('$confirmLabel', ({ rowName, sheetTitle, confirmLabel, result }) => {
  it('uploads pending records first', async () => {
    const app = await createSignedInApp();
    app.server.route('POST /feedback', () => buildErrorResponse(500));
    await submitRecord(app);
    await openSettings(app);
    app.server.route('POST /feedback', app.server.storeFeedback);

    await pressButton(rowName);

    expect(await screen.findByText('All your records are sent')).toBeOnTheScreen();
  });

  it('counts the unsent records after 5 seconds of a stalled upload', async () => {
    const app = await createSignedInApp();
    app.server.route('POST /feedback', () => new Promise(() => {}));
    await submitRecord(app);
    await openSettings(app);
    await pressButton(rowName);

    await runAndFlush(() => app.fakes.clock.advance(5000));

    expect(screen.getByText('1 record not sent yet')).toBeOnTheScreen();
  });

  it('keeps unsent records', async () => {
    const app = await createSignedInApp();
    await setNetworkMode(app, 'offline');
    const id = await submitRecord(app);
    await openSettings(app);
    await pressButton(rowName);

    const sheet = within(screen.getAllByLabelText(sheetTitle)[0]!);
    await userEvent.press(await sheet.findByRole('button', { name: confirmLabel, busy: false }));

    expect(await screen.findByText(result)).toBeOnTheScreen();
    expect((await getUnsentStates(app.database)).get(id)).toBe('pending');
  });

  it('is unavailable while the vehicle moves', async () => {
    const app = await createSignedInApp();
    app.runtime.vehicleMotion.reportMotion('gps', true);

    await openSettings(app);

    expect(screen.queryByRole('button', { name: rowName })).not.toBeOnTheScreen();
  });
});

describe('Delete local data', () => {
  async function deleteLocalData(app: TestApp) {
    await openSettings(app);
    await pressButton(/Delete local data/);
    await pressButton('Delete');
  }

  it('restores the default preferences', async () => {
    const app = await createSignedInApp();
    await app.runtime.preferences.update({ units: 'metric' });

    await deleteLocalData(app);

    expect(app.runtime.preferences.store.getState()).toEqual(DEFAULT_PREFERENCES);
  });

  it('has a tool delete its data of the driver', async () => {
    const app = await createSignedInApp();
    const deleteToolData = jest.spyOn(app.runtime.routeRisk, 'deleteLocalData');

    await deleteLocalData(app);

    expect(deleteToolData).toHaveBeenCalledWith(FIRST_DRIVER.id);
  });

  it('shows a failure', async () => {
    const app = await createSignedInApp();
    jest.spyOn(app.runtime.routeRisk, 'deleteLocalData').mockRejectedValue(new Error('disk I/O'));

    await deleteLocalData(app);

    expect(await screen.findByText(/Something went wrong on this phone/)).toBeOnTheScreen();
  });

  it('tells an ELD driver that 8 days of logs are kept', async () => {
    await openSettings(await createSignedInApp(['eld']));

    await pressButton(/Delete local data/);

    expect(await screen.findByText(/8 days of logs you must carry/)).toBeOnTheScreen();
  });
});

it.each([
  [/Send feedback/, 'Which preview is this about?'],
  [/Data credits/, /GeoNames/],
])('opens %s', async (rowName, expectedText) => {
  await openSettings(await createSignedInApp());

  await pressButton(rowName);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('shows the version', async () => {
  await openSettings(await createSignedInApp());

  expect(screen.getByText('1.2.3')).toBeOnTheScreen();
});
