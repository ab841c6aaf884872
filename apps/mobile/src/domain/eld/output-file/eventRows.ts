// One function per kind of event row, with the fields of appendix A, 4.8.2.1.4 to 4.8.2.1.10.
import type { Driver } from '../../driver';
import type { TripDetails } from '../events';
import {
  formatSequenceId,
  RECORD_ORIGIN_CODES,
  RECORD_STATUS_CODES,
  type FederalEvent,
} from '../report/federalCodes';
import { calculateEventCheck } from './checkValues';
import {
  formatDate,
  formatDateTime,
  formatPosition,
  formatSincePowerUp,
  formatText,
  formatTotals,
  formatTrailerNumbers,
  formatVehicle,
  type Row,
} from './fields';
import type { UserList, VehicleList } from './orderedLists';

export interface RowContext {
  driver: Driver;
  users: UserList;
  vehicles: VehicleList;
  exceptionNotes: ReadonlyMap<string, string>;
  getTripDetailsAt(instantMs: number): TripDetails;
}

/** The fields that the driver's and the unidentified profile's rows share, and their event check. */
function buildDutyFields(
  event: FederalEvent,
  { driver, vehicles }: RowContext,
): { fields: Row; eventCheck: string } {
  const checkedFields = [
    event.eventType,
    event.eventCode,
    ...formatDateTime(event.startAt, driver.timezone),
    ...formatSincePowerUp(event),
    ...formatPosition(event),
  ];
  const [unitNumber] = formatVehicle(vehicles.getVehicle(event));
  // A proposal stores its author's username, but a reader verifies it with the driver's.
  const { eldUsername } = event.origin === 'fleet' ? driver.eldProfile : event;
  return {
    fields: [
      formatSequenceId(event),
      RECORD_STATUS_CODES[event.recordStatus],
      RECORD_ORIGIN_CODES[event.origin],
      ...checkedFields,
      event.milesSinceFix,
      vehicles.getOrderNumber(event),
    ],
    eventCheck: calculateEventCheck([
      ...checkedFields,
      unitNumber,
      formatText(eldUsername, 'username'),
    ]),
  };
}

export function buildDutyRow(event: FederalEvent, context: RowContext): Row {
  const { fields, eventCheck } = buildDutyFields(event, context);
  return [
    ...fields,
    context.users.getOrderNumber(event),
    Number(event.hasMalfunction),
    Number(event.hasDiagnostic),
    eventCheck,
  ];
}

export function buildUnidentifiedRow(event: FederalEvent, context: RowContext): Row {
  const { fields, eventCheck } = buildDutyFields(event, context);
  return [...fields, Number(event.hasMalfunction), eventCheck];
}

/** No row for an event without a note, a typed location or an exception. */
export function buildAnnotationRows(event: FederalEvent, context: RowContext): Row[] {
  const typedLocation = event.locationSource === 'gps' ? '' : event.locationText;
  const exceptionNote = context.exceptionNotes.get(event.id);
  const comments: string[] = [];
  if (event.note || typedLocation) comments.push(event.note);
  if (exceptionNote) comments.push(exceptionNote);
  return comments.map((comment) => [
    formatSequenceId(event),
    formatText(event.eldUsername, 'username'),
    formatText(comment, 'comment'),
    ...formatDateTime(event.startAt, context.driver.timezone),
    formatText(typedLocation, 'location'),
  ]);
}

export function buildCertificationRow(
  event: FederalEvent<'certification'>,
  { driver, vehicles }: RowContext,
): Row {
  return [
    formatSequenceId(event),
    event.eventCode,
    ...formatDateTime(event.startAt, driver.timezone),
    formatDate(event.date),
    vehicles.getOrderNumber(event),
  ];
}

export function buildFaultRow(
  event: FederalEvent<'malfunction' | 'diagnostic'>,
  { driver, vehicles }: RowContext,
): Row {
  return [
    formatSequenceId(event),
    event.eventCode,
    event.code,
    ...formatDateTime(event.startAt, driver.timezone),
    ...formatTotals(event),
    vehicles.getOrderNumber(event),
  ];
}

export function buildSessionRow(event: FederalEvent<'session'>, { driver }: RowContext): Row {
  return [
    formatSequenceId(event),
    event.eventCode,
    formatText(event.eldUsername, 'username'),
    ...formatDateTime(event.startAt, driver.timezone),
    ...formatTotals(event),
  ];
}

export function buildEngineRow(event: FederalEvent<'engine'>, context: RowContext): Row {
  const trip = context.getTripDetailsAt(event.startAt);
  return [
    formatSequenceId(event),
    event.eventCode,
    ...formatDateTime(event.startAt, context.driver.timezone),
    ...formatTotals(event),
    ...formatPosition(event),
    ...formatVehicle(context.vehicles.getVehicle(event)),
    formatTrailerNumbers(trip),
    formatText(trip.shippingDocument, 'shippingDocument'),
  ];
}
