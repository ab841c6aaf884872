import { millisecondsInMinute } from 'date-fns/constants';

import { DUTY_STATUSES, type DutyStatus, type SpecialCategory } from '../eld/events';
import { getDayBounds, type IsoDate } from '../timeZone';
import type { DutyStatusChange } from './dutyHistory';
import type { DutySpan } from './rules/workPeriods';
import type { Violation } from './violation';

export interface DaySegment extends DutySpan {
  specialCategory: SpecialCategory | null;
}

export interface DayLog {
  date: IsoDate;
  timezone: string;
  startMs: number;
  /** Exclusive; 23, 24 or 25 hours after `startMs`. */
  endMs: number;
  isInProgress: boolean;
  /** Contiguous from `startMs` to `endMs`, or to the present while the day is in progress. */
  segments: DaySegment[];
  totalsMs: Record<DutyStatus, number>;
}

interface DayLogInput {
  /** Sorted by `startAt`. Time before the first record counts as off duty. */
  dutyRecords: readonly DutyStatusChange[];
  date: IsoDate;
  timezone: string;
  nowMs: number;
}

export function getDayLog({ dutyRecords, date, timezone, nowMs }: DayLogInput): DayLog {
  const { startMs, endMs } = getDayBounds(date, timezone);
  const loggedUntilMs = Math.min(endMs, nowMs);
  const firstIndex = countRecordsUntil(dutyRecords, startMs);
  const dayRecords: DutyStatusChange[] = [
    { status: 'OFF', ...dutyRecords[firstIndex - 1], startAt: startMs },
    ...dutyRecords.slice(firstIndex, countRecordsUntil(dutyRecords, loggedUntilMs)),
  ];
  const segments = dayRecords
    .map((record, index) => ({
      status: record.status,
      specialCategory: record.specialCategory ?? null,
      startMs: record.startAt,
      endMs: dayRecords[index + 1]?.startAt ?? loggedUntilMs,
    }))
    .filter((segment) => segment.startMs < segment.endMs);

  const totalsMs = { OFF: 0, SB: 0, D: 0, ON: 0 };
  for (const segment of segments) totalsMs[segment.status] += segment.endMs - segment.startMs;
  const isInProgress = startMs <= nowMs && nowMs < endMs;
  return { date, timezone, startMs, endMs, isInProgress, segments, totalsMs };
}

/** Rounds to whole minutes by largest remainder, so that the displayed totals add up to the day. */
export function roundDayTotals(totalsMs: DayLog['totalsMs']): DayLog['totalsMs'] {
  const getRemainderMs = (status: DutyStatus): number => totalsMs[status] % millisecondsInMinute;
  const remainderMs = DUTY_STATUSES.reduce((sumMs, status) => sumMs + getRemainderMs(status), 0);
  const roundedUpStatuses = [...DUTY_STATUSES]
    .sort((first, second) => getRemainderMs(second) - getRemainderMs(first))
    .slice(0, Math.floor(remainderMs / millisecondsInMinute));

  const roundedMs = { ...totalsMs };
  for (const status of DUTY_STATUSES) roundedMs[status] -= getRemainderMs(status);
  for (const status of roundedUpStatuses) roundedMs[status] += millisecondsInMinute;
  return roundedMs;
}

/** Returns the violations that overlap `day`, cut to its bounds. */
export function clipViolationsToDay(violations: readonly Violation[], day: DayLog): Violation[] {
  return violations
    .filter(({ startAt, endAt }) => startAt < day.endMs && endAt > day.startMs)
    .map((violation) => ({
      ...violation,
      startAt: Math.max(violation.startAt, day.startMs),
      endAt: Math.min(violation.endAt, day.endMs),
    }));
}

/** Binary search for the number of sorted `dutyRecords` that start at or before `instantMs`. */
export function countRecordsUntil(
  dutyRecords: readonly DutyStatusChange[],
  instantMs: number,
): number {
  let lowIndex = 0;
  let highIndex = dutyRecords.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const record = dutyRecords[middleIndex];
    if (record && record.startAt <= instantMs) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}
