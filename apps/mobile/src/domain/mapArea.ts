import type { BoundingBox } from './geometry';
import type { Position } from './location';

export function containsPosition(bounds: BoundingBox, { lat, lon }: Position): boolean {
  return bounds.south <= lat && lat <= bounds.north && bounds.west <= lon && lon <= bounds.east;
}

export function hasOverlap(first: BoundingBox, second: BoundingBox): boolean {
  const hasLongitudeOverlap = first.west < second.east && second.west < first.east;
  return hasLongitudeOverlap && first.south < second.north && second.south < first.north;
}

export function mergeBounds(first: BoundingBox, second: BoundingBox): BoundingBox {
  return {
    west: Math.min(first.west, second.west),
    south: Math.min(first.south, second.south),
    east: Math.max(first.east, second.east),
    north: Math.max(first.north, second.north),
  };
}

/** Counts the grid cells of `bounds` that `snapToGrid` returned. */
export function countCells({ west, south, east, north }: BoundingBox): number {
  return (east - west) * (north - south);
}

function clampMagnitude(value: number, maxMagnitude: number): number {
  return Math.min(Math.max(value, -maxMagnitude), maxMagnitude);
}

/**
 * Expands a box to whole grid cells, so that a request reveals no precise position. The step grows
 * with the box, so that a short pan of a wide view repeats no request.
 */
export function snapToGrid({ west, south, east, north }: BoundingBox): BoundingBox {
  const stepDeg = 2 ** Math.max(Math.floor(Math.log2((east - west) / 2)), 0);
  return {
    west: clampMagnitude(Math.floor(west / stepDeg) * stepDeg, 180),
    south: clampMagnitude(Math.floor(south / stepDeg) * stepDeg, 90),
    east: clampMagnitude(Math.ceil(east / stepDeg) * stepDeg, 180),
    north: clampMagnitude(Math.ceil(north / stepDeg) * stepDeg, 90),
  };
}
