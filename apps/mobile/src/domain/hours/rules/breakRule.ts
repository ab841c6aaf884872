import { BREAK_MS, DRIVING_BEFORE_BREAK_MS } from '../limits';
import { appendViolation, findViolation, type LinkedViolations } from '../violation';
import type { WorkPeriod } from './workPeriods';

export interface BreakState {
  /** Driving since the last 30 consecutive minutes without driving. */
  drivingMs: number;
  /** When that driving ended. Undefined while `drivingMs` is 0. */
  drivingEndMs?: number;
  violations: LinkedViolations;
}

export const INITIAL_BREAK_STATE: BreakState = { drivingMs: 0, violations: undefined };

/** The rest before a work period is itself a break, so only the violations carry over. */
export function advanceBreak(state: BreakState, period: WorkPeriod): BreakState {
  let { violations } = state;
  let drivingMs = 0;
  let drivingEndMs: number | undefined;
  for (const span of period.spans) {
    if (span.status === 'D') {
      const violation = findViolation('BREAK_30', span, DRIVING_BEFORE_BREAK_MS - drivingMs);
      if (violation) violations = appendViolation(violations, violation);
      drivingMs += span.endMs - span.startMs;
      drivingEndMs = span.endMs;
    } else if (drivingEndMs !== undefined && span.endMs - drivingEndMs >= BREAK_MS) {
      // 49 CFR 395.3(a)(3)(ii): any mix of non-driving statuses counts toward the break.
      drivingMs = 0;
      drivingEndMs = undefined;
    }
  }
  return { drivingMs, drivingEndMs, violations };
}
