import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';

import { Banner } from '../../components/Banner';
import { ErrorState } from '../../components/ErrorState';
import { SavedDataBanner } from '../../components/SavedDataBanner';
import { SCREEN_CONTENT_STYLE } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Skeleton } from '../../components/Skeleton';
import { getEventDate, type DrivingEvent } from '../../domain/check-in/events';
import { formatRelativeDay, formatTimeOfDay } from '../../domain/check-in/eventText';
import { refetchEvents, type EventPagesQuery } from '../../hooks/check-in/useEventPages';
import type { EventListResult } from '../../hooks/check-in/useEvents';
import { useToday } from '../../hooks/check-in/useToday';
import { useDriver } from '../../hooks/useDriver';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { SPACING } from '../../theme/metrics';
import { EventRow } from './EventRow';

const ROW_HEIGHT = 104;
const ROW_GAP = 10;

type Props = Readonly<{
  list: EventListResult;
  header: ReactNode;
  emptyState: ReactNode;
  isGroupedByDay?: boolean;
}>;

export function EventList({ list, header, emptyState, isGroupedByDay = false }: Props): ReactNode {
  const { events, query, updatedAtMs } = list;
  const { timezone } = useDriver();
  const today = useToday();
  const queryClient = useQueryClient();
  const refetchData = (): Promise<void> => refetchEvents(queryClient);
  const refreshControl = useRefreshControl(refetchData);

  function renderEvent({ item: event, index }: ListRenderItemInfo<DrivingEvent>): ReactElement {
    const date = getEventDate(event, timezone);
    const previousEvent = events?.[index - 1];
    const isFirstOfDay = !previousEvent || getEventDate(previousEvent, timezone) !== date;
    const timeLabel = isGroupedByDay
      ? formatTimeOfDay(event.occurredAt, timezone)
      : formatRelativeDay(date, today);
    return (
      <View style={styles.item}>
        {isGroupedByDay && isFirstOfDay && (
          <SectionHeader title={formatRelativeDay(date, today, 'EEEE, MMM d')} />
        )}
        <EventRow event={event} timeLabel={timeLabel} />
      </View>
    );
  }

  function renderPlaceholder(): ReactNode {
    if (events) return emptyState;
    if (query.isError)
      return (
        <ErrorState title="Can’t load your events" error={query.error} onRetry={refetchData} />
      );
    return <Skeleton heights={[ROW_HEIGHT, ROW_HEIGHT, ROW_HEIGHT, ROW_HEIGHT]} />;
  }

  async function loadNextPage(): Promise<void> {
    // Waits for a refetch in progress, which `fetchNextPage` would otherwise cancel.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlatList
      testID="event-list"
      data={events}
      renderItem={renderEvent}
      refreshControl={refreshControl}
      onEndReached={query.hasNextPage && !query.isError ? loadNextPage : undefined}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {events && (
            <SavedDataBanner error={query.error} updatedAtMs={updatedAtMs} onRetry={refetchData} />
          )}
          {header}
        </View>
      }
      ListEmptyComponent={<View style={styles.placeholder}>{renderPlaceholder()}</View>}
      ListFooterComponent={query.hasNextPage ? <NextPageStatus query={query} /> : null}
    />
  );
}

function NextPageStatus({ query }: Readonly<{ query: EventPagesQuery }>): ReactNode {
  return (
    <View style={styles.item}>
      {query.isError && !query.isFetching ? (
        <Banner
          title="Can’t load older events"
          action={{ label: 'Retry', onPress: query.fetchNextPage }}
        />
      ) : (
        <Skeleton heights={[ROW_HEIGHT]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // FlatList leaves a container's `gap` out of its offsets, so each item has padding instead.
  content: { ...SCREEN_CONTENT_STYLE, gap: 0 },
  header: { gap: SPACING.gap },
  item: { gap: ROW_GAP, paddingTop: ROW_GAP },
  placeholder: { flexGrow: 1, paddingTop: SPACING.gap },
});
