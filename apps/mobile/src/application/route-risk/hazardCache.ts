import { Mutex } from 'async-mutex';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import { fetchChangedHazards, isPreviewWithdrawnError } from '../../api/hazards';
import {
  deleteAllCells,
  evictCells,
  listCellVersions,
  listHazardsInBounds,
  markCellChecked,
  saveCell,
  type CellVersion,
} from '../../db/repositories/hazards';
import { getBoundsAround, type BoundingBox } from '../../domain/geometry';
import { LOOKAHEAD_DISTANCE_M, REQUIRED_COVERAGE_M } from '../../domain/hazards/alertRules';
import {
  getCellAt,
  listCellsAround,
  listCellsInBounds,
  type GridCell,
} from '../../domain/hazards/grid';
import { createHazardIndex, type HazardIndex } from '../../domain/hazards/hazardIndex';
import type { Position } from '../../domain/location';
import type { Core } from '../core';
import type { Preview } from './preview';

// 80 km in every direction, plus the distance driven between two refreshes.
const CACHE_RADIUS_M = 85_000;
const CELL_MAX_AGE_MS = minutesToMilliseconds(15);
const MAX_CACHE_BYTES = 16 * 1024 * 1024;

export interface HazardCache {
  /**
   * Downloads the missing cells around `position` and revalidates the old ones. Rejects with the
   * first failure, after the other cells are saved.
   */
  refreshAround(position: Position): Promise<void>;
  /** Makes no request. `isCovered` is false where hazards were never downloaded. */
  loadIndexAround(position: Position): Promise<{ index: HazardIndex; isCovered: boolean }>;
  clear(): Promise<void>;
}

interface LoadedArea {
  cellKeys: string;
  savedKeys: string[];
  index: HazardIndex;
  revision: number;
}

function isCellFresh(version: CellVersion | undefined, nowMs: number): boolean {
  return version !== undefined && Math.abs(nowMs - version.checkedAtMs) < CELL_MAX_AGE_MS;
}

export function createHazardCache({ services, session }: Core, preview: Preview): HazardCache {
  const { clock, database } = services;
  const refreshMutex = new Mutex();
  let loadedArea: LoadedArea | undefined;
  let revision = 0;

  async function downloadCell(cell: GridCell, etag: string | null): Promise<void> {
    const api = session.getApiClient(session.requireDriver().id);
    const download = await fetchChangedHazards(api, cell, etag);
    if (!download) return markCellChecked(database, cell.key, clock.getNowMs());

    // The server returns a hazard on a border for both cells.
    const hazards = download.hazards.filter((hazard) => getCellAt(hazard).key === cell.key);
    const version = { key: cell.key, etag: download.etag, checkedAtMs: clock.getNowMs() };
    await database.runTransaction((transaction) => saveCell(transaction, version, hazards));
    revision += 1;
  }

  async function refreshCells(cells: GridCell[]): Promise<void> {
    const versions = await listCellVersions(database, cells);
    const versionsByKey = new Map(versions.map((version) => [version.key, version]));
    const downloads = cells
      .filter(({ key }) => !isCellFresh(versionsByKey.get(key), clock.getNowMs()))
      .map((cell) => downloadCell(cell, versionsByKey.get(cell.key)?.etag ?? null));
    if (downloads.length === 0) return;

    const failure = (await Promise.allSettled(downloads)).find(
      (result) => result.status === 'rejected',
    );
    await evictCells(database, MAX_CACHE_BYTES, cells);
    if (isPreviewWithdrawnError(failure?.reason)) await preview.refresh();
    if (failure) throw failure.reason;
  }

  async function loadArea(bounds: BoundingBox): Promise<LoadedArea> {
    const cells = listCellsInBounds(bounds);
    const cellKeys = cells.map(({ key }) => key).join(' ');
    if (loadedArea?.cellKeys !== cellKeys || loadedArea.revision !== revision) {
      loadedArea = {
        cellKeys,
        revision,
        savedKeys: (await listCellVersions(database, cells)).map(({ key }) => key),
        index: createHazardIndex(await listHazardsInBounds(database, bounds)),
      };
    }
    return loadedArea;
  }

  return {
    refreshAround: (position) =>
      refreshMutex.runExclusive(() => refreshCells(listCellsAround(position, CACHE_RADIUS_M))),

    async loadIndexAround(position) {
      const { index, savedKeys } = await loadArea(getBoundsAround(position, LOOKAHEAD_DISTANCE_M));
      const isCovered = listCellsAround(position, REQUIRED_COVERAGE_M).every(({ key }) =>
        savedKeys.includes(key),
      );
      return { index, isCovered };
    },

    async clear() {
      await database.runTransaction(deleteAllCells);
      revision += 1;
    },
  };
}
