import type { ReactNode } from 'react';

import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { TwoColumnLayout } from '../../../components/TwoColumnLayout';
import { getIsoDate } from '../../../domain/timeZone';
import { useDutyLog } from '../../../hooks/eld/useDutyLog';
import { useHours } from '../../../hooks/eld/useHours';
import { useDriver } from '../../../hooks/useDriver';
import { useIsMoving } from '../../../hooks/useIsMoving';
import { useIsWideLayout } from '../../../hooks/useIsWideLayout';
import { DayRecordList } from '../log/DayRecordList';
import { FutureRecordsBanner } from '../log/FutureRecordsBanner';
import { ProposedEditsBanner } from '../log/ProposedEditsBanner';
import { TripDetailsCard } from '../log/TripDetailsCard';
import { RecorderBanners } from '../recorder/RecorderBanners';
import { UnidentifiedDrivingBanner } from '../recorder/UnidentifiedDrivingBanner';
import { VehicleConnectionBadge } from '../recorder/VehicleConnectionBadge';
import { DayLogSection } from './DayLogSection';
import { GlanceView } from './GlanceView';
import { LogRestoreCard } from './LogRestoreCard';
import { TimersCard } from './TimersCard';

export function HoursScreen(): ReactNode {
  const isMoving = useIsMoving();
  const isWide = useIsWideLayout();
  return (
    <Screen
      isFullWidth={isWide}
      header={<ScreenHeader title="Hours of Service" trailing={<VehicleConnectionBadge />} />}
    >
      <RecorderBanners />
      {isMoving ? <MovingContent /> : <StationaryContent isWide={isWide} />}
    </Screen>
  );
}

function MovingContent(): ReactNode {
  const snapshot = useHours();
  return snapshot ? <GlanceView snapshot={snapshot} /> : <LogRestoreCard />;
}

function StationaryContent({ isWide }: Readonly<{ isWide: boolean }>): ReactNode {
  const snapshot = useHours();

  return (
    <>
      <FutureRecordsBanner />
      <UnidentifiedDrivingBanner />
      <ProposedEditsBanner />
      <TwoColumnLayout
        first={
          <>
            {snapshot ? <TimersCard snapshot={snapshot} /> : <LogRestoreCard />}
            {isWide && <TripDetailsCard />}
          </>
        }
        second={
          <>
            {snapshot ? <DayLogSection snapshot={snapshot} /> : <LatestRecords />}
            {!isWide && <TripDetailsCard />}
          </>
        }
      />
    </>
  );
}

/** A partial log has no grid, because the grid would draw its missing part as off duty. */
function LatestRecords(): ReactNode {
  const { timezone } = useDriver();
  const latestEntry = useDutyLog().log.timeline.at(-1);
  return latestEntry && <DayRecordList date={getIsoDate(latestEntry.startAt, timezone)} />;
}
