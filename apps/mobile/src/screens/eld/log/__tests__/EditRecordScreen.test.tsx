import { screen, userEvent } from '@testing-library/react-native';

import { buildDutyHistory, buildDutyRecord } from '../../../../test-utils/builders/logEvents';
import { pressButton } from '../../../../test-utils/renderApp';
import { openDutyLog } from '../../../../test-utils/screens/dutyLog';
import { HOUR_MS, TEST_START_MS } from '../../../../test-utils/time';

// Driving from 8:12 AM and On Duty from 12:12 PM.
const HISTORY = buildDutyHistory([
  ['D', 4],
  ['ON', 2],
]);

async function editCurrentRecord() {
  await openDutyLog(HISTORY);
  await pressButton(/12:12 PM · Current/);
  await pressButton('Edit');
  await userEvent.press(await screen.findByRole('radio', { name: 'Off Duty' }));
}

async function pickTime(label: string, time: string) {
  await pressButton(new RegExp(`^${label}`));
  await userEvent.paste(screen.getByLabelText(`Type the ${label.toLowerCase()}`), time);
}

it('shows the effect on the timers before saving', async () => {
  await editCurrentRecord();

  expect(screen.getByLabelText('Cycle left: 66 hours, was 64 hours')).toBeOnTheScreen();
});

it('needs a reason', async () => {
  await editCurrentRecord();

  await pressButton('Save edit');

  expect(await screen.findByText('Give a reason of at least 4 characters')).toBeOnTheScreen();
});

it('keeps the original in the details of the edited record', async () => {
  await editCurrentRecord();
  await userEvent.paste(screen.getByLabelText('Reason'), 'Was at lunch');

  await pressButton('Save edit');
  await pressButton(/Was at lunch.*Edited/);

  expect(await screen.findByText('Before the edit')).toBeOnTheScreen();
  expect(screen.getByLabelText('On Duty')).toBeOnTheScreen();
});

it('refuses a start inside automatic driving', async () => {
  await editCurrentRecord();

  await pickTime('Start time', '11:30 AM');

  expect(screen.getByText(/recorded driving can’t be shortened/)).toBeOnTheScreen();
});

it('adds a record with a start and an end', async () => {
  await openDutyLog(HISTORY);
  await pressButton('Add a missing record');

  await userEvent.press(screen.getByRole('radio', { name: 'Off Duty' }));
  await pickTime('Start time', '12:30 PM');
  await userEvent.press(screen.getByRole('switch', { name: 'Set an end time' }));
  await pickTime('End time', '1:15 PM');
  await userEvent.paste(screen.getByLabelText('Location'), 'Joliet, IL');
  await userEvent.paste(screen.getByLabelText('Reason'), 'Forgot my break');
  await pressButton('Add to log');

  expect(await screen.findByText('12:30 PM · 45 min')).toBeOnTheScreen();
});

it('offers no edit of automatic driving', async () => {
  await openDutyLog(HISTORY);

  await pressButton(/8:12 AM · 4 h/);

  expect(await screen.findByText('Recorded by the truck')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit' })).not.toBeOnTheScreen();
});

it('explains a record of another phone that conflicts with driving', async () => {
  const startAt = TEST_START_MS - 3 * HOUR_MS;
  await openDutyLog([...HISTORY, buildDutyRecord({ status: 'OFF', startAt, deviceId: 'other' })]);

  await pressButton(/11:12 AM · Not counted.*Conflict/);

  expect(await screen.findByText('The truck was driving at this time')).toBeOnTheScreen();
});
