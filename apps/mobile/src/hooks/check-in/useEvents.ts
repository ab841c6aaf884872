import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { readBody } from '../../api/client';
import { getViewedMarks, listEventComments } from '../../db/repositories/checkIn';
import {
  matchesFilter,
  mergeComments,
  type DrivingEvent,
  type EventComment,
  type EventFilter,
} from '../../domain/check-in/events';
import { useDriver } from '../useDriver';
import { useLocalQuery } from '../useLocalQuery';
import { useServerQuery } from '../useServerQuery';
import { findListedEvent, useEventPages, type EventPagesQuery } from './useEventPages';

export interface EventListResult {
  /** Undefined until data is available. */
  events: DrivingEvent[] | undefined;
  query: EventPagesQuery;
  updatedAtMs: number;
}

function useViewedMarks(): Record<string, string> | undefined {
  const driverId = useDriver().id;
  return useLocalQuery(['viewedMarks'], (database) => getViewedMarks(database, driverId)).data;
}

/** The server's events with this phone's viewed marks applied. */
export function useEventList({ onlyNew, behaviour, range }: EventFilter): EventListResult {
  const { timezone } = useDriver();
  const viewedMarks = useViewedMarks();
  const query = useEventPages({ onlyNew, behaviour, range });
  const unfilteredQuery = useEventPages({});
  // A filter that cannot be fetched is applied to the saved unfiltered list.
  const { data, dataUpdatedAt, hasNextPage } = query.isLoadingError ? unfilteredQuery : query;

  const events = useMemo(
    () =>
      data?.pages
        .flatMap((page) => page.events)
        .map((event) => ({ ...event, viewedAt: event.viewedAt ?? viewedMarks?.[event.id] ?? null }))
        .filter((event) => matchesFilter(event, { onlyNew, behaviour, range }, timezone)),
    [data, viewedMarks, onlyNew, behaviour, range, timezone],
  );
  // No match in a partial list does not prove that the server has none.
  const isInconclusive = query.isLoadingError && hasNextPage && events?.length === 0;
  return { events: isInconclusive ? undefined : events, query, updatedAtMs: dataUpdatedAt };
}

/** `ids` holds the newest unviewed events, and can be shorter than `count`. */
export function useNewEvents(): { count: number; ids: string[] } {
  const viewedMarks = useViewedMarks();
  const firstPage = useEventPages({}).data?.pages[0];
  if (!firstPage || !viewedMarks) return { count: 0, ids: [] };

  const ids = firstPage.newEventIds.filter((id) => !viewedMarks[id]);
  const locallyViewedCount = firstPage.newEventIds.length - ids.length;
  return { count: firstPage.newCount - locallyViewedCount, ids };
}

/** Starts from the saved lists, so a listed event opens immediately, also offline. */
export function useDrivingEvent(eventId: string): UseQueryResult<DrivingEvent> {
  const queryClient = useQueryClient();
  return useServerQuery<DrivingEvent>(
    'events',
    ['detail', eventId],
    (api) => readBody(api.GET('/events/{event_id}', { params: { path: { event_id: eventId } } })),
    {
      initialData: () => findListedEvent(queryClient, eventId)?.event,
      initialDataUpdatedAt: () => findListedEvent(queryClient, eventId)?.updatedAtMs,
      gcTime: 0,
    },
  );
}

export function useEventComments(event: DrivingEvent): EventComment[] {
  const { data: localComments = [] } = useLocalQuery(['eventComments', event.id], (database) =>
    listEventComments(database, event.id),
  );
  return mergeComments(event.comments, localComments);
}
