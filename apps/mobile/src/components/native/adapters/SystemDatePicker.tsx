import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { use, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { formatIsoDate } from '../../../domain/timeZone';
import { ThemeContext } from '../../../theme/ThemeContext';
import { Button } from '../../Button';
import type { DatePickerProps } from '../datePicker';

/** A calendar day has no time zone, so both conversions use the phone's. */
export function SystemDatePicker({
  label,
  value,
  minDate,
  maxDate,
  onChange,
}: DatePickerProps): ReactNode {
  const scheme = use(ThemeContext);
  const options = {
    mode: 'date',
    value: parseISO(value),
    minimumDate: parseISO(minDate),
    maximumDate: parseISO(maxDate),
    onValueChange: (_event: unknown, date: Date): void =>
      onChange(formatISO(date, { representation: 'date' })),
  } as const;

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker {...options} display="compact" themeVariant={scheme} aria-label={label} />
    );
  }
  const valueText = formatIsoDate(value, 'MMM d, yyyy');
  return (
    <Button
      label={valueText}
      accessibilityLabel={`${label}, ${valueText}`}
      icon="calendar-outline"
      variant="outlined"
      size="compact"
      onPress={() => DateTimePickerAndroid.open(options)}
    />
  );
}
