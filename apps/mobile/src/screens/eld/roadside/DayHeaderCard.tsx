import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import type { DayHeader } from '../../../domain/eld/report/dayHeader';
import { MIN_TOUCH_SIZE } from '../../../theme/metrics';

export function DayHeaderCard({ header }: Readonly<{ header: DayHeader }>): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const fields = isExpanded ? { ...header.summary, ...header.details } : header.summary;

  return (
    <Card style={styles.card}>
      <View style={styles.fields}>
        {Object.entries(fields).map(([label, value]) => (
          <View key={label} accessible testID={`header-${label}`} style={styles.field}>
            <AppText variant="secondary" color="textMuted">
              {label}
            </AppText>
            <AppText variant="header">{value}</AppText>
          </View>
        ))}
      </View>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <AppText variant="bodyStrong" color="accent">
          {isExpanded ? 'Fewer details' : 'All log details'}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="accent" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: 2 },
  fields: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 10 },
  // A value wider than half of the card takes a row of its own.
  field: { minWidth: '50%', maxWidth: '100%', paddingRight: 8 },
  toggle: { flexDirection: 'row', alignItems: 'center', gap: 2, minHeight: MIN_TOUCH_SIZE },
});
