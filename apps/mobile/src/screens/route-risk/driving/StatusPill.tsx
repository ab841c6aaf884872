import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import type { AlertStatus } from '../../../domain/hazards/alertStatus';
import { TONES } from '../../../theme/colors';
import { RADIUS } from '../../../theme/metrics';
import { useColors } from '../../../theme/ThemeContext';
import { STATUS_DISPLAY } from './statusDisplay';

export function StatusPill({ status }: Readonly<{ status: AlertStatus }>): ReactNode {
  const colors = useColors();
  const { label, icon, tone } = STATUS_DISPLAY[status];
  const { foreground, background } = TONES[tone];
  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.pill, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={16} color={foreground} />
      <AppText variant="bodyStrong" color={foreground} maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 38,
    paddingHorizontal: 12,
    borderRadius: RADIUS.full,
  },
});
