import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONES, type Tone } from '../theme/colors';
import { RADIUS } from '../theme/metrics';
import { useColors } from '../theme/ThemeContext';
import { Icon, type IconName } from './Icon';

type Props = Readonly<{ icon: IconName; tone?: Tone; isLarge?: boolean }>;

/** An icon on a soft square, or with `isLarge` on the circle of an empty state. */
export function IconTile({ icon, tone = 'accent', isLarge = false }: Props): ReactNode {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.tile, isLarge && styles.large, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={isLarge ? 48 : 26} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
  large: { width: 104, height: 104, borderRadius: RADIUS.full },
});
