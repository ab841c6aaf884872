import type { FirstLimit } from '../firstLimit';
import type { HoursOfService } from '../hoursOfService';
import type { HoursRule } from '../limits';
import { describeSecondRest, getLimitName } from './ruleText';

export function describeReachedLimit(limit: FirstLimit): string {
  return `Your ${getLimitName(limit)} is ${limit.rule === 'BREAK_30' ? 'due' : 'used up'}.`;
}

/** States what a driver who has reached the limit of `rule` must do. It is shown and spoken. */
export function describeRemedy(rule: HoursRule, hours: HoursOfService): string {
  const restText = describeNeededRest(rule, hours);
  return hours.status === 'D' ? `Stop when safe and ${restText}.` : `To drive, ${restText}.`;
}

function describeNeededRest(rule: HoursRule, { pendingSplit, violations }: HoursOfService): string {
  if (rule === 'BREAK_30') return 'take 30 minutes';
  if (rule === 'CYCLE') return 'rest until hours return';
  if (!pendingSplit) return 'rest 10 hours';

  const { firstRest, restoresDriving } = pendingSplit;
  const dependsOnSplit = violations.some(
    (violation) => violation.rule === 'WINDOW_14' && violation.startAt >= firstRest.endMs,
  );
  // A short rest alone does not show that the vehicle has a sleeper berth.
  if (restoresDriving && (firstRest.isLong || dependsOnSplit)) {
    return `finish your split with ${describeSecondRest(firstRest)}`;
  }
  // 10 hours of OFF would leave a short rest unpaired, and the violation would remain.
  return dependsOnSplit && !firstRest.isLong ? 'rest 10 hours in the sleeper' : 'rest 10 hours';
}
