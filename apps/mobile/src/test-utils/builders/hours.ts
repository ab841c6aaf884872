import * as v from 'valibot';

import { DUTY_STATUSES, type DutyStatus } from '../../domain/eld/events';
import type { DutyHistory } from '../../domain/hours/dutyHistory';
import { createHoursCalculator } from '../../domain/hours/hoursOfService';
import type { HoursSnapshot } from '../../domain/hours/text/hoursSummary';
import { TEST_START_MS } from '../time';
import { buildDutyHistory } from './logEvents';

type HoursInput = DutyHistory & { nowMs: number };

function parsePeriod(period: string): [status: DutyStatus, hours: number] {
  const [status, ...durationParts] = period.trim().split(/[ :]/);
  const [hours = 0, minutes = 0, seconds = 0] = durationParts.map(Number);
  return [v.parse(v.picklist(DUTY_STATUSES), status), hours + minutes / 60 + seconds / 3600];
}

/** Parses periods that last h, h:mm or h:mm:ss, as in "OFF 10, D 4:15, ON 0:29:30". */
export function parseSchedule(schedule: string): [status: DutyStatus, hours: number][] {
  return schedule.split(',').map(parsePeriod);
}

/** The input of the rules for `schedule`, whose last period reaches `nowMs`. */
export function buildHoursInput(
  schedule: string,
  { nowMs = TEST_START_MS, ...overrides }: Partial<HoursInput> = {},
): HoursInput {
  const dutyRecords = buildDutyHistory(parseSchedule(schedule), nowMs);
  return { dutyRecords, nowMs, timezone: 'America/Chicago', cycleRule: '70/8', ...overrides };
}

export function buildHoursSnapshot(
  schedule: string,
  overrides?: Partial<HoursInput>,
): HoursSnapshot {
  const input = buildHoursInput(schedule, overrides);
  const calculateHours = createHoursCalculator(input);
  return { hours: calculateHours(input.nowMs), calculateHours, timezone: input.timezone };
}
