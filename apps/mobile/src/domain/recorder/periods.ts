import { millisecondsInDay } from 'date-fns/constants';

import type { Period } from '../period';

/** The time that `periods` cover between `fromMs` and `toMs`. They must not overlap. */
export function sumPeriodsMs(periods: readonly Period[], fromMs: number, toMs: number): number {
  return periods.reduce(
    (totalMs, { startMs, endMs }) =>
      totalMs + Math.max(Math.min(endMs, toMs) - Math.max(startMs, fromMs), 0),
    0,
  );
}

export function sumLast24HoursMs(periods: readonly Period[], nowMs: number): number {
  return sumPeriodsMs(periods, nowMs - millisecondsInDay, nowMs);
}

export function truncatePeriods(periods: readonly Period[], toMs: number): Period[] {
  return periods
    .filter(({ startMs }) => startMs < toMs)
    .map(({ startMs, endMs }) => ({ startMs, endMs: Math.min(endMs, toMs) }));
}

/** Joins `period` to the last one if they touch, and drops those more than 24 hours before it. */
export function appendPeriod(periods: readonly Period[], period: Period): Period[] {
  const recentPeriods = periods.filter(({ endMs }) => endMs > period.endMs - millisecondsInDay);
  const lastPeriod = recentPeriods.at(-1);
  if (!lastPeriod || lastPeriod.endMs < period.startMs) return [...recentPeriods, period];
  return [...recentPeriods.slice(0, -1), { startMs: lastPeriod.startMs, endMs: period.endMs }];
}
