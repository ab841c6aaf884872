import type { ReactNode } from 'react';

import { Card } from '../../../components/Card';
import { DutyGrid } from '../../../components/DutyGrid';
import { StatRow } from '../../../components/StatRow';
import { listCertificationDays } from '../../../domain/eld/certification';
import type { ReportProfile } from '../../../domain/eld/report/dayHeader';
import type { ReportSource } from '../../../domain/eld/report/logReport';
import { calculateMilesDriven } from '../../../domain/eld/report/milesDriven';
import { getDayLog } from '../../../domain/hours/dayLog';
import { formatTimer } from '../../../domain/hours/text/durationText';
import { getDayIndex } from '../../../domain/logDays';
import type { IsoDate } from '../../../domain/timeZone';

type Props = Readonly<{ source: ReportSource; date: IsoDate; profile: ReportProfile }>;

export function DayGridCard({ source, date, profile }: Props): ReactNode {
  const { nowMs } = source;
  const { timezone } = source.driver;
  const log = profile === 'driver' ? source.driverLog : source.deviceLog;
  const day = getDayLog({ dutyRecords: log.timeline, date, timezone, nowMs });
  const miles = calculateMilesDriven(log, day, source);

  const stats = [
    { label: 'Total hours', value: formatTimer(Math.min(day.endMs, nowMs) - day.startMs) },
    { label: 'Miles driven', value: miles?.toLocaleString('en-US') ?? 'N/A' },
  ];
  if (profile === 'driver') {
    const isCertified = listCertificationDays(log, getDayIndex(nowMs, timezone), timezone).some(
      (candidate) => candidate.date === date && candidate.status === 'certified',
    );
    stats.push({ label: 'Certified', value: isCertified ? 'Yes' : 'No' });
  }

  return (
    <Card>
      <DutyGrid day={day} size="large" />
      <StatRow stats={stats} />
    </Card>
  );
}
