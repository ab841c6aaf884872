import { millisecondsToMinutes } from 'date-fns/millisecondsToMinutes';

import type { DutyStatus } from '../eld/events';
import { formatSpokenDuration } from './durationText';
import {
  findFirstLimit,
  findSplitLimit,
  getTimerLevel,
  WARNING_THRESHOLD_MIN,
  type FirstLimit,
} from './firstLimit';
import type { HoursOfService } from './hoursOfService';
import { describeExpiredLimit } from './hoursSummary';
import { getLimitName } from './ruleText';

const SPOKEN_THRESHOLDS_MIN = [0, 5, 15, WARNING_THRESHOLD_MIN];

interface HoursWarning {
  /** Identifies the status, limit and threshold. Of warnings with one key, only the first is spoken. */
  key: string;
  text: string;
}

/** Finds the first of the limits that count down in the current status. */
export function findRunningLimit(hours: HoursOfService): FirstLimit | undefined {
  if (hours.status === 'D') return findFirstLimit(hours);
  // Other work uses up the window and the cycle, which matters only with driving time left.
  return hours.status === 'ON' && hours.driveRemainingMs > 0
    ? findFirstLimit(hours, ['CYCLE', 'WINDOW_14'])
    : undefined;
}

/** Past the window, a driver who can finish a split is warned of the limits under that split. */
export function findDueWarning(hours: HoursOfService): HoursWarning | undefined {
  const limit = findRunningLimit(hours);
  if (!limit) return undefined;
  const splitLimit = findSplitLimit(hours);
  if (!splitLimit) return findThresholdWarning(limit, hours.status);
  return (
    findThresholdWarning(splitLimit, hours.status) ?? {
      key: `${hours.status} pendingSplit`,
      text: `Your ${getLimitName(limit)} is used up. Drive only if you will finish a split.`,
    }
  );
}

function findThresholdWarning(limit: FirstLimit, status: DutyStatus): HoursWarning | undefined {
  const remainingMin = millisecondsToMinutes(limit.remainingMs);
  const thresholdMin = SPOKEN_THRESHOLDS_MIN.find((candidateMin) => remainingMin <= candidateMin);
  if (thresholdMin === undefined) return undefined;
  return {
    key: `${status} ${limit.rule} ${thresholdMin}`,
    text: describeWarning(limit, status === 'D'),
  };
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
