import KDBush from 'kdbush';

import { getBoundsAround } from '../geometry';
import type { Position } from '../location';
import type { Hazard } from './hazard';

export interface HazardIndex {
  /** Returns the hazards in the square that extends `radiusM` from `position`. */
  findNearby(position: Position, radiusM: number): Hazard[];
}

export function createHazardIndex(hazards: Hazard[]): HazardIndex {
  const tree = new KDBush(hazards.length);
  for (const { lon, lat } of hazards) tree.add(lon, lat);
  tree.finish();

  return {
    findNearby(position, radiusM) {
      const { west, south, east, north } = getBoundsAround(position, radiusM);
      return tree.range(west, south, east, north).flatMap((index) => hazards[index] ?? []);
    },
  };
}
