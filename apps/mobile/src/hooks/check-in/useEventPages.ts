import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { readBody, type ApiSchemas } from '../../api/client';
import type { DrivingEvent, EventFilter } from '../../domain/check-in/events';
import { buildServerQueryKey, useApiClient } from '../useServerQuery';

const EVENT_LISTS_KEY = buildServerQueryKey('events', ['list']);
// Home, Activity and Event Detail observe one list, and live updates invalidate it.
const STALE_TIME_MS = 60_000;
const MAX_SAVED_PAGE_COUNT = 4;

type EventPages = InfiniteData<ApiSchemas['EventPage']>;
type CachedList = EventPages & { queryKey: QueryKey; updatedAtMs: number };
export type EventPagesQuery = UseInfiniteQueryResult<EventPages>;

export function useEventPages({ onlyNew = false, behaviour, range }: EventFilter): EventPagesQuery {
  const api = useApiClient();
  return useInfiniteQuery({
    queryKey: [...EVENT_LISTS_KEY, { onlyNew, behaviour, range }],
    queryFn: ({ pageParam: cursor }) =>
      readBody(api.GET('/events', { params: { query: { onlyNew, behaviour, ...range, cursor } } })),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    staleTime: STALE_TIME_MS,
    // `range` changes daily, so saving these lists would grow the cache without bound.
    gcTime: range ? 0 : Infinity,
  });
}

function getCachedLists(queryClient: QueryClient): CachedList[] {
  return queryClient
    .getQueriesData<EventPages>({ queryKey: EVENT_LISTS_KEY })
    .flatMap(([queryKey, data]) => {
      const state = queryClient.getQueryState(queryKey);
      return data && state ? [{ ...data, queryKey, updatedAtMs: state.dataUpdatedAt }] : [];
    });
}

export function findListedEvent(
  queryClient: QueryClient,
  eventId: string,
): { event: DrivingEvent; updatedAtMs: number } | undefined {
  for (const { pages, updatedAtMs } of getCachedLists(queryClient)) {
    const event = pages.flatMap((page) => page.events).find(({ id }) => id === eventId);
    if (event) return { event, updatedAtMs };
  }
  return undefined;
}

/** Refetches lists, counts and statistics together, so that they agree. */
export function refetchEvents(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: buildServerQueryKey('events') });
}

/** A refetch requests every loaded page, so a long scroll must not outlive its screen. */
export function trimEventLists(queryClient: QueryClient): void {
  for (const { queryKey, pages, pageParams, updatedAtMs } of getCachedLists(queryClient)) {
    if (pages.length <= MAX_SAVED_PAGE_COUNT) continue;
    queryClient.setQueryData(
      queryKey,
      {
        pages: pages.slice(0, MAX_SAVED_PAGE_COUNT),
        pageParams: pageParams.slice(0, MAX_SAVED_PAGE_COUNT),
      },
      { updatedAt: updatedAtMs },
    );
  }
}
