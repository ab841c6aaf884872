import { Fragment, useState, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type AccessibilityActionEvent,
  type GestureResponderEvent,
} from 'react-native';
import { interpolate } from 'react-native-reanimated';
import Svg, { Circle, Line } from 'react-native-svg';

import {
  getAxisMinimum,
  hasScore,
  TREND_DAY_COUNT,
  type TrendDay,
} from '../../../domain/check-in/scoreTrend';
import { formatIsoDate } from '../../../domain/timeZone';
import { useColors } from '../../../theme/ThemeContext';
import { AxisLabel } from './AxisLabel';
import { ScoreLine } from './ScoreLine';

const CHART_HEIGHT = 176;
const PLOT = { top: 8, bottom: 152, left: 30, rightMargin: 6 };
const MAX_SCORE = 100;
const LAST_INDEX = TREND_DAY_COUNT - 1;
const DATE_LABEL_INTERVAL_DAYS = 30;

type Props = Readonly<{
  days: TrendDay[];
  selectedIndex: number;
  /** Read by screen readers, which step through the days. */
  selectionText: string;
  onSelect: (dayIndex: number) => void;
}>;

export function ScoreChart({ days, selectedIndex, selectionText, onSelect }: Props): ReactNode {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const minScore = getAxisMinimum(days);
  const xRange = [PLOT.left, width - PLOT.rightMargin];
  const getX = (dayIndex: number): number => interpolate(dayIndex, [0, LAST_INDEX], xRange);
  const getY = (score: number): number =>
    interpolate(score, [minScore, MAX_SCORE], [PLOT.bottom, PLOT.top]);
  const selectedDay = days[selectedIndex];
  const selectedX = getX(selectedIndex);

  function selectDay(dayIndex: number): void {
    onSelect(Math.min(Math.max(dayIndex, 0), LAST_INDEX));
  }

  function selectTouchedDay({ nativeEvent }: GestureResponderEvent): void {
    selectDay(Math.round(interpolate(nativeEvent.locationX, xRange, [0, LAST_INDEX])));
  }

  function selectAdjacentDay({ nativeEvent }: AccessibilityActionEvent): void {
    selectDay(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1));
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      aria-label={`Daily score chart, with scores on ${days.filter(hasScore).length} of ${days.length} days`}
      aria-valuemin={1}
      aria-valuemax={days.length}
      aria-valuenow={selectedIndex + 1}
      aria-valuetext={selectionText}
      onAccessibilityAction={selectAdjacentDay}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectTouchedDay}
      onResponderMove={selectTouchedDay}
      style={styles.chart}
    >
      <Svg width={width} height={CHART_HEIGHT}>
        {[minScore, (minScore + MAX_SCORE) / 2, MAX_SCORE].map((score) => (
          <Fragment key={score}>
            <Line
              x1={PLOT.left}
              x2={width}
              y1={getY(score)}
              y2={getY(score)}
              stroke={colors.divider}
            />
            <AxisLabel x={PLOT.left - 8} y={getY(score) + 4} textAnchor="end">
              {String(score)}
            </AxisLabel>
          </Fragment>
        ))}
        <DateAxis days={days} getX={getX} />
        <Line
          x1={selectedX}
          x2={selectedX}
          y1={PLOT.top}
          y2={PLOT.bottom}
          stroke={colors.border}
          strokeDasharray="2 4"
        />
        <ScoreLine days={days} getX={getX} getY={getY} baselineY={PLOT.bottom} />
        {selectedDay && hasScore(selectedDay) && (
          <Circle
            cx={selectedX}
            cy={getY(selectedDay.score)}
            r={5.5}
            fill={colors.accent}
            stroke={colors.surface}
            strokeWidth={2}
          />
        )}
      </Svg>
    </View>
  );
}

function DateAxis({
  days,
  getX,
}: Readonly<{ days: TrendDay[]; getX: (dayIndex: number) => number }>): ReactNode {
  const y = CHART_HEIGHT - 4;
  return (
    <>
      {days.map(
        ({ date }, index) =>
          index % DATE_LABEL_INTERVAL_DAYS === 0 && (
            <AxisLabel
              key={date}
              x={getX(index)}
              y={y}
              textAnchor={index === 0 ? 'start' : 'middle'}
            >
              {formatIsoDate(date, 'MMM d')}
            </AxisLabel>
          ),
      )}
      <AxisLabel x={getX(LAST_INDEX) + PLOT.rightMargin} y={y} textAnchor="end">
        Today
      </AxisLabel>
    </>
  );
}

const styles = StyleSheet.create({
  // With `box-only` this view is the touch target, so `locationX` is relative to the chart.
  chart: { height: CHART_HEIGHT, pointerEvents: 'box-only' },
});
