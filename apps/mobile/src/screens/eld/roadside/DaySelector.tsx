import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { formatIsoDate, type IsoDate } from '../../../domain/timeZone';
import { RADIUS } from '../../../theme/metrics';
import { useColors } from '../../../theme/ThemeContext';

type Props = Readonly<{
  dates: readonly IsoDate[];
  /** The dates that get a dot, because they have records. */
  markedDates: readonly IsoDate[];
  value: IsoDate;
  onChange: (date: IsoDate) => void;
}>;

/** On a narrow phone the days scroll, starting at today. */
export function DaySelector({ dates, markedDates, value, onChange }: Props): ReactNode {
  const colors = useColors();
  const scrollRef = useRef<ScrollView>(null);

  return (
    <View role="radiogroup" aria-label="Log day" style={styles.strip}>
      <ScrollView
        ref={scrollRef}
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
        contentContainerStyle={styles.days}
      >
        {dates.map((date) => {
          const isSelected = date === value;
          const isMarked = markedDates.includes(date);
          const color = isSelected ? 'background' : 'text';
          return (
            <Touchable
              key={date}
              role="radio"
              aria-checked={isSelected}
              aria-label={formatIsoDate(date, 'EEEE, MMMM d') + (isMarked ? ', has records' : '')}
              onPress={() => onChange(date)}
              style={styles.target}
            >
              <View
                style={[styles.day, { backgroundColor: colors[isSelected ? 'text' : 'surface'] }]}
              >
                <AppText variant="caption" color={color} maxFontSizeMultiplier={1.15}>
                  {formatIsoDate(date, 'EEE')}
                </AppText>
                <AppText variant="header" color={color} maxFontSizeMultiplier={1.3}>
                  {formatIsoDate(date, 'd')}
                </AppText>
                {isMarked && <View style={[styles.dot, { backgroundColor: colors[color] }]} />}
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -2 },
  days: { flexGrow: 1 },
  target: { flexGrow: 1, minWidth: 44, paddingHorizontal: 2 },
  day: { alignItems: 'center', paddingVertical: 9, paddingHorizontal: 4, borderRadius: 12 },
  dot: { position: 'absolute', bottom: 4, width: 5, height: 5, borderRadius: RADIUS.full },
});
