import * as v from 'valibot';

import { MINUTE_MS } from '../../../test-utils/time';
import { DUTY_STATUSES } from '../../eld/events';
import { calculateHoursOfService } from '../hoursOfService';
import hoursCases from './hoursCases.json';

const instantSchema = v.pipe(v.string(), v.transform(Date.parse));
const caseSchema = v.object({
  name: v.string(),
  timezone: v.string(),
  cycleRule: v.picklist(['70/8', '60/7']),
  records: v.array(v.object({ status: v.picklist(DUTY_STATUSES), startAt: instantSchema })),
  evaluateAt: instantSchema,
  expected: v.looseObject({
    violations: v.array(v.object({ rule: v.string(), startAt: instantSchema })),
  }),
});

// Each case names its source. Expected values that the source does not state are model-derived.
it.each(v.parse(v.array(caseSchema), hoursCases))(
  'calculates the timers and violations of $name',
  ({ records, evaluateAt, timezone, cycleRule, expected }) => {
    const hours = calculateHoursOfService({
      dutyRecords: records,
      nowMs: evaluateAt,
      timezone,
      cycleRule,
    });

    expect({
      driveRemainingMin: hours.driveRemainingMs / MINUTE_MS,
      windowRemainingMin: hours.windowRemainingMs / MINUTE_MS,
      cycleRemainingMin: hours.cycleRemainingMs / MINUTE_MS,
      breakRemainingMin: hours.breakRemainingMs / MINUTE_MS,
      violations: hours.violations.map(({ rule, startAt }) => ({ rule, startAt })),
    }).toEqual(expected);
  },
);
