import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Screen, SCREEN_CONTENT_STYLE } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SectionHeader } from '../../../components/SectionHeader';
import { StateView } from '../../../components/StateView';
import type { DayCertification } from '../../../domain/eld/certification';
import { isRestStatus } from '../../../domain/hours/dutyHistory';
import { formatCount } from '../../../domain/text';
import { useCertificationDays } from '../../../hooks/eld/useCertification';
import { useDutyLog } from '../../../hooks/eld/useDutyLog';
import { useHours } from '../../../hooks/eld/useHours';
import { useIsMoving } from '../../../hooks/useIsMoving';
import { useSheetState } from '../../../hooks/useSheetState';
import { SPACING } from '../../../theme/metrics';
import { DeletedDaysBanner } from '../log/DeletedDaysBanner';
import { ProposedEditsBanner } from '../log/ProposedEditsBanner';
import { IncompleteLogState } from '../roadside/IncompleteLogState';
import { SignDaySheet } from './SignDaySheet';
import { UncertifiedDayCard } from './UncertifiedDayCard';

export function CertifyLogsScreen(): ReactNode {
  const { history } = useDutyLog();
  const isMoving = useIsMoving();
  const header = <ScreenHeader title="Certify logs" />;

  if (isMoving) {
    return (
      <Screen header={header}>
        <StateView
          icon="steering"
          tone="neutral"
          title="Sign when you’re stopped"
          message="Your logs will be here once the truck is parked."
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} isScrollable={history !== 'restored'}>
      {history === 'restored' ? <UncertifiedDayList /> : <IncompleteLogState />}
    </Screen>
  );
}

function UncertifiedDayList(): ReactNode {
  const { log, retentionStartMs } = useDutyLog();
  const currentEntry = log.timeline.at(-1);
  const violations = useHours()?.hours.violations ?? [];
  const [requestedDate, setRequestedDate] = useState<string>();
  const signingSheet = useSheetState<DayCertification>();

  const openDays = useCertificationDays().filter(({ status }) => status !== 'certified');
  const listedDays = openDays.filter(({ date, isToday }) => !isToday || date === requestedDate);
  // 49 CFR 395.30(b)(2): a driver certifies after the day's last entry, which can be before midnight.
  const today = openDays.find(({ isToday }) => isToday);
  const hasFinishedToday =
    today &&
    currentEntry &&
    isRestStatus(currentEntry.status) &&
    currentEntry.startAt > today.startMs;

  return (
    <>
      <FlatList
        data={listedDays}
        keyExtractor={({ date }) => date}
        initialNumToRender={3}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        renderItem={({ item: day }) => (
          <UncertifiedDayCard
            day={day}
            violations={violations}
            onSign={() => signingSheet.open(day)}
          />
        )}
        ListHeaderComponentStyle={styles.listHeader}
        ListHeaderComponent={
          <>
            <ProposedEditsBanner />
            <DeletedDaysBanner />
            {listedDays.length > 0 && (
              <SectionHeader title={`${formatCount(listedDays.length, 'day')} to certify`} />
            )}
          </>
        }
        ListEmptyComponent={
          <StateView
            icon="check-decagram-outline"
            title={retentionStartMs === null ? 'All days are signed' : 'Recent days are signed'}
            message={
              today || !currentEntry
                ? 'Today’s log will be ready to sign at the end of the day.'
                : 'Today’s log is signed too. If it changes, you’ll be asked to sign it again.'
            }
          >
            {hasFinishedToday && (
              <Button
                label="I’m done for today"
                variant="outlined"
                onPress={() => setRequestedDate(today.date)}
              />
            )}
          </StateView>
        }
      />
      {signingSheet.content && (
        <SignDaySheet
          key={signingSheet.content.date}
          day={signingSheet.content}
          isVisible={signingSheet.isVisible}
          onClose={signingSheet.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ listHeader: { gap: SPACING.gap } });
