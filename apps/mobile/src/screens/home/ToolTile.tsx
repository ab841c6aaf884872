import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Touchable } from '../../components/Touchable';
import type { EntitlementName } from '../../domain/driver';
import { SPACING } from '../../theme/metrics';
import { TOOLS } from './tools';

type Props = Readonly<{
  tool: EntitlementName;
  subtitle: string;
  onPress: () => void;
  isLocked?: boolean;
  badge?: ReactNode;
  /** Below the pressable area, so it can hold a control of its own. */
  footer?: ReactNode;
  children?: ReactNode;
}>;

export function ToolTile({
  tool,
  subtitle,
  onPress,
  isLocked = false,
  badge,
  footer,
  children,
}: Props): ReactNode {
  const { title, icon } = TOOLS[tool];
  return (
    <Card>
      <Touchable onPress={onPress} hitSlop={16} style={styles.body}>
        <View style={styles.header}>
          <IconTile icon={icon} tone={isLocked ? 'neutral' : 'accent'} />
          <View style={styles.text}>
            <AppText variant="header">{title}</AppText>
            <AppText variant="secondary" color="textMuted">
              {subtitle}
            </AppText>
          </View>
          {badge}
          <Icon name={isLocked ? 'lock-outline' : 'chevron-right'} color="textMuted" />
        </View>
        {children}
      </Touchable>
      {footer}
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: 16 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  text: { flex: 1 },
});
