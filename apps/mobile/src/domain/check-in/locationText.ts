import { findNearestPlace } from '../gazetteer/gazetteer';
import type { Position } from '../location';
import { METERS_PER_MILE, type Units } from '../units';

/** For example "5 mi E of Newton, IA". Null far from every US place. */
export function formatPlaceName(position: Position, units: Units): string | null {
  const place = findNearestPlace(position);
  if (!place) return null;
  const { name, state, distanceMi, direction } = place;
  if (distanceMi === 0) return `${name}, ${state}`;
  const distanceKm = Math.round((distanceMi * METERS_PER_MILE) / 1000);
  const distance = units === 'imperial' ? `${distanceMi} mi` : `${distanceKm} km`;
  return `${distance} ${direction} of ${name}, ${state}`;
}

/** For example "41.68° N, 92.96° W". */
export function formatDegrees({ lat, lon }: Position): string {
  const latitude = `${Math.abs(lat).toFixed(2)}° ${lat < 0 ? 'S' : 'N'}`;
  return `${latitude}, ${Math.abs(lon).toFixed(2)}° ${lon < 0 ? 'W' : 'E'}`;
}
