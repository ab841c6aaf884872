import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import type { IconName } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import type { Tone } from '../../../theme/colors';
import { SPACING } from '../../../theme/metrics';

export interface Statement {
  icon: IconName;
  tone?: Tone;
  title: string;
  body: string;
}

export function StatementList({ statements }: Readonly<{ statements: Statement[] }>): ReactNode {
  return statements.map(({ icon, tone, title, body }) => (
    <View key={title} accessible style={styles.statement}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="secondary" color="textMuted">
          {body}
        </AppText>
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  statement: { flexDirection: 'row', gap: SPACING.gap },
  text: { flex: 1 },
});
