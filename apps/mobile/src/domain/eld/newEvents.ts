import { getDriveShiftMs, isAutomaticDriving } from './automaticDriving';
import { getEventLocation, type PositionContext } from './eventLocation';
import {
  filterEvents,
  type EventBase,
  type EventDetails,
  type LogEvent,
  type StatusDetails,
} from './events';
import { resolveLog, type ResolvedLog } from './log';
import type { TimelineEntry } from './timeline';
import { EMPTY_READING } from './vehicleState';

const SEQUENCE_ID_COUNT = 0x10000;

type EventTimes = Pick<EventBase, 'startAt' | 'recordedAt'>;

type AssignedField =
  'id' | 'driverId' | 'deviceId' | 'sequenceId' | 'serverSequence' | 'recordedAt' | 'eldUsername';

/**
 * A new event. By default it takes place now, with the origin `auto`, the current position and the
 * vehicle's latest reading. `locationText` alone is a typed location, used without a position.
 */
export type EventDraft = Partial<Omit<EventBase, AssignedField>> &
  (
    | (Pick<StatusDetails, 'type' | 'status'> & Partial<StatusDetails>)
    | { type: 'intermediate'; drivingId?: string | null; conflictIds?: string[] }
    | Exclude<EventDetails, { type: 'status' | 'intermediate' }>
  ) & {
    /** For a draft that a later draft of the same call refers to. */
    newId?: string;
  };

export interface RecordingContext extends PositionContext {
  driverId: string | null;
  eldUsername: string;
  deviceId: string;
  /** The number of events that this device has recorded. */
  eventCount: number;
  generateId(): string;
}

/** The time, location, vehicle and reading of `event`, for a draft that restates it. */
export function copyEventFields(event: LogEvent): Omit<EventBase, AssignedField> {
  return {
    startAt: event.startAt,
    origin: event.origin,
    lat: event.lat,
    lon: event.lon,
    locationText: event.locationText,
    locationSource: event.locationSource,
    milesSinceFix: event.milesSinceFix,
    isReducedPrecision: event.isReducedPrecision,
    vehicle: event.vehicle,
    odometer: event.odometer,
    engineHours: event.engineHours,
    milesSincePowerUp: event.milesSincePowerUp,
    engineHoursSincePowerUp: event.engineHoursSincePowerUp,
    hasMalfunction: event.hasMalfunction,
    hasDiagnostic: event.hasDiagnostic,
    note: event.note,
  };
}

/** The fields that a draft can omit. */
function buildDefaultFields(
  draft: EventDraft,
  currentEntry: TimelineEntry | undefined,
  context: RecordingContext,
): EventBase {
  const { vehicleState, nowMs } = context;
  const wasPersonal = currentEntry?.specialCategory === 'PC';
  const isPersonal = draft.type === 'status' ? draft.specialCategory === 'PC' : wasPersonal;
  // Appendix A, 4.7.3 omits the reading during personal conveyance. 49 CFR 395.26(c) and (e) require
  // it on the records that start and end the period.
  const reading =
    wasPersonal && isPersonal && draft.type !== 'engine' ? null : vehicleState.reading;

  return {
    id: draft.newId ?? context.generateId(),
    driverId: context.driverId,
    deviceId: context.deviceId,
    sequenceId: context.eventCount % SEQUENCE_ID_COUNT,
    serverSequence: null,
    startAt: nowMs,
    recordedAt: nowMs,
    origin: 'auto',
    eldUsername: context.eldUsername,
    vehicle: vehicleState.vehicle,
    hasMalfunction: vehicleState.malfunctionCodes.length > 0,
    hasDiagnostic: vehicleState.diagnosticCodes.length > 0,
    note: '',
    ...(reading ?? EMPTY_READING),
    ...getEventLocation(context, isPersonal, draft.locationText),
  };
}

function createEvent(
  draft: EventDraft,
  currentEntry: TimelineEntry | undefined,
  context: RecordingContext,
): LogEvent {
  const { newId: _newId, ...draftFields } = draft;
  const defaults = buildDefaultFields(draft, currentEntry, context);
  const event = { ...defaults, ...draftFields };
  // A valid position overrides a typed `locationText`.
  if (!draft.locationSource) event.locationText = defaults.locationText;

  const currentRecord = currentEntry?.record;
  const drivingId = currentRecord && isAutomaticDriving(currentRecord) ? currentRecord.id : null;
  if (event.type === 'intermediate') return { drivingId, ...event };
  if (event.type !== 'status') return event;

  const record = { specialCategory: null, editedFrom: null, proposedBy: null, ...event };
  if (record.isBackdated) return { drivingId: null, ...record, isBackdated: true };
  const times = currentEntry && getStatusChangeTimes(record, currentEntry);
  return { ...record, ...times, drivingId, isBackdated: false };
}

/**
 * A status change follows the current status even when the phone's clock is behind it. A drive that
 * had to start later than the clock showed ends later by as much, so it keeps its duration.
 */
function getStatusChangeTimes(clockTimes: EventTimes, currentEntry: TimelineEntry): EventTimes {
  const { record } = currentEntry;
  const startAt = clockTimes.startAt + getDriveShiftMs(record);
  const { recordedAt } = clockTimes;
  if (startAt > currentEntry.startAt) return { startAt, recordedAt };
  if (recordedAt < currentEntry.startAt) return { startAt: currentEntry.startAt + 1, recordedAt };
  // Of two records with one start, the later `recordedAt` takes effect.
  return { startAt: currentEntry.startAt, recordedAt: Math.max(recordedAt, record.recordedAt + 1) };
}

/** The special category events that are missing where `log` differs from `previousLog`. */
function draftCategoryChanges(previousLog: ResolvedLog, log: ResolvedLog): EventDraft[] {
  const findChanges = ({ timeline }: ResolvedLog): TimelineEntry[] =>
    timeline.filter(
      (entry, index) => entry.specialCategory !== (timeline[index - 1]?.specialCategory ?? null),
    );
  const knownRecordIds = new Set([
    ...findChanges(previousLog).map(({ record }) => record.id),
    ...filterEvents(log.events, 'specialCategory').map(({ statusRecordId }) => statusRecordId),
  ]);
  return findChanges(log)
    .filter(({ record }) => !knownRecordIds.has(record.id))
    .map(({ record, specialCategory }) => ({
      ...copyEventFields(record),
      origin: record.origin === 'auto' ? 'auto' : 'driver',
      type: 'specialCategory',
      specialCategory,
      statusRecordId: record.id,
    }));
}

/** Completes `drafts` in order, and adds the special category events that they imply. */
export function createEvents(
  previousLog: ResolvedLog,
  drafts: readonly EventDraft[],
  context: RecordingContext,
): { events: LogEvent[]; log: ResolvedLog } {
  const events: LogEvent[] = [];
  let log = previousLog;

  function addEvent(draft: EventDraft): void {
    const eventCount = context.eventCount + events.length;
    const event = createEvent(draft, log.timeline.at(-1), { ...context, eventCount });
    events.push(event);
    log = resolveLog([...log.events, event]);
  }

  drafts.forEach(addEvent);
  draftCategoryChanges(previousLog, log).forEach(addEvent);
  return { events, log };
}
