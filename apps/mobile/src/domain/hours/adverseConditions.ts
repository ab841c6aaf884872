import type { HoursOfService } from './hoursOfService';
import { SPLIT_MIN_REST_MS } from './limits';

/**
 * A declaration extends the shift in progress. After a reset, or in a rest that can have completed
 * a split, it would instead extend the shift that has ended and remove that shift's violations.
 */
export function canDeclareAdverseConditions({ shift, latestPeriod }: HoursOfService): boolean {
  if (shift.startMs === undefined || !latestPeriod) return false;
  return !shift.isSplit || latestPeriod.rest.durationMs < SPLIT_MIN_REST_MS;
}
