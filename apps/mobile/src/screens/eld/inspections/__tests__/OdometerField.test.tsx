import { screen, userEvent } from '@testing-library/react-native';

import { buildInspection } from '../../../../test-utils/builders/inspections';
import { VEHICLE_214 } from '../../../../test-utils/builders/vehicle';
import { pressButton, pressControl, runAndFlush } from '../../../../test-utils/renderApp';
import { driveMinutes, parkMinutes } from '../../../../test-utils/scenarios/recorder';
import {
  openForm,
  openInspections,
  passAndSubmit,
} from '../../../../test-utils/screens/inspections';
import type { TestApp } from '../../../../test-utils/testApp';

const MILES_LABEL = 'Odometer (miles)';
const KILOMETERS_LABEL = 'Odometer (kilometers)';
const VEHICLE_307 = { ...VEHICLE_214, id: 'other', unitNumber: '307', recorderId: 'MW-307' };

async function openMetricForm() {
  const app = await openInspections({});
  await runAndFlush(() => app.runtime.preferences.update({ units: 'metric' }));
  await pressButton('New inspection');
  return app;
}

async function selectVehicle307({ server }: TestApp) {
  server.route('GET /vehicles', () => [VEHICLE_214, VEHICLE_307]);
  await pressButton(/Unit 214/);
  await pressButton(/Unit 307/);
}

it('takes the truck and odometer from the recorder', async () => {
  await openForm();

  expect(screen.getByRole('heading', { name: 'Pre-trip · Unit 214' })).toBeOnTheScreen();
  expect(screen.getByLabelText(MILES_LABEL)).toHaveDisplayValue('412,078');
});

it('takes the odometer from a recorder that connects later', async () => {
  const app = await openInspections({});
  await runAndFlush(() => app.runtime.recorder.store.setState({ reading: null }));
  await pressButton('New inspection');
  expect(screen.getByLabelText(MILES_LABEL)).toHaveDisplayValue('');

  await runAndFlush(() => app.fakes.vehicle.tick(1000));

  expect(screen.getByLabelText(MILES_LABEL)).toHaveDisplayValue('412,078');
});

it('updates the odometer of a draft that is resumed after a drive', async () => {
  const app = await openForm();
  await pressControl('radio', 'Horn: OK');
  await pressButton('Close');
  await runAndFlush(() => driveMinutes(app, 2.5));
  await runAndFlush(() => parkMinutes(app, 1));

  await pressButton(/Draft/);

  expect(screen.getByDisplayValue('412,080', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('clears the odometer for another truck', async () => {
  const app = await openForm();

  await selectVehicle307(app);

  expect(await screen.findByLabelText(MILES_LABEL)).toHaveDisplayValue('');
});

it('shows the recorder’s reading in kilometers with metric units', async () => {
  await openMetricForm();

  expect(screen.getByLabelText(KILOMETERS_LABEL)).toHaveDisplayValue('663,175');
});

it('uploads a reading in kilometers as miles', async () => {
  const app = await openMetricForm();
  const records = app.server.acceptBatches('POST /inspections');
  await userEvent.paste(screen.getByLabelText(KILOMETERS_LABEL), '663.200');

  await passAndSubmit();

  expect(records).toMatchObject([{ odometer: 412_093.37 }]);
});

it('shows a submitted reading in kilometers as it was typed', async () => {
  await openMetricForm();
  await userEvent.paste(screen.getByLabelText(KILOMETERS_LABEL), '663200');
  await passAndSubmit();

  await pressButton(/No defects/);

  expect(await screen.findByText(/663,200/)).toBeOnTheScreen();
});

it('converts the recorder’s reading when the unit changes', async () => {
  await openForm();

  await pressControl('radio', 'km');

  expect(screen.getByLabelText(KILOMETERS_LABEL)).toHaveDisplayValue('663,175');
});

it('keeps a typed reading when the unit changes', async () => {
  await openForm();
  await userEvent.paste(screen.getByLabelText(MILES_LABEL), '663200');

  await pressControl('radio', 'km');

  expect(screen.getByLabelText(KILOMETERS_LABEL)).toHaveDisplayValue('663200');
});

it('warns of a reading far from the recorder’s', async () => {
  await openForm();

  await userEvent.paste(screen.getByLabelText(MILES_LABEL), '41278');

  expect(screen.getByText('Check the digits and the unit')).toBeOnTheScreen();
});

it('warns of a reading below that of the truck’s last inspection', async () => {
  const inspections = [buildInspection({ vehicleId: VEHICLE_307.id, odometer: 90_000 })];
  const app = await openInspections({ inspections });
  await pressButton('New inspection');
  await selectVehicle307(app);

  await userEvent.paste(await screen.findByLabelText(MILES_LABEL), '89000');

  expect(screen.getByText('This truck last read 90,000 mi.')).toBeOnTheScreen();
});
