import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

type Props = Readonly<Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> }>;

/** The base of every control: a button role, and feedback while pressed. */
export function Touchable({ style, ...pressableProps }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
