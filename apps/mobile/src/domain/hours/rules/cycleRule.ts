import { getDayIndex, getDayStartMs, type DayIndex } from '../../logDays';
import { isRestStatus, type DutyHistory } from '../dutyHistory';
import { CYCLES, RESTART_MS } from '../limits';
import {
  appendViolation,
  findViolation,
  type LinkedViolations,
  type Violation,
} from '../violation';
import type { WorkPeriod } from './workPeriods';

type CycleSettings = Pick<DutyHistory, 'timezone' | 'cycleRule'>;

/** The log days that the cycle covers on one day. */
export interface CycleDays {
  dayIndex: DayIndex;
  dayEndMs: number;
  /** On-duty time since the last restart on each of the previous 7 or 6 days, oldest first. */
  previousDaysMs: number[];
  todayMs: number;
  totalMs: number;
}

export interface CycleState {
  /** Undefined before the first work, and after a restart. */
  days?: CycleDays;
  violations: LinkedViolations;
}

export const INITIAL_CYCLE_STATE: CycleState = { violations: undefined };

export function advanceCycle(
  state: CycleState,
  period: WorkPeriod,
  settings: CycleSettings,
): CycleState {
  const { limitMs } = CYCLES[settings.cycleRule];
  let { days, violations } = state;
  for (const span of period.spans) {
    if (isRestStatus(span.status)) continue;
    // Hours return at midnight, so a span that crosses it is judged one day at a time.
    for (let startMs = span.startMs; startMs < span.endMs; startMs = days.dayEndMs) {
      days = rollCycleDays(days, startMs, settings);
      const endMs = Math.min(span.endMs, days.dayEndMs);
      if (span.status === 'D') {
        const violation = findViolation('CYCLE', { startMs, endMs }, limitMs - days.totalMs);
        if (violation) violations = mergeViolation(violations, violation);
      }
      const onDutyMs = endMs - startMs;
      days = { ...days, todayMs: days.todayMs + onDutyMs, totalMs: days.totalMs + onDutyMs };
    }
  }
  return { days: period.rest.durationMs >= RESTART_MS ? undefined : days, violations };
}

/** Moves the cycle forward to the log day of `instantMs`, dropping the days that leave it. */
export function rollCycleDays(
  days: CycleDays | undefined,
  instantMs: number,
  { timezone, cycleRule }: CycleSettings,
): CycleDays {
  if (days && instantMs < days.dayEndMs) return days;

  const dayIndex = getDayIndex(instantMs, timezone);
  const retainedDaysMs = days
    ? [...days.previousDaysMs, days.todayMs].slice(dayIndex - days.dayIndex)
    : [];
  const idleDayCount = CYCLES[cycleRule].dayCount - 1 - retainedDaysMs.length;
  return {
    dayIndex,
    dayEndMs: getDayStartMs(dayIndex + 1, timezone),
    previousDaysMs: retainedDaysMs.concat(new Array<number>(idleDayCount).fill(0)),
    todayMs: 0,
    totalMs: retainedDaysMs.reduce((totalMs, dayMs) => totalMs + dayMs, 0),
  };
}

/** Joins a violation that continues across midnight to its first part. */
function mergeViolation(list: LinkedViolations, violation: Violation): LinkedViolations {
  return list?.violation.endAt === violation.startAt
    ? appendViolation(list.previous, { ...violation, startAt: list.violation.startAt })
    : appendViolation(list, violation);
}
