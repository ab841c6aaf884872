import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Numeral } from '../../../components/Numeral';
import { getTimerLevel } from '../../../domain/hours/firstLimit';
import type { HoursTimer } from '../../../domain/hours/hoursOfService';
import type { HoursRule } from '../../../domain/hours/limits';
import { formatSpokenDuration, formatTimer } from '../../../domain/hours/text/durationText';
import { TIMER_LABELS } from '../../../domain/hours/text/ruleText';
import { RingArc } from './RingArc';
import { TIMER_STYLES } from './timerStyle';

type Props = Readonly<{
  rule: HoursRule;
  timer: HoursTimer;
  diameter: number;
  /** Enlarges the value and moves the label inside the ring. */
  isProminent?: boolean;
}>;

export function TimerRing({ rule, timer, diameter, isProminent = false }: Props): ReactNode {
  const { remainingMs, limitMs } = timer;
  const level = getTimerLevel(remainingMs);
  const { tone, textColor } = TIMER_STYLES[level];
  const label = (
    <AppText
      variant={isProminent ? 'headline' : 'label'}
      color="textMuted"
      maxFontSizeMultiplier={1.15}
      isCentered
      style={styles.label}
    >
      {TIMER_LABELS[rule]}
    </AppText>
  );

  return (
    <View
      accessible
      role="timer"
      aria-label={`${TIMER_LABELS[rule]} ${formatSpokenDuration(remainingMs)}`}
      style={[styles.timer, { width: diameter }]}
    >
      <View style={[styles.ring, { height: diameter }]}>
        <RingArc
          diameter={diameter}
          fraction={level === 'expired' ? 1 : remainingMs / limitMs}
          color={tone}
          isPulsing={level === 'warning'}
        />
        <Numeral
          value={formatTimer(remainingMs)}
          size={Math.round(diameter * (isProminent ? 0.35 : 0.255))}
          color={textColor}
        />
        {isProminent && label}
      </View>
      {!isProminent && label}
    </View>
  );
}

const styles = StyleSheet.create({
  timer: { gap: 6 },
  label: { marginHorizontal: -4 },
  ring: { alignItems: 'center', justifyContent: 'center' },
});
