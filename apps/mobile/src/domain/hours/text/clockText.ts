import { millisecondsInDay } from 'date-fns/constants';

import { getDayIndex } from '../../logDays';
import { formatInstant, formatZoneName } from '../../timeZone';
import { roundUpToMinute } from './durationText';

/** Beyond this distance from the present, a weekday alone is ambiguous. */
const MAX_WEEKDAY_DISTANCE_MS = 6 * millisecondsInDay;

/** For example "1:30 PM" today, "Sat 1:30 PM" within a week, and otherwise "Jan 2, 1:30 PM". */
export function formatClockTime(instantMs: number, nowMs: number, timezone: string): string {
  if (getDayIndex(instantMs, timezone) === getDayIndex(nowMs, timezone)) {
    return formatInstant(instantMs, timezone, 'h:mm a');
  }
  const isWithinWeek = Math.abs(instantMs - nowMs) < MAX_WEEKDAY_DISTANCE_MS;
  return formatInstant(instantMs, timezone, isWithinWeek ? 'EEE h:mm a' : 'MMM d, h:mm a');
}

/** Adds the name of `timezone`, because the phone's clock can be in another zone. */
export function formatZonedTime(instantMs: number, nowMs: number, timezone: string): string {
  return `${formatClockTime(instantMs, nowMs, timezone)} ${formatZoneName(instantMs, timezone)}`;
}

/** Rounds up, so that a driver who starts at the displayed time has completed the rest. */
export function formatCompletionTime(instantMs: number, nowMs: number, timezone: string): string {
  return formatZonedTime(roundUpToMinute(instantMs), nowMs, timezone);
}
