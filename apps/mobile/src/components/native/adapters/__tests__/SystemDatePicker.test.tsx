import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { SystemDatePicker } from '../SystemDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const PROPS = { label: 'From', value: '2027-01-01', minDate: '2026-07-08', maxDate: '2027-01-08' };

afterEach(() => jest.restoreAllMocks());

it("reports the picked day in the phone's time zone on iOS", async () => {
  const onChange = jest.fn();
  await render(<SystemDatePicker {...PROPS} onChange={onChange} />);

  await fireEvent(screen.getByLabelText('From'), 'valueChange', {}, new Date(2026, 11, 24, 23, 30));

  expect(onChange).toHaveBeenCalledWith('2026-12-24');
});

it('opens a dialog limited to the range on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await render(<SystemDatePicker {...PROPS} onChange={jest.fn()} />);

  await userEvent.press(screen.getByRole('button', { name: 'From, Jan 1, 2027' }));

  expect(DateTimePickerAndroid.open).toHaveBeenCalledWith(
    expect.objectContaining({
      minimumDate: new Date(2026, 6, 8),
      maximumDate: new Date(2027, 0, 8),
    }),
  );
});
