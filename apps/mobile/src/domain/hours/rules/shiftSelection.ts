import { DRIVE_LIMIT_MS, WINDOW_LIMIT_MS } from '../limits';
import { flattenViolations, type Violation } from '../violation';
import { comparePenalties } from './penalty';
import type { ShiftState } from './shiftRules';

/**
 * Drops each state that no later record can make the best one. Only a few states remain, so the
 * cost of a log is linear in its length.
 */
export function removeDominatedShifts(states: ShiftState[]): ShiftState[] {
  let retainedStates: ShiftState[] = [];
  for (const state of states) {
    if (retainedStates.some((retained) => dominatesShift(retained, state))) continue;
    retainedStates = retainedStates.filter((retained) => !dominatesShift(state, retained));
    retainedStates.push(state);
  }
  return retainedStates;
}

/** FMCSA's order: the fewest and least severe violations, then the most time left. */
export function selectBestShift(states: ShiftState[]): ShiftState {
  return states
    .filter((state) => !state.firstRest)
    .reduce((best, state) => (compareShifts(state, best) < 0 ? state : best));
}

/** Finds the best state with an unpaired first rest, if it leaves more window than `best`. */
export function selectPendingShift(best: ShiftState, states: ShiftState[]): ShiftState | undefined {
  return states
    .filter(
      (state) =>
        state.firstRest !== undefined &&
        state.windowUsedMs < best.windowUsedMs &&
        isEqualOrBetterShift(state, best),
    )
    .sort(compareShifts)[0];
}

/** Returns the violations of `best`, marking those that finishing the split of `pending` removes. */
export function markProvisionalViolations(best: ShiftState, pending?: ShiftState): Violation[] {
  const bestViolations = flattenViolations(best.violations);
  if (!pending || pending.violations === best.violations) return bestViolations;

  const pendingViolations = flattenViolations(pending.violations);
  return bestViolations.map((violation, index) => {
    // Both states share the violations from before their pairings differ, which need no search.
    const isProvisional =
      pendingViolations[index] !== violation &&
      !pendingViolations.some(
        ({ rule, endAt }) => rule === violation.rule && endAt === violation.endAt,
      );
    return isProvisional ? { ...violation, isProvisional } : violation;
  });
}

function dominatesShift(first: ShiftState, second: ShiftState): boolean {
  return first.firstRest === second.firstRest && isEqualOrBetterShift(first, second);
}

function isEqualOrBetterShift(first: ShiftState, second: ShiftState): boolean {
  return (
    first.driveUsedMs <= second.driveUsedMs &&
    first.windowUsedMs <= second.windowUsedMs &&
    first.extensionMs >= second.extensionMs &&
    (comparePenalties(first.penalty, second.penalty) ||
      first.penalty.durationMs - second.penalty.durationMs) <= 0
  );
}

function compareShifts(first: ShiftState, second: ShiftState): number {
  return (
    comparePenalties(first.penalty, second.penalty) ||
    getDrivableMs(second) - getDrivableMs(first) ||
    first.driveUsedMs - second.driveUsedMs ||
    first.windowUsedMs - second.windowUsedMs ||
    first.penalty.durationMs - second.penalty.durationMs
  );
}

function getDrivableMs({ driveUsedMs, windowUsedMs, extensionMs }: ShiftState): number {
  const remainingMs = Math.min(DRIVE_LIMIT_MS - driveUsedMs, WINDOW_LIMIT_MS - windowUsedMs);
  return Math.max(remainingMs + extensionMs, 0);
}
