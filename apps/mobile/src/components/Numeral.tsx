import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import type { ColorName } from '../theme/colors';
import { FONTS } from '../theme/typography';
import { AppText } from './AppText';

type Props = Readonly<{
  value: string;
  unit?: string;
  size: number;
  color?: ColorName;
  testID?: string;
}>;

/** A timer, speed, distance or score, in condensed figures of equal width. */
export function Numeral({ value, unit, size, color, testID }: Props): ReactNode {
  return (
    <AppText
      color={color}
      numberOfLines={1}
      maxFontSizeMultiplier={1.15}
      testID={testID}
      style={[styles.numeral, { fontSize: size, lineHeight: Math.round(size * 1.15) }]}
    >
      {value}
      {unit ? <Text style={{ fontSize: Math.max(size * 0.42, 16) }}> {unit}</Text> : null}
    </AppText>
  );
}

const styles = StyleSheet.create({
  numeral: { fontFamily: FONTS.numeral, fontVariant: ['tabular-nums'] },
});
