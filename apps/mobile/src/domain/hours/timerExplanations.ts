import { formatClockTime } from './clockText';
import { formatDuration, roundUpToMinute } from './durationText';
import { findFirstLimit } from './firstLimit';
import type { HoursOfService, HoursTimer } from './hoursOfService';
import {
  SPLIT_MIN_REST_MS,
  SPLIT_MIN_SLEEPER_MS,
  SPLIT_MIN_TOTAL_MS,
  type HoursRule,
} from './limits';
import { listRestMilestones, type RestMilestoneKind } from './restMilestones';
import type { Rest } from './workPeriods';

/** States what each timer has counted, from when, and what restores it. */
export function explainTimers(hours: HoursOfService, timezone: string): Record<HoursRule, string> {
  const { timers, cycleDays } = hours;
  const dayCount = cycleDays.previousDaysMs.length + 1;
  return {
    ...explainShiftTimers(hours, timezone),
    CYCLE: `${formatUsedTime(timers.CYCLE)} of work in the last ${dayCount} days counts. It restarts after 34 hours of rest.`,
    BREAK_30: `You have driven ${formatUsedTime(timers.BREAK_30)} since your last break. After 8 hours you need 30 minutes in a row without driving.`,
  };
}

/** States the hours that a rest gives. `completedHours` is calculated at its completion. */
export function explainMilestone(kind: RestMilestoneKind, completedHours: HoursOfService): string {
  const rest = completedHours.latestPeriod?.rest;
  if (rest && (kind === 'shortSplitRest' || kind === 'longSplitRest')) {
    return `Counts with ${describeSecondRest(rest)} later`;
  }
  if (kind === 'restart')
    return `${formatDuration(completedHours.cycleRemainingMs)} in a new cycle`;

  const { remainingMs } = findFirstLimit(completedHours, ['CYCLE', 'DRIVE_11', 'WINDOW_14']);
  if (remainingMs === 0) return 'Gives no driving time yet';
  const driveText = `${formatDuration(remainingMs)} to drive`;
  return kind === 'break'
    ? driveText
    : `${driveText}, ${formatDuration(completedHours.windowRemainingMs)} window`;
}

function explainShiftTimers(
  hours: HoursOfService,
  timezone: string,
): Record<'DRIVE_11' | 'WINDOW_14', string> {
  const { shift, timers, nowMs } = hours;
  if (shift.startMs === undefined) {
    return {
      DRIVE_11: 'You are fully rested. This timer runs only while you drive.',
      WINDOW_14: 'Your window opens when you go on duty or drive.',
    };
  }
  const drivenText = `You have driven ${formatUsedTime(timers.DRIVE_11)}`;
  const startText = formatClockTime(shift.startMs, nowMs, timezone);
  if (shift.isSplit) {
    return {
      DRIVE_11: `${drivenText} since ${startText}, when the first rest of your split ended.`,
      WINDOW_14: `Your split moved the start to ${startText}. Its second rest does not count.`,
    };
  }
  const endText = formatClockTime(shift.startMs + timers.WINDOW_14.limitMs, nowMs, timezone);
  return {
    DRIVE_11: `${drivenText} since ${startText}. It resets after 10 hours of rest.`,
    WINDOW_14: `Your window is ${startText} to ${endText}. ${describeWindowRule(hours)}`,
  };
}

function describeWindowRule(hours: HoursOfService): string {
  if (listRestMilestones(hours).some(({ kind }) => kind === 'split')) {
    return 'Its start moves once this rest completes your split.';
  }
  const { pendingSplit } = hours;
  if (!pendingSplit?.window.remainingMs) {
    return 'Stops do not pause it. After it you may work, but not drive.';
  }
  const remainingText = formatDuration(pendingSplit.window.remainingMs);
  return `You have ${remainingText} left if you later finish a split with ${describeSecondRest(pendingSplit.firstRest)}.`;
}

function describeSecondRest({ durationMs, longestSleeperMs }: Rest): string {
  const missingMs = roundUpToMinute(SPLIT_MIN_TOTAL_MS - durationMs);
  return longestSleeperMs >= SPLIT_MIN_SLEEPER_MS
    ? `${formatDuration(Math.max(missingMs, SPLIT_MIN_REST_MS))} of rest`
    : `${formatDuration(Math.max(missingMs, SPLIT_MIN_SLEEPER_MS))} in the sleeper`;
}

/** Rounds up, so that the time used and the displayed time left add up to the limit. */
function formatUsedTime({ usedMs }: HoursTimer): string {
  return formatDuration(roundUpToMinute(usedMs));
}
