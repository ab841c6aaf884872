import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import type { DutyStatus } from '../../../domain/eld/events';
import { DUTY_STATUS_LABELS } from '../../../domain/eld/labels';
import { RADIUS } from '../../../theme/metrics';
import { useColors } from '../../../theme/ThemeContext';

const TILE_CONTENT: Record<DutyStatus, { icon: IconName; description: string }> = {
  OFF: { icon: 'power', description: 'Not working' },
  SB: { icon: 'bed-outline', description: 'In the berth' },
  ON: { icon: 'clipboard-text-outline', description: 'Not driving' },
  D: { icon: 'steering', description: 'Starts on its own' },
};

type Props = Readonly<{
  status: DutyStatus;
  isCurrent: boolean;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}>;

export function StatusTile({
  status,
  isCurrent,
  isSelected,
  isDisabled,
  onPress,
}: Props): ReactNode {
  const colors = useColors();
  const { icon, description } = TILE_CONTENT[status];
  const subtitle = isCurrent ? 'Current status' : description;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={DUTY_STATUS_LABELS[status]}
      accessibilityHint={subtitle}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.tile,
        isSelected
          ? { backgroundColor: colors.accentSoft, borderColor: colors.accent }
          : { backgroundColor: colors.surface, borderColor: colors.surface },
        isDisabled && styles.disabled,
      ]}
    >
      <View style={styles.icons}>
        <Icon name={icon} size={28} color={isSelected ? 'accent' : 'text'} />
        {isSelected && <Icon name="check-circle" size={22} color="accent" />}
      </View>
      <AppText variant="header">{DUTY_STATUS_LABELS[status]}</AppText>
      <AppText variant="caption" color="textMuted">
        {subtitle}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%', padding: 14, borderWidth: 2, borderRadius: RADIUS.card },
  icons: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: 10 },
  disabled: { opacity: 0.45 },
});
