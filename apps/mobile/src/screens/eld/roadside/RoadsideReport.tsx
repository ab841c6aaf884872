import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { Banner } from '../../../components/Banner';
import { ChipGroup } from '../../../components/ChipGroup';
import { TwoColumnLayout } from '../../../components/TwoColumnLayout';
import { getRoadsideRange, listRoadsideDates } from '../../../domain/eld/report/dateRanges';
import {
  buildDayHeader,
  formatFaults,
  type ReportProfile,
} from '../../../domain/eld/report/dayHeader';
import { buildLogReport, type ReportSource } from '../../../domain/eld/report/logReport';
import { getIsoDate, type IsoDate } from '../../../domain/timeZone';
import { useDutyLog } from '../../../hooks/eld/useDutyLog';
import { useEntitlement } from '../../../hooks/useEntitlement';
import { useRuntime } from '../../../hooks/useRuntime';
import { DayGridCard } from './DayGridCard';
import { DayHeaderCard } from './DayHeaderCard';
import { DaySelector } from './DaySelector';
import { EventList } from './EventList';
import { IncompleteLogState } from './IncompleteLogState';

const PROFILE_OPTIONS = [
  { value: 'driver', label: 'Driver’s log' },
  { value: 'unidentified', label: 'Unidentified driving' },
] as const;

export function RoadsideReport({ source }: Readonly<{ source: ReportSource }>): ReactNode {
  const registration = useStore(useRuntime().roadside.store, (state) => state.registration);
  const isLogComplete = useDutyLog().history === 'restored';
  const canDownloadLog = useEntitlement('eld');
  const isAwaitingDownload = !isLogComplete && canDownloadLog;
  const [selectedDate, setSelectedDate] = useState<IsoDate>();
  const [selectedProfile, setSelectedProfile] = useState<ReportProfile>('driver');

  const { timezone } = source.driver;
  const { malfunctionCodes } = source.vehicleState;
  const today = getIsoDate(source.nowMs, timezone);
  const dates = listRoadsideDates(today);
  const date = dates.find((candidate) => candidate === selectedDate) ?? today;
  const report = buildLogReport(source, { from: date, to: date });
  const unidentifiedDates = buildLogReport(source, getRoadsideRange(today)).unidentifiedEvents.map(
    ({ startAt }) => getIsoDate(startAt, timezone),
  );
  const hasUnidentifiedRecords = unidentifiedDates.length > 0;
  const profile = hasUnidentifiedRecords ? selectedProfile : 'driver';
  const header = buildDayHeader({ source, report, profile, registration });

  function selectProfile(newProfile: ReportProfile): void {
    setSelectedProfile(newProfile);
    const isDayEmpty = newProfile === 'unidentified' && !unidentifiedDates.includes(date);
    if (isDayEmpty) setSelectedDate(unidentifiedDates.at(-1));
  }

  return (
    <>
      <DaySelector
        dates={dates}
        markedDates={profile === 'unidentified' ? unidentifiedDates : []}
        value={date}
        onChange={setSelectedDate}
      />
      {malfunctionCodes.length > 0 && (
        <Banner tone="danger" title={`ELD malfunction: ${formatFaults(malfunctionCodes)}`} />
      )}
      {!isLogComplete && !canDownloadLog && (
        <Banner
          tone="warning"
          title="Only the logs saved on this phone"
          message="Records made on another phone may be missing."
        />
      )}
      {hasUnidentifiedRecords && (
        <ChipGroup
          label="Report"
          options={PROFILE_OPTIONS}
          value={profile}
          onChange={selectProfile}
        />
      )}
      <TwoColumnLayout
        first={
          <>
            <DayHeaderCard header={header} />
            {isAwaitingDownload ? (
              <IncompleteLogState />
            ) : (
              <DayGridCard source={source} date={date} profile={profile} />
            )}
          </>
        }
        second={
          (isLogComplete || report.dutyEvents.length > 0) && (
            <EventList report={report} profile={profile} />
          )
        }
      />
    </>
  );
}
