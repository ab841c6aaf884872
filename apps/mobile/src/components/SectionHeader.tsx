import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';

export function SectionHeader({ title }: Readonly<{ title: string }>): ReactNode {
  return (
    <AppText role="heading" variant="overline" color="textMuted" style={styles.header}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: 8 },
});
