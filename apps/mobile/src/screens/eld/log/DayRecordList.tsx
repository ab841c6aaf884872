import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/ListCard';
import { SyncBadge } from '../../../components/SyncBadge';
import { Touchable } from '../../../components/Touchable';
import { listDayRecords, type DayRecord } from '../../../domain/eld/dayRecords';
import { formatDuration } from '../../../domain/hours/text/durationText';
import { formatInstant, getDayBounds, type IsoDate } from '../../../domain/timeZone';
import { useDutyLog } from '../../../hooks/eld/useDutyLog';
import { useDriver } from '../../../hooks/useDriver';
import { useSheetState } from '../../../hooks/useSheetState';
import { useSyncStates } from '../../../hooks/useSyncStates';
import { RecordDetailsSheet } from './RecordDetailsSheet';
import { RecordRow } from './RecordRow';
import { joinDetails } from './recordText';

function formatRowTitle(
  { startAt, endAt, isConflict }: DayRecord,
  dayStartMs: number,
  timezone: string,
): string {
  const time = formatInstant(Math.max(startAt, dayStartMs), timezone, 'h:mm a');
  if (isConflict) return joinDetails(time, 'Not counted');
  if (startAt < dayStartMs) return joinDetails(time, 'Continued');
  return joinDetails(time, endAt === null ? 'Current' : formatDuration(endAt - startAt));
}

/** The duty records of one log day, newest first. */
export function DayRecordList({ date }: Readonly<{ date: IsoDate }>): ReactNode {
  const navigation = useNavigation();
  const { timezone } = useDriver();
  const { log, history } = useDutyLog();
  const getSyncState = useSyncStates();
  const detailsSheet = useSheetState<DayRecord>();
  const selectedRecord = detailsSheet.content;
  const dayBounds = getDayBounds(date, timezone);
  const dayRecords = listDayRecords(log, dayBounds);

  return (
    <>
      {dayRecords.length === 0 ? (
        <AppText color="textMuted" isCentered>
          No records on this day.
        </AppText>
      ) : (
        <ListCard>
          {dayRecords.map((dayRecord) => (
            <Touchable key={dayRecord.record.id} onPress={() => detailsSheet.open(dayRecord)}>
              <RecordRow
                record={dayRecord.record}
                title={formatRowTitle(dayRecord, dayBounds.startMs, timezone)}
                badge={
                  dayRecord.isConflict ? (
                    <Badge label="Conflict" tone="danger" icon="alert-outline" />
                  ) : (
                    <SyncBadge state={getSyncState(dayRecord.record.id)} />
                  )
                }
              />
            </Touchable>
          ))}
        </ListCard>
      )}
      {history === 'restored' && (
        <Button
          label="Add a missing record"
          variant="text"
          size="compact"
          icon="plus"
          onPress={() => navigation.navigate('EditRecord', { date })}
        />
      )}
      {selectedRecord && (
        <RecordDetailsSheet
          dayRecord={selectedRecord}
          isVisible={detailsSheet.isVisible}
          onClose={detailsSheet.close}
          onEdit={() =>
            navigation.navigate('EditRecord', { date, recordId: selectedRecord.record.id })
          }
        />
      )}
    </>
  );
}
