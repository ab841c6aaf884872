import { millisecondsToMinutes } from 'date-fns/millisecondsToMinutes';

import {
  applyPendingSplit,
  findFirstLimit,
  WARNING_THRESHOLD_MIN,
  type FirstLimit,
} from '../firstLimit';
import type { HoursOfService } from '../hoursOfService';
import { formatSpokenDuration } from './durationText';
import { describeReachedLimit, describeRemedy } from './remedyText';
import { getLimitName } from './ruleText';

const SPOKEN_THRESHOLDS_MIN = [0, 5, 15, WARNING_THRESHOLD_MIN];
const SPLIT_CONDITION = 'Drive only if you will finish a split.';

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
  const splitHours = applyPendingSplit(hours);
  const limit = findRunningLimit(splitHours ?? hours);
  if (!limit) return undefined;

  const remainingMin = millisecondsToMinutes(limit.remainingMs);
  const thresholdMin = SPOKEN_THRESHOLDS_MIN.find((candidateMin) => remainingMin <= candidateMin);
  if (thresholdMin === undefined) return splitHours && createSplitWarning(hours);

  const key = `${hours.status} ${limit.rule} ${thresholdMin}`;
  if (thresholdMin === 0) {
    return { key, text: `${describeReachedLimit(limit)} ${describeRemedy(limit.rule, hours)}` };
  }
  const text = describeTimeLeft(limit);
  return splitHours ? { key: `${key} split`, text: `${text} ${SPLIT_CONDITION}` } : { key, text };
}

function createSplitWarning({ status, timers }: HoursOfService): HoursWarning {
  const reachedText = describeReachedLimit({ ...timers.WINDOW_14, rule: 'WINDOW_14' });
  return { key: `${status} split`, text: `${reachedText} ${SPLIT_CONDITION}` };
}

function describeTimeLeft(limit: FirstLimit): string {
  const timeText = formatSpokenDuration(limit.remainingMs);
  return limit.rule === 'BREAK_30'
    ? `Your break is due in ${timeText}.`
    : `${timeText} left on your ${getLimitName(limit)}.`;
}
