import { getBearingDeg, getDistanceM } from './geometry';
import type { Position } from './location';
import { formatDistance, joinMeasurement, METERS_PER_MILE, type Units } from './units';

export const NEARBY_RADIUS_M = 25 * METERS_PER_MILE;
export const NEARBY_RADIUS_LABELS: Record<Units, string> = {
  imperial: '25 miles',
  metric: '40 km',
};

const COMPASS_POINTS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
];

export function isNearby(origin: Position, position: Position): boolean {
  return getDistanceM(origin, position) <= NEARBY_RADIUS_M;
}

export function sortByDistance<Item extends Position>(items: Item[], origin: Position): Item[] {
  return items
    .map((item) => ({ item, distanceM: getDistanceM(origin, item) }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({ item }) => item);
}

/** For example "1.2 mi northeast". */
export function formatRelativePosition(origin: Position, target: Position, units: Units): string {
  const distance = formatDistance(getDistanceM(origin, target), units);
  if (distance.value === '0') return 'Right here';
  const compassIndex = Math.round(getBearingDeg(origin, target) / 45) % COMPASS_POINTS.length;
  return `${joinMeasurement(distance)} ${COMPASS_POINTS[compassIndex]}`;
}
