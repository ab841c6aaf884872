import type { DutyStatus } from '../../eld/events';
import type { Period } from '../../period';
import { isRestStatus, type DutyStatusChange } from '../dutyHistory';
import { SPLIT_MIN_REST_MS, SPLIT_MIN_SLEEPER_MS } from '../limits';

/** Consecutive time in one status. */
export interface DutySpan extends Period {
  status: DutyStatus;
}

/** Consecutive OFF and SB time, in any mix. */
export interface Rest {
  startMs: number;
  durationMs: number;
  /** Its SB span of at least 7 h, if any. */
  longSleeper: DutySpan | undefined;
}

/**
 * Work, with any short stops, and the rest of 2 h or more that ends it. Only such a rest can move
 * the point from which hours are counted, so the rules advance one work period at a time.
 */
export interface WorkPeriod {
  startMs: number;
  /** Covers the whole period, the final rest included. */
  spans: DutySpan[];
  /** In the latest period it is still in progress, and may be shorter than 2 h or empty. */
  rest: Rest;
  hasAdverseConditions: boolean;
}

/** `dutyRecords` must be sorted by `startAt`, and none may start after `nowMs`. */
export function buildWorkPeriods(
  dutyRecords: readonly DutyStatusChange[],
  nowMs: number,
): WorkPeriod[] {
  const periods: WorkPeriod[] = [];
  let period: WorkPeriod | undefined;
  dutyRecords.forEach(({ status, startAt: startMs, hasAdverseConditions = false }, index) => {
    const nextStartMs = dutyRecords[index + 1]?.startAt;
    // A record that the next one replaces at the same instant interrupts nothing.
    if (nextStartMs !== startMs) {
      if (!isRestStatus(status) && (!period || period.rest.durationMs >= SPLIT_MIN_REST_MS)) {
        period = { startMs, spans: [], rest: createEmptyRest(startMs), hasAdverseConditions };
        periods.push(period);
      }
      if (period) appendSpan(period, { status, startMs, endMs: nextStartMs ?? nowMs });
    }
    if (period && hasAdverseConditions) period.hasAdverseConditions = true;
  });
  return periods;
}

function appendSpan(period: WorkPeriod, nextSpan: DutySpan): void {
  let span = period.spans.at(-1);
  if (span?.status === nextSpan.status) {
    span.endMs = nextSpan.endMs;
  } else {
    span = nextSpan;
    period.spans.push(span);
  }

  if (!isRestStatus(span.status)) {
    period.rest = createEmptyRest(span.endMs);
    return;
  }
  const { rest } = period;
  rest.durationMs = span.endMs - rest.startMs;
  if (span.status === 'SB' && span.endMs - span.startMs >= SPLIT_MIN_SLEEPER_MS) {
    rest.longSleeper = span;
  }
}

function createEmptyRest(startMs: number): Rest {
  return { startMs, durationMs: 0, longSleeper: undefined };
}
