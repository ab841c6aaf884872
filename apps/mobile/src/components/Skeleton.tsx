import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { usePulseStyle } from '../hooks/usePulseStyle';
import { RADIUS, SPACING } from '../theme/metrics';
import { useColors } from '../theme/ThemeContext';

/** One pulsing block per entry of `heights`, in the shape of the content that is loading. */
export function Skeleton({ heights }: Readonly<{ heights: number[] }>): ReactNode {
  const colors = useColors();
  const pulseStyle = usePulseStyle(0.7, 0.3);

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
