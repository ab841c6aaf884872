import type { ReactNode } from 'react';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { DetailList } from '../../../components/DetailList';
import { ListCard } from '../../../components/ListCard';
import { SectionHeader } from '../../../components/SectionHeader';
import { Sheet } from '../../../components/Sheet';
import { isAutomaticDriving } from '../../../domain/eld/automaticDriving';
import { listEarlierVersions, type DayRecord } from '../../../domain/eld/dayRecords';
import { getStatusLabel } from '../../../domain/eld/labels';
import { formatDuration } from '../../../domain/hours/text/durationText';
import { useDutyLog } from '../../../hooks/eld/useDutyLog';
import { useDriver } from '../../../hooks/useDriver';
import { useSyncStates } from '../../../hooks/useSyncStates';
import { RecordRow } from './RecordRow';
import { formatRecordTime, formatUserName, getLocationLabel } from './recordText';

type Props = Readonly<{
  dayRecord: DayRecord;
  isVisible: boolean;
  onClose: () => void;
  onEdit: () => void;
}>;

function formatDetails({ record, startAt, endAt }: DayRecord): Record<string, string | undefined> {
  const { odometer, proposedBy } = record;
  return {
    Duration: endAt === null ? '' : formatDuration(endAt - startAt),
    Location: getLocationLabel(record),
    Note: record.note,
    Truck: record.vehicle?.unitNumber,
    Odometer: odometer === null ? '' : `${Math.floor(odometer).toLocaleString('en-US')} mi`,
    'Engine hours': record.engineHours?.toLocaleString('en-US', { maximumFractionDigits: 1 }),
    'Suggested by': proposedBy ? formatUserName(proposedBy) : '',
  };
}

export function RecordDetailsSheet({ dayRecord, isVisible, onClose, onEdit }: Props): ReactNode {
  const { timezone } = useDriver();
  const { log, history, retentionStartMs } = useDutyLog();
  const { record, startAt, isConflict } = dayRecord;
  const earlierVersions = listEarlierVersions(log, record);
  const hasKnownNeighbors = history === 'restored' && startAt > (retentionStartMs ?? -Infinity);
  const canEdit = hasKnownNeighbors && !isConflict && !isAutomaticDriving(record);

  function startEdit(): void {
    onClose();
    onEdit();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={getStatusLabel(record)}
      message={formatRecordTime(startAt, timezone)}
      onDismiss={onClose}
      footer={
        <ButtonRow>
          <Button label="Close" variant="outlined" onPress={onClose} />
          {canEdit && <Button label="Edit" icon="pencil-outline" onPress={startEdit} />}
        </ButtonRow>
      }
    >
      <RecordNotices dayRecord={dayRecord} />
      <DetailList valuesByLabel={formatDetails(dayRecord)} />
      {earlierVersions.length > 0 && (
        <>
          <SectionHeader title="Before the edit" />
          <ListCard>
            {earlierVersions.map((version) => (
              <RecordRow
                key={version.id}
                record={version}
                title={formatRecordTime(version.startAt, timezone)}
              />
            ))}
          </ListCard>
        </>
      )}
    </Sheet>
  );
}

function RecordNotices({ dayRecord }: Pick<Props, 'dayRecord'>): ReactNode {
  const { record, isConflict } = dayRecord;
  const getSyncState = useSyncStates();
  return (
    <>
      {isConflict && (
        <Banner
          tone="danger"
          title="The truck was driving at this time"
          message="This record stays in your log, but your hours count the recorded driving."
        />
      )}
      {isAutomaticDriving(record) && (
        <Banner
          icon="lock-outline"
          title="Recorded by the truck"
          message="Federal rules don’t allow anyone to shorten this driving time."
        />
      )}
      {getSyncState(record.id) === 'rejected' && (
        <Banner
          tone="danger"
          title="Your fleet doesn’t have this record"
          message="It is saved on this phone and counts in your hours. Tell your fleet."
        />
      )}
    </>
  );
}
