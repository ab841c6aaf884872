import type { ReactNode } from 'react';
import { G, Line, Rect, Text } from 'react-native-svg';

import { useColors } from '../../theme/ThemeContext';
import { FONTS } from '../../theme/typography';
import { GRID_ROWS, type GridLayout, type GridSize, type HourMark } from './gridLayout';

type Props = Readonly<{ layout: GridLayout; hourMarks: HourMark[]; size: GridSize }>;

// The grid that an officer reads spells out "Midnight" and "Noon", as in 49 CFR 395.8(g).
const HOUR_LABELS: Record<GridSize, Record<number, string>> = {
  regular: { 0: 'M', 3: '3', 6: '6', 9: '9', 12: 'N', 15: '3', 18: '6', 21: '9' },
  large: { 0: 'Midnight', 6: '6', 12: 'Noon', 18: '6' },
};

export function GridAxes({ layout, hourMarks, size }: Props): ReactNode {
  const colors = useColors();
  const { left, right, top, bottom, rowHeight, fontSize, getX, getY } = layout;
  return (
    <G>
      {GRID_ROWS.map((status, index) => (
        <G key={status}>
          <Rect
            x={left}
            y={top + index * rowHeight}
            width={right - left}
            height={rowHeight}
            fill={colors.background}
            opacity={index % 2 === 0 ? 1 : 0.5}
          />
          <Text
            y={getY(status) + fontSize * 0.35}
            fontFamily={FONTS.semiBold}
            fontSize={fontSize}
            fill={colors.textMuted}
          >
            {status}
          </Text>
        </G>
      ))}
      {hourMarks.map(({ instantMs, hour }) => (
        <G key={instantMs}>
          <Line
            x1={getX(instantMs)}
            x2={getX(instantMs)}
            y1={top}
            y2={bottom}
            stroke={hour % 6 === 0 ? colors.border : colors.divider}
            strokeWidth={0.75}
          />
          {hour in HOUR_LABELS[size] && (
            <Text
              x={getX(instantMs)}
              y={top - 7}
              textAnchor="middle"
              fontFamily={FONTS.regular}
              fontSize={fontSize - 0.5}
              fill={colors.textMuted}
            >
              {HOUR_LABELS[size][hour]}
            </Text>
          )}
        </G>
      ))}
    </G>
  );
}
