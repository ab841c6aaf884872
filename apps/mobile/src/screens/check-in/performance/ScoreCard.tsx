import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Numeral } from '../../../components/Numeral';
import { formatRelativeDay } from '../../../domain/check-in/eventText';
import {
  COMPARISON_DAY_COUNT,
  formatScore,
  getScoreChange,
  hasScore,
  TREND_DAY_COUNT,
  type TrendDay,
} from '../../../domain/check-in/scoreTrend';
import { formatCount } from '../../../domain/text';
import { useToday } from '../../../hooks/check-in/useToday';
import { EmptySection } from './EmptySection';
import { ScoreChart } from './ScoreChart';

export function ScoreCard({ days }: Readonly<{ days: TrendDay[] }>): ReactNode {
  const today = useToday();
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  const selectedIndex = touchedIndex ?? days.map(hasScore).lastIndexOf(true);
  const day = days[selectedIndex];
  if (!day) {
    return (
      <EmptySection
        icon="chart-line"
        title="No scores yet"
        message="Your trend appears once your fleet scores a day."
      />
    );
  }

  const dateText = formatRelativeDay(day.date, today, 'EEE, MMM d');
  const scoreText = hasScore(day) ? formatScore(day.score) : null;
  const detailText = hasScore(day) ? formatCount(day.eventCount, 'event') : 'No score this day';

  return (
    <Card style={styles.card}>
      <AppText variant="label" color="textMuted">
        Daily score · last {TREND_DAY_COUNT} days
      </AppText>
      <View style={styles.readout}>
        <Numeral
          testID="selected-score"
          value={scoreText ?? '–'}
          size={60}
          color={scoreText ? 'text' : 'textMuted'}
        />
        <View style={styles.day}>
          <AppText variant="bodyStrong">{dateText}</AppText>
          <AppText variant="secondary" color="textMuted">
            {detailText}
          </AppText>
        </View>
      </View>
      <ScoreChart
        days={days}
        selectedIndex={selectedIndex}
        selectionText={[dateText, scoreText, detailText].filter(Boolean).join(', ')}
        onSelect={setTouchedIndex}
      />
      <ScoreChange change={getScoreChange(days)} />
    </Card>
  );
}

function ScoreChange({ change }: Readonly<{ change: number | null }>): ReactNode {
  if (change === null) return null;
  return (
    <View accessible style={styles.change}>
      {change > 0 && <Badge label={`Up ${change}`} tone="accent" icon="trending-up" />}
      {change < 0 && <Badge label={`Down ${-change}`} tone="warning" icon="trending-down" />}
      {change === 0 && <Badge label="No change" icon="trending-neutral" />}
      <AppText variant="caption" color="textMuted">
        from the previous {COMPARISON_DAY_COUNT} days
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  readout: { flexDirection: 'row', alignItems: 'center', gap: 12, marginBottom: 4 },
  day: { flex: 1, alignItems: 'flex-end' },
  change: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8, marginTop: 12 },
});
