import type { Hazard, HazardSeverity } from '../../../domain/hazards/hazard';
import type { Position } from '../../../domain/location';
import { formatRelativePosition } from '../../../domain/proximity';
import type { Units } from '../../../domain/units';
import type { ColorName } from '../../../theme/colors';

export const SEVERITY_TEXT_COLORS: Record<HazardSeverity, ColorName> = {
  low: 'text',
  med: 'warning',
  high: 'danger',
};

/** For example "I-80 · 1.2 mi northeast", without the parts that are unknown. */
export function formatHazardLocation(
  hazard: Hazard,
  ownPosition: Position | null,
  units: Units,
): string {
  const relativePosition = ownPosition && formatRelativePosition(ownPosition, hazard, units);
  return [hazard.roadName, relativePosition].filter(Boolean).join(' · ');
}

/** For example "2019–23". Returns null when the crash records have no dates. */
export function formatYearRange({ firstYear, lastYear }: Hazard): string | null {
  if (firstYear === null || lastYear === null) return null;
  return firstYear === lastYear ? `${firstYear}` : `${firstYear}–${String(lastYear).slice(-2)}`;
}
