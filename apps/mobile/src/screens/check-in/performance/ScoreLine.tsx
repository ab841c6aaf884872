import { area } from 'd3-shape';
import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';

import { hasScore, isIsolatedDay, type TrendDay } from '../../../domain/check-in/scoreTrend';
import { useColors } from '../../../theme/ThemeContext';

type Props = Readonly<{
  days: TrendDay[];
  getX: (dayIndex: number) => number;
  getY: (score: number) => number;
  /** Shades the area between the line and this coordinate. */
  baselineY?: number;
}>;

/** SVG content: a line that breaks at each day without a score, and a dot for an isolated day. */
export function ScoreLine({ days, getX, getY, baselineY }: Props): ReactNode {
  const { accent } = useColors();
  // d3 calls `y1` only for days that are `defined`.
  const shape = area<TrendDay>()
    .defined(hasScore)
    .x((_day, index) => getX(index))
    .y1(({ score }) => getY(score ?? NaN));

  return (
    <>
      {baselineY !== undefined && (
        <Path d={shape.y0(baselineY)(days) ?? ''} fill={accent} fillOpacity={0.12} />
      )}
      <Path
        testID="score-line"
        d={shape.lineY1()(days) ?? ''}
        fill="none"
        stroke={accent}
        strokeWidth={2.25}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {days.map(
        (day, index) =>
          hasScore(day) &&
          isIsolatedDay(days, index) && (
            <Circle
              key={day.date}
              testID="score-dot"
              cx={getX(index)}
              cy={getY(day.score)}
              r={3}
              fill={accent}
            />
          ),
      )}
    </>
  );
}
