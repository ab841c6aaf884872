import type { BoundingBox } from '../../domain/geometry';
import { listCellsInBounds, type GridCell } from '../../domain/hazards/grid';
import type { Hazard } from '../../domain/hazards/hazard';
import type { SqlSession } from '../database';
import { listJsonRows } from '../jsonRows';

// Counted for every cell, so that empty cells are bounded too.
const CELL_OVERHEAD_BYTES = 4096;

export interface CellVersion {
  key: string;
  etag: string | null;
  /** When the server last confirmed the cell. */
  checkedAtMs: number;
}

function serializeKeys(cells: GridCell[]): string {
  return JSON.stringify(cells.map(({ key }) => key));
}

/** A cell that was never downloaded is absent from the result. A cell without hazards is present. */
export function listCellVersions(session: SqlSession, cells: GridCell[]): Promise<CellVersion[]> {
  return session.getAll(
    `SELECT key, etag, checked_at_ms AS checkedAtMs FROM hazard_cell
     WHERE key IN (SELECT value FROM json_each(?))`,
    [serializeKeys(cells)],
  );
}

/** Returns every saved hazard of the cells that `bounds` touches. */
export async function listHazardsInBounds(
  session: SqlSession,
  bounds: BoundingBox,
): Promise<Hazard[]> {
  const hazardsPerCell = await listJsonRows<Hazard[]>(
    session,
    'SELECT hazards_json AS json FROM hazard_cell WHERE key IN (SELECT value FROM json_each(?))',
    [serializeKeys(listCellsInBounds(bounds))],
  );
  return hazardsPerCell.flat();
}

export function saveCell(
  session: SqlSession,
  version: CellVersion,
  hazards: Hazard[],
): Promise<void> {
  const json = JSON.stringify(hazards);
  return session.run(
    `INSERT OR REPLACE INTO hazard_cell (key, etag, checked_at_ms, size_bytes, hazards_json)
     VALUES (?, ?, ?, ?, ?)`,
    [version.key, version.etag, version.checkedAtMs, json.length + CELL_OVERHEAD_BYTES, json],
  );
}

export function markCellChecked(session: SqlSession, key: string, nowMs: number): Promise<void> {
  return session.run('UPDATE hazard_cell SET checked_at_ms = ? WHERE key = ?', [nowMs, key]);
}

/** Deletes the least recently checked cells beyond `maxBytes`, except `protectedCells`. */
export function evictCells(
  session: SqlSession,
  maxBytes: number,
  protectedCells: GridCell[],
): Promise<void> {
  return session.run(
    `DELETE FROM hazard_cell
     WHERE key NOT IN (SELECT value FROM json_each(?))
       AND key IN (
         SELECT key FROM (
           SELECT key, SUM(size_bytes) OVER (ORDER BY checked_at_ms DESC, key) AS total_bytes
           FROM hazard_cell
         ) WHERE total_bytes > ?
       )`,
    [serializeKeys(protectedCells), maxBytes],
  );
}

export function deleteAllCells(session: SqlSession): Promise<void> {
  return session.run('DELETE FROM hazard_cell');
}
