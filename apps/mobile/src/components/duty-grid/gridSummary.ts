import { millisecondsInDay } from 'date-fns/constants';

import { DUTY_STATUS_LABELS, SPECIAL_CATEGORY_LABELS } from '../../domain/eld/labels';
import { roundDayTotals, type DayLog } from '../../domain/hours/dayLog';
import { formatSpokenDuration } from '../../domain/hours/text/durationText';
import { VIOLATION_TITLES } from '../../domain/hours/text/ruleText';
import type { Violation } from '../../domain/hours/violation';
import { formatIsoDate } from '../../domain/timeZone';
import { GRID_ROWS } from './gridLayout';

/** Returns undefined for a 24-hour day. */
export function describeDayLength({ startMs, endMs }: DayLog): string | undefined {
  return endMs - startMs === millisecondsInDay
    ? undefined
    : `The clocks change, so this day has ${formatSpokenDuration(endMs - startMs)}.`;
}

/** The text that a screen reader speaks in place of the drawing. */
export function summarizeGrid(day: DayLog, violations: Violation[]): string {
  const totalsMs = roundDayTotals(day.totalsMs);
  const categories = new Set(day.segments.flatMap(({ specialCategory }) => specialCategory ?? []));
  const sentences = [
    `Duty graph for ${formatIsoDate(day.date, 'EEEE, MMMM d')}`,
    ...GRID_ROWS.map(
      (status) => `${DUTY_STATUS_LABELS[status]} ${formatSpokenDuration(totalsMs[status])}`,
    ),
    ...[...categories].map((category) => `${SPECIAL_CATEGORY_LABELS[category]} included`),
    ...new Set(violations.map(({ rule }) => VIOLATION_TITLES[rule])),
  ];
  return `${sentences.join('. ')}.`;
}
