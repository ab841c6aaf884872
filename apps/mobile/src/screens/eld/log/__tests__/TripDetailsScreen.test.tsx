import { screen, userEvent } from '@testing-library/react-native';

import { pressButton } from '../../../../test-utils/renderApp';
import { openDutyLog } from '../../../../test-utils/screens/dutyLog';

beforeEach(async () => {
  await openDutyLog([]);
  await pressButton(/Trip details/);
});

it('shows the saved details on Hours of Service', async () => {
  await userEvent.paste(screen.getByLabelText('Trailers'), '5310,5311');
  await userEvent.paste(screen.getByLabelText('Shipping document'), 'BOL-48213');
  await userEvent.press(screen.getByRole('switch', { name: 'Co-driver' }));
  await userEvent.paste(screen.getByLabelText('Co-driver’s first name'), 'Second');
  await userEvent.paste(screen.getByLabelText('Co-driver’s last name'), 'Driver');
  await userEvent.paste(screen.getByLabelText('Co-driver’s ELD username'), 'second');

  await pressButton('Save trip details');

  expect(
    await screen.findByText('Trailer 5310, 5311 · BOL-48213 · With Second Driver'),
  ).toBeOnTheScreen();
});

it('needs the username of a co-driver', async () => {
  await userEvent.press(screen.getByRole('switch', { name: 'Co-driver' }));

  await pressButton('Save trip details');

  expect(await screen.findByText(/Enter their ELD username/)).toBeOnTheScreen();
});

it('asks before it discards typed text', async () => {
  await userEvent.paste(screen.getByLabelText('Trailers'), '5310');

  await pressButton('Close');

  expect(await screen.findByText('Discard what you entered?')).toBeOnTheScreen();
});
