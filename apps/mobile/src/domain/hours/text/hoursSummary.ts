import { millisecondsInMinute } from 'date-fns/constants';

import { getDayStartMs } from '../../logDays';
import {
  applyPendingSplit,
  findFirstLimit,
  getTimerLevel,
  hasDrivingTime,
  type FirstLimit,
  type TimerLevel,
} from '../firstLimit';
import type { HoursCalculator, HoursOfService } from '../hoursOfService';
import { listRestMilestones } from '../restMilestones';
import { formatCompletionTime } from './clockText';
import { formatDuration, roundUpToMinute } from './durationText';
import { describeReachedLimit, describeRemedy } from './remedyText';
import { getLimitName } from './ruleText';

export interface HoursSummary {
  level: TimerLevel;
  title: string;
  message: string;
}

/** The hours at one instant, with what is needed to forecast them. */
export interface HoursSnapshot {
  hours: HoursOfService;
  calculateHours: HoursCalculator;
  timezone: string;
}

/** States how long the driver may drive and which limit decides it, or else what to do. */
export function summarizeHours(snapshot: HoursSnapshot): HoursSummary {
  const { hours } = snapshot;
  const limit = findFirstLimit(hours);
  const level = getTimerLevel(limit.remainingMs);
  if (level !== 'expired') {
    return {
      level,
      title: `You can drive ${formatDuration(limit.remainingMs)}.`,
      message: `The ${getLimitName(limit)} comes first.`,
    };
  }

  return {
    level,
    title: describeExpiredLimit(limit, hours.status === 'D'),
    message: describeNextStep(snapshot),
  };
}

function describeExpiredLimit(limit: FirstLimit, isDriving: boolean): string {
  const excessMs = limit.usedMs - limit.limitMs;
  if (!isDriving || excessMs < millisecondsInMinute) return describeReachedLimit(limit);
  const relation = limit.rule === 'BREAK_30' ? 'late for' : 'over';
  return `${formatDuration(excessMs)} ${relation} the ${getLimitName(limit)}.`;
}

function describeNextStep(snapshot: HoursSnapshot): string {
  const { hours, timezone } = snapshot;
  const resumeAtMs = findResumeTimeMs(snapshot);
  if (resumeAtMs !== undefined) {
    return `You can drive again at ${formatCompletionTime(resumeAtMs, hours.nowMs, timezone)}.`;
  }
  const { rule, remainingMs } = findFirstLimit(applyPendingSplit(hours) ?? hours);
  return getTimerLevel(remainingMs) === 'expired'
    ? describeRemedy(rule, hours)
    : `You can drive ${formatDuration(remainingMs)} if you then finish a split.`;
}

/** Finds when staying in the current status restores driving time, through a rest or the recap. */
function findResumeTimeMs({ hours, calculateHours, timezone }: HoursSnapshot): number | undefined {
  if (hours.status === 'D') return undefined;
  // A restart completes within 34 hours, so only the next two midnights can precede it.
  const midnightsMs = [1, 2].map((dayOffset) =>
    getDayStartMs(hours.cycleDays.dayIndex + dayOffset, timezone),
  );
  return [...listRestMilestones(hours).map(({ completesAtMs }) => completesAtMs), ...midnightsMs]
    .map(roundUpToMinute)
    .sort((firstMs, secondMs) => firstMs - secondMs)
    .find((instantMs) => hasDrivingTime(calculateHours(instantMs)));
}
