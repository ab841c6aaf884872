import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Numeral } from './Numeral';

/** Numbered instructions, spaced by the parent's `gap`. */
export function StepList({ steps }: Readonly<{ steps: readonly string[] }>): ReactNode {
  return steps.map((step, index) => (
    <View key={step} accessible style={styles.step}>
      <Numeral value={String(index + 1)} size={20} color="accent" />
      <AppText style={styles.text}>{step}</AppText>
    </View>
  ));
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: SPACING.gap },
  text: { flex: 1 },
});
