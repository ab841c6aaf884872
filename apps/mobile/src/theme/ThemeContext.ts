import { createContext, use } from 'react';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

export type ColorScheme = 'light' | 'dark';

/** Nest a provider to fix the scheme of one part, as Driving Mode does. */
export const ThemeContext = createContext<ColorScheme>('light');

export function useColors(): Colors {
  return use(ThemeContext) === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}
