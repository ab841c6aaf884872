import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/ThemeContext';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type Props = Readonly<{ name: IconName; size?: number; color?: ColorName }>;

export function Icon({ name, size = 24, color = 'text' }: Props): ReactNode {
  const colors = useColors();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
