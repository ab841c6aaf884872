import CheapRuler from 'cheap-ruler';
import { distance } from 'geokdbush';

import type { Position } from './location';

export interface BoundingBox {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** Great-circle distance. */
export function getDistanceM(from: Position, to: Position): number {
  return distance(from.lon, from.lat, to.lon, to.lat) * 1000;
}

/** Degrees clockwise from north, in [0, 360). Accurate within a few hundred kilometers. */
export function getBearingDeg(from: Position, to: Position): number {
  return (new CheapRuler(from.lat).bearing([from.lon, from.lat], [to.lon, to.lat]) + 360) % 360;
}

/** The smaller angle between two bearings, in [0, 180]. */
export function getAngleBetweenDeg(firstDeg: number, secondDeg: number): number {
  const differenceDeg = Math.abs(firstDeg - secondDeg) % 360;
  return Math.min(differenceDeg, 360 - differenceDeg);
}

export function getDestination(from: Position, distanceM: number, bearingDeg: number): Position {
  const ruler = new CheapRuler(from.lat, 'meters');
  const [lon, lat] = ruler.destination([from.lon, from.lat], distanceM, bearingDeg);
  return { lat, lon };
}

export function getBoundsAround(center: Position, radiusM: number): BoundingBox {
  const ruler = new CheapRuler(center.lat, 'meters');
  const [west, south, east, north] = ruler.bufferPoint([center.lon, center.lat], radiusM);
  return {
    west: Math.max(west, -180),
    south: Math.max(south, -90),
    east: Math.min(east, 180),
    north: Math.min(north, 90),
  };
}

/** The value of a `bbox` query parameter. */
export function formatBoundingBox({ west, south, east, north }: BoundingBox): string {
  return [west, south, east, north].join(',');
}
