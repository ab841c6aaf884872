import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { VIOLATION_TITLES } from '../../../domain/hours/text/ruleText';
import type { Violation } from '../../../domain/hours/violation';
import { formatInstant } from '../../../domain/timeZone';
import { SPACING } from '../../../theme/metrics';
import { TIMER_STYLES } from './timerStyle';

type Props = Readonly<{ violations: Violation[]; timezone: string }>;

export function ViolationList({ violations, timezone }: Props): ReactNode {
  const formatTime = (instantMs: number): string => formatInstant(instantMs, timezone, 'h:mm a');
  return violations.map(({ rule, startAt, endAt, isProvisional }) => {
    const { icon, tone } = TIMER_STYLES[isProvisional ? 'warning' : 'expired'];
    return (
      <View key={`${rule} ${startAt}`} accessible style={styles.row}>
        <Icon name={icon} size={20} color={tone} />
        <View style={styles.text}>
          <AppText variant="label" color={tone}>
            {VIOLATION_TITLES[rule]}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {`${formatTime(startAt)} to ${formatTime(endAt)}`}
            {isProvisional && '\nClears if you finish a split'}
          </AppText>
        </View>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, marginTop: SPACING.gap },
  text: { flex: 1 },
});
