import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { subMonths } from 'date-fns/subMonths';

import type { Driver } from '../../driver';
import { addDaysToIsoDate, getDayBounds, type IsoDate } from '../../timeZone';
import { getEventLocation, type PositionContext } from '../eventLocation';
import {
  compareEvents,
  filterEvents,
  type EngineReading,
  type EventLocation,
  type LogVehicle,
  type ResolvedEvent,
} from '../events';
import type { ResolvedLog } from '../log';
import { findEntryAt } from '../timeline';
import { EMPTY_READING } from '../vehicleState';
import { isDutyEvent, listFederalEvents, type FederalEvent } from './federalCodes';

const ROADSIDE_DAY_COUNT = 8;
const RETENTION_MONTH_COUNT = 6;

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

/** Both ends are included. */
export interface DateRange {
  fromDate: IsoDate;
  toDate: IsoDate;
}

/** Each list is oldest first, and includes inactive records. */
export interface LogReport {
  startMs: number;
  endMs: number;
  /** Starts with the record whose status was in effect at `startMs`. */
  dutyEvents: FederalEvent[];
  /** Certifications, logins, engine events, malfunctions and diagnostics. */
  otherEvents: FederalEvent[];
  unidentifiedEvents: FederalEvent[];
  /** The annotation of each adverse conditions declaration, by the ID of the record in effect. */
  exceptionNotes: ReadonlyMap<string, string>;
}

export interface CurrentState {
  vehicle: LogVehicle | null;
  reading: EngineReading;
  location: EventLocation;
}

/** The phone lacks part of the log, and cannot download it without the `eld` entitlement. */
export class IncompleteLogError extends Error {}

/** Today and the previous 7 days (appendix A, 4.9.1), oldest first. */
export function listRoadsideDates(today: IsoDate): IsoDate[] {
  const { fromDate } = getRoadsideRange(today);
  return Array.from({ length: ROADSIDE_DAY_COUNT }, (_, index) =>
    addDaysToIsoDate(fromDate, index),
  );
}

export function getRoadsideRange(today: IsoDate): DateRange {
  return { fromDate: addDaysToIsoDate(today, 1 - ROADSIDE_DAY_COUNT), toDate: today };
}

/** The days of which a driver or an auditor can ask for a copy (appendix A, 4.9.2). */
export function getRetentionRange(today: IsoDate): DateRange {
  const firstDay = subMonths(parseISO(today), RETENTION_MONTH_COUNT);
  return { fromDate: formatISO(firstDay, { representation: 'date' }), toDate: today };
}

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

export function buildLogReport(source: ReportSource, { fromDate, toDate }: DateRange): LogReport {
  const { driver, driverLog, deviceLog } = source;
  const { startMs } = getDayBounds(fromDate, driver.timezone);
  const { endMs } = getDayBounds(toDate, driver.timezone);
  const carriedId = findEntryAt(driverLog.timeline, startMs)?.record.id;

  const isInRange = ({ startAt }: FederalEvent): boolean => startMs <= startAt && startAt < endMs;
  const isCarried = (event: FederalEvent): boolean =>
    (event.type === 'specialCategory' ? event.statusRecordId : event.id) === carriedId;
  const isCertifyingRange = (event: FederalEvent): boolean =>
    event.type === 'certification' && fromDate <= event.date && event.date <= toDate;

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
