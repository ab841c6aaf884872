import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { StatRow } from '../../components/StatRow';
import { getStatusLabel } from '../../domain/eld/labels';
import { formatZonedTime } from '../../domain/hours/text/clockText';
import { useDutyLog } from '../../hooks/eld/useDutyLog';
import { useHours } from '../../hooks/eld/useHours';
import { useRuntime } from '../../hooks/useRuntime';
import { UncertifiedDaysNotice } from '../eld/certify/UncertifiedDaysNotice';
import { getTimerStat, MAIN_RULES } from '../eld/hours/timerStyle';
import { RecordingWarning } from '../eld/recorder/RecordingWarning';
import { ToolTile } from './ToolTile';

export function EldTile({ onPress }: Readonly<{ onPress: () => void }>): ReactNode {
  const { log, history } = useDutyLog();
  const snapshot = useHours();
  if (!snapshot) {
    const subtitle =
      history === 'unknown' ? 'Hours unknown until your log downloads' : 'Downloading your log…';
    return <ToolTile tool="eld" subtitle={subtitle} onPress={onPress} />;
  }

  const { hours, timezone } = snapshot;
  const entry = log.timeline.at(-1);
  const subtitle = entry
    ? `${getStatusLabel(entry)} since ${formatZonedTime(entry.startAt, hours.nowMs, timezone)}`
    : 'No records yet';
  return (
    <ToolTile tool="eld" subtitle={subtitle} onPress={onPress} footer={<EldNotices />}>
      <StatRow stats={MAIN_RULES.map((rule) => getTimerStat(hours, rule))} />
    </ToolTile>
  );
}

function EldNotices(): ReactNode {
  // After sign-in, `CertificationReminder` shows the same count below Home.
  const isReminderDue = useStore(useRuntime().roadside.store, (state) => state.isReminderDue);
  return (
    <>
      <RecordingWarning />
      {!isReminderDue && <UncertifiedDaysNotice />}
    </>
  );
}
