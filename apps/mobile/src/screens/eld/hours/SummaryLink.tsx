import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import type { HoursSummary } from '../../../domain/hours/text/hoursSummary';
import { TONES } from '../../../theme/colors';
import { RADIUS } from '../../../theme/metrics';
import { TIMER_STYLES } from './timerStyle';

/** Names the limit that comes first, and opens the explanation of the timers. */
export function SummaryLink({ summary }: Readonly<{ summary: HoursSummary }>): ReactNode {
  const navigation = useNavigation();
  const { tone, textColor, icon } = TIMER_STYLES[summary.level];
  return (
    <Card
      fill={summary.level === 'normal' ? 'background' : TONES[tone].background}
      accessibilityHint="Explains your hours"
      onPress={() => navigation.navigate('HoursExplanation')}
      style={styles.card}
    >
      <Icon name={icon} size={22} color={tone} />
      <View style={styles.text}>
        <AppText variant="label" color={textColor}>
          {summary.title}
        </AppText>
        <AppText variant="secondary" color={textColor}>
          {summary.message}
        </AppText>
      </View>
      <Icon name="chevron-right" color={summary.level === 'normal' ? 'textMuted' : tone} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 12,
    paddingRight: 6,
    borderRadius: RADIUS.field,
  },
  text: { flex: 1 },
});
