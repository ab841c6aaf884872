import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Text } from 'react-native-svg';

import { clipViolationsToDay, roundDayTotals, type DayLog } from '../domain/hours/dayLog';
import { formatTimer } from '../domain/hours/text/durationText';
import type { Violation } from '../domain/hours/violation';
import { useColors } from '../theme/ThemeContext';
import { FONTS } from '../theme/typography';
import { AppText } from './AppText';
import { GridAxes } from './duty-grid/GridAxes';
import { createGridLayout, GRID_ROWS, listHourMarks, type GridSize } from './duty-grid/gridLayout';
import { describeDayLength, summarizeGrid } from './duty-grid/gridSummary';
import { StatusLine } from './duty-grid/StatusLine';

type Props = Readonly<{
  day: DayLog;
  /** Violations of any day; those that overlap `day` are drawn. */
  violations?: readonly Violation[];
  size?: GridSize;
}>;

/** The graph grid of one log day, with the total of each status. Place it on a Card. */
export function DutyGrid({ day, violations = [], size = 'regular' }: Props): ReactNode {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const { startMs, endMs, timezone } = day;
  const hourMarks = useMemo(
    () => listHourMarks(startMs, endMs, timezone),
    [startMs, endMs, timezone],
  );
  const layout = createGridLayout(day, width, size);
  const height = layout.bottom + 2;
  const dayViolations = clipViolationsToDay(violations, day);
  const totalsMs = roundDayTotals(day.totalsMs);
  const dayLengthNote = describeDayLength(day);

  return (
    <View>
      <View
        accessible
        role="img"
        aria-label={summarizeGrid(day, dayViolations)}
        style={{ height }}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {layout.right > layout.left && (
          <Svg width="100%" height={height}>
            <GridAxes layout={layout} hourMarks={hourMarks} size={size} />
            <StatusLine day={day} violations={dayViolations} layout={layout} />
            {GRID_ROWS.map((status) => (
              <Text
                key={status}
                x={width}
                y={layout.getY(status) + layout.fontSize * 0.35}
                textAnchor="end"
                fontFamily={FONTS.semiBold}
                fontSize={layout.fontSize + 0.5}
                fill={colors.text}
              >
                {formatTimer(totalsMs[status])}
              </Text>
            ))}
          </Svg>
        )}
      </View>
      {dayLengthNote && (
        <AppText variant="caption" color="textMuted" isCentered>
          {dayLengthNote}
        </AppText>
      )}
    </View>
  );
}
