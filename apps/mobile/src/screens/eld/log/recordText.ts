import type { EditRefusal } from '../../../domain/eld/changes/edits';
import type { DutyRecord, LogUser } from '../../../domain/eld/events';
import { formatInstant } from '../../../domain/timeZone';

export const EDIT_REFUSAL_MESSAGES: Record<EditRefusal, string> = {
  replacedRecord: 'This record has changed since. Edit its newest version instead.',
  automaticDriving: 'The truck was driving at that time, and recorded driving can’t be shortened.',
  futureStart: 'That time is in the future.',
  occupiedStart: 'Another record already starts at that time.',
  reorderedRecords: 'A record can’t move past the one before or after it.',
  invalidEnd: 'End it after its start, and no later than the next record or the present.',
};

export function formatUserName({ firstName, lastName }: LogUser): string {
  return `${firstName} ${lastName}`;
}

export function formatRecordTime(instantMs: number, timezone: string): string {
  return formatInstant(instantMs, timezone, 'EEE, MMM d, h:mm a');
}

export function getLocationLabel({ locationText }: DutyRecord): string {
  return locationText || 'No location';
}

/** Null for the usual case, a status that the driver chose when it began. */
export function getOriginLabel({ origin, editedFrom, isBackdated }: DutyRecord): string | null {
  if (origin === 'auto') return 'Auto';
  if (origin === 'unidentified') return 'Claimed';
  if (origin === 'fleet') return 'Fleet edit';
  if (editedFrom) return 'Edited';
  return isBackdated ? 'Added' : null;
}

export function joinDetails(...details: (string | null | false | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
