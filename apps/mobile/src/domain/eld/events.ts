import type { IsoDate } from '../timeZone';

export const DUTY_STATUSES = ['OFF', 'SB', 'ON', 'D'] as const;

export type DutyStatus = (typeof DUTY_STATUSES)[number];
/** Personal conveyance, a kind of OFF, or yard move, a kind of ON. */
export type SpecialCategory = 'PC' | 'YM';
/** The federal record origins 1 to 4. `unidentified` is driving that the driver has claimed. */
export type RecordOrigin = 'auto' | 'driver' | 'fleet' | 'unidentified';
/** The federal record statuses 1 to 4. */
export type RecordStatus = 'active' | 'changed' | 'requested' | 'rejected';
export type MalfunctionCode = 'P' | 'E' | 'T' | 'L' | 'R' | 'S' | 'O';
export type DiagnosticCode = '1' | '2' | '3' | '4' | '5' | '6';

export interface LogVehicle {
  id: string;
  unitNumber: string;
  vin: string;
  /** False when `vin` comes from the fleet's vehicle list and not from the engine computer. */
  isVinFromEngine: boolean;
}

export interface EventLocation {
  /** Null unless `locationSource` is `gps`. 2 decimals, or 1 in personal conveyance. */
  lat: number | null;
  lon: number | null;
  locationText: string;
  /** The output file writes the last three as M, X and E. */
  locationSource: 'gps' | 'manual' | 'none' | 'malfunction';
  /** Whole miles since the last valid position, at most 6. */
  milesSinceFix: number;
  /** The event was recorded in personal conveyance. */
  isReducedPrecision: boolean;
}

/** Miles and hours. Null when unknown, and inside personal conveyance except on engine events. */
export interface LoggedReading {
  odometer: number | null;
  engineHours: number | null;
  milesSincePowerUp: number | null;
  engineHoursSincePowerUp: number | null;
}

/** What every event stores. Instants are epoch milliseconds. */
export interface EventBase extends EventLocation, LoggedReading {
  id: string;
  /** Null for the unidentified driver profile, which also holds the device's own events. */
  driverId: string | null;
  /** Null for a fleet's proposal. */
  deviceId: string | null;
  /** The recording device's counter, from 0 to 0xFFFF. */
  sequenceId: number;
  /** The order in which the server stored the event. Null until it is downloaded. */
  serverSequence: number | null;
  /** When the event took place. */
  startAt: number;
  /** When the event was entered. */
  recordedAt: number;
  origin: RecordOrigin;
  /** The originator's username at `recordedAt`. */
  eldUsername: string;
  vehicle: LogVehicle | null;
  hasMalfunction: boolean;
  hasDiagnostic: boolean;
  note: string;
}

export interface LogUser {
  firstName: string;
  lastName: string;
  eldUsername: string;
}

export interface TripDetails {
  trailerNumbers: string[];
  shippingDocument: string;
  coDriver: LogUser | null;
}

export interface StatusDetails {
  type: 'status';
  status: DutyStatus;
  specialCategory: SpecialCategory | null;
  /** The record that this one replaces. */
  editedFrom: string | null;
  /** False for a record made when the status changed; true for an edit, addition or claim. */
  isBackdated: boolean;
  /** The automatic driving record that was current when this one was made. */
  drivingId: string | null;
  /** Set on a proposal, which is a status record with the origin `fleet`. */
  proposedBy: LogUser | null;
}

export type EventDetails =
  | StatusDetails
  // `conflictIds` are other devices' status changes through which the drive continued.
  | { type: 'intermediate'; drivingId: string | null; conflictIds?: string[] | null }
  // Accompanies the status record that starts or clears a category, and shares its record status.
  | { type: 'specialCategory'; specialCategory: SpecialCategory | null; statusRecordId: string }
  // `signature` is a PNG data URL. Only the outbox and the server keep it; a read returns null.
  | { type: 'certification'; date: IsoDate; recordIds: string[]; signature: string | null }
  | { type: 'session'; action: 'login' | 'logout' }
  | { type: 'engine'; action: 'powerUp' | 'shutDown' }
  | { type: 'malfunction'; code: MalfunctionCode; isActive: boolean }
  | { type: 'diagnostic'; code: DiagnosticCode; isActive: boolean }
  // `durationMs` limits details that were entered for a past day to that day.
  | ({ type: 'tripDetails'; durationMs?: number | null } & TripDetails)
  // An inactive one withdraws the latest declaration.
  | { type: 'adverseConditions'; isActive: boolean }
  | { type: 'proposalAnswer'; proposalId: string; isAccepted: boolean }
  // A driver claims or declines the unidentified profile's records `recordIds`.
  | { type: 'claim'; recordIds: string[]; isAccepted: boolean };

export type EventType = EventDetails['type'];

/** An immutable entry of the log. `LogEvent<'engine'>` narrows it to one type. */
export type LogEvent<Type extends EventType = EventType> = EventBase &
  Extract<EventDetails, { type: Type }>;

export type ResolvedEvent<Type extends EventType = EventType> = LogEvent<Type> & {
  recordStatus: RecordStatus;
};

/** A status change. Its `endAt` is on the timeline, and its `syncState` in the outbox. */
export type DutyRecord = LogEvent<'status'>;

export const UNIDENTIFIED_USERNAME = 'UNIDENTIFIED';

export function filterEvents<Event extends LogEvent, Type extends EventType>(
  events: readonly Event[],
  type: Type,
): Extract<Event, { type: Type }>[] {
  return events.filter((event): event is Extract<Event, { type: Type }> => event.type === type);
}

/** A total chronological order that is the same on every device. */
export function compareEvents(first: LogEvent, second: LogEvent): number {
  return (
    first.startAt - second.startAt ||
    first.recordedAt - second.recordedAt ||
    first.sequenceId - second.sequenceId ||
    Number(first.id > second.id) - Number(first.id < second.id)
  );
}
