import type { ReactNode } from 'react';

import { Pill } from '../../../components/Pill';
import { findFirstLimit, getTimerLevel } from '../../../domain/hours/firstLimit';
import { formatSpokenDuration, formatTimer } from '../../../domain/hours/text/durationText';
import { TIMER_LABELS } from '../../../domain/hours/text/ruleText';
import { useHours } from '../../../hooks/eld/useHours';
import { useEntitlement } from '../../../hooks/useEntitlement';
import { TIMER_STYLES } from './timerStyle';

/** The time until the first limit, for Driving Mode. Absent without the ELD or a restored log. */
export function DriveTimePill(): ReactNode {
  const hasEld = useEntitlement('eld');
  const snapshot = useHours();
  if (!hasEld || !snapshot) return null;

  const { rule, remainingMs } = findFirstLimit(snapshot.hours);
  const level = getTimerLevel(remainingMs);
  const { tone, icon } = TIMER_STYLES[level];

  return (
    <Pill
      accessible
      role="timer"
      aria-label={`${TIMER_LABELS[rule]} ${formatSpokenDuration(remainingMs)}`}
      label={`${TIMER_LABELS[rule]} ${formatTimer(remainingMs)}`}
      icon={level === 'normal' ? 'timer-outline' : icon}
      tone={level === 'normal' ? 'neutral' : tone}
    />
  );
}
