import { isSameMinute } from 'date-fns/isSameMinute';

import { isAutomaticDriving } from '../automaticDriving';
import { EMPTY_LOCATION } from '../eventLocation';
import { filterEvents, type DutyRecord } from '../events';
import type { ResolvedLog } from '../log';
import { createEvents, copyEventFields, type EventDraft } from '../newEvents';
import { findEntryAt, type TimelineEntry } from '../timeline';
import { EMPTY_READING, EMPTY_VEHICLE_STATE } from '../vehicleState';

/** Replaces the record `editedFrom`, or adds a record if that is null. */
export type RecordEdit = Pick<
  DutyRecord,
  'editedFrom' | 'status' | 'specialCategory' | 'startAt' | 'locationText' | 'note'
> & {
  /** For an added record: when the status that it interrupts resumes. */
  endAt?: number | null;
};

export type EditRefusal =
  | 'replacedRecord'
  | 'automaticDriving'
  | 'futureStart'
  | 'occupiedStart'
  | 'reorderedRecords'
  | 'invalidEnd';

export function findRecordEntry(
  log: ResolvedLog,
  recordId: string | null,
): TimelineEntry | undefined {
  return log.timeline.find(({ record }) => record.id === recordId);
}

/** Applies to the driver's own edits and to the acceptance of a fleet's proposal. */
export function findEditRefusal(
  log: ResolvedLog,
  edit: RecordEdit,
  nowMs: number,
): EditRefusal | null {
  const { editedFrom, startAt, endAt } = edit;
  const original = findRecordEntry(log, editedFrom);
  if (editedFrom && !original) return 'replacedRecord';
  if (original && isAutomaticDriving(original.record)) return 'automaticDriving';
  if (original?.startAt === startAt) return null;
  if (startAt > nowMs) return 'futureStart';
  if (findEntryAt(log.drivingIntervals, startAt)) return 'automaticDriving';

  const otherEntries = log.timeline.filter((entry) => entry !== original);
  if (otherEntries.some((entry) => isSameMinute(entry.startAt, startAt))) return 'occupiedStart';
  if (original) {
    const earlierAt = Math.min(startAt, original.startAt);
    const laterAt = Math.max(startAt, original.startAt);
    const isReordered = otherEntries.some(
      (entry) => earlierAt < entry.startAt && entry.startAt < laterAt,
    );
    return isReordered ? 'reorderedRecords' : null;
  }
  const nextStartAt = otherEntries.find((entry) => entry.startAt > startAt)?.startAt ?? nowMs;
  return endAt && (endAt <= startAt || endAt > nextStartAt) ? 'invalidEnd' : null;
}

/** The events of an edit that `findEditRefusal` allows. */
export function draftEdit(log: ResolvedLog, edit: RecordEdit): EventDraft[] {
  const { editedFrom, status, specialCategory, startAt, endAt, locationText, note } = edit;
  const original = findRecordEntry(log, editedFrom)?.record;
  const interruptedEntry = findEntryAt(log.timeline, startAt);
  const inheritedFields = original
    ? copyEventFields(original)
    : { ...EMPTY_READING, ...(interruptedEntry && { vehicle: interruptedEntry.record.vehicle }) };
  const typedLocation = { ...EMPTY_LOCATION, locationText, locationSource: 'manual' } as const;
  const draft = {
    ...inheritedFields,
    ...(locationText !== original?.locationText && typedLocation),
    type: 'status',
    origin: 'driver',
    isBackdated: true,
    editedFrom,
    status,
    specialCategory,
    startAt,
    note,
  } as const;
  if (!endAt || log.timeline.some((entry) => isSameMinute(entry.startAt, endAt))) return [draft];

  const resumedStatus = {
    status: interruptedEntry?.status ?? 'OFF',
    specialCategory: interruptedEntry?.specialCategory ?? null,
  };
  return [draft, { ...draft, ...resumedStatus, startAt: endAt }];
}

export function draftProposalAnswer(proposalId: string, isAccepted: boolean): EventDraft[] {
  return [{ type: 'proposalAnswer', origin: 'driver', proposalId, isAccepted }];
}

/** The fleet's proposals that the driver has not answered, oldest first. */
export function listOpenProposals(log: ResolvedLog): DutyRecord[] {
  return filterEvents(log.events, 'status').filter(
    ({ recordStatus }) => recordStatus === 'requested',
  );
}

/** The timeline that appending `drafts` at `nowMs` would give. */
export function previewTimeline(
  log: ResolvedLog,
  drafts: readonly EventDraft[],
  nowMs: number,
): TimelineEntry[] {
  let idCount = 0;
  return createEvents(log, drafts, {
    driverId: null,
    eldUsername: '',
    deviceId: 'preview',
    eventCount: 0,
    generateId: () => `preview-${idCount++}`,
    lastFix: null,
    vehicleState: EMPTY_VEHICLE_STATE,
    nowMs,
  }).log.timeline;
}
