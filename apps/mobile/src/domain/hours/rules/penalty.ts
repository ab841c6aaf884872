import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import type { Violation } from '../violation';

// FMCSA's severity bands: under 15 minutes, up to 3 hours, and over 3 hours.
const NOMINAL_VIOLATION_MS = minutesToMilliseconds(15);
const EGREGIOUS_VIOLATION_MS = hoursToMilliseconds(3);

/** Running totals of the violations under one pairing of rests, by which pairings are ranked. */
export interface Penalty {
  violationCount: number;
  severity: number;
  durationMs: number;
}

export const NO_PENALTY: Penalty = { violationCount: 0, severity: 0, durationMs: 0 };

export function addPenalty(penalty: Penalty, violation: Violation): Penalty {
  const durationMs = violation.endAt - violation.startAt;
  return {
    violationCount: penalty.violationCount + 1,
    severity: penalty.severity + getSeverity(durationMs),
    durationMs: penalty.durationMs + durationMs,
  };
}

/** Negative if `first` has fewer violations, or as many but less severe ones. */
export function comparePenalties(first: Penalty, second: Penalty): number {
  return first.violationCount - second.violationCount || first.severity - second.severity;
}

function getSeverity(durationMs: number): number {
  if (durationMs < NOMINAL_VIOLATION_MS) return 0;
  return durationMs <= EGREGIOUS_VIOLATION_MS ? 1 : 2;
}
