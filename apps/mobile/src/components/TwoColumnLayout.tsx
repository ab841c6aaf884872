import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { SPACING } from '../theme/metrics';

type Props = Readonly<{ first: ReactNode; second: ReactNode }>;

/** Two columns of equal width in a wide layout, and otherwise `first` above `second`. */
export function TwoColumnLayout({ first, second }: Props): ReactNode {
  const isWide = useIsWideLayout();
  const columnStyle = [styles.stack, isWide && styles.column];
  return (
    <View style={[styles.stack, isWide && styles.columns]}>
      <View style={columnStyle}>{first}</View>
      <View style={columnStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.gap },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
});
