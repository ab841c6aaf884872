import type { ReactNode } from 'react';
import { Circle, G, Line, Path, Rect, Text } from 'react-native-svg';

import type { DayLog, DaySegment } from '../../domain/hours/dayLog';
import type { Violation } from '../../domain/hours/violation';
import { useColors } from '../../theme/ThemeContext';
import { FONTS } from '../../theme/typography';
import type { GridLayout } from './gridLayout';

type Props = Readonly<{ day: DayLog; violations: Violation[]; layout: GridLayout }>;

const LINE_WIDTH = 2.5;
const DASH_PATTERNS = { PC: '5 2.5', YM: '2 2' };

export function StatusLine({ day, violations, layout }: Props): ReactNode {
  const colors = useColors();
  const { getX, getY, rowHeight, fontSize } = layout;
  const currentSegment = day.isInProgress ? day.segments.at(-1) : undefined;
  const isViolatingNow = violations.some(({ endAt }) => endAt === currentSegment?.endMs);
  // Definite violations are drawn last, so that they cover provisional ones.
  const layeredViolations = [...violations].sort(
    (first, second) => Number(second.isProvisional) - Number(first.isProvisional),
  );

  return (
    <G>
      <Path
        d={buildSolidPath(day.segments, layout)}
        fill="none"
        stroke={colors.accent}
        strokeWidth={LINE_WIDTH}
        strokeLinejoin="round"
      />
      {day.segments.map(
        ({ specialCategory, status, startMs, endMs }) =>
          specialCategory && (
            <G key={startMs}>
              <Path
                d={`M${getX(startMs)} ${getY(status)}H${getX(endMs)}`}
                stroke={colors.accent}
                strokeWidth={LINE_WIDTH}
                strokeDasharray={DASH_PATTERNS[specialCategory]}
              />
              {/* PC is in the top row and YM in the bottom one: the outer side is free of lines. */}
              <Text
                x={getX((startMs + endMs) / 2)}
                y={getY(status) + (specialCategory === 'PC' ? -4 : fontSize)}
                textAnchor="middle"
                fontFamily={FONTS.bold}
                fontSize={fontSize - 2}
                fill={colors.text}
              >
                {specialCategory}
              </Text>
            </G>
          ),
      )}
      {layeredViolations.map(({ rule, startAt, endAt, isProvisional }) => {
        const color = isProvisional ? colors.warning : colors.danger;
        return (
          <G key={`${rule} ${startAt}`}>
            <Rect
              x={getX(startAt)}
              y={getY('D') - rowHeight / 2}
              width={Math.max(getX(endAt) - getX(startAt), 2)}
              height={rowHeight}
              fill={color}
              opacity={0.25}
            />
            <Line
              x1={getX(startAt)}
              x2={getX(endAt)}
              y1={getY('D')}
              y2={getY('D')}
              stroke={color}
              strokeWidth={LINE_WIDTH * 2}
            />
          </G>
        );
      })}
      {currentSegment && (
        <Circle
          cx={getX(currentSegment.endMs)}
          cy={getY(currentSegment.status)}
          r={4}
          fill={isViolatingNow ? colors.danger : colors.accent}
        />
      )}
    </G>
  );
}

/** Leaves a gap for each PC or YM segment, which is drawn dashed. */
function buildSolidPath(segments: DaySegment[], { getX, getY }: GridLayout): string {
  return segments
    .map(({ status, specialCategory, startMs, endMs }, index) => {
      const entry = index === 0 ? `M${getX(startMs)} ${getY(status)}` : `V${getY(status)}`;
      return entry + (specialCategory ? `M${getX(endMs)} ${getY(status)}` : `H${getX(endMs)}`);
    })
    .join('');
}
