import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';

import { hasStatus } from '../../../api/errors';
import { Button } from '../../../components/Button';
import { ErrorState } from '../../../components/ErrorState';
import { SavedDataBanner } from '../../../components/SavedDataBanner';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SectionHeader } from '../../../components/SectionHeader';
import { Skeleton } from '../../../components/Skeleton';
import { StateView } from '../../../components/StateView';
import type { DrivingEvent } from '../../../domain/check-in/events';
import { formatDayAndTime } from '../../../domain/check-in/eventText';
import { useDrivingEvent, useNewEvents } from '../../../hooks/check-in/useEvents';
import { useToday } from '../../../hooks/check-in/useToday';
import { useDriver } from '../../../hooks/useDriver';
import { useIsWideLayout } from '../../../hooks/useIsWideLayout';
import { useRuntime } from '../../../hooks/useRuntime';
import { CommentForm } from './CommentForm';
import { EventComments } from './EventComments';
import { EventSummary } from './EventSummary';
import { EventVideo } from './EventVideo';

export function EventDetailScreen({ route }: StaticScreenProps<{ eventId: string }>): ReactNode {
  const { data: event, dataUpdatedAt, error, refetch } = useDrivingEvent(route.params.eventId);
  const header = <ScreenHeader title="Event" />;

  if (hasStatus(error, 404)) {
    return (
      <Screen header={header}>
        <StateView
          icon="video-off-outline"
          tone="neutral"
          title="This event was removed"
          message="Your fleet took it back, so it no longer counts in your totals."
        />
      </Screen>
    );
  }
  if (event) {
    const banner = <SavedDataBanner error={error} updatedAtMs={dataUpdatedAt} onRetry={refetch} />;
    return <EventDetail event={event} banner={banner} />;
  }
  return (
    <Screen header={header}>
      {error ? (
        <ErrorState title="Can’t load this event" error={error} onRetry={refetch} />
      ) : (
        <Skeleton heights={[200, 82, 76, 140]} />
      )}
    </Screen>
  );
}

function EventDetail({
  event,
  banner,
}: Readonly<{ event: DrivingEvent; banner: ReactNode }>): ReactNode {
  const navigation = useNavigation();
  const { checkIn, reportError } = useRuntime();
  const { timezone } = useDriver();
  const today = useToday();
  const isWideLayout = useIsWideLayout();
  const nextEventId = useNewEvents().ids.find((id) => id !== event.id);

  useEffect(() => {
    if (event.viewedAt === null) checkIn.markEventViewed(event.id).catch(reportError);
  }, [checkIn, event.id, event.viewedAt, reportError]);

  function openNextEvent(): void {
    navigation.dispatch(StackActions.replace('EventDetail', { eventId: nextEventId }));
  }

  const nextButton = nextEventId && (
    <Button
      label="Next new event"
      variant="tonal"
      size={isWideLayout ? 'compact' : 'regular'}
      onPress={openNextEvent}
    />
  );
  const title = formatDayAndTime(event.occurredAt, timezone, today);

  return (
    <Screen
      header={<ScreenHeader title={title} trailing={isWideLayout && nextButton} />}
      footer={!isWideLayout && nextButton}
    >
      {banner}
      <EventVideo event={event} />
      <EventSummary event={event} />
      <SectionHeader title="Your side" />
      <EventComments event={event} />
      <CommentForm eventId={event.id} />
    </Screen>
  );
}
