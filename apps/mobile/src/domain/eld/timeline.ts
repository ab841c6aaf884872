import type { Period } from '../period';
import type { DrivingInterval } from './automaticDriving';
import type { DutyRecord, DutyStatus, SpecialCategory } from './events';

/** A period in one status. Consecutive entries can have the same status. */
export interface TimelineEntry {
  status: DutyStatus;
  specialCategory: SpecialCategory | null;
  startAt: number;
  /** Null for the current status. */
  endAt: number | null;
  /** The driver declared adverse driving conditions during this period. */
  hasAdverseConditions: boolean;
  record: DutyRecord;
}

interface Timeline {
  timeline: TimelineEntry[];
  conflictIds: Set<string>;
}

/**
 * `activeRecords` is sorted. A record inside automatic driving is a conflict: it takes effect when
 * the drive ends, unless another record starts by then.
 */
export function buildTimeline(
  activeRecords: readonly DutyRecord[],
  drivingIntervals: readonly DrivingInterval[],
  adverseConditionsAtMs: readonly number[],
): Timeline {
  const drivingEndAtById = new Map(
    drivingIntervals.map(({ recordId, endAt }) => [recordId, endAt ?? Infinity]),
  );
  const timeline: TimelineEntry[] = [];
  const conflictIds = new Set<string>();
  let drivingEndAt = -Infinity;

  for (const record of activeRecords) {
    const ownEndAt = drivingEndAtById.get(record.id);
    const isConflict = ownEndAt === undefined && record.startAt < drivingEndAt;
    const startAt = isConflict ? drivingEndAt : record.startAt;
    drivingEndAt = Math.max(drivingEndAt, ownEndAt ?? -Infinity);
    if (isConflict) conflictIds.add(record.id);
    if (startAt === Infinity) continue;

    while ((timeline.at(-1)?.startAt ?? -Infinity) >= startAt) timeline.pop();
    const previousEntry = timeline.at(-1);
    if (previousEntry) previousEntry.endAt = startAt;
    const { status, specialCategory } = record;
    timeline.push({
      status,
      specialCategory,
      startAt,
      endAt: null,
      hasAdverseConditions: false,
      record,
    });
  }
  for (const declaredAtMs of adverseConditionsAtMs) {
    const entry = findEntryAt(timeline, declaredAtMs);
    if (entry) entry.hasAdverseConditions = true;
  }
  return { timeline, conflictIds };
}

/** Finds the timeline entry or driving interval that contains `instantMs`. */
export function findEntryAt<Entry extends { startAt: number; endAt: number | null }>(
  entries: readonly Entry[],
  instantMs: number,
): Entry | undefined {
  return entries.find(
    ({ startAt, endAt }) => startAt <= instantMs && instantMs < (endAt ?? Infinity),
  );
}

/** Lists the entries of `timeline` that overlap the period. */
export function listEntriesInPeriod(
  timeline: readonly TimelineEntry[],
  { startMs, endMs }: Period,
): TimelineEntry[] {
  return timeline.filter(({ startAt, endAt }) => startAt < endMs && (endAt ?? Infinity) > startMs);
}
