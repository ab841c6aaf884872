import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';

import {
  ADVERSE_EXTENSION_MS,
  DRIVE_LIMIT_MS,
  RESET_MS,
  SPLIT_MIN_REST_MS,
  SPLIT_MIN_SLEEPER_MS,
  SPLIT_MIN_TOTAL_MS,
  WINDOW_LIMIT_MS,
} from './limits';
import { addPenalty, NO_PENALTY, type Penalty } from './penalty';
import {
  appendViolation,
  findViolations,
  type LinkedViolations,
  type Violation,
} from './violation';
import type { Rest, WorkPeriod } from './workPeriods';

/** Bounds the number of states in a log that goes for days with no reset and no split. */
const MAX_PAIR_GAP_MS = hoursToMilliseconds(72);

/**
 * The 11-hour and 14-hour timers under one way of pairing rests into splits. Whether a rest is
 * part of a split depends on later rests, so every possible pairing is carried forward.
 */
export interface ShiftState {
  /** The calculation point. Undefined from a reset until the next work. */
  startMs: number | undefined;
  /** The calculation point comes from a split, not from a reset. */
  isSplit: boolean;
  driveUsedMs: number;
  windowUsedMs: number;
  /** The time that adverse driving conditions add to both limits. */
  extensionMs: number;
  /** A rest taken as the first of a split. The state is not valid until a second one pairs with it. */
  firstRest: Rest | undefined;
  drivingSinceFirstRestMs: number;
  violations: LinkedViolations;
  penalty: Penalty;
}

export const INITIAL_SHIFT_STATE: ShiftState = {
  startMs: undefined,
  isSplit: false,
  driveUsedMs: 0,
  windowUsedMs: 0,
  extensionMs: 0,
  firstRest: undefined,
  drivingSinceFirstRestMs: 0,
  violations: undefined,
  penalty: NO_PENALTY,
};

/** Returns one state for each role that the rest at the end of `period` can have. */
export function advanceShift(state: ShiftState, period: WorkPeriod): ShiftState[] {
  return applyRest(applyWork(state, period), period.rest);
}

function applyWork(state: ShiftState, period: WorkPeriod): ShiftState {
  const extensionMs = period.hasAdverseConditions ? ADVERSE_EXTENSION_MS : state.extensionMs;
  const driveRemainingMs = DRIVE_LIMIT_MS + extensionMs - state.driveUsedMs;
  const windowEndMs = period.startMs + WINDOW_LIMIT_MS + extensionMs - state.windowUsedMs;
  const newViolations: Violation[] = [];
  let drivingMs = 0;
  for (const span of period.spans) {
    if (span.status !== 'D') continue;
    newViolations.push(
      ...findViolations('DRIVE_11', span, driveRemainingMs - drivingMs),
      ...findViolations('WINDOW_14', span, windowEndMs - span.startMs),
    );
    drivingMs += span.endMs - span.startMs;
  }
  return {
    startMs: state.startMs ?? period.startMs,
    isSplit: state.isSplit,
    driveUsedMs: state.driveUsedMs + drivingMs,
    windowUsedMs: state.windowUsedMs + period.rest.startMs - period.startMs,
    extensionMs,
    firstRest: state.firstRest,
    drivingSinceFirstRestMs: state.drivingSinceFirstRestMs + drivingMs,
    violations: newViolations.reduce(appendViolation, state.violations),
    penalty: newViolations.reduce(addPenalty, state.penalty),
  };
}

function applyRest(state: ShiftState, rest: Rest): ShiftState[] {
  const { firstRest, violations, penalty } = state;
  if (rest.durationMs >= RESET_MS) {
    // A reset can be the second rest of a split, but never the first.
    const isValid = !firstRest || canPairRests(firstRest, rest);
    return isValid ? [{ ...INITIAL_SHIFT_STATE, violations, penalty }] : [];
  }

  const unpaired = { ...state, windowUsedMs: state.windowUsedMs + rest.durationMs };
  if (rest.durationMs < SPLIT_MIN_REST_MS) return [unpaired];
  if (!firstRest) return [unpaired, startSplit(state, rest)];

  const firstRestEndMs = firstRest.startMs + firstRest.durationMs;
  const gapMs = rest.startMs - firstRestEndMs;
  if (!canPairRests(firstRest, rest)) return gapMs < MAX_PAIR_GAP_MS ? [unpaired] : [];

  // 49 CFR 395.1(g)(1)(iii): count from the end of the first rest, and leave out the second.
  const paired: ShiftState = {
    ...state,
    startMs: firstRestEndMs,
    isSplit: true,
    driveUsedMs: state.drivingSinceFirstRestMs,
    windowUsedMs: gapMs,
    extensionMs: 0,
    firstRest: undefined,
  };
  // A later partner can be the better one only if that pair would leave some of the window.
  const canPairLater = gapMs + rest.durationMs < WINDOW_LIMIT_MS + ADVERSE_EXTENSION_MS;
  return [paired, startSplit(paired, rest), ...(canPairLater ? [unpaired] : [])];
}

function startSplit(state: ShiftState, firstRest: Rest): ShiftState {
  return { ...state, firstRest, drivingSinceFirstRestMs: 0 };
}

function canPairRests(first: Rest, second: Rest): boolean {
  return (
    Math.max(first.longestSleeperMs, second.longestSleeperMs) >= SPLIT_MIN_SLEEPER_MS &&
    first.durationMs + second.durationMs >= SPLIT_MIN_TOTAL_MS
  );
}
