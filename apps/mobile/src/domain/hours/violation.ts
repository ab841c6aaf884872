import type { Period } from '../period';
import type { HoursRule } from './limits';

/** One unbroken run of driving beyond one limit. Instants are epoch milliseconds. */
export interface Violation {
  rule: HoursRule;
  startAt: number;
  endAt: number;
  /** Completing a pending split would remove it. */
  isProvisional: boolean;
}

/**
 * Returns the part of `driving` that is beyond the limit. `remainingMs` is the time left when
 * `driving` starts, negative if the limit is already exceeded.
 */
export function findViolation(
  rule: HoursRule,
  driving: Period,
  remainingMs: number,
): Violation | undefined {
  const startAt = driving.startMs + Math.max(remainingMs, 0);
  return startAt < driving.endMs
    ? { rule, startAt, endAt: driving.endMs, isProvisional: false }
    : undefined;
}

/** An immutable linked list, newest first. Unlike an array, it grows without being copied. */
export type LinkedViolations = { violation: Violation; previous: LinkedViolations } | undefined;

export function appendViolation(
  previous: LinkedViolations,
  violation: Violation,
): LinkedViolations {
  return { violation, previous };
}

/** Returns the violations of `list`, oldest first. */
export function flattenViolations(list: LinkedViolations): Violation[] {
  const violations: Violation[] = [];
  for (let node = list; node; node = node.previous) violations.push(node.violation);
  return violations.reverse();
}
