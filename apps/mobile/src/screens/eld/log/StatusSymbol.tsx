import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { RADIUS } from '../../../theme/metrics';
import { useColors } from '../../../theme/ThemeContext';

type Props = Readonly<AccessibilityProps & { code?: string; icon?: IconName; isCurrent?: boolean }>;

/** A circle with the `code` of a duty status, or the `icon` of another log event. */
export function StatusSymbol({ code, icon, isCurrent, ...accessibilityProps }: Props): ReactNode {
  const backgroundColor = useColors()[isCurrent ? 'accent' : 'divider'];
  const color = isCurrent ? 'onAccent' : 'text';
  return (
    <View {...accessibilityProps} style={[styles.circle, { backgroundColor }]}>
      {icon ? (
        <Icon name={icon} size={22} color={color} />
      ) : (
        <AppText variant="overline" color={color} maxFontSizeMultiplier={1.2}>
          {code}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});
