import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../src/components/AppText';
import { IconButton } from '../../src/components/IconButton';
import type { DatePickerProps } from '../../src/components/native/datePicker';
import { addDaysToIsoDate, formatIsoDate } from '../../src/domain/timeZone';

export function FakeDatePicker({
  label,
  value,
  minDate,
  maxDate,
  onChange,
}: DatePickerProps): ReactNode {
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label={`${label}, one day earlier`}
        isDisabled={value <= minDate}
        onPress={() => onChange(addDaysToIsoDate(value, -1))}
      />
      <AppText isCentered style={styles.value}>
        {formatIsoDate(value, 'MMM d, yyyy')}
      </AppText>
      <IconButton
        icon="chevron-right"
        label={`${label}, one day later`}
        isDisabled={value >= maxDate}
        onPress={() => onChange(addDaysToIsoDate(value, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -12 },
  value: { minWidth: 104 },
});
