import type { DutyStatus } from '../eld/events';
import type { DutyHistory } from './dutyHistory';
import {
  CYCLES,
  DRIVE_LIMIT_MS,
  DRIVING_BEFORE_BREAK_MS,
  WINDOW_LIMIT_MS,
  type HoursRule,
} from './limits';
import { advanceBreak, INITIAL_BREAK_STATE, type BreakState } from './rules/breakRule';
import {
  advanceCycle,
  INITIAL_CYCLE_STATE,
  rollCycleDays,
  type CycleDays,
  type CycleState,
} from './rules/cycleRule';
import { advanceShifts, INITIAL_SHIFT_STATE, type ShiftState } from './rules/shiftRules';
import {
  markProvisionalViolations,
  removeDominatedShifts,
  selectBestShift,
  selectPendingShift,
} from './rules/shiftSelection';
import type { SplitRest } from './rules/splitRests';
import { buildWorkPeriods, type WorkPeriod } from './rules/workPeriods';
import { flattenViolations, type Violation } from './violation';

export interface HoursTimer {
  limitMs: number;
  usedMs: number;
  /** Floored at 0, and not clamped by another limit. */
  remainingMs: number;
}

/** A split that lacks its second rest, so its first rest still counts against the window. */
interface PendingSplit {
  firstRest: SplitRest;
  /** The current window, if a later rest pairs with `firstRest`. */
  window: HoursTimer;
  /** A second rest that starts now would leave time to drive. */
  restoresDriving: boolean;
}

export interface HoursOfService {
  nowMs: number;
  status: DutyStatus;
  driveRemainingMs: number;
  windowRemainingMs: number;
  cycleRemainingMs: number;
  breakRemainingMs: number;
  /** From the first record to `nowMs`, sorted by `startAt`, then by `rule`. */
  violations: Violation[];
  timers: Record<HoursRule, HoursTimer>;
  shift: Pick<ShiftState, 'startMs' | 'isSplit' | 'extensionMs'>;
  pendingSplit: PendingSplit | undefined;
  cycleDays: CycleDays;
  /** When the driving that counts toward the break ended. Undefined if there is none. */
  drivingEndMs: number | undefined;
  /** Undefined if the log holds no work. */
  latestPeriod: WorkPeriod | undefined;
  /** Earlier rests with which the rest of `latestPeriod` could form a split. */
  pairableRests: SplitRest[];
}

export type HoursCalculator = (nowMs: number) => HoursOfService;

interface RuleStates {
  break: BreakState;
  cycle: CycleState;
  shifts: ShiftState[];
  previousShifts: ShiftState[];
  latestPeriod?: WorkPeriod;
}

const INITIAL_RULE_STATES: RuleStates = {
  break: INITIAL_BREAK_STATE,
  cycle: INITIAL_CYCLE_STATE,
  shifts: [INITIAL_SHIFT_STATE],
  previousShifts: [],
};

/** Applies 49 CFR 395.3 at `nowMs`. Records that start after `nowMs` are ignored. */
export function calculateHoursOfService(input: DutyHistory & { nowMs: number }): HoursOfService {
  const dutyRecords = input.dutyRecords.filter((record) => record.startAt <= input.nowMs);
  const periods = buildWorkPeriods(sortRecords(dutyRecords), input.nowMs);
  return summarizeRules(advanceRules(INITIAL_RULE_STATES, periods, input), input.nowMs, input);
}

/**
 * Reads `history` once. The returned function gives the result of `calculateHoursOfService` and
 * reads only the records of the latest work period, so a timer tick does not re-read the log.
 */
export function createHoursCalculator(history: DutyHistory): HoursCalculator {
  const dutyRecords = sortRecords(history.dutyRecords);
  const lastChangeMs = dutyRecords.at(-1)?.startAt ?? -Infinity;
  const closedPeriods = buildWorkPeriods(dutyRecords, lastChangeMs);
  const openStartMs = closedPeriods.pop()?.startMs ?? Infinity;
  const closedStates = advanceRules(INITIAL_RULE_STATES, closedPeriods, history);
  const openRecords = dutyRecords.filter((record) => record.startAt >= openStartMs);

  return (nowMs) => {
    if (nowMs < lastChangeMs) return calculateHoursOfService({ ...history, nowMs });
    const openPeriods = buildWorkPeriods(openRecords, nowMs);
    return summarizeRules(advanceRules(closedStates, openPeriods, history), nowMs, history);
  };
}

function sortRecords(dutyRecords: DutyHistory['dutyRecords']): DutyHistory['dutyRecords'] {
  return [...dutyRecords].sort((first, second) => first.startAt - second.startAt);
}

function advanceRules(
  initial: RuleStates,
  periods: WorkPeriod[],
  history: DutyHistory,
): RuleStates {
  return periods.reduce(
    (states, period) => ({
      break: advanceBreak(states.break, period),
      cycle: advanceCycle(states.cycle, period, history),
      shifts: removeDominatedShifts(advanceShifts(states.shifts, period)),
      previousShifts: states.shifts,
      latestPeriod: period,
    }),
    initial,
  );
}

function summarizeRules(states: RuleStates, nowMs: number, history: DutyHistory): HoursOfService {
  const shift = selectBestShift(states.shifts);
  const pendingShift = selectPendingShift(shift, states.shifts);
  const cycleDays = rollCycleDays(states.cycle.days, nowMs, history);
  const timers = {
    DRIVE_11: createTimer(DRIVE_LIMIT_MS + shift.extensionMs, shift.driveUsedMs),
    WINDOW_14: createWindowTimer(shift),
    BREAK_30: createTimer(DRIVING_BEFORE_BREAK_MS, states.break.drivingMs),
    CYCLE: createTimer(CYCLES[history.cycleRule].limitMs, cycleDays.totalMs),
  };
  const violations = [
    ...flattenViolations(states.break.violations),
    ...flattenViolations(states.cycle.violations),
    ...markProvisionalViolations(shift, pendingShift),
  ].sort((first, second) => first.startAt - second.startAt || (first.rule < second.rule ? -1 : 1));

  return {
    nowMs,
    status: states.latestPeriod?.spans.at(-1)?.status ?? 'OFF',
    driveRemainingMs: timers.DRIVE_11.remainingMs,
    windowRemainingMs: timers.WINDOW_14.remainingMs,
    cycleRemainingMs: timers.CYCLE.remainingMs,
    breakRemainingMs: timers.BREAK_30.remainingMs,
    violations,
    timers,
    shift: { startMs: shift.startMs, isSplit: shift.isSplit, extensionMs: shift.extensionMs },
    pendingSplit: pendingShift && createPendingSplit(pendingShift, nowMs),
    cycleDays,
    drivingEndMs: states.break.drivingEndMs,
    latestPeriod: states.latestPeriod,
    pairableRests: listPairableRests(states.previousShifts, shift),
  };
}

/** Omits a rest whose split would not advance the calculation point of `current`. */
function listPairableRests(previousShifts: ShiftState[], current: ShiftState): SplitRest[] {
  const { startMs = Infinity } = current;
  return previousShifts
    .flatMap(({ firstRest }) => firstRest ?? [])
    .filter(({ endMs }) => endMs > startMs);
}

function createPendingSplit(shift: ShiftState, nowMs: number): PendingSplit | undefined {
  const { firstRest, drivingSinceFirstRestMs } = shift;
  if (!firstRest) return undefined;
  const elapsedMs = nowMs - firstRest.endMs;
  const restoresDriving = elapsedMs < WINDOW_LIMIT_MS && drivingSinceFirstRestMs < DRIVE_LIMIT_MS;
  return { firstRest, window: createWindowTimer(shift), restoresDriving };
}

function createWindowTimer({ extensionMs, windowUsedMs }: ShiftState): HoursTimer {
  return createTimer(WINDOW_LIMIT_MS + extensionMs, windowUsedMs);
}

function createTimer(limitMs: number, usedMs: number): HoursTimer {
  return { limitMs, usedMs, remainingMs: Math.max(limitMs - usedMs, 0) };
}
