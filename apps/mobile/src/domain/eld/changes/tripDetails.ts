import type { Period } from '../../period';
import { EMPTY_LOCATION } from '../eventLocation';
import { filterEvents, type TripDetails } from '../events';
import type { ResolvedLog } from '../log';
import type { EventDraft } from '../newEvents';
import { EMPTY_READING } from '../vehicleState';

/** Replaces the last trip details of a past log day, and leaves those of later days as they are. */
export function draftPastTripDetails(
  log: ResolvedLog,
  details: TripDetails,
  { startMs, endMs }: Period,
): EventDraft {
  const lastChange = filterEvents(log.events, 'tripDetails')
    .filter(({ startAt }) => startAt < endMs)
    .at(-1);
  const startAt = Math.max(startMs, lastChange?.startAt ?? startMs);
  return {
    ...details,
    ...EMPTY_LOCATION,
    ...EMPTY_READING,
    vehicle: null,
    type: 'tripDetails',
    origin: 'driver',
    startAt,
    durationMs: endMs - startAt,
  };
}
