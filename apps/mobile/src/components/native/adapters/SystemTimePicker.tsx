import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { use, useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { ClockTime } from '../../../domain/eld/changes/editTimes';
import { ThemeContext } from '../../../theme/ThemeContext';
import type { TimePickerProps } from '../timePicker';

// The pickers exchange instants. In UTC, neither the phone's zone nor daylight saving shifts them.
const PICKER_OPTIONS = { mode: 'time', timeZoneName: 'UTC' } as const;

function convertToDate({ hour, minute }: ClockTime): Date {
  return new Date(Date.UTC(2000, 0, 1, hour, minute));
}

function convertToClockTime(date: Date): ClockTime {
  return { hour: date.getUTCHours(), minute: date.getUTCMinutes() };
}

export function SystemTimePicker(props: TimePickerProps): ReactNode {
  return Platform.OS === 'android' ? <AndroidTimeDialog {...props} /> : <IosTimeWheel {...props} />;
}

// The library's Android component reopens its dialog whenever a callback's identity changes.
function AndroidTimeDialog({ value, onChange, onClose }: TimePickerProps): ReactNode {
  const confirmTime = useEffectEvent((date: Date) => onChange(convertToClockTime(date)));
  const closePicker = useEffectEvent(onClose);
  const getInitialDate = useEffectEvent(() => convertToDate(value));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...PICKER_OPTIONS,
      value: getInitialDate(),
      onValueChange(_event, date) {
        confirmTime(date);
        closePicker();
      },
      onDismiss: () => closePicker(),
    });
    return () => void DateTimePickerAndroid.dismiss(PICKER_OPTIONS.mode);
  }, []);

  return null;
}

function IosTimeWheel({ label, value, onChange }: TimePickerProps): ReactNode {
  return (
    <DateTimePicker
      {...PICKER_OPTIONS}
      accessibilityLabel={label}
      display="spinner"
      themeVariant={use(ThemeContext)}
      value={convertToDate(value)}
      onValueChange={(_event, date) => onChange(convertToClockTime(date))}
      style={styles.wheel}
    />
  );
}

const styles = StyleSheet.create({ wheel: { alignSelf: 'center' } });
