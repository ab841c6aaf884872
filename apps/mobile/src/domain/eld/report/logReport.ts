import { containsDate, type DateRange } from '../../dateRange';
import type { Driver } from '../../driver';
import { containsInstant, type Period } from '../../period';
import { getDayBounds } from '../../timeZone';
import { getEventLocation, type PositionContext } from '../eventLocation';
import {
  compareEvents,
  filterEvents,
  type LoggedReading,
  type EventLocation,
  type LogVehicle,
  type ResolvedEvent,
} from '../events';
import type { ResolvedLog } from '../log';
import { findEntryAt } from '../timeline';
import { EMPTY_READING } from '../vehicleState';
import { isDutyEvent, listFederalEvents, type FederalEvent } from './federalCodes';

/** What the roadside display and the output file are both made from. */
export interface ReportSource extends PositionContext {
  driver: Driver;
  driverLog: ResolvedLog;
  /** The unidentified profile's log, with every driver's malfunctions on this device. */
  deviceLog: ResolvedLog;
}

/** Issued when the provider registers the ELD with FMCSA. */
export interface EldRegistration {
  registrationId: string;
  eldIdentifier: string;
}

/** Each list is oldest first, and includes inactive records. */
export interface LogReport extends Period {
  /** Starts with the record whose status was in effect at `startMs`. */
  dutyEvents: FederalEvent[];
  /** Certifications, logins, engine events, malfunctions and diagnostics. */
  otherEvents: FederalEvent[];
  unidentifiedEvents: FederalEvent[];
  /** The annotation of each adverse conditions declaration, by the ID of the record in effect. */
  exceptionNotes: ReadonlyMap<string, string>;
}

interface CurrentState {
  vehicle: LogVehicle | null;
  reading: LoggedReading;
  location: EventLocation;
}

/** Part of the log is not stored locally, and its download requires the `eld` entitlement. */
export class IncompleteLogError extends Error {}

/** The device's own events, such as an engine start before login, also belong in a driver's report. */
function mergeDeviceEvents({ driver, driverLog, deviceLog }: ReportSource): ResolvedEvent[] {
  const deviceEvents = deviceLog.events.filter(
    ({ driverId, type }) =>
      driverId !== driver.id && ['engine', 'malfunction', 'diagnostic'].includes(type),
  );
  return [...driverLog.events, ...deviceEvents].sort(compareEvents);
}

function collectExceptionNotes({ events, timeline }: ResolvedLog): Map<string, string> {
  const notes = new Map<string, string>();
  for (const { isActive, startAt, note } of filterEvents(events, 'adverseConditions')) {
    const entry = findEntryAt(timeline, startAt);
    if (isActive && entry?.hasAdverseConditions) notes.set(entry.record.id, `Adverse: ${note}`);
  }
  return notes;
}

export function buildLogReport(source: ReportSource, range: DateRange): LogReport {
  const { driver, driverLog, deviceLog } = source;
  const { startMs } = getDayBounds(range.from, driver.timezone);
  const { endMs } = getDayBounds(range.to, driver.timezone);
  const carriedId = findEntryAt(driverLog.timeline, startMs)?.record.id;

  const isInRange = ({ startAt }: FederalEvent): boolean =>
    containsInstant({ startMs, endMs }, startAt);
  const isCarried = (event: FederalEvent): boolean =>
    (event.type === 'specialCategory' ? event.statusRecordId : event.id) === carriedId;
  const isCertifyingRange = (event: FederalEvent): boolean =>
    event.type === 'certification' && containsDate(range, event.date);

  const events = listFederalEvents(mergeDeviceEvents(source)).filter(
    (event) => isInRange(event) || isCarried(event) || isCertifyingRange(event),
  );
  return {
    startMs,
    endMs,
    dutyEvents: events.filter(isDutyEvent),
    otherEvents: events.filter((event) => !isDutyEvent(event)),
    unidentifiedEvents: listFederalEvents(deviceLog.events).filter(isDutyEvent).filter(isInRange),
    exceptionNotes: collectExceptionNotes(driverLog),
  };
}

/** Without a vehicle unit, the vehicle and its totals are the last ones in the driver's log. */
export function getCurrentState(source: ReportSource): CurrentState {
  const { driverLog, vehicleState } = source;
  const newestEvents = [...driverLog.events].reverse();
  const vehicle = vehicleState.vehicle ?? newestEvents.find((event) => event.vehicle)?.vehicle;
  const reading =
    vehicleState.reading ??
    newestEvents.find((event) => event.odometer !== null && event.vehicle?.id === vehicle?.id);
  const isPersonal = driverLog.timeline.at(-1)?.specialCategory === 'PC';
  return {
    vehicle: vehicle ?? null,
    reading: reading && !isPersonal ? reading : EMPTY_READING,
    location: getEventLocation(source, isPersonal),
  };
}
