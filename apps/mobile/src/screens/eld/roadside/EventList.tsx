import type { ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ListCard } from '../../../components/ListCard';
import { SectionHeader } from '../../../components/SectionHeader';
import type { ReportProfile } from '../../../domain/eld/report/dayHeader';
import type { FederalEvent } from '../../../domain/eld/report/federalCodes';
import type { LogReport } from '../../../domain/eld/report/logReport';
import { EventRow } from './EventRow';

type Props = Readonly<{ report: LogReport; profile: ReportProfile }>;

export function EventList({ report, profile }: Props): ReactNode {
  const dutyEvents = profile === 'driver' ? report.dutyEvents : report.unidentifiedEvents;
  const otherEvents = profile === 'driver' ? report.otherEvents : [];
  const renderRow = (event: FederalEvent): ReactNode => (
    <EventRow key={event.id} event={event} report={report} />
  );

  return (
    <>
      {dutyEvents.length > 0 ? (
        <ListCard>{dutyEvents.map(renderRow)}</ListCard>
      ) : (
        <Card>
          <AppText color="textMuted" isCentered>
            No duty status records on this day
          </AppText>
        </Card>
      )}
      {otherEvents.length > 0 && (
        <>
          <SectionHeader title="Other events" />
          <ListCard>{otherEvents.map(renderRow)}</ListCard>
        </>
      )}
    </>
  );
}
