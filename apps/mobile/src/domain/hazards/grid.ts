import { getBoundsAround, getDistanceM, type BoundingBox } from '../geometry';
import type { Position } from '../location';

/** One degree square. The phone requests whole cells, so the server learns no precise position. */
export interface GridCell extends BoundingBox {
  key: string;
}

export function getCellAt({ lat, lon }: Position): GridCell {
  const [west, south] = [Math.floor(lon), Math.floor(lat)];
  return { key: `${south},${west}`, west, south, east: west + 1, north: south + 1 };
}

export function listCellsInBounds({ west, south, east, north }: BoundingBox): GridCell[] {
  const cells: GridCell[] = [];
  for (let lat = Math.floor(south); lat < north; lat += 1) {
    for (let lon = Math.floor(west); lon < east; lon += 1) cells.push(getCellAt({ lat, lon }));
  }
  return cells;
}

/** Returns the cells within `radiusM` of `position`, nearest first. */
export function listCellsAround(position: Position, radiusM: number): GridCell[] {
  const getCenterDistanceM = ({ south, west }: GridCell): number =>
    getDistanceM(position, { lat: south + 0.5, lon: west + 0.5 });
  return listCellsInBounds(getBoundsAround(position, radiusM)).sort(
    (first, second) => getCenterDistanceM(first) - getCenterDistanceM(second),
  );
}
