import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test-utils/renderApp';
import {
  createConnectedApp,
  driveMinutes,
  parkMinutes,
  setEngineOn,
  setRecorderInRange,
} from '../../../test-utils/scenarios/recorder';

it('names the home terminal’s time zone', async () => {
  await renderApp(await createConnectedApp());

  expect(screen.getByText('On Duty since 2:12 PM CST')).toBeOnTheScreen();
});

it('shows a recorder disconnect during a drive', async () => {
  const app = await createConnectedApp();
  await driveMinutes(app, 1);
  await setRecorderInRange(app, false);
  await driveMinutes(app, 1);

  await renderApp(app);

  expect(screen.getByText('Vehicle unit disconnected')).toBeOnTheScreen();
});

it('shows no disconnect to an off-duty driver who has left the vehicle', async () => {
  const app = await createConnectedApp();
  await parkMinutes(app, 1);
  await setEngineOn(app, false);
  await app.runtime.dutyLog.changeStatus({ status: 'OFF' });
  await setRecorderInRange(app, false);
  await parkMinutes(app, 1);

  await renderApp(app);

  expect(screen.queryByText('Vehicle unit disconnected')).toBeNull();
});
