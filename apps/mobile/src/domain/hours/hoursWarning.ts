import { millisecondsToMinutes } from 'date-fns/millisecondsToMinutes';

import { formatSpokenDuration } from './durationText';
import {
  findFirstLimit,
  getTimerLevel,
  WARNING_THRESHOLD_MIN,
  type FirstLimit,
} from './firstLimit';
import type { HoursOfService } from './hoursOfService';
import { describeExpiredLimit } from './hoursSummary';
import { getLimitName } from './ruleText';

const SPOKEN_THRESHOLDS_MIN = [0, 5, 15, WARNING_THRESHOLD_MIN];

/** Finds the first of the limits that count down in the current status. */
export function findRunningLimit(hours: HoursOfService): FirstLimit | undefined {
  if (hours.status === 'D') return findFirstLimit(hours);
  // Other work uses up the window and the cycle, which matters only with driving time left.
  return hours.status === 'ON' && hours.driveRemainingMs > 0
    ? findFirstLimit(hours, ['CYCLE', 'WINDOW_14'])
    : undefined;
}

/** Finds the lowest threshold of a spoken warning that `remainingMs` has reached. */
export function findWarningThresholdMin(remainingMs: number): number | undefined {
  const remainingMin = millisecondsToMinutes(remainingMs);
  return SPOKEN_THRESHOLDS_MIN.find((thresholdMin) => remainingMin <= thresholdMin);
}

/** The text of a spoken warning or a notification. */
export function describeWarning(limit: FirstLimit, isDriving: boolean): string {
  if (getTimerLevel(limit.remainingMs) === 'expired') {
    // The excess is left out, because a speech engine misreads its abbreviated units.
    const { title, message } = describeExpiredLimit({ ...limit, usedMs: limit.limitMs }, isDriving);
    return `${title} ${message}`;
  }
  const timeText = formatSpokenDuration(limit.remainingMs);
  return limit.rule === 'BREAK_30'
    ? `Your break is due in ${timeText}.`
    : `${timeText} left on your ${getLimitName(limit)}.`;
}
