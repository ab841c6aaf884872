import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import type { DutyStatus } from '../eld/events';
import { isRestStatus, type DutyHistory } from './dutyHistory';
import { calculateHoursOfService, type HoursOfService } from './hoursOfService';
import { BREAK_MS, RESET_MS, RESTART_MS, SPLIT_MIN_REST_MS, SPLIT_MIN_SLEEPER_MS } from './limits';
import { getMinSecondRestMs, type SplitRest } from './rules/splitRests';
import type { DutySpan, Rest } from './rules/workPeriods';
import { formatCompletionTime } from './text/clockText';
import { formatDuration, roundUpToMinute } from './text/durationText';

type RestMilestoneKind =
  'break' | 'shortSplitRest' | 'longSplitRest' | 'split' | 'reset' | 'restart';

export interface RestMilestone {
  kind: RestMilestoneKind;
  completesAtMs: number;
}

export interface RestShortfall {
  title: string;
  message: string;
}

export const REST_MILESTONE_NAMES: Record<RestMilestoneKind, string> = {
  break: '30-minute break',
  shortSplitRest: '2-hour part of a split',
  longSplitRest: '7-hour part of a split',
  split: '10-hour split',
  reset: '10-hour reset',
  restart: '34-hour restart',
};

/** Giving up a milestone that is at most this far away needs a confirmation. */
const SHORTFALL_THRESHOLDS_MS: Record<RestMilestoneKind, number> = {
  break: minutesToMilliseconds(10),
  shortSplitRest: minutesToMilliseconds(15),
  longSplitRest: minutesToMilliseconds(60),
  split: minutesToMilliseconds(60),
  reset: minutesToMilliseconds(60),
  restart: minutesToMilliseconds(120),
};

/** Lists what the driver has yet to complete by staying in the current status, earliest first. */
export function listRestMilestones(hours: HoursOfService): RestMilestone[] {
  const { latestPeriod, drivingEndMs, pairableRests, nowMs } = hours;
  const currentSpan = latestPeriod?.spans.at(-1);
  if (!latestPeriod || !currentSpan || currentSpan.status === 'D') return [];

  const milestones: RestMilestone[] = [];
  if (drivingEndMs !== undefined) {
    milestones.push({ kind: 'break', completesAtMs: drivingEndMs + BREAK_MS });
  }
  if (isRestStatus(currentSpan.status)) {
    const { rest } = latestPeriod;
    const resetAtMs = rest.startMs + RESET_MS;
    milestones.push(
      ...listSplitMilestones(rest, currentSpan, pairableRests).filter(
        ({ completesAtMs }) => completesAtMs < resetAtMs,
      ),
      { kind: 'reset', completesAtMs: resetAtMs },
      { kind: 'restart', completesAtMs: rest.startMs + RESTART_MS },
    );
  }
  return milestones.filter(({ completesAtMs }) => completesAtMs > nowMs);
}

/** Returns the question to ask if changing to `nextStatus` gives up a nearly complete milestone. */
export function findRestShortfall(
  input: DutyHistory & { nowMs: number },
  nextStatus: DutyStatus,
): RestShortfall | undefined {
  const { nowMs, timezone } = input;
  const dutyRecords = [...input.dutyRecords, { status: nextStatus, startAt: nowMs }];
  const retainedMilestones = listRestMilestones(calculateHoursOfService({ ...input, dutyRecords }));
  const lostMilestone = listRestMilestones(calculateHoursOfService(input)).find(
    ({ kind, completesAtMs }) =>
      completesAtMs - nowMs <= SHORTFALL_THRESHOLDS_MS[kind] &&
      !retainedMilestones.some((retained) => retained.completesAtMs === completesAtMs),
  );
  if (!lostMilestone) return undefined;

  const { kind, completesAtMs } = lostMilestone;
  const neededText = formatDuration(roundUpToMinute(completesAtMs - nowMs));
  const timeText = formatCompletionTime(completesAtMs, nowMs, timezone);
  return {
    title: `${neededText} short of your ${REST_MILESTONE_NAMES[kind]}`,
    message: `It completes at ${timeText}. If you change status now, it will not count.`,
  };
}

function listSplitMilestones(
  rest: Rest,
  currentSpan: DutySpan,
  pairableRests: SplitRest[],
): RestMilestone[] {
  const sleeperStartMs = currentSpan.status === 'SB' ? currentSpan.startMs : Infinity;
  const splitTimesMs = listSplitTimesMs(pairableRests, rest.startMs, sleeperStartMs);
  const [earliestSplitMs = Infinity] = splitTimesMs;
  const firstParts: RestMilestone[] = [
    { kind: 'shortSplitRest', completesAtMs: rest.startMs + SPLIT_MIN_REST_MS },
    { kind: 'longSplitRest', completesAtMs: sleeperStartMs + SPLIT_MIN_SLEEPER_MS },
  ];
  return [
    ...firstParts.filter(({ completesAtMs }) => completesAtMs < earliestSplitMs),
    ...splitTimesMs.map((completesAtMs): RestMilestone => ({ kind: 'split', completesAtMs })),
  ];
}

/** Earliest first. A later split is listed only if its first rest is more recent, so it gives more. */
function listSplitTimesMs(
  firstRests: SplitRest[],
  restStartMs: number,
  sleeperStartMs: number,
): number[] {
  const splits = firstRests
    .map((firstRest) => ({
      firstRestEndMs: firstRest.endMs,
      completesAtMs:
        (firstRest.isLong ? restStartMs : sleeperStartMs) + getMinSecondRestMs(firstRest),
    }))
    .sort((first, second) => first.completesAtMs - second.completesAtMs);
  const improvingSplits = splits.filter((split, index) =>
    splits.slice(0, index).every((earlier) => earlier.firstRestEndMs < split.firstRestEndMs),
  );
  return [...new Set(improvingSplits.map(({ completesAtMs }) => completesAtMs))];
}
