import { tzOffset } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { getDayIndex, getDayStartMs } from '../../logDays';

/** Negative west of Greenwich. It converts time zones only on the day of a daylight-saving change. */
export function getUtcOffsetMs(instantMs: number, timezone: string): number {
  const dayIndex = getDayIndex(instantMs, timezone);
  const startMs = getDayStartMs(dayIndex, timezone);
  const isOffsetConstant = getDayStartMs(dayIndex + 1, timezone) - startMs === millisecondsInDay;
  return isOffsetConstant
    ? dayIndex * millisecondsInDay - startMs
    : tzOffset(timezone, new Date(instantMs)) * millisecondsInMinute;
}

/** Two digits, for example "06" for Chicago in winter. */
export function formatHoursBehindUtc(instantMs: number, timezone: string): string {
  return String(-getUtcOffsetMs(instantMs, timezone) / millisecondsInHour).padStart(2, '0');
}
