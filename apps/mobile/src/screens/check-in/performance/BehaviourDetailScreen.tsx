import type { StaticScreenProps } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ErrorState } from '../../../components/ErrorState';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SectionHeader } from '../../../components/SectionHeader';
import { Skeleton } from '../../../components/Skeleton';
import { StatRow } from '../../../components/StatRow';
import {
  getBehaviourTotal,
  listWeeklyCounts,
  type BehaviourStats,
} from '../../../domain/check-in/behaviourStats';
import { formatBehaviour, formatEventDuration } from '../../../domain/check-in/eventText';
import { TREND_DAY_COUNT } from '../../../domain/check-in/scoreTrend';
import { useEventList } from '../../../hooks/check-in/useEvents';
import { useBehaviourStats } from '../../../hooks/check-in/usePerformance';
import { EventList } from '../EventList';
import { NoEventsSection } from './EmptySection';
import { WeeklyChart } from './WeeklyChart';

type Props = Readonly<{ behaviour: string; stats: BehaviourStats }>;

export function BehaviourDetailScreen({
  route,
}: StaticScreenProps<{ behaviour: string }>): ReactNode {
  const { behaviour } = route.params;
  const { data: stats, error, refetch } = useBehaviourStats();

  return (
    <Screen header={<ScreenHeader title={formatBehaviour(behaviour)} />} isScrollable={!stats}>
      {stats && <BehaviourDetail behaviour={behaviour} stats={stats} />}
      {!stats && error && (
        <ErrorState title="Can’t load these events" error={error} onRetry={refetch} />
      )}
      {!stats && !error && <Skeleton heights={[82, 210, 104, 104]} />}
    </Screen>
  );
}

function BehaviourDetail({ behaviour, stats }: Props): ReactNode {
  // The list takes its range from `stats`, so that both cover the same days across midnight.
  const range = useMemo(() => ({ from: stats.from, to: stats.to }), [stats]);
  const list = useEventList({ behaviour, range });

  return (
    <EventList
      list={list}
      header={<BehaviourSummary behaviour={behaviour} stats={stats} />}
      emptyState={<NoEventsSection />}
    />
  );
}

function BehaviourSummary({ behaviour, stats }: Props): ReactNode {
  const { count, totalDurationSec } = getBehaviourTotal(stats, behaviour);
  const averageDurationSec = count > 0 ? totalDurationSec / count : 0;
  return (
    <>
      <Card testID="behaviour-totals">
        <StatRow
          stats={[
            { label: count === 1 ? 'Event' : 'Events', value: String(count) },
            { label: 'Average', ...formatEventDuration(averageDurationSec) },
            { label: 'Total time', ...formatEventDuration(totalDurationSec) },
          ]}
        />
      </Card>
      <Card>
        <AppText variant="label" color="textMuted">
          Events per week
        </AppText>
        <WeeklyChart weeks={listWeeklyCounts(stats, behaviour)} firstDate={stats.from} />
      </Card>
      <SectionHeader title={`Events · last ${TREND_DAY_COUNT} days`} />
    </>
  );
}
