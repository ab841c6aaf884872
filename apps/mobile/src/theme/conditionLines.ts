import type { StrokeProps } from 'react-native-svg';

import type { DisplayedCondition } from '../domain/roadConditions';
import { CONDITION_COLORS } from './mapColors';
import type { ColorScheme } from './ThemeContext';

interface LinePattern {
  lineWidth: number;
  lineCap: 'butt' | 'round';
  /** Dash and gap lengths, in multiples of `lineWidth`. */
  lineDasharray?: number[];
}

/** Mapbox line styles that tell the conditions apart without color. */
export const CONDITION_PATTERNS: Record<DisplayedCondition, LinePattern> = {
  dry: { lineWidth: 3.5, lineCap: 'round' },
  wet: { lineWidth: 6, lineCap: 'butt', lineDasharray: [1.8, 0.5] },
  snow: { lineWidth: 7, lineCap: 'round', lineDasharray: [0.01, 1.25] },
  ice: { lineWidth: 9, lineCap: 'round' },
  unknown: { lineWidth: 3.5, lineCap: 'butt', lineDasharray: [1, 1] },
};

/** Returns the SVG equivalent of the condition's map line. */
export function getConditionStroke(
  condition: DisplayedCondition,
  scheme: ColorScheme,
): StrokeProps {
  const { lineWidth, lineCap, lineDasharray } = CONDITION_PATTERNS[condition];
  return {
    stroke: CONDITION_COLORS[scheme][condition],
    strokeWidth: lineWidth,
    strokeLinecap: lineCap,
    strokeLinejoin: 'round',
    strokeDasharray: lineDasharray?.map((length) => length * lineWidth),
  };
}
