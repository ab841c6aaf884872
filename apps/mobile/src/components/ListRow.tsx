import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = Readonly<{
  title: string;
  titleColor?: ColorName;
  subtitle?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Adds a chevron. */
  onPress?: () => void;
}>;

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  onPress,
}: Props): ReactNode {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={titleColor}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
      <Icon name="chevron-right" color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    minHeight: 56,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
