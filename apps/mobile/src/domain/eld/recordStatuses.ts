import { isAutomaticDriving } from './automaticDriving';
import {
  compareEvents,
  filterEvents,
  type DutyRecord,
  type LogEvent,
  type RecordStatus,
} from './events';

/** An edit by the driver, or an accepted proposal. */
interface AppliedEdit {
  edit: DutyRecord;
  parentId: string;
  /** The event that applied the edit: the proposal's answer, or else `edit` itself. */
  decision: LogEvent;
}

/** An event that the server has not numbered yet will get a higher number than any known one. */
export function compareByServerSequence(first: LogEvent, second: LogEvent): number {
  return (
    (first.serverSequence ?? Number.MAX_SAFE_INTEGER) -
      (second.serverSequence ?? Number.MAX_SAFE_INTEGER) ||
    first.sequenceId - second.sequenceId ||
    compareEvents(first, second)
  );
}

function findOriginalId(record: DutyRecord, recordsById: Map<string, DutyRecord>): string {
  if (!record.editedFrom) return record.id;
  const parent = recordsById.get(record.editedFrom);
  return parent ? findOriginalId(parent, recordsById) : record.editedFrom;
}

/** Returns the IDs of all edited records, and of each edit that a concurrent one overrides. */
function findSupersededIds(
  edits: readonly AppliedEdit[],
  recordsById: Map<string, DutyRecord>,
): Set<string> {
  const supersededIds = new Set(edits.map(({ parentId }) => parentId));
  const leafEdits = edits
    .filter(({ edit }) => !supersededIds.has(edit.id))
    .sort((first, second) => compareByServerSequence(second.decision, first.decision));

  const editedOriginalIds = new Set<string>();
  for (const { edit } of leafEdits) {
    const originalId = findOriginalId(edit, recordsById);
    if (editedOriginalIds.has(originalId)) supersededIds.add(edit.id);
    editedOriginalIds.add(originalId);
  }
  return supersededIds;
}

/**
 * Maps the ID of each inactive event to its record status. Of all versions of one record, the one
 * that reached the server last is active; an accepted proposal counts from its acceptance.
 */
export function findInactiveStatuses(events: readonly LogEvent[]): Map<string, RecordStatus> {
  const statuses = new Map<string, RecordStatus>();
  const records = filterEvents(events, 'status');
  const recordsById = new Map(records.map((record) => [record.id, record]));
  const answersByProposalId = new Map(
    filterEvents(events, 'proposalAnswer')
      .sort(compareByServerSequence)
      .map((answer) => [answer.proposalId, answer]),
  );

  const edits: AppliedEdit[] = [];
  for (const record of records) {
    const answer = answersByProposalId.get(record.id);
    const parent = record.editedFrom ? recordsById.get(record.editedFrom) : undefined;
    if (parent && isAutomaticDriving(parent)) {
      statuses.set(record.id, 'rejected');
    } else if (record.origin === 'fleet' && !answer?.isAccepted) {
      statuses.set(record.id, answer ? 'rejected' : 'requested');
    } else if (record.editedFrom) {
      edits.push({ edit: record, parentId: record.editedFrom, decision: answer ?? record });
    }
  }

  for (const id of findSupersededIds(edits, recordsById)) statuses.set(id, 'changed');

  for (const { recordIds, isAccepted } of filterEvents(events, 'claim')) {
    if (isAccepted) recordIds.forEach((id) => statuses.set(id, 'changed'));
  }
  for (const { id, statusRecordId } of filterEvents(events, 'specialCategory')) {
    const recordStatus = statuses.get(statusRecordId);
    if (recordStatus) statuses.set(id, recordStatus);
  }
  return statuses;
}
