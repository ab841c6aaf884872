// The two lists whose order numbers the event rows refer to (appendix A, 4.8.2.1.2 and 4.8.2.1.3).
import { collectTripDetails } from '../certification';
import {
  compareEvents,
  filterEvents,
  UNIDENTIFIED_USERNAME,
  type LogEvent,
  type LogUser,
  type LogVehicle,
} from '../events';
import { getCurrentState, type LogReport, type ReportSource } from '../report/logReport';
import { formatPersonName, formatVehicle, type Row } from './fields';

const DRIVER_ORDER_NUMBER = 1;
const UNIDENTIFIED_USER: LogUser = {
  firstName: 'Unidentified',
  lastName: 'Driver',
  eldUsername: UNIDENTIFIED_USERNAME,
};

export interface UserList {
  rows: Row[];
  /** The order number of the user who originated `event`. */
  getOrderNumber(event: LogEvent): number;
}

export interface VehicleList {
  rows: Row[];
  getVehicle(event: LogEvent): LogVehicle | null;
  /** Blank only when the driver has never had a vehicle. */
  getOrderNumber(event: LogEvent): number | '';
}

export function buildUserList({ driver, driverLog }: ReportSource, report: LogReport): UserList {
  const { coDrivers } = collectTripDetails(driverLog, report);
  const drivers = [driver.eldProfile, ...coDrivers.reverse(), UNIDENTIFIED_USER];
  const proposers = filterEvents(report.dutyEvents, 'status')
    .flatMap(({ proposedBy }) => proposedBy ?? [])
    .reverse();
  const proposersByUsername = new Map(proposers.map((user) => [user.eldUsername, user]));
  const proposerUsernames = [...proposersByUsername.keys()];
  return {
    rows: [...drivers, ...proposersByUsername.values()].map((user, index) => [
      index + 1,
      index < drivers.length ? 'D' : 'S',
      ...formatPersonName(user),
    ]),
    getOrderNumber: (event) =>
      event.type === 'status' && event.proposedBy
        ? drivers.length + proposerUsernames.indexOf(event.proposedBy.eldUsername) + 1
        : DRIVER_ORDER_NUMBER,
  };
}

/** A renumbered vehicle is listed twice, because each event check value holds the unit number. */
function isSameListEntry(first: LogVehicle, second: LogVehicle | null): boolean {
  return first.id === second?.id && first.unitNumber === second.unitNumber;
}

/**
 * Every row needs a vehicle, so an event recorded without one, such as a certification made at
 * home, takes the vehicle of the event before it.
 */
function assignVehicles(
  report: LogReport,
  currentVehicle: LogVehicle | null,
): Map<string, LogVehicle | null> {
  const { dutyEvents, otherEvents, unidentifiedEvents } = report;
  const events = [...dutyEvents, ...otherEvents, ...unidentifiedEvents].sort(compareEvents);

  const vehiclesByEventId = new Map<string, LogVehicle | null>();
  let lastVehicle = events.find(({ vehicle }) => vehicle)?.vehicle ?? currentVehicle;
  for (const { id, vehicle } of events) {
    lastVehicle = vehicle ?? lastVehicle;
    vehiclesByEventId.set(id, lastVehicle);
  }
  return vehiclesByEventId;
}

export function buildVehicleList(source: ReportSource, report: LogReport): VehicleList {
  const currentVehicle = getCurrentState(source).vehicle;
  const vehiclesByEventId = assignVehicles(report, currentVehicle);

  const vehicles: LogVehicle[] = [];
  for (const vehicle of [...vehiclesByEventId.values(), currentVehicle].reverse()) {
    if (vehicle && !vehicles.some((listed) => isSameListEntry(listed, vehicle))) {
      vehicles.push(vehicle);
    }
  }

  const getVehicle = ({ id }: LogEvent): LogVehicle | null => vehiclesByEventId.get(id) ?? null;
  return {
    rows: vehicles.map((vehicle, index) => [index + 1, ...formatVehicle(vehicle)]),
    getVehicle,
    getOrderNumber(event) {
      const index = vehicles.findIndex((listed) => isSameListEntry(listed, getVehicle(event)));
      return index === -1 ? '' : index + 1;
    },
  };
}
