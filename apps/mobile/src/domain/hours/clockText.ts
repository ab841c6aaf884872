import { tzName, tzOffset } from '@date-fns/tz';
import { millisecondsInDay } from 'date-fns/constants';

import { formatInstant } from '../timeZone';
import { roundUpToMinute } from './durationText';
import { getDayIndex } from './logDays';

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

/**
 * Rounds up, so that a driver who starts at the displayed time has completed the rest. Names the
 * zone if the clocks change before then, because one hour occurs twice in the fall.
 */
export function formatCompletionTime(instantMs: number, nowMs: number, timezone: string): string {
  const completion = new Date(roundUpToMinute(instantMs));
  const timeText = formatClockTime(completion.getTime(), nowMs, timezone);
  const hasSameOffset = tzOffset(timezone, completion) === tzOffset(timezone, new Date(nowMs));
  return hasSameOffset ? timeText : `${timeText} ${tzName(timezone, completion, 'short')}`;
}
