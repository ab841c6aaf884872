import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { fetchMapHazards } from '../../api/mapData';
import type { BoundingBox } from '../../domain/geometry';
import type { Hazard } from '../../domain/hazards/hazard';
import { countCells, snapToGrid } from '../../domain/mapArea';
import { useApiClient } from '../useServerQuery';
import { useRefetchOnCatchUp, useWithdrawalCheck } from './queryEffects';
import { useSavedHazards } from './useSavedHazards';

const MAX_OFFLINE_CELL_COUNT = 400;
const EMPTY_ARRAY: never[] = [];

export interface AreaHazards {
  /** `saved`: the download failed, and `hazards` holds what is saved on the phone. */
  status: 'loading' | 'current' | 'saved' | 'tooWide';
  hazards: Hazard[];
  /** Where the hazards are unknown, because the download failed and nothing is saved. */
  missingCells: BoundingBox[];
  /** When the saved hazards were last confirmed. Null unless they are shown after a failure. */
  savedAtMs: number | null;
  error: Error | null;
  retryDownload: () => void;
}

function removeDuplicates(hazards: Hazard[]): Hazard[] {
  return [...new Map(hazards.map((hazard) => [hazard.id, hazard])).values()];
}

/** Downloads the hazards of the cells that `bounds` touches, and falls back to the saved cells. */
export function useAreaHazards(bounds: BoundingBox | null): AreaHazards {
  const api = useApiClient();
  const gridBounds = bounds && snapToGrid(bounds);
  const isTooWideOffline = gridBounds !== null && countCells(gridBounds) > MAX_OFFLINE_CELL_COUNT;
  const { data: saved, isPending: isReadingSaved } = useSavedHazards(
    isTooWideOffline ? null : gridBounds,
  );
  const download = useQuery({
    queryKey: ['areaHazards', gridBounds],
    queryFn: gridBounds ? () => fetchMapHazards(api, gridBounds) : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  useRefetchOnCatchUp(download);
  useWithdrawalCheck(download.error);

  // The previous area's markers stay on the map while the next area loads.
  const interimHazards = useMemo(
    () => removeDuplicates([...(saved?.hazards ?? []), ...(download.data ?? [])]),
    [saved?.hazards, download.data],
  );
  const defaults = {
    hazards: EMPTY_ARRAY,
    missingCells: EMPTY_ARRAY,
    savedAtMs: null,
    error: download.error,
    retryDownload: () => void download.refetch(),
  };

  if (download.isSuccess && !download.isPlaceholderData) {
    return download.data
      ? { ...defaults, status: 'current', hazards: download.data }
      : { ...defaults, status: 'tooWide' };
  }
  if (download.isError && isTooWideOffline) return { ...defaults, status: 'tooWide' };
  if (download.isError && gridBounds && !isReadingSaved) {
    // `saved` is undefined when SQLite could not be read.
    const { hazards = EMPTY_ARRAY, missingCells = [gridBounds], checkedAtMs = null } = saved ?? {};
    return { ...defaults, status: 'saved', hazards, missingCells, savedAtMs: checkedAtMs };
  }
  return { ...defaults, status: 'loading', hazards: interimHazards };
}
