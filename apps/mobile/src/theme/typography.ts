import { BarlowSemiCondensed_600SemiBold } from '@expo-google-fonts/barlow-semi-condensed/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { TextStyle } from 'react-native';

export const FONTS = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  numeral: 'BarlowSemiCondensed-SemiBold',
};

export const FONT_ASSETS = {
  [FONTS.regular]: Inter_400Regular,
  [FONTS.semiBold]: Inter_600SemiBold,
  [FONTS.bold]: Inter_700Bold,
  [FONTS.numeral]: BarlowSemiCondensed_600SemiBold,
};

export const TEXT_STYLES = {
  title: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  headline: { fontFamily: FONTS.bold, fontSize: 23, lineHeight: 29, letterSpacing: -0.2 },
  header: { fontFamily: FONTS.bold, fontSize: 19, lineHeight: 25 },
  bodyStrong: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 19 },
  secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: FONTS.bold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.3,
    textTransform: 'uppercase',
  },
  badge: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
