import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Transfer } from '../../../../application/roadside/transferSender';
import { AppText } from '../../../../components/AppText';
import { Card } from '../../../../components/Card';
import { Icon } from '../../../../components/Icon';
import { useAnnouncement } from '../../../../hooks/useAnnouncement';
import { TONES } from '../../../../theme/colors';
import { useColors } from '../../../../theme/ThemeContext';
import { TransferSummary } from './TransferSummary';
import { describeTransfer } from './transferText';

export function TransferResult({ transfer }: Readonly<{ transfer: Transfer }>): ReactNode {
  const colors = useColors();
  const { title, message, icon, tone } = describeTransfer(transfer);
  const { foreground, background } = TONES[tone];
  const isSending = transfer.status === 'sending';
  useAnnouncement(title);

  return (
    <>
      <Card aria-live="polite" fill={isSending ? 'surface' : background} style={styles.card}>
        {isSending ? (
          <View style={styles.spinner}>
            <ActivityIndicator aria-hidden size="large" color={colors.accent} />
          </View>
        ) : (
          <Icon name={icon} size={48} color={foreground} />
        )}
        <AppText role="heading" variant="headline" color={foreground} isCentered>
          {title}
        </AppText>
        {transfer.rejectionReason ? (
          <AppText variant="bodyStrong" isCentered>
            {transfer.rejectionReason}
          </AppText>
        ) : null}
        <AppText isCentered>{message}</AppText>
      </Card>
      <TransferSummary method={transfer.method} routingCode={transfer.routingCode} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 6, paddingVertical: 22 },
  spinner: { height: 48, justifyContent: 'center' },
});
