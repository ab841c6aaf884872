import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { ListCard } from '../../../../components/ListCard';
import { SPACING } from '../../../../theme/metrics';
import type { TransferRequest } from '../../../../validation/transfer';
import { METHOD_LABELS } from './transferText';

export function TransferSummary({ method, routingCode }: Readonly<TransferRequest>): ReactNode {
  const fields = {
    Logs: 'Today and the previous 7 days',
    Method: METHOD_LABELS[method],
    'Routing code': routingCode || 'None',
  };
  return (
    <ListCard>
      {Object.entries(fields).map(([label, value]) => (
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
  row: { flexDirection: 'row', gap: SPACING.gap, paddingVertical: SPACING.gap },
  value: { flex: 1, textAlign: 'right' },
});
