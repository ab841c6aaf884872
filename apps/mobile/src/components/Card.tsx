import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { ColorName } from '../theme/colors';
import { RADIUS, SPACING } from '../theme/metrics';
import { useColors } from '../theme/ThemeContext';
import { Touchable } from './Touchable';

type Props = Readonly<ViewProps & { fill?: ColorName; onPress?: () => void }>;

export function Card({ fill = 'surface', onPress, style, ...viewProps }: Props): ReactNode {
  const colors = useColors();
  const cardStyle = [styles.card, { backgroundColor: colors[fill] }, style];
  return onPress ? (
    <Touchable {...viewProps} onPress={() => onPress()} style={cardStyle} />
  ) : (
    <View {...viewProps} style={cardStyle} />
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap, padding: 16, borderRadius: RADIUS.card },
});
