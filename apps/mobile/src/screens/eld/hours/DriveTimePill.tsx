import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { formatSpokenDuration, formatTimer } from '../../../domain/hours/durationText';
import { findFirstLimit, getTimerLevel } from '../../../domain/hours/firstLimit';
import { TIMER_LABELS } from '../../../domain/hours/ruleText';
import { useEntitlement } from '../../../hooks/useEntitlement';
import { useHours } from '../../../hooks/useHours';
import { TONES } from '../../../theme/colors';
import { RADIUS } from '../../../theme/metrics';
import { useColors } from '../../../theme/ThemeContext';
import { TIMER_STYLES } from './timerStyle';

/** The time until the first limit, for Driving Mode. Absent without the ELD or a restored log. */
export function DriveTimePill(): ReactNode {
  const colors = useColors();
  const hasEld = useEntitlement('eld');
  const snapshot = useHours();
  if (!hasEld || !snapshot) return null;

  const { rule, remainingMs } = findFirstLimit(snapshot.hours);
  const level = getTimerLevel(remainingMs);
  const { tone, icon } = TIMER_STYLES[level];
  const { foreground, background } = TONES[level === 'normal' ? 'neutral' : tone];
  return (
    <View
      accessible
      role="timer"
      aria-label={`${TIMER_LABELS[rule]} ${formatSpokenDuration(remainingMs)}`}
      style={[styles.pill, { backgroundColor: colors[background] }]}
    >
      <Icon name={level === 'normal' ? 'timer-outline' : icon} size={16} color={foreground} />
      <AppText variant="bodyStrong" color={foreground} maxFontSizeMultiplier={1.3}>
        {`${TIMER_LABELS[rule]} ${formatTimer(remainingMs)}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADIUS.full,
  },
});
