import { millisecondsToMinutes } from 'date-fns/millisecondsToMinutes';

import type { HoursOfService, HoursTimer } from './hoursOfService';
import type { HoursRule } from './limits';

export const WARNING_THRESHOLD_MIN = 30;

/** Of two limits that are reached together, the one that needs the longer rest comes first. */
const RULE_PRECEDENCE: readonly HoursRule[] = ['CYCLE', 'DRIVE_11', 'WINDOW_14', 'BREAK_30'];

export type TimerLevel = 'normal' | 'warning' | 'expired';

export interface FirstLimit extends HoursTimer {
  rule: HoursRule;
}

/** Compares whole minutes, so that the level always agrees with the displayed value. */
export function getTimerLevel(remainingMs: number): TimerLevel {
  const remainingMin = millisecondsToMinutes(remainingMs);
  if (remainingMin === 0) return 'expired';
  return remainingMin <= WARNING_THRESHOLD_MIN ? 'warning' : 'normal';
}

/** Finds the limit among `rules` that uninterrupted driving from `hours.nowMs` reaches first. */
export function findFirstLimit(hours: HoursOfService, rules = RULE_PRECEDENCE): FirstLimit {
  return rules
    .map((rule) => ({
      ...hours.timers[rule],
      rule,
      remainingMs: rule === 'CYCLE' ? getCycleDrivableMs(hours) : hours.timers[rule].remainingMs,
    }))
    .reduce((first, limit) => (limit.remainingMs < first.remainingMs ? limit : first));
}

export function hasDrivingTime(hours: HoursOfService): boolean {
  return getTimerLevel(findFirstLimit(hours).remainingMs) !== 'expired';
}

/** For a driver past the window, returns the hours that apply if they later finish a split. */
export function applyPendingSplit(hours: HoursOfService): HoursOfService | undefined {
  const { pendingSplit, timers, windowRemainingMs } = hours;
  if (!pendingSplit || getTimerLevel(windowRemainingMs) !== 'expired') return undefined;
  return {
    ...hours,
    windowRemainingMs: pendingSplit.window.remainingMs,
    timers: { ...timers, WINDOW_14: pendingSplit.window },
  };
}

/** A cycle that lasts until midnight continues with the hours that return then. */
function getCycleDrivableMs({ cycleDays, cycleRemainingMs, nowMs }: HoursOfService): number {
  const [returningMs = 0] = cycleDays.previousDaysMs;
  return cycleRemainingMs + (nowMs + cycleRemainingMs >= cycleDays.dayEndMs ? returningMs : 0);
}
