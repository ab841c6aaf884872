import type { ReactNode } from 'react';
import { Text, type TextAnchor } from 'react-native-svg';

import { useColors } from '../../../theme/ThemeContext';
import { FONTS } from '../../../theme/typography';

type Props = Readonly<{ x: number; y: number; textAnchor: TextAnchor; children: string }>;

export function AxisLabel(props: Props): ReactNode {
  const colors = useColors();
  return <Text {...props} fill={colors.textMuted} fontFamily={FONTS.regular} fontSize={12} />;
}
