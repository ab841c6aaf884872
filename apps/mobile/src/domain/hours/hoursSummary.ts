import { millisecondsInMinute } from 'date-fns/constants';

import { formatCompletionTime } from './clockText';
import { formatDuration } from './durationText';
import {
  findFirstLimit,
  findSplitLimit,
  getTimerLevel,
  type FirstLimit,
  type TimerLevel,
} from './firstLimit';
import type { HoursCalculator, HoursOfService } from './hoursOfService';
import type { HoursRule } from './limits';
import { getDayStartMs } from './logDays';
import { listRestMilestones } from './restMilestones';
import { getLimitName } from './ruleText';

const REMEDIES: Record<HoursRule, string> = {
  DRIVE_11: 'rest 10 hours',
  WINDOW_14: 'rest 10 hours',
  BREAK_30: 'take 30 minutes',
  CYCLE: 'rest until hours return',
};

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

  const { title, message } = describeExpiredLimit(limit, hours.status === 'D');
  return { level, title, message: describeNextDrive(snapshot) ?? message };
}

function describeNextDrive(snapshot: HoursSnapshot): string | undefined {
  const { hours, timezone } = snapshot;
  const resumeAtMs = findResumeTimeMs(snapshot);
  if (resumeAtMs !== undefined) {
    return `You can drive again at ${formatCompletionTime(resumeAtMs, hours.nowMs, timezone)}.`;
  }
  const splitLimit = findSplitLimit(hours);
  return (
    splitLimit &&
    `You can drive ${formatDuration(splitLimit.remainingMs)} if you then finish a split.`
  );
}

export function describeExpiredLimit(
  limit: FirstLimit,
  isDriving: boolean,
): Omit<HoursSummary, 'level'> {
  const remedy = REMEDIES[limit.rule];
  const message = isDriving ? `Stop when safe and ${remedy}.` : `To drive, ${remedy}.`;
  const name = getLimitName(limit);
  const isBreak = limit.rule === 'BREAK_30';
  const excessMs = limit.usedMs - limit.limitMs;
  if (isDriving && excessMs >= millisecondsInMinute) {
    const title = `${formatDuration(excessMs)} ${isBreak ? 'late for' : 'over'} the ${name}.`;
    return { title, message };
  }
  return { title: `Your ${name} is ${isBreak ? 'due' : 'used up'}.`, message };
}

/** Finds when staying in the current status restores driving time, through a rest or the recap. */
function findResumeTimeMs({ hours, calculateHours, timezone }: HoursSnapshot): number | undefined {
  if (hours.status === 'D') return undefined;
  // A restart completes within 34 hours, so only the next two midnights can precede it.
  const midnightsMs = [1, 2].map((dayOffset) =>
    getDayStartMs(hours.cycleDays.dayIndex + dayOffset, timezone),
  );
  return [...listRestMilestones(hours).map(({ completesAtMs }) => completesAtMs), ...midnightsMs]
    .sort((firstMs, secondMs) => firstMs - secondMs)
    .find(
      (instantMs) =>
        getTimerLevel(findFirstLimit(calculateHours(instantMs)).remainingMs) !== 'expired',
    );
}
