import { screen, userEvent } from '@testing-library/react-native';

import { buildDriver } from '../../../../test-utils/builders/driver';
import { buildDutyHistory } from '../../../../test-utils/builders/logEvents';
import { pressButton, runAndFlush } from '../../../../test-utils/renderApp';
import { openDutyLog } from '../../../../test-utils/screens/dutyLog';

const ON_DUTY_HISTORY = buildDutyHistory([['ON', 1]]);

function findCurrentRecord() {
  return screen.findByRole('button', { name: /PM · Current/ });
}

it('records the status with its location and a quick note', async () => {
  await openDutyLog(ON_DUTY_HISTORY);
  await pressButton('Change status');

  await userEvent.press(screen.getByRole('radio', { name: 'Sleeper' }));
  await userEvent.press(screen.getByRole('radio', { name: 'Rest' }));
  await pressButton('Go to Sleeper');

  expect(await findCurrentRecord()).toHaveTextContent(/SB.*Rest.*2mi N CA Santa Clara/);
});

it('drops a quick note that belongs to another status', async () => {
  await openDutyLog(ON_DUTY_HISTORY);
  await pressButton('Change status');
  await userEvent.press(screen.getByRole('radio', { name: 'Meal break' }));

  await userEvent.press(screen.getByRole('radio', { name: 'On Duty' }));

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
});

describe('without a position', () => {
  beforeEach(async () => {
    const app = await openDutyLog(ON_DUTY_HISTORY);
    app.fakes.location.store.setState({ hasSignal: false });
    await runAndFlush(() => app.fakes.clock.advance(5 * 60_000));
    await pressButton('Change status');
  });

  it('asks for a location', async () => {
    await pressButton('Go Off Duty');

    expect(await screen.findByText(/Type the nearest town/)).toBeOnTheScreen();
  });

  it('reports a missing location and a missing note together', async () => {
    await userEvent.press(screen.getByRole('switch', { name: 'Personal conveyance' }));
    await pressButton('Start personal conveyance');

    expect(await screen.findAllByText(/Type the nearest town|Say why/)).toHaveLength(2);
  });

  it('records the typed location', async () => {
    await userEvent.paste(screen.getByLabelText('Location'), '  Joliet,\n IL ');
    await pressButton('Go Off Duty');

    expect(await findCurrentRecord()).toHaveTextContent(/Joliet, IL/);
  });
});

describe('personal conveyance', () => {
  it('needs a note', async () => {
    await openDutyLog(ON_DUTY_HISTORY);
    await pressButton('Change status');

    await userEvent.press(screen.getByRole('switch', { name: 'Personal conveyance' }));
    await pressButton('Start personal conveyance');

    expect(await screen.findByText(/Say why you are moving the truck/)).toBeOnTheScreen();
  });

  it('is not offered unless the fleet allows it', async () => {
    const eldProfile = { ...buildDriver().eldProfile, allowsPersonalConveyance: false };
    await openDutyLog(ON_DUTY_HISTORY, buildDriver({ eldProfile }));

    await pressButton('Change status');

    expect(screen.getByRole('radio', { name: 'Off Duty' })).toBeChecked();
    expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
  });
});

it('disables Driving while the vehicle moves', async () => {
  const app = await openDutyLog(ON_DUTY_HISTORY);
  await pressButton('Change status');

  await runAndFlush(() => app.runtime.vehicleMotion.reportMotion('gps', true));

  expect(screen.getByRole('radio', { name: 'Driving' })).toBeDisabled();
});

it('asks before it ends a rest just short of 10 hours', async () => {
  const app = await openDutyLog(
    buildDutyHistory([
      ['D', 5],
      ['OFF', 9.75],
    ]),
  );
  await pressButton('Change status');

  await pressButton('Go On Duty');

  expect(await screen.findByText('15 min short of your 10-hour reset')).toBeOnTheScreen();
  expect(app.runtime.dutyLog.store.getState().log.timeline.at(-1)?.status).toBe('OFF');
});

it('keeps the form and says so when saving fails', async () => {
  const app = await openDutyLog(ON_DUTY_HISTORY);
  await pressButton('Change status');
  await userEvent.paste(screen.getByLabelText('Note'), 'Dock 4');
  jest.spyOn(app.database, 'runTransaction').mockRejectedValue(new Error('disk full'));

  await pressButton('Go Off Duty');

  expect(await screen.findByText(/free storage/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Dock 4');
});
