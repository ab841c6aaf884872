import { screen } from '@testing-library/react-native';

import {
  createConnectedApp,
  driveFor,
  parkFor,
  setEngineOn,
  setRecorderInRange,
} from '../../../test-utils/recorder';
import { renderApp } from '../../../test-utils/renderApp';

it('names the home terminal’s time zone', async () => {
  await renderApp(await createConnectedApp());

  expect(screen.getByText('On Duty since 2:12 PM CST')).toBeOnTheScreen();
});

it('shows a recorder disconnect during a drive', async () => {
  const app = await createConnectedApp();
  await driveFor(app, 1);
  await setRecorderInRange(app, false);
  await driveFor(app, 1);

  await renderApp(app);

  expect(screen.getByText('Vehicle unit disconnected')).toBeOnTheScreen();
});

it('shows no disconnect to an off-duty driver who has left the vehicle', async () => {
  const app = await createConnectedApp();
  await parkFor(app, 1);
  await setEngineOn(app, false);
  await app.runtime.dutyLog.changeStatus({ status: 'OFF' });
  await setRecorderInRange(app, false);
  await parkFor(app, 1);

  await renderApp(app);

  expect(screen.queryByText('Vehicle unit disconnected')).toBeNull();
});
