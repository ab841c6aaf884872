import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { isRestStatus } from '../../../domain/hours/dutyHistory';
import { getTimerLevel } from '../../../domain/hours/firstLimit';
import type { HoursOfService } from '../../../domain/hours/hoursOfService';
import { RESET_MS, RESTART_MS } from '../../../domain/hours/limits';
import { roundUpToMinute } from '../../../domain/hours/text/durationText';
import { summarizeHours, type HoursSnapshot } from '../../../domain/hours/text/hoursSummary';
import { TIMER_LABELS } from '../../../domain/hours/text/ruleText';
import { CurrentStatus } from './CurrentStatus';
import { SummaryLink } from './SummaryLink';
import { TimerBar } from './TimerBar';
import { TimerRing } from './TimerRing';
import { MAIN_RULES } from './timerStyle';

const RING_GAP = 8;
const MAX_RING_DIAMETER = 136;
/** The width of the row on a 390 pt phone, used until it is measured. */
const DEFAULT_ROW_WIDTH = 326;

export function TimersCard({ snapshot }: Readonly<{ snapshot: HoursSnapshot }>): ReactNode {
  const { hours } = snapshot;
  const breakTimer = hours.timers.BREAK_30;
  const [rowWidth, setRowWidth] = useState(DEFAULT_ROW_WIDTH);
  const diameter = Math.min(
    (rowWidth + RING_GAP) / MAIN_RULES.length - RING_GAP,
    MAX_RING_DIAMETER,
  );

  return (
    <Card style={styles.card}>
      <CurrentStatus />
      <View
        style={styles.rings}
        // A screen that is hidden behind another reports a width of 0.
        onLayout={(event) => setRowWidth(event.nativeEvent.layout.width || rowWidth)}
      >
        {MAIN_RULES.map((rule) => (
          <TimerRing key={rule} rule={rule} timer={hours.timers[rule]} diameter={diameter} />
        ))}
      </View>
      <View style={styles.bars}>
        <TimerBar
          label={TIMER_LABELS.BREAK_30}
          durationMs={breakTimer.remainingMs}
          fraction={breakTimer.remainingMs / breakTimer.limitMs}
          level={getTimerLevel(breakTimer.remainingMs)}
        />
        <RestProgress hours={hours} />
      </View>
      <SummaryLink summary={summarizeHours(snapshot)} />
    </Card>
  );
}

function RestProgress({ hours }: Readonly<{ hours: HoursOfService }>): ReactNode {
  const restedMs = hours.latestPeriod?.rest.durationMs ?? RESTART_MS;
  if (!isRestStatus(hours.status) || restedMs >= RESTART_MS) return null;
  const isReset = restedMs >= RESET_MS;
  const targetMs = isReset ? RESTART_MS : RESET_MS;
  return (
    <TimerBar
      label={isReset ? 'Restart in' : 'Reset in'}
      durationMs={roundUpToMinute(targetMs - restedMs)}
      fraction={restedMs / targetMs}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  rings: { flexDirection: 'row', justifyContent: 'space-around', gap: RING_GAP },
  bars: { gap: 6 },
});
