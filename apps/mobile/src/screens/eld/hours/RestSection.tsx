import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { isRestStatus } from '../../../domain/hours/dutyHistory';
import { listRestMilestones, REST_MILESTONE_NAMES } from '../../../domain/hours/restMilestones';
import { formatCompletionTime } from '../../../domain/hours/text/clockText';
import { formatDuration, roundUpToMinute } from '../../../domain/hours/text/durationText';
import type { HoursSnapshot } from '../../../domain/hours/text/hoursSummary';
import { explainMilestone } from '../../../domain/hours/text/timerExplanations';

/** When each rest in progress completes, and the hours that the driver has then. */
export function RestSection({ snapshot }: Readonly<{ snapshot: HoursSnapshot }>): ReactNode {
  const { hours, calculateHours, timezone } = snapshot;
  const { latestPeriod, nowMs, status } = hours;
  const milestones = listRestMilestones(hours);
  if (!latestPeriod || milestones.length === 0) return null;

  const restedText = formatDuration(latestPeriod.rest.durationMs);
  return (
    <>
      <SectionHeader
        title={isRestStatus(status) ? `Resting for ${restedText}` : 'If you stay stopped'}
      />
      <ListCard>
        {milestones.map(({ kind, completesAtMs }) => (
          <ListRow
            key={completesAtMs}
            title={REST_MILESTONE_NAMES[kind]}
            subtitle={explainMilestone({ kind, completesAtMs }, calculateHours)}
            trailing={
              <View style={styles.completion}>
                <AppText variant="bodyStrong" color="accent">
                  {formatCompletionTime(completesAtMs, nowMs, timezone)}
                </AppText>
                <AppText variant="secondary" color="textMuted">
                  {`in ${formatDuration(roundUpToMinute(completesAtMs - nowMs))}`}
                </AppText>
              </View>
            }
          />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  completion: { alignItems: 'flex-end', alignSelf: 'flex-start', maxWidth: '45%' },
});
