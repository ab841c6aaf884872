import type { UseQueryResult } from '@tanstack/react-query';

import type { SqlSession } from '../../db/database';
import { listCellVersions, listHazardsInBounds } from '../../db/repositories/hazards';
import type { BoundingBox } from '../../domain/geometry';
import { listCellsInBounds } from '../../domain/hazards/grid';
import type { Hazard } from '../../domain/hazards/hazard';
import { useLocalQuery } from '../useLocalQuery';

interface SavedHazards {
  hazards: Hazard[];
  /** The cells that were never downloaded. */
  missingCells: BoundingBox[];
  /** When the server last confirmed the oldest saved cell. Null when no cell is saved. */
  checkedAtMs: number | null;
}

async function readSavedHazards(database: SqlSession, bounds: BoundingBox): Promise<SavedHazards> {
  const cells = listCellsInBounds(bounds);
  const versions = await listCellVersions(database, cells);
  const savedKeys = new Set(versions.map(({ key }) => key));
  return {
    hazards: await listHazardsInBounds(database, bounds),
    missingCells: cells.filter(({ key }) => !savedKeys.has(key)),
    checkedAtMs:
      versions.length > 0 ? Math.min(...versions.map(({ checkedAtMs }) => checkedAtMs)) : null,
  };
}

/** Reads the cells of `gridBounds` from the cache that Driving Mode uses. */
export function useSavedHazards(
  gridBounds: BoundingBox | null,
): UseQueryResult<SavedHazards | null> {
  return useLocalQuery(
    ['savedHazards', gridBounds],
    async (database) => gridBounds && readSavedHazards(database, gridBounds),
  );
}
