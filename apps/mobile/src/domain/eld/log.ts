import { findDrivingIntervals, type DrivingInterval } from './automaticDriving';
import {
  compareEvents,
  filterEvents,
  type DutyRecord,
  type LogEvent,
  type ResolvedEvent,
  type TripDetails,
} from './events';
import { compareByServerSequence, findInactiveStatuses } from './recordStatuses';
import { buildTimeline, type TimelineEntry } from './timeline';

export interface ResolvedLog {
  /** Every event, inactive ones included, oldest first. */
  events: ResolvedEvent[];
  /** The effective statuses, oldest first, with no gap and no empty entry. */
  timeline: TimelineEntry[];
  drivingIntervals: DrivingInterval[];
  /** Active status records that start inside automatic driving. */
  conflictIds: ReadonlySet<string>;
}

const EMPTY_TRIP_DETAILS: TripDetails = {
  trailerNumbers: [],
  shippingDocument: '',
  coDriver: null,
};

/** The union by ID. Of two copies of an event, the one that the server has numbered is kept. */
function mergeEvents(events: readonly LogEvent[]): LogEvent[] {
  const eventsById = new Map<string, LogEvent>();
  for (const event of events) {
    if (event.serverSequence !== null || !eventsById.has(event.id)) eventsById.set(event.id, event);
  }
  return [...eventsById.values()].sort(compareEvents);
}

/** When the driver declared adverse driving conditions, without withdrawn declarations. */
function findAdverseConditions(sortedEvents: readonly LogEvent[]): number[] {
  const declaredAtMs: number[] = [];
  for (const { isActive, startAt } of filterEvents(sortedEvents, 'adverseConditions')) {
    if (isActive) declaredAtMs.push(startAt);
    else declaredAtMs.pop();
  }
  return declaredAtMs;
}

/** Derives one profile's log. The order of `events`, and repeated events, make no difference. */
export function resolveLog(events: readonly LogEvent[]): ResolvedLog {
  const sortedEvents = mergeEvents(events);
  const inactiveStatuses = findInactiveStatuses(sortedEvents);
  const drivingIntervals = findDrivingIntervals(sortedEvents);
  const activeRecords = filterEvents(sortedEvents, 'status').filter(
    ({ id }) => !inactiveStatuses.has(id),
  );
  return {
    events: sortedEvents.map((event) => ({
      ...event,
      recordStatus: inactiveStatuses.get(event.id) ?? 'active',
    })),
    drivingIntervals,
    ...buildTimeline(activeRecords, drivingIntervals, findAdverseConditions(sortedEvents)),
  };
}

export function getCurrentRecord({ timeline }: ResolvedLog): DutyRecord | undefined {
  return timeline.at(-1)?.record;
}

/** Trip details stay in effect until the driver changes them. The default is the latest ones. */
export function getTripDetails(log: ResolvedLog, instantMs = Infinity): TripDetails {
  const candidates = filterEvents(log.events, 'tripDetails')
    .filter(({ startAt }) => startAt <= instantMs)
    .filter(({ startAt, durationMs }) => !durationMs || instantMs < startAt + durationMs);
  // The order of entry on one device holds even if its clock was ahead for the earlier entry.
  return (
    candidates
      .filter(({ deviceId }) => deviceId === candidates.at(-1)?.deviceId)
      .sort(compareByServerSequence)
      .at(-1) ?? EMPTY_TRIP_DETAILS
  );
}
