import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Numeral } from '../../../components/Numeral';
import { ProgressBar } from '../../../components/ProgressBar';
import type { TimerLevel } from '../../../domain/hours/firstLimit';
import { formatSpokenDuration, formatTimer } from '../../../domain/hours/text/durationText';
import { SPACING } from '../../../theme/metrics';
import { TIMER_STYLES } from './timerStyle';

type Props = Readonly<{ label: string; durationMs: number; fraction: number; level?: TimerLevel }>;

export function TimerBar({ label, durationMs, fraction, level = 'normal' }: Props): ReactNode {
  const { tone, textColor } = TIMER_STYLES[level];
  return (
    <View
      accessible
      role="timer"
      aria-label={`${label} ${formatSpokenDuration(durationMs)}`}
      style={styles.row}
    >
      <AppText variant="label" color="textMuted" maxFontSizeMultiplier={1.15} style={styles.label}>
        {label}
      </AppText>
      <View style={styles.bar}>
        <ProgressBar fraction={level === 'expired' ? 1 : fraction} color={tone} />
      </View>
      <View style={styles.value}>
        <Numeral value={formatTimer(durationMs)} size={20} color={textColor} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  label: { minWidth: 100 },
  bar: { flex: 1 },
  value: { minWidth: 46, alignItems: 'flex-end' },
});
