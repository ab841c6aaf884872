import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADIUS, SPACING } from '../theme/metrics';
import { useColors } from '../theme/ThemeContext';

/** One pulsing block per entry of `heights`, in the shape of the content that is loading. */
export function Skeleton({ heights }: Readonly<{ heights: number[] }>): ReactNode {
  const colors = useColors();
  const opacity = useSharedValue(0.7);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.3, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.list, pulseStyle]}
    >
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height, backgroundColor: colors.divider }]} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.gap },
  block: { borderRadius: RADIUS.card },
});
