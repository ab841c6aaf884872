import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONES, type Tone } from '../theme/colors';
import { RADIUS } from '../theme/metrics';
import { useColors } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const BADGE_TONES = { ...TONES, solid: { foreground: 'onAccent', background: 'accent' } } as const;

type Props = Readonly<{ label: string; tone?: Tone | 'solid'; icon?: IconName }>;

export function Badge({ label, tone = 'neutral', icon }: Props): ReactNode {
  const colors = useColors();
  const { foreground, background } = BADGE_TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <AppText variant="badge" color={foreground} maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: RADIUS.full,
  },
});
