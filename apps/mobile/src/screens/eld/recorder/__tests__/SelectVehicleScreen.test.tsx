import { screen, userEvent } from '@testing-library/react-native';

import type { Vehicle } from '../../../../domain/recorder/vehicle';
import { VEHICLE_214 } from '../../../../test-utils/builders/vehicle';
import { renderApp } from '../../../../test-utils/renderApp';
import { signInWithLog } from '../../../../test-utils/scenarios/dutyLog';
import { createTestApp } from '../../../../test-utils/testApp';

async function openVehicleList(vehicles: Vehicle[] = [VEHICLE_214]) {
  const app = await createTestApp();
  app.server.route('GET /vehicles', () => vehicles);
  await signInWithLog(app);
  await renderApp(app);
  await userEvent.press(screen.getByText('ELD'));
  await userEvent.press(await screen.findByText('Choose truck'));
  return app;
}

it('connects to the chosen truck', async () => {
  await openVehicleList();

  await userEvent.press(await screen.findByText('Unit 214'));

  expect(await screen.findByRole('button', { name: 'Unit 214, Connected' })).toBeOnTheScreen();
});

it.each([
  ['off', 'Bluetooth is off'],
  ['denied', 'Mileward needs Bluetooth access'],
] as const)('explains the Bluetooth access "%s"', async (access, expectedText) => {
  const app = await openVehicleList();
  app.fakes.recorder.store.setState({ access });

  await userEvent.press(await screen.findByText('Unit 214'));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('opens Settings when Bluetooth access stays denied', async () => {
  const app = await openVehicleList();
  app.fakes.recorder.store.setState({ access: 'denied' });
  await userEvent.press(await screen.findByText('Unit 214'));

  await userEvent.press(await screen.findByText('Allow Bluetooth'));

  expect(app.fakes.appLifecycle.store.getState().settingsOpenCount).toBe(1);
});

it.each(['987', ' Unit 987 ', '#987'])('finds a truck among 1,000 for "%s"', async (query) => {
  await openVehicleList(
    Array.from({ length: 1000 }, (_, index) => ({
      ...VEHICLE_214,
      id: `vehicle-${index}`,
      unitNumber: String(index),
    })),
  );

  await userEvent.paste(await screen.findByLabelText('Search by unit number or VIN'), query);

  expect(screen.getByText('Unit 987')).toBeOnTheScreen();
});

it('says what to do when the fleet has no trucks', async () => {
  await openVehicleList([]);

  expect(await screen.findByText('Ask your fleet to add yours.')).toBeOnTheScreen();
});
