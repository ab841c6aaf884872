import { useMemo, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ErrorState } from '../../../components/ErrorState';
import { SavedDataBanner } from '../../../components/SavedDataBanner';
import { SCREEN_CONTENT_STYLE } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { Skeleton } from '../../../components/Skeleton';
import { StateView } from '../../../components/StateView';
import type { Position } from '../../../domain/location';
import { NEARBY_RADIUS_LABELS } from '../../../domain/proximity';
import { listNearbySegments, MAX_REPORT_AGE_HOURS } from '../../../domain/roadConditions';
import { useRoadSegments } from '../../../hooks/map/useRoadSegments';
import { useNowMs } from '../../../hooks/useNowMs';
import { usePreferences } from '../../../hooks/usePreferences';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { SegmentRow } from './SegmentRow';

export const SKELETON_HEIGHTS = [70, 70, 70, 70, 70];

type Props = Readonly<{ origin: Position; originLabel: string }>;

export function SegmentList({ origin, originLabel }: Props): ReactNode {
  const { data, dataUpdatedAt, error, refetch } = useRoadSegments(origin);
  const nowMs = useNowMs(30_000);
  const refreshControl = useRefreshControl(refetch);
  const segments = useMemo(() => listNearbySegments(data ?? [], origin), [data, origin]);
  const rangeLabel = `${NEARBY_RADIUS_LABELS[usePreferences().units]} of ${originLabel}`;

  function renderEmptyState(): ReactNode {
    if (data) {
      return (
        <StateView
          icon="weather-cloudy"
          tone="neutral"
          title="No reports nearby"
          message={`Nothing is reported within ${rangeLabel}. Roads may still be wet or icy.`}
        />
      );
    }
    if (!error) return <Skeleton heights={SKELETON_HEIGHTS} />;
    return <ErrorState title="Can’t load road conditions" error={error} onRetry={refetch} />;
  }

  return (
    <FlatList
      data={segments}
      keyExtractor={({ segmentId }) => segmentId}
      renderItem={({ item }) => <SegmentRow segment={item} origin={origin} nowMs={nowMs} />}
      ListHeaderComponent={
        <View style={styles.spacing}>
          {data && error && (
            <SavedDataBanner error={error} updatedAtMs={dataUpdatedAt} onRetry={refetch} />
          )}
          {segments.length > 0 && (
            <>
              <AppText variant="secondary" color="textMuted">
                Roads change fast, so trust what you see. A report more than {MAX_REPORT_AGE_HOURS}{' '}
                hours old shows as unknown.
              </AppText>
              <SectionHeader title={`Within ${rangeLabel}`} />
            </>
          )}
        </View>
      }
      ListEmptyComponent={<View style={styles.emptyState}>{renderEmptyState()}</View>}
      refreshControl={refreshControl}
      contentContainerStyle={[SCREEN_CONTENT_STYLE, styles.spacing]}
    />
  );
}

const styles = StyleSheet.create({
  spacing: { gap: 8 },
  emptyState: { flexGrow: 1 },
});
