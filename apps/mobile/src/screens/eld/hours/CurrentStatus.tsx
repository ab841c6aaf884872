import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { DUTY_STATUS_LABELS, getStatusLabel } from '../../../domain/eld/labels';
import { formatZonedTime } from '../../../domain/hours/text/clockText';
import { useDutyLog } from '../../../hooks/eld/useDutyLog';
import { useDriver } from '../../../hooks/useDriver';
import { useIsMoving } from '../../../hooks/useIsMoving';
import { useLogNowMs } from '../../../hooks/useNowMs';
import { SPACING } from '../../../theme/metrics';
import { StatusSymbol } from '../log/StatusSymbol';

const EMPTY_LOG_STATUS = { code: 'OFF', title: DUTY_STATUS_LABELS.OFF, subtitle: 'No records yet' };
const UNKNOWN_STATUS = { code: '?', title: 'Status unknown', subtitle: 'Log not downloaded' };

function useStatusText(): typeof UNKNOWN_STATUS {
  const { timezone } = useDriver();
  const { log, history } = useDutyLog();
  const nowMs = useLogNowMs(60_000);
  const entry = log.timeline.at(-1);
  if (!entry) return history === 'restored' ? EMPTY_LOG_STATUS : UNKNOWN_STATUS;

  return {
    code: entry.specialCategory ?? entry.status,
    title: getStatusLabel(entry),
    subtitle: `Since ${formatZonedTime(entry.startAt, nowMs, timezone)}`,
  };
}

/** The duty status, with the button that changes it while the vehicle is stationary. */
export function CurrentStatus(): ReactNode {
  const navigation = useNavigation();
  const isMoving = useIsMoving();
  const { code, title, subtitle } = useStatusText();

  return (
    <View style={styles.row}>
      <StatusSymbol aria-hidden code={code} isCurrent={code !== UNKNOWN_STATUS.code} />
      <View style={styles.text}>
        <AppText role="heading" variant="header">
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {subtitle}
        </AppText>
      </View>
      {!isMoving && (
        <Button
          label="Change"
          accessibilityLabel="Change status"
          size="compact"
          onPress={() => navigation.navigate('StatusChange')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  text: { flex: 1 },
});
