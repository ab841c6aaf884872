import { useEffect } from 'react';
import { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

const PULSE_DURATION_MS = 850;

/** An opacity that moves back and forth between two values. Reanimated applies Reduce Motion. */
export function usePulseStyle(
  fromOpacity: number,
  toOpacity: number,
): ReturnType<typeof useAnimatedStyle<{ opacity: number }>> {
  const opacity = useSharedValue(fromOpacity);

  useEffect(() => {
    opacity.set(withRepeat(withTiming(toOpacity, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity, toOpacity]);

  return useAnimatedStyle(() => ({ opacity: opacity.get() }));
}
