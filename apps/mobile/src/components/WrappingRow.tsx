import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

/** Puts its children at opposite ends of a line, or on separate lines when they do not fit. */
export function WrappingRow({ style, ...viewProps }: Readonly<ViewProps>): ReactNode {
  return <View {...viewProps} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 6,
    rowGap: 4,
  },
});
