import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { TONES, type Tone } from '../theme/colors';
import { MIN_TOUCH_SIZE, RADIUS } from '../theme/metrics';
import { useColors } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  accent: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

type Props = Readonly<{
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}>;

export function Banner({
  title,
  message,
  tone = 'neutral',
  icon = DEFAULT_ICONS[tone],
  action,
}: Props): ReactNode {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  const backgroundColor = colors[tone === 'neutral' ? 'surface' : background];
  useAnnouncement(title);

  return (
    <Animated.View
      entering={FadeInUp.duration(200)}
      role="alert"
      aria-live="polite"
      style={[styles.banner, { backgroundColor }]}
    >
      <Icon name={icon} size={20} color={foreground} />
      <View style={styles.text}>
        <AppText variant="label" color={foreground}>
          {title}
        </AppText>
        {message ? (
          <AppText variant="secondary" color={foreground}>
            {message}
          </AppText>
        ) : null}
      </View>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <AppText
            variant="label"
            color={foreground}
            maxFontSizeMultiplier={1.2}
            style={styles.actionLabel}
          >
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    borderRadius: RADIUS.field,
  },
  text: { flex: 1, paddingVertical: 10 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '40%',
    justifyContent: 'center',
  },
  actionLabel: { textAlign: 'right', textDecorationLine: 'underline' },
});
