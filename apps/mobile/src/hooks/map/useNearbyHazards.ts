import { skipToken, useQuery } from '@tanstack/react-query';

import { getBoundsAround } from '../../domain/geometry';
import type { Hazard } from '../../domain/hazards/hazard';
import type { Position } from '../../domain/location';
import { snapToGrid } from '../../domain/mapArea';
import { isNearby, NEARBY_RADIUS_M } from '../../domain/proximity';
import { useRuntime } from '../useRuntime';
import { useRefetchOnCatchUp } from './queryEffects';
import { useSavedHazards } from './useSavedHazards';

export interface NearbyHazards {
  /** Null until every cell within `NEARBY_RADIUS_M` is saved on the phone. */
  hazards: Hazard[] | null;
  hasDownloadFailed: boolean;
}

/** Saves the cells around `position` for offline use, and returns the hazards near it. */
export function useNearbyHazards(position: Position | null): NearbyHazards {
  const { hazardCache } = useRuntime().routeRisk;
  const gridBounds = position && snapToGrid(getBoundsAround(position, NEARBY_RADIUS_M));
  const { data: saved } = useSavedHazards(gridBounds);
  const download = useQuery({
    queryKey: ['hazardCacheRefresh', gridBounds],
    queryFn: position ? () => hazardCache.refreshAround(position).then(() => null) : skipToken,
    gcTime: 0,
  });
  useRefetchOnCatchUp(download);

  return {
    hazards:
      position && saved?.missingCells.length === 0
        ? saved.hazards.filter((hazard) => isNearby(position, hazard))
        : null,
    hasDownloadFailed: download.isError,
  };
}
