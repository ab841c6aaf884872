import { screen, userEvent } from '@testing-library/react-native';

import { listDrafts } from '../../../../db/repositories/inspections';
import { buildDefect } from '../../../../test-utils/builders/inspections';
import { VEHICLE_214 } from '../../../../test-utils/builders/vehicle';
import {
  pressButton,
  pressControl,
  renderApp,
  runAndFlush,
} from '../../../../test-utils/renderApp';
import { listEvents } from '../../../../test-utils/scenarios/dutyLog';
import { driveMinutes, parkMinutes } from '../../../../test-utils/scenarios/recorder';
import {
  openForm,
  openInspections,
  passAndSubmit,
} from '../../../../test-utils/screens/inspections';
import { serveInspections } from '../../../../test-utils/servers/inspectionServer';
import { createTestApp } from '../../../../test-utils/testApp';

it('lists the trucks without signal although ELD was never opened', async () => {
  const app = await createTestApp();
  app.server.route('GET /vehicles', () => [VEHICLE_214]);
  await app.signIn();
  await renderApp(app);
  await runAndFlush(() => app.fakes.network.store.setState({ mode: 'offline' }));
  await pressButton(/ELD/);
  await pressControl('tab', /Inspections/);
  await pressButton('New inspection');

  await pressButton(/Choose a truck/);

  expect(await screen.findByRole('button', { name: /Unit 214/ })).toBeOnTheScreen();
});

it('adds the items of the trailer in the trip details', async () => {
  const app = await openInspections({});
  const details = { trailerNumbers: ['5310'], shippingDocument: '', coDriver: null };
  await runAndFlush(() => app.runtime.dutyLog.saveTripDetails(details));

  await pressButton('New inspection');

  expect(screen.getByRole('radio', { name: 'Landing gear · Trailer 5310: OK' })).toBeOnTheScreen();
});

it('blocks the submission and names each missing input', async () => {
  const app = await openForm();
  await userEvent.clear(screen.getByLabelText('Odometer (miles)'));
  await pressControl('radio', 'Tires: defect');

  await pressButton('Submit inspection');

  expect(screen.getByText('Enter the odometer reading')).toBeOnTheScreen();
  expect(screen.getByText('Describe the defect')).toBeOnTheScreen();
  expect(screen.getAllByText('Answer this item')).toHaveLength(10);
  expect(screen.getByText('Sign in the box first')).toBeOnTheScreen();
  expect(app.server.getRequests('POST /inspections')).toEqual([]);
});

it('returns to the list after submitting', async () => {
  await openForm();

  await passAndSubmit();

  expect(await screen.findByRole('button', { name: /No defects.*Pending/ })).toBeOnTheScreen();
});

it('keeps the form open when the submission cannot be saved', async () => {
  const app = await openForm();
  jest.spyOn(app.database, 'runTransaction').mockRejectedValue(new Error('disk full'));

  await passAndSubmit();

  expect(screen.getByText('Can’t save on this phone')).toBeOnTheScreen();
  expect(screen.getByText('11 of 11')).toBeOnTheScreen();
});

describe('a change that cannot be saved', () => {
  async function openUnsavedForm() {
    const app = await openForm();
    const writeSpy = jest.spyOn(app.database, 'run').mockRejectedValue(new Error('disk full'));
    await pressControl('radio', 'Horn: OK');
    writeSpy.mockRestore();
    return app;
  }

  it('is shown in the form', async () => {
    await openUnsavedForm();

    expect(screen.getByText('Can’t save on this phone')).toBeOnTheScreen();
  });

  it('is shown in the list', async () => {
    await openUnsavedForm();

    await pressButton('Close');

    expect(await screen.findByRole('button', { name: /Not saved/ })).toBeOnTheScreen();
  });

  it('is stored by a retry', async () => {
    const { database, runtime } = await openUnsavedForm();

    await pressButton('Retry');

    expect(await listDrafts(database, runtime.session.requireDriver().id)).toHaveLength(1);
  });
});

it('says in the list that a draft’s defect is not submitted', async () => {
  await openForm();
  await pressControl('radio', 'Tires: defect');

  await pressButton('Close');

  expect(await screen.findByText('1 defect not submitted')).toBeOnTheScreen();
});

it('lists a closed form as a draft', async () => {
  await openForm();
  await pressControl('radio', 'Horn: OK');

  await pressButton('Close');

  expect(await screen.findByRole('button', { name: /1 of 11 checked.*Draft/ })).toBeOnTheScreen();
});

it('lists no draft for a form that was not changed', async () => {
  await openForm();

  await pressButton('Close');

  expect(await screen.findByText('No inspections yet')).toBeOnTheScreen();
});

it('deletes a draft after a confirmation', async () => {
  await openForm();
  await pressControl('radio', 'Horn: OK');

  await pressButton('Delete draft');
  await pressButton('Delete');

  expect(await screen.findByText('No inspections yet')).toBeOnTheScreen();
});

it('removes an inspected trailer after a confirmation', async () => {
  await openForm();
  await pressButton('Add a trailer');
  await pressButton('Mark all 8 OK');

  await pressButton('Remove Trailer');
  await pressButton('Remove');

  expect(await screen.findByText('0 of 11')).toBeOnTheScreen();
});

it('downloads a defect that was reported after the list opened', async () => {
  const app = await openInspections({});
  serveInspections(app.server, { defects: [buildDefect({ note: 'Horn is silent' })] });

  await pressButton('New inspection');

  expect(await screen.findByText('Horn is silent')).toBeOnTheScreen();
});

it('warns of an open defect that was reported as unsafe', async () => {
  await openForm([buildDefect({ isSafeToOperate: false })]);

  expect(screen.getByText('Reported unsafe to operate')).toBeOnTheScreen();
});

it('uploads the review that the signature acknowledges', async () => {
  const defect = buildDefect({ status: 'repaired' });
  const app = await openForm([defect]);
  const records = app.server.acceptBatches('POST /inspections');

  await passAndSubmit();

  expect(records).toMatchObject([{ reviewedDefects: [{ id: defect.id, status: 'repaired' }] }]);
});

it('says so when earlier defects were never downloaded', async () => {
  await openInspections();

  await pressButton('New inspection');

  expect(screen.getByText('Ask your fleet whether any are open.')).toBeOnTheScreen();
});

it.each([
  ['Go On Duty', { status: 'ON', note: 'Pre-trip inspection' }],
  ['Not now', { status: 'OFF' }],
])('offers On Duty to an Off Duty driver, who answers "%s"', async (answer, expectedRecord) => {
  const app = await openInspections({});
  await runAndFlush(() => app.runtime.dutyLog.changeStatus({ status: 'OFF' }));
  await pressButton('New inspection');

  await pressButton(answer);

  expect(listEvents(app, 'status').at(-1)).toMatchObject(expectedRecord);
});

it('offers On Duty to a driver who has just parked in Driving', async () => {
  const app = await openInspections({});
  await runAndFlush(() => driveMinutes(app, 1));
  await runAndFlush(() => parkMinutes(app, 1));
  await pressButton('New inspection');

  await pressButton('Go On Duty');

  expect(listEvents(app, 'status').map(({ status }) => status)).toEqual(['ON', 'D', 'ON']);
});

it('asks for a location before On Duty when there is no position', async () => {
  const app = await openInspections({});
  await runAndFlush(() => app.runtime.dutyLog.changeStatus({ status: 'OFF' }));
  await pressButton('New inspection');
  await runAndFlush(() => app.runtime.locationFeed.store.setState({ lastFix: null }));

  await pressButton('Go On Duty');

  expect(await screen.findByRole('heading', { name: 'Change status' })).toBeOnTheScreen();
});
