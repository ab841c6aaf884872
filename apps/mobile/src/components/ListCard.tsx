import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../theme/ThemeContext';
import { Card } from './Card';

/** A card that draws a divider between its children. */
export function ListCard({ children }: Readonly<{ children: ReactNode }>): ReactNode {
  const colors = useColors();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.card}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={[styles.divider, { backgroundColor: colors.divider }]} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 4 },
  divider: { height: 1 },
});
