import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { TONES, type Tone } from '../theme/colors';
import { RADIUS } from '../theme/metrics';
import { useColors } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type Props = Readonly<AccessibilityProps & { label: string; icon: IconName; tone: Tone }>;

/** A badge that is large enough to read while driving. */
export function Pill({ label, icon, tone, ...accessibilityProps }: Props): ReactNode {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <View {...accessibilityProps} style={[styles.pill, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={16} color={foreground} />
      <AppText variant="bodyStrong" color={foreground} maxFontSizeMultiplier={1.15}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 38,
    paddingHorizontal: 12,
    borderRadius: RADIUS.full,
  },
});
