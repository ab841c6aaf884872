import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Transfer } from '../../../../application/roadside/transferSender';
import { Banner } from '../../../../components/Banner';
import { Button } from '../../../../components/Button';
import { isTransferExpired } from '../../../../domain/eld/transferExpiry';
import { formatInstant } from '../../../../domain/timeZone';
import { useDriver } from '../../../../hooks/useDriver';
import { useIsMoving } from '../../../../hooks/useIsMoving';
import { useLogNowMs } from '../../../../hooks/useNowMs';
import { useRuntime } from '../../../../hooks/useRuntime';
import type { TransferStep } from './TransferSheet';
import { describeTransfer } from './transferText';

type Props = Readonly<{ leading: ReactNode; onOpen: (step: TransferStep) => void }>;

/** The Send button beside `leading`, and the state of the latest transfer. */
export function TransferControls({ leading, onOpen }: Props): ReactNode {
  const transfer = useStore(useRuntime().roadside.transfers.store, (state) => state.transfer);
  const isMoving = useIsMoving();
  const nowMs = useLogNowMs(60_000);

  return (
    <>
      {transfer && !isTransferExpired(transfer, nowMs) && (
        <TransferBanner transfer={transfer} onOpen={() => onOpen('status')} />
      )}
      <View style={styles.row}>
        {leading}
        <Button
          label={isMoving ? 'Stop to send' : 'Send to officer'}
          icon="send-outline"
          isDisabled={isMoving}
          onPress={() => onOpen(transfer?.status === 'sending' ? 'status' : 'form')}
          style={styles.sendButton}
        />
      </View>
    </>
  );
}

type BannerProps = Readonly<{ transfer: Transfer; onOpen: () => void }>;

function TransferBanner({ transfer, onOpen }: BannerProps): ReactNode {
  const { title, icon, tone } = describeTransfer(transfer);
  const time = formatInstant(transfer.startedAtMs, useDriver().timezone, 'h:mm a');
  return (
    <Banner
      title={`${title} · ${time}`}
      icon={icon}
      tone={tone}
      action={{ label: 'Details', onPress: onOpen }}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  sendButton: { flex: 1, paddingHorizontal: 8 },
});
