import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Numeral } from './Numeral';

type Props = Readonly<{
  stats: { label: string; value: string; unit?: string; color?: ColorName }[];
}>;

export function StatRow({ stats }: Props): ReactNode {
  return (
    <View style={styles.row}>
      {stats.map(({ label, ...numeral }) => (
        <View key={label} accessible style={styles.stat}>
          <Numeral {...numeral} size={28} />
          <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  stat: { flexGrow: 1, justifyContent: 'space-between' },
});
