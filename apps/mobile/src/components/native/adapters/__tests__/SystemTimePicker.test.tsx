import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { SystemTimePicker } from '../SystemTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PICKED_DATE = new Date('2000-01-01T18:05:00Z');
const PICKER_EVENT = { nativeEvent: { timestamp: PICKED_DATE.getTime(), utcOffset: 0 } };

async function renderPicker(platform: 'ios' | 'android') {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', platform);
  const props = {
    label: 'Start time',
    value: { hour: 13, minute: 30 },
    onChange: jest.fn(),
    onClose: jest.fn(),
  };
  await render(<SystemTimePicker {...props} />);
  const nativePicker = platform === 'ios' ? DateTimePicker : DateTimePickerAndroid.open;
  return { props, options: jest.mocked(nativePicker).mock.lastCall?.[0] };
}

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
  it('shows the time without a shift to the zone of the phone', async () => {
    const { options } = await renderPicker(platform);

    expect(options).toMatchObject({ timeZoneName: 'UTC', value: new Date('2000-01-01T13:30:00Z') });
  });

  it('reports the picked hour and minute', async () => {
    const { props, options } = await renderPicker(platform);

    options?.onValueChange?.(PICKER_EVENT, PICKED_DATE);

    expect(props.onChange).toHaveBeenCalledWith({ hour: 18, minute: 5 });
  });
});

describe('the Android dialog', () => {
  it('is not reopened by a render', async () => {
    const { props } = await renderPicker('android');

    await screen.rerender(<SystemTimePicker {...props} onChange={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('closes without a change when dismissed', async () => {
    const { props, options } = await renderPicker('android');

    options?.onDismiss?.();

    expect(props.onClose).toHaveBeenCalled();
    expect(props.onChange).not.toHaveBeenCalled();
  });
});
