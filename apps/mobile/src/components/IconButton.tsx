import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '../theme/colors';
import { MIN_TOUCH_SIZE, RADIUS } from '../theme/metrics';
import { useColors } from '../theme/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = Readonly<{
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  fill?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}>;

export function IconButton({
  icon,
  label,
  onPress,
  color,
  fill,
  isDisabled,
  style,
}: Props): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled}
      aria-label={label}
      style={[
        styles.button,
        fill && { backgroundColor: colors[fill] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  disabled: { opacity: 0.25 },
});
