import { findFirstLimit, getTimerLevel } from '../firstLimit';
import type { HoursCalculator, HoursOfService, HoursTimer } from '../hoursOfService';
import { BREAK_MS, type HoursRule } from '../limits';
import { listRestMilestones, type RestMilestone } from '../restMilestones';
import { listSplitRests } from '../rules/splitRests';
import { formatClockTime, formatZonedTime } from './clockText';
import { formatDuration, roundUpToMinute } from './durationText';
import { describeSecondRest } from './ruleText';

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

/** States what a rest gives a driver who ends it at its displayed completion time. */
export function explainMilestone(
  { kind, completesAtMs }: RestMilestone,
  calculateHours: HoursCalculator,
): string {
  const hours = calculateHours(roundUpToMinute(completesAtMs));
  const firstRest = hours.latestPeriod && listSplitRests(hours.latestPeriod.rest).at(-1);
  if (firstRest && (kind === 'shortSplitRest' || kind === 'longSplitRest')) {
    return `Counts with ${describeSecondRest(firstRest)} later`;
  }
  if (kind === 'restart') return `${formatDuration(hours.cycleRemainingMs)} in a new cycle`;

  const drivableMs = getShiftDrivableMs(hours);
  if (getTimerLevel(drivableMs) === 'expired') return 'Gives no driving time yet';
  const driveText = `${formatDuration(drivableMs)} to drive`;
  return kind === 'break'
    ? driveText
    : `${driveText}, ${formatDuration(hours.windowRemainingMs)} window`;
}

/** Returns the driving left in the shift. A break on the way uses up part of the window. */
function getShiftDrivableMs(hours: HoursOfService): number {
  const withBreakMs = Math.min(
    findFirstLimit(hours, ['CYCLE', 'DRIVE_11']).remainingMs,
    hours.windowRemainingMs - BREAK_MS,
  );
  return Math.max(findFirstLimit(hours).remainingMs, withBreakMs);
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
  const splitText = describePendingSplit(hours);
  if (shift.isSplit) {
    return {
      DRIVE_11: `${drivenText} since ${startText}, when the first rest of your split ended.`,
      WINDOW_14: `Your split moved the start to ${startText}. ${splitText ?? 'Its second rest does not count.'}`,
    };
  }
  const endText = formatZonedTime(shift.startMs + timers.WINDOW_14.limitMs, nowMs, timezone);
  return {
    DRIVE_11: `${drivenText} since ${startText}. It resets after 10 hours of rest.`,
    WINDOW_14: `Your window is ${startText} to ${endText}. ${splitText ?? 'Stops do not pause it. After it you may work, but not drive.'}`,
  };
}

function describePendingSplit(hours: HoursOfService): string | undefined {
  if (listRestMilestones(hours).some(({ kind }) => kind === 'split')) {
    return 'Its start moves once this rest completes your split.';
  }
  const { pendingSplit } = hours;
  if (!pendingSplit?.window.remainingMs) return undefined;
  const remainingText = formatDuration(pendingSplit.window.remainingMs);
  return `You have ${remainingText} left if you later finish a split with ${describeSecondRest(pendingSplit.firstRest)}.`;
}

/** Rounds up, so that the time used and the displayed time left add up to the limit. */
function formatUsedTime({ usedMs }: HoursTimer): string {
  return formatDuration(roundUpToMinute(usedMs));
}
