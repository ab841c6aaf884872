import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

type Props = Readonly<{
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** The buttons that lead on. */
  children?: ReactNode;
}>;

/** The layout of an empty, locked, denied or failed screen. */
export function StateView({ icon, tone, title, message, children }: Props): ReactNode {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} isLarge />
      <AppText role="heading" variant="headline" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="textMuted" isCentered>
        {message}
      </AppText>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    alignSelf: 'center',
    justifyContent: 'center',
    gap: 8,
    width: '100%',
    maxWidth: 360,
    padding: 24,
  },
  title: { marginTop: 12 },
  actions: { alignSelf: 'stretch', gap: SPACING.gap, marginTop: 16 },
});
