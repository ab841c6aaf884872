import type { Position } from '../location';

export type HazardSeverity = 'low' | 'med' | 'high';

export interface Hazard extends Position {
  id: string;
  /** Usually a `HazardType`. A newer server can send a type that this version does not know. */
  type: string;
  severity: HazardSeverity;
  crashCount: number;
  active: boolean;
  /** The warning distance, not the size of the crash cluster. */
  radiusM: number;
  roadName: string | null;
  firstYear: number | null;
  lastYear: number | null;
}

const TITLES_BY_TYPE = {
  rail_crossing: 'Rail crossing crash area',
  pedestrian: 'Pedestrian crash area',
  ramp: 'Ramp crash area',
  intersection: 'Intersection crash area',
  rear_end: 'Rear-end crash area',
  head_on: 'Head-on crash area',
  sideswipe: 'Sideswipe crash area',
  road_departure: 'Run-off-road crash area',
  general: 'Crash area',
};

export type HazardType = keyof typeof TITLES_BY_TYPE;

export const SEVERITY_LABELS: Record<HazardSeverity, string> = {
  low: 'Low',
  med: 'Medium',
  high: 'High',
};

export const SEVERITY_RANKS: Record<HazardSeverity, number> = { low: 1, med: 2, high: 3 };

function isKnownType(type: string): type is HazardType {
  return Object.hasOwn(TITLES_BY_TYPE, type);
}

export const HAZARD_TYPES = Object.keys(TITLES_BY_TYPE).filter(isKnownType);

export function normalizeHazardType(type: string): HazardType {
  return isKnownType(type) ? type : 'general';
}

export function getHazardTitle(type: string): string {
  return TITLES_BY_TYPE[normalizeHazardType(type)];
}
