import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import { fetchRoadSegments } from '../../api/mapData';
import { getCellAt } from '../../domain/hazards/grid';
import type { Position } from '../../domain/location';
import { snapToGrid } from '../../domain/mapArea';
import type { RoadSegment } from '../../domain/roadConditions';
import { buildServerQueryKey, useServerQuery } from '../useServerQuery';
import { useWithdrawalCheck } from './queryEffects';

const QUERY_NAME = 'roadSegments';
const REFETCH_INTERVAL_MS = minutesToMilliseconds(5);

/** The segments in the grid cell of `origin` and its eight neighbors. */
export function useRoadSegments(origin: Position, isEnabled = true): UseQueryResult<RoadSegment[]> {
  const queryClient = useQueryClient();
  const { west, south, east, north } = getCellAt(origin);
  const bounds = snapToGrid({ west: west - 1, south: south - 1, east: east + 1, north: north + 1 });
  const query = useServerQuery(
    'flags',
    [QUERY_NAME, bounds],
    async (api) => {
      const segments = await fetchRoadSegments(api, bounds);
      // Only the areas in use stay saved, so the cache does not grow along the route.
      queryClient.removeQueries({
        queryKey: buildServerQueryKey('flags', [QUERY_NAME]),
        predicate: (savedQuery) => savedQuery.getObserversCount() === 0,
      });
      return segments;
    },
    { enabled: isEnabled, refetchInterval: REFETCH_INTERVAL_MS },
  );
  useWithdrawalCheck(query.error);
  return query;
}
