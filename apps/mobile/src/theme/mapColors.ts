import type { DisplayedCondition } from '../domain/roadConditions';
import type { ColorScheme } from './ThemeContext';

export const OWN_POSITION_COLORS = { dot: '#1A73E8', ring: '#FFFFFF', halo: '#1A73E833' };

export const COUNT_BADGE_COLORS = { fill: '#16181A', text: '#FFFFFF' };

/** Covers an area whose hazards are not on the phone. */
export const SHADE_COLORS: Record<ColorScheme, string> = { light: '#191B1A47', dark: '#ECEEEC33' };

/** Separates a control from the map under it. */
export const MAP_CONTROL_SHADOW = '0 1px 8px #00000029';

export const CONDITION_COLORS: Record<ColorScheme, Record<DisplayedCondition, string>> = {
  light: { dry: '#1E9460', wet: '#1C86D1', snow: '#7B4FD6', ice: '#D61F7F', unknown: '#777B77' },
  dark: { dry: '#3DCB94', wet: '#55B4FF', snow: '#B99BFF', ice: '#FF6DB6', unknown: '#A3A8A4' },
};
