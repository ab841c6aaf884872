import type { ReactNode } from 'react';

import { ErrorState } from '../../../components/ErrorState';
import { SavedDataBanner } from '../../../components/SavedDataBanner';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SectionHeader } from '../../../components/SectionHeader';
import { Skeleton } from '../../../components/Skeleton';
import { StateView } from '../../../components/StateView';
import { listBehaviourTotals, type BehaviourTotal } from '../../../domain/check-in/behaviourStats';
import { hasScore, TREND_DAY_COUNT, type TrendDay } from '../../../domain/check-in/scoreTrend';
import { useBehaviourStats, useScoreTrend } from '../../../hooks/check-in/usePerformance';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { BehaviourTotals } from './BehaviourTotals';
import { ScoreCard } from './ScoreCard';

export function PerformanceScreen(): ReactNode {
  const { days, query: scoresQuery } = useScoreTrend();
  const statsQuery = useBehaviourStats();
  const refetchData = (): Promise<unknown> =>
    Promise.all([scoresQuery.refetch(), statsQuery.refetch()]);
  const refreshControl = useRefreshControl(refetchData);
  const error = scoresQuery.error ?? statsQuery.error;
  const header = <ScreenHeader title="Performance" />;

  if (!days || !statsQuery.data) {
    return (
      <Screen header={header}>
        {error ? (
          <ErrorState title="Can’t load your trend" error={error} onRetry={refetchData} />
        ) : (
          <Skeleton heights={[334, 280]} />
        )}
      </Screen>
    );
  }
  return (
    <Screen header={header} refreshControl={refreshControl}>
      <SavedDataBanner
        error={error}
        updatedAtMs={Math.min(scoresQuery.dataUpdatedAt, statsQuery.dataUpdatedAt)}
        onRetry={refetchData}
      />
      <PerformanceReport days={days} totals={listBehaviourTotals(statsQuery.data)} />
    </Screen>
  );
}

function PerformanceReport({
  days,
  totals,
}: Readonly<{ days: TrendDay[]; totals: BehaviourTotal[] }>): ReactNode {
  if (!days.some(hasScore) && totals.length === 0) {
    return (
      <StateView
        icon="chart-line"
        title="No scores yet"
        message={`Your ${TREND_DAY_COUNT}-day trend appears here once your fleet scores a day of driving.`}
      />
    );
  }
  return (
    <>
      <ScoreCard days={days} />
      <SectionHeader title="Events by behavior" />
      <BehaviourTotals totals={totals} />
    </>
  );
}
