import type { ReactNode } from 'react';
import { interpolate } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { Badge } from '../../components/Badge';
import { StatRow } from '../../components/StatRow';
import { WrappingRow } from '../../components/WrappingRow';
import { formatScore, hasScore, type TrendDay } from '../../domain/check-in/scoreTrend';
import { useNewEvents } from '../../hooks/check-in/useEvents';
import { useBehaviourStats, useScoreTrend } from '../../hooks/check-in/usePerformance';
import { ScoreLine } from '../check-in/performance/ScoreLine';
import { ToolTile } from './ToolTile';

const SPARKLINE = { width: 160, height: 44, margin: 4, dayCount: 14, scorePadding: 2 };

export function CheckInTile({ onPress }: Readonly<{ onPress: () => void }>): ReactNode {
  const newCount = useNewEvents().count;
  const { days = [] } = useScoreTrend();
  const scoredDays = days.filter(hasScore);
  const latestDay = scoredDays.at(-1);
  // Prefetches the statistics, so that Performance opens without signal on its first use too.
  useBehaviourStats();

  return (
    <ToolTile
      tool="checkin"
      subtitle="Your events and trends"
      badge={newCount > 0 && <Badge label={`${newCount} new`} tone="solid" />}
      onPress={onPress}
    >
      {latestDay && (
        <WrappingRow>
          <StatRow stats={[{ label: 'Latest score', value: formatScore(latestDay.score) }]} />
          <Sparkline days={scoredDays.slice(-SPARKLINE.dayCount)} />
        </WrappingRow>
      )}
    </ToolTile>
  );
}

function Sparkline({ days }: Readonly<{ days: TrendDay[] }>): ReactNode {
  const { width, height, margin, scorePadding } = SPARKLINE;
  const scores = days.filter(hasScore).map(({ score }) => score);
  const scoreDomain = [Math.min(...scores) - scorePadding, Math.max(...scores) + scorePadding];
  return (
    <Svg aria-hidden width={width} height={height}>
      <ScoreLine
        days={days}
        getX={(dayIndex) => interpolate(dayIndex, [0, days.length - 1], [margin, width - margin])}
        getY={(score) => interpolate(score, scoreDomain, [height - margin, margin])}
      />
    </Svg>
  );
}
