import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { ListCard } from '../../../components/ListCard';
import { Numeral } from '../../../components/Numeral';
import { ProgressBar } from '../../../components/ProgressBar';
import { SectionHeader } from '../../../components/SectionHeader';
import { findFirstLimit } from '../../../domain/hours/firstLimit';
import { formatTimer } from '../../../domain/hours/text/durationText';
import type { HoursSnapshot } from '../../../domain/hours/text/hoursSummary';
import { getLimitName } from '../../../domain/hours/text/ruleText';
import { explainTimers } from '../../../domain/hours/text/timerExplanations';
import { ALL_RULES, getTimerStyle } from './timerStyle';

type Props = Readonly<{ snapshot: HoursSnapshot }>;

export function TimerExplanationSection({ snapshot: { hours, timezone } }: Props): ReactNode {
  const firstRule = findFirstLimit(hours).rule;
  const explanations = explainTimers(hours, timezone);
  return (
    <>
      <SectionHeader title="Time left" />
      <ListCard>
        {ALL_RULES.map((rule) => {
          const { limitMs, remainingMs } = hours.timers[rule];
          const { tone, textColor } = getTimerStyle(remainingMs);
          return (
            <View key={rule} accessible style={styles.timer}>
              <View style={styles.heading}>
                <View style={styles.name}>
                  <AppText variant="bodyStrong">{getLimitName({ rule, limitMs })}</AppText>
                  {rule === firstRule && <Badge label="Comes first" tone={tone} />}
                </View>
                <Numeral value={formatTimer(remainingMs)} size={24} color={textColor} />
              </View>
              <ProgressBar fraction={remainingMs / limitMs} color={tone} />
              <AppText variant="secondary" color="textMuted">
                {explanations[rule]}
              </AppText>
            </View>
          );
        })}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  timer: { gap: 8, paddingVertical: 12 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
});
