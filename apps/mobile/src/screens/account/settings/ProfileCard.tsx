import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { WrappingRow } from '../../../components/WrappingRow';
import { useDriver } from '../../../hooks/useDriver';
import { useUnsentRecords } from '../../../hooks/useUnsentRecords';

export function ProfileCard(): ReactNode {
  const driver = useDriver();
  return (
    <Card style={styles.card}>
      <IconTile icon="account-outline" />
      <WrappingRow style={styles.details}>
        <View style={styles.identity}>
          <AppText variant="bodyStrong">{driver.name}</AppText>
          <AppText variant="secondary" color="textMuted">
            {driver.email}
          </AppText>
        </View>
        <SyncSummaryBadge />
      </WrappingRow>
    </Card>
  );
}

function SyncSummaryBadge(): ReactNode {
  const { data: unsent } = useUnsentRecords();
  if (!unsent) return null;
  if (unsent.recordCount === 0) {
    return <Badge label="All synced" tone="accent" icon="cloud-check-outline" />;
  }
  return (
    <Badge
      label={`${unsent.recordCount.toLocaleString('en-US')} not sent`}
      tone={unsent.hasRejections ? 'danger' : 'warning'}
      icon="cloud-upload-outline"
    />
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  details: { flex: 1 },
  identity: { maxWidth: '100%' },
});
