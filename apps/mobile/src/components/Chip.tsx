import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TONES, type Tone } from '../theme/colors';
import { MIN_TOUCH_SIZE, RADIUS } from '../theme/metrics';
import { useColors } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = Readonly<{
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** The color while selected. */
  tone?: Tone;
  icon?: IconName;
  /** For a gloved finger. */
  isLarge?: boolean;
  accessibilityLabel?: string;
}>;

export function Chip({
  label,
  isSelected,
  onPress,
  tone = 'accent',
  icon,
  isLarge = false,
  accessibilityLabel = label,
}: Props): ReactNode {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  const labelColor = isSelected ? foreground : 'text';

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[
        styles.chip,
        isLarge && styles.large,
        isSelected
          ? { borderColor: colors[foreground], backgroundColor: colors[background] }
          : { borderColor: colors.border },
      ]}
    >
      {icon && <Icon name={icon} size={18} color={labelColor} />}
      <AppText variant="label" color={labelColor}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: 60,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: RADIUS.full,
  },
  large: { flexGrow: 1, minHeight: 56, minWidth: 76 },
});
