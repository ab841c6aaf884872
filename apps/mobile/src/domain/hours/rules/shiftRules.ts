import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';

import { ADVERSE_EXTENSION_MS, DRIVE_LIMIT_MS, RESET_MS, WINDOW_LIMIT_MS } from '../limits';
import {
  appendViolation,
  findViolation,
  type LinkedViolations,
  type Violation,
} from '../violation';
import { addPenalty, NO_PENALTY, type Penalty } from './penalty';
import { canPairRests, listSplitRests, type SplitRest } from './splitRests';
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
  firstRest: SplitRest | undefined;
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

/** Returns, for each of `states`, one state for each role that the rest ending `period` can have. */
export function advanceShifts(states: ShiftState[], period: WorkPeriod): ShiftState[] {
  const splitRests = listSplitRests(period.rest);
  const nextStates: ShiftState[] = [];
  for (const state of states) {
    nextStates.push(...applyRest(applyWork(state, period), period.rest, splitRests));
  }
  return nextStates;
}

function applyWork(state: ShiftState, period: WorkPeriod): ShiftState {
  const extensionMs = period.hasAdverseConditions ? ADVERSE_EXTENSION_MS : state.extensionMs;
  const next: ShiftState = {
    startMs: state.startMs ?? period.startMs,
    isSplit: state.isSplit,
    driveUsedMs: state.driveUsedMs,
    windowUsedMs: state.windowUsedMs + period.rest.startMs - period.startMs,
    extensionMs,
    firstRest: state.firstRest,
    drivingSinceFirstRestMs: state.drivingSinceFirstRestMs,
    violations: state.violations,
    penalty: state.penalty,
  };
  const windowEndMs = period.startMs + WINDOW_LIMIT_MS + extensionMs - state.windowUsedMs;
  for (const span of period.spans) {
    if (span.status !== 'D') continue;
    addViolation(
      next,
      findViolation('DRIVE_11', span, DRIVE_LIMIT_MS + extensionMs - next.driveUsedMs),
    );
    addViolation(next, findViolation('WINDOW_14', span, windowEndMs - span.startMs));
    next.driveUsedMs += span.endMs - span.startMs;
  }
  next.drivingSinceFirstRestMs += next.driveUsedMs - state.driveUsedMs;
  return next;
}

function addViolation(state: ShiftState, violation: Violation | undefined): void {
  if (!violation) return;
  state.violations = appendViolation(state.violations, violation);
  state.penalty = addPenalty(state.penalty, violation);
}

function applyRest(state: ShiftState, rest: Rest, splitRests: SplitRest[]): ShiftState[] {
  const { firstRest, violations, penalty } = state;
  if (rest.durationMs >= RESET_MS) {
    // A reset can be the second rest of a split, but never the first.
    const isValid = !firstRest || firstRest.isLong || rest.longSleeper !== undefined;
    return isValid ? [{ ...INITIAL_SHIFT_STATE, violations, penalty }] : [];
  }

  const unpaired = { ...state, windowUsedMs: state.windowUsedMs + rest.durationMs };
  if (!firstRest) return [unpaired, ...splitRests.map((next) => startSplit(unpaired, next, 0))];

  const elapsedMs = rest.startMs + rest.durationMs - firstRest.endMs;
  const secondRest = splitRests.find((candidate) => canPairRests(firstRest, candidate));
  if (!secondRest) return elapsedMs < MAX_PAIR_GAP_MS ? [unpaired] : [];

  // 49 CFR 395.1(g)(1)(iii): count from the end of the first rest, and leave out the second.
  const paired: ShiftState = {
    ...state,
    startMs: firstRest.endMs,
    isSplit: true,
    driveUsedMs: state.drivingSinceFirstRestMs,
    windowUsedMs: elapsedMs - secondRest.durationMs,
    extensionMs: 0,
    firstRest: undefined,
  };
  const chained = splitRests.map((next) => startSplit(paired, next, secondRest.durationMs));
  // A later partner can be the better one only if that pair would leave some of the window.
  const canPairLater = elapsedMs < WINDOW_LIMIT_MS + ADVERSE_EXTENSION_MS;
  return canPairLater ? [paired, ...chained, unpaired] : [paired, ...chained];
}

/** `excludedMs` is how much of the same rest the window of `state` already excludes. */
function startSplit(state: ShiftState, firstRest: SplitRest, excludedMs: number): ShiftState {
  const windowUsedMs = state.windowUsedMs - Math.max(firstRest.durationMs - excludedMs, 0);
  return { ...state, windowUsedMs, firstRest, drivingSinceFirstRestMs: 0 };
}
