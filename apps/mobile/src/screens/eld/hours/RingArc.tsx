import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';

import { usePulseStyle } from '../../../hooks/usePulseStyle';
import type { ColorName } from '../../../theme/colors';
import { RADIUS } from '../../../theme/metrics';
import { useColors } from '../../../theme/ThemeContext';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const FILL_DURATION_MS = 600;
const MAX_STROKE_WIDTH = 18;

type Props = Readonly<{ diameter: number; fraction: number; color: ColorName; isPulsing: boolean }>;

/** Fills its parent, behind the parent's other children. Reanimated applies Reduce Motion. */
export function RingArc({ diameter, fraction, color, isPulsing }: Props): ReactNode {
  const colors = useColors();
  const strokeWidth = Math.min(diameter * 0.085, MAX_STROKE_WIDTH);
  const center = diameter / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;

  const filledFraction = useSharedValue(0);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - filledFraction.get()),
  }));
  useEffect(() => {
    filledFraction.set(withTiming(fraction, { duration: FILL_DURATION_MS }));
  }, [filledFraction, fraction]);

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {isPulsing && <WarningPulse inset={strokeWidth} />}
      <Svg width={diameter} height={diameter}>
        <Circle {...circle} stroke={colors.divider} />
        <G transform={`rotate(-90 ${center} ${center})`}>
          <AnimatedCircle
            {...circle}
            animatedProps={arcProps}
            stroke={colors[color]}
            strokeDasharray={[circumference, circumference]}
            strokeLinecap="round"
          />
        </G>
      </Svg>
    </View>
  );
}

function WarningPulse({ inset }: Readonly<{ inset: number }>): ReactNode {
  const { warningSoft } = useColors();
  const pulseStyle = usePulseStyle(1, 0.1);

  return (
    <Animated.View
      testID="warning-pulse"
      style={[styles.pulse, { inset, backgroundColor: warningSoft }, pulseStyle]}
    />
  );
}

const styles = StyleSheet.create({
  pulse: { position: 'absolute', borderRadius: RADIUS.full },
});
