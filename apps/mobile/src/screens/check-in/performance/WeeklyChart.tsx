import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import type { WeeklyCount } from '../../../domain/check-in/behaviourStats';
import { addDaysToIsoDate, formatIsoDate, type IsoDate } from '../../../domain/timeZone';
import { useToday } from '../../../hooks/check-in/useToday';
import { useColors } from '../../../theme/ThemeContext';

const MAX_BAR_HEIGHT = 100;
const MIN_BAR_HEIGHT = 3;

type Props = Readonly<{
  weeks: WeeklyCount[];
  /** Labels the first week, which can be partial. */
  firstDate: IsoDate;
}>;

export function WeeklyChart({ weeks, firstDate }: Props): ReactNode {
  const colors = useColors();
  const today = useToday();
  const maxCount = Math.max(1, ...weeks.map(({ count }) => count));

  function isCurrentWeek({ windowStart }: WeeklyCount): boolean {
    return today < addDaysToIsoDate(windowStart, 7);
  }

  function formatWeek(week: WeeklyCount): string {
    if (isCurrentWeek(week)) return 'This week';
    return formatIsoDate(week === weeks[0] ? firstDate : week.windowStart, 'MMM d');
  }

  const summary = weeks.map((week) => `${formatWeek(week)}: ${week.count}`).join(', ');
  return (
    <View accessible role="img" aria-label={`Events per week. ${summary}`} style={styles.chart}>
      <View style={styles.columns}>
        {weeks.map((week) => (
          <View key={week.windowStart} style={styles.column}>
            <AppText
              variant="badge"
              color={week.count > 0 ? 'text' : 'textMuted'}
              isCentered
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {week.count}
            </AppText>
            <View
              style={[
                styles.bar,
                !isCurrentWeek(week) && styles.pastBar,
                {
                  height: Math.max((week.count / maxCount) * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT),
                  backgroundColor: colors.accent,
                },
              ]}
            />
          </View>
        ))}
      </View>
      <WeekAxis labels={weeks.map(formatWeek)} />
    </View>
  );
}

/** Shows the first, middle and last of `labels`, each under its own column. */
function WeekAxis({ labels }: Readonly<{ labels: string[] }>): ReactNode {
  const middleIndex = Math.floor((labels.length - 1) / 2);
  // The middle label is centered on its column and the two adjacent ones.
  const cells = [
    { label: labels[0], flex: middleIndex - 1, textAlign: 'left' },
    { label: labels[middleIndex], flex: 3, textAlign: 'center' },
    { label: labels.at(-1), flex: labels.length - middleIndex - 2, textAlign: 'right' },
  ] as const;
  return (
    <View style={styles.axis}>
      {cells.map(({ label, ...style }) => (
        <AppText
          key={label}
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={1.5}
          style={style}
        >
          {label}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 8 },
  columns: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, gap: 4 },
  bar: { marginHorizontal: '13%', borderRadius: 6 },
  pastBar: { opacity: 0.45 },
  axis: { flexDirection: 'row' },
});
