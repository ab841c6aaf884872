import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { SectionList, StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { ErrorState } from '../../../components/ErrorState';
import { SavedDataBanner } from '../../../components/SavedDataBanner';
import { Screen, SCREEN_CONTENT_STYLE } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SectionHeader } from '../../../components/SectionHeader';
import { Skeleton } from '../../../components/Skeleton';
import { StateView } from '../../../components/StateView';
import { formatRelativeDay } from '../../../domain/check-in/eventText';
import { getIsoDate } from '../../../domain/timeZone';
import {
  useInspectionDownloadError,
  useInspectionHistory,
} from '../../../hooks/eld/useInspections';
import { useDriver } from '../../../hooks/useDriver';
import { useNowMs } from '../../../hooks/useNowMs';
import { useRuntime } from '../../../hooks/useRuntime';
import { DraftCard, InspectionCard } from './InspectionCards';
import { useDaySections } from './useDaySections';
import { useStartInspection } from './useStartInspection';

export function InspectionListScreen(): ReactNode {
  const { inspections } = useRuntime();
  const { timezone } = useDriver();
  const today = getIsoDate(useNowMs(60_000), timezone);
  const { data: history, error: readError } = useInspectionHistory();
  const sections = useDaySections(history?.inspections);
  const error = useInspectionDownloadError() ?? readError;
  const { mutate: download, isPending } = useMutation({ mutationFn: inspections.download });
  const startInspection = useStartInspection(history?.inspections[0]);

  useEffect(() => download(), [download]);

  function renderEmptyState(): ReactElement {
    if (history?.downloadedAtMs) {
      return (
        <StateView
          icon="clipboard-check-outline"
          title="No inspections yet"
          message="Walk around your truck before you drive, and again when you’re done."
        />
      );
    }
    if (!error) return <Skeleton heights={[18, 80, 80, 80]} />;
    return (
      <ErrorState
        title="Can’t load past inspections"
        error={error}
        onRetry={download}
        isRetrying={isPending}
      />
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title="Inspections" />}
      footer={<Button label="New inspection" icon="plus" onPress={startInspection} />}
    >
      <SectionList
        sections={sections}
        keyExtractor={({ id }) => id}
        renderSectionHeader={({ section }) => (
          <SectionHeader title={formatRelativeDay(section.key, today, 'EEEE, MMM d')} />
        )}
        renderItem={({ item }) =>
          'signedAt' in item ? <InspectionCard inspection={item} /> : <DraftCard draft={item} />
        }
        ListHeaderComponent={
          history?.downloadedAtMs ? (
            <SavedDataBanner
              error={error}
              updatedAtMs={history.downloadedAtMs}
              onRetry={download}
            />
          ) : null
        }
        ListEmptyComponent={renderEmptyState()}
        stickySectionHeadersEnabled={false}
        initialNumToRender={20}
        contentContainerStyle={[SCREEN_CONTENT_STYLE, styles.list]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Each section ends with an empty footer cell, which doubles the gap between two days.
  list: { gap: 8 },
});
