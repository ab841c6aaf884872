import { millisecondsInDay } from 'date-fns/constants';

import { addDaysToIsoDate, getInstantMs, type IsoDate } from './timeZone';

/** A log day as a number of calendar days since 1970-01-01, so that the rules can count days. */
export type DayIndex = number;

// A time zone conversion costs more than applying every rule to the day's records.
const dayStartCache = new Map<string, number>();

export function getDateOfDay(dayIndex: DayIndex): IsoDate {
  return addDaysToIsoDate('1970-01-01', dayIndex);
}

export function getDayStartMs(dayIndex: DayIndex, timezone: string): number {
  const cacheKey = `${timezone} ${dayIndex}`;
  let startMs = dayStartCache.get(cacheKey);
  if (startMs === undefined) {
    startMs = getInstantMs(getDateOfDay(dayIndex), timezone);
    dayStartCache.set(cacheKey, startMs);
  }
  return startMs;
}

export function getDayIndex(instantMs: number, timezone: string): DayIndex {
  const utcDayIndex = Math.floor(instantMs / millisecondsInDay);
  if (instantMs < getDayStartMs(utcDayIndex, timezone)) return utcDayIndex - 1;
  return instantMs < getDayStartMs(utcDayIndex + 1, timezone) ? utcDayIndex : utcDayIndex + 1;
}
