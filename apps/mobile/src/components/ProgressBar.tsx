import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { RADIUS } from '../theme/metrics';
import { useColors } from '../theme/ThemeContext';

type Props = Readonly<{ fraction: number; color?: ColorName }>;

/** Decorative: the text beside it must state the same value. */
export function ProgressBar({ fraction, color = 'accent' }: Props): ReactNode {
  const colors = useColors();
  const percent = Math.min(Math.max(fraction, 0), 1) * 100;
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.divider }]}>
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignSelf: 'stretch', height: 6, borderRadius: RADIUS.full },
});
