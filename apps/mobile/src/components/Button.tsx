import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '../theme/colors';
import { MIN_TOUCH_SIZE, RADIUS } from '../theme/metrics';
import { useColors } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Variant = 'filled' | 'outlined' | 'text' | 'tonal' | 'inverse' | 'danger' | 'tonalDanger';

const VARIANTS: Record<Variant, { label: ColorName; fill?: ColorName; border?: ColorName }> = {
  filled: { label: 'onAccent', fill: 'accent' },
  outlined: { label: 'text', border: 'border' },
  text: { label: 'accent' },
  tonal: { label: 'text', fill: 'surface' },
  inverse: { label: 'accent', fill: 'onAccent' },
  danger: { label: 'background', fill: 'danger' },
  tonalDanger: { label: 'danger', fill: 'surface' },
};

const SIZES = {
  compact: { minHeight: MIN_TOUCH_SIZE, iconSize: 20, textVariant: 'label' },
  regular: { minHeight: 56, iconSize: 22, textVariant: 'bodyStrong' },
  driving: { minHeight: 76, iconSize: 28, textVariant: 'header' },
} as const;

type Props = Readonly<{
  label: string;
  onPress: () => void;
  variant?: Variant;
  size?: keyof typeof SIZES;
  icon?: IconName;
  /** Shows progress and ignores further presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}>;

export function Button({
  label,
  onPress,
  variant = 'filled',
  size = 'regular',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: Props): ReactNode {
  const colors = useColors();
  const { label: labelColor, fill, border } = VARIANTS[variant];
  const { minHeight, iconSize, textVariant } = SIZES[size];

  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isBusy || isDisabled}
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      style={[
        styles.button,
        { minHeight },
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {!isBusy && icon && <Icon name={icon} size={iconSize} color={labelColor} />}
      <AppText variant={textVariant} color={labelColor} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS.full,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.4 },
});
