import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { ListCard } from './ListCard';

type Props = Readonly<{ valuesByLabel: Record<string, string | undefined> }>;

/** A card with one row for each value that is not empty. */
export function DetailList({ valuesByLabel }: Props): ReactNode {
  const details = Object.entries(valuesByLabel).filter(([, value]) => value);
  return (
    <ListCard>
      {details.map(([label, value]) => (
        <View key={label} accessible style={styles.row}>
          <AppText color="textMuted">{label}</AppText>
          <AppText variant="bodyStrong" style={styles.value}>
            {value}
          </AppText>
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.gap, paddingVertical: 10 },
  value: { flex: 1, textAlign: 'right' },
});
