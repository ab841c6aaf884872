import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/ThemeContext';
import { TEXT_STYLES, type TextVariant } from '../theme/typography';

type Props = Readonly<
  TextProps & { variant?: TextVariant; color?: ColorName; isCentered?: boolean }
>;

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: Props): ReactNode {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
