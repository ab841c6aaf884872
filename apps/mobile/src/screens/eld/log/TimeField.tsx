import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { FieldError } from '../../../components/FieldError';
import { Icon } from '../../../components/Icon';
import { useNativeComponents } from '../../../components/native/NativeComponents';
import { Touchable } from '../../../components/Touchable';
import { getClockTime, resolveClockTime } from '../../../domain/eld/changes/editTimes';
import { formatInstant, formatZoneName, getIsoDate } from '../../../domain/timeZone';
import { useDriver } from '../../../hooks/useDriver';
import { RADIUS } from '../../../theme/metrics';
import { useColors } from '../../../theme/ThemeContext';

type Props = Readonly<{
  label: string;
  valueMs: number;
  error?: string;
  onChange: (valueMs: number) => void;
}>;

/** Changes the time of day of `valueMs`, in home terminal time. */
export function TimeField({ label, valueMs, error, onChange }: Props): ReactNode {
  const colors = useColors();
  const { timezone } = useDriver();
  const { TimePicker } = useNativeComponents();
  const [isOpen, setIsOpen] = useState(false);
  const date = getIsoDate(valueMs, timezone);
  const zoneName = formatZoneName(valueMs, timezone);
  const timeText = `${formatInstant(valueMs, timezone, 'h:mm a')} ${zoneName}`;
  const validBorderColor = isOpen ? colors.accent : colors.surface;

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <View style={styles.field}>
      <AppText variant="label" color="textMuted">
        {label}
      </AppText>
      <Touchable
        aria-label={`${label}, ${timeText}`}
        aria-expanded={isOpen}
        onPress={togglePicker}
        style={[
          styles.box,
          {
            backgroundColor: colors.surface,
            borderColor: error ? colors.danger : validBorderColor,
          },
        ]}
      >
        <AppText style={styles.value}>{timeText}</AppText>
        <Icon name="clock-outline" color="accent" />
      </Touchable>
      <FieldError message={error} />
      {isOpen && (
        <TimePicker
          label={label}
          value={getClockTime(valueMs, timezone)}
          onChange={(time) => onChange(resolveClockTime({ ...time, date }, timezone, valueMs))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  value: { fontSize: 17 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 56,
    paddingHorizontal: 14,
    borderWidth: 2,
    borderRadius: RADIUS.field,
  },
});
