import { millisecondsInDay } from 'date-fns/constants';

import { listOpenProposals } from './changes/edits';
import { filterEvents } from './events';
import type { ResolvedLog } from './log';
import { findEntryAt } from './timeline';

/**
 * The instant before which no event affects the timeline from `fromMs` on, or null if there is no
 * such event. Deleting an edit would reactivate its parent, so the two are kept together.
 */
export function findDeletionBoundaryMs(log: ResolvedLog, fromMs: number): number | null {
  const initialRecord = findEntryAt(log.timeline, fromMs)?.record;
  if (!initialRecord) return null;
  const records = filterEvents(log.events, 'status');
  const startAtById = new Map(records.map(({ id, startAt }) => [id, startAt]));
  const editSpans = records
    .map(({ id, editedFrom, startAt }) => {
      const parentStartAt = startAtById.get(editedFrom ?? id) ?? startAt;
      return { startMs: Math.min(startAt, parentStartAt), endMs: Math.max(startAt, parentStartAt) };
    })
    .sort((first, second) => second.endMs - first.endMs);

  let boundaryMs = initialRecord.startAt;
  for (const { startMs, endMs } of editSpans) {
    if (endMs >= boundaryMs) boundaryMs = Math.min(boundaryMs, startMs);
  }
  return log.events.some(({ startAt }) => startAt < boundaryMs) ? boundaryMs : null;
}

/** Whether another phone's edit, or a proposal, reaches into the days before `retentionStartMs`. */
export function needsDeletedDays(log: ResolvedLog, retentionStartMs: number | null): boolean {
  if (retentionStartMs === null) return false;
  return (
    !findEntryAt(log.timeline, retentionStartMs) ||
    // A proposal moves a record by up to one day.
    listOpenProposals(log).some(({ startAt }) => startAt < retentionStartMs + millisecondsInDay)
  );
}
