import { millisecondsInHour } from 'date-fns/constants';
import { isSameMinute } from 'date-fns/isSameMinute';
import { startOfMinute } from 'date-fns/startOfMinute';

import {
  addDaysToIsoDate,
  formatInstant,
  getDayBounds,
  getInstantMs,
  getIsoDate,
  type IsoDate,
} from '../../timeZone';
import type { ResolvedLog } from '../log';
import { findEntryAt, type TimelineEntry } from '../timeline';

const SUGGESTED_DURATION_MS = millisecondsInHour / 2;

/** `hour` is from 0 to 23. */
export interface ClockTime {
  hour: number;
  minute: number;
}

export function getClockTime(instantMs: number, timezone: string): ClockTime {
  return {
    hour: Number(formatInstant(instantMs, timezone, 'H')),
    minute: Number(formatInstant(instantMs, timezone, 'm')),
  };
}

/** In the hour that repeats when daylight saving ends, the instant nearer to `referenceMs` wins. */
export function resolveClockTime(
  { date, hour, minute }: ClockTime & { date: IsoDate },
  timezone: string,
  referenceMs: number,
): number {
  const instantMs = getInstantMs(date, timezone, hour, minute);
  const repeatedMs = instantMs + Math.sign(referenceMs - instantMs) * millisecondsInHour;
  const isRepeated = getClockTime(repeatedMs, timezone).hour === hour;
  const isNearer = Math.abs(repeatedMs - referenceMs) < Math.abs(instantMs - referenceMs);
  return isRepeated && isNearer ? repeatedMs : instantMs;
}

/** A picker has no seconds, so the minute of the original start or of a drive's end means that. */
export function restoreSeconds(
  pickedMs: number,
  log: ResolvedLog,
  original: TimelineEntry | undefined,
): number {
  const exactInstantsMs = [original?.startAt, ...log.drivingIntervals.map(({ endAt }) => endAt)];
  const exactMs = exactInstantsMs.find(
    (instantMs) => instantMs && isSameMinute(instantMs, pickedMs),
  );
  return exactMs ?? pickedMs;
}

/** The log days, at most one away, to which `entry` can move without passing its neighbors. */
export function listReachableDates(
  log: ResolvedLog,
  entry: TimelineEntry,
  timezone: string,
  nowMs: number,
): IsoDate[] {
  const previousEntry = log.timeline.find(({ endAt }) => endAt === entry.startAt);
  const firstDate = getIsoDate(previousEntry?.startAt ?? 0, timezone);
  const lastDate = getIsoDate(entry.endAt ?? nowMs, timezone);
  return [-1, 0, 1]
    .map((dayCount) => addDaysToIsoDate(getIsoDate(entry.startAt, timezone), dayCount))
    .filter((date) => firstDate <= date && date <= lastDate);
}

/** The initial start of an added record: the middle of the day's last period outside driving. */
export function suggestStartMs(
  log: ResolvedLog,
  date: IsoDate,
  timezone: string,
  nowMs: number,
): number {
  const { startMs, endMs } = getDayBounds(date, timezone);
  const entry = log.timeline
    .filter(({ status, startAt }) => status !== 'D' && startAt < endMs)
    .at(-1);
  const periodStartMs = Math.max(entry?.startAt ?? startMs, startMs);
  const periodEndMs = Math.max(Math.min(entry?.endAt ?? nowMs, endMs), startMs);
  return startOfMinute((periodStartMs + periodEndMs) / 2).getTime();
}

/** The initial end of an added record, within its log day and the period that it interrupts. */
export function suggestEndMs(
  log: ResolvedLog,
  startMs: number,
  timezone: string,
  nowMs: number,
): number {
  const dayEndMs = getDayBounds(getIsoDate(startMs, timezone), timezone).endMs;
  const periodEndMs = findEntryAt(log.timeline, startMs)?.endAt ?? nowMs;
  return startOfMinute(
    Math.min(startMs + SUGGESTED_DURATION_MS, periodEndMs, dayEndMs - 1),
  ).getTime();
}
