import { filterEvents } from '../events';
import { getTripDetails } from '../log';
import type { LogReport, ReportSource } from '../report/logReport';
import {
  buildAnnotationRows,
  buildCertificationRow,
  buildDutyRow,
  buildEngineRow,
  buildFaultRow,
  buildSessionRow,
  buildUnidentifiedRow,
  type RowContext,
} from './eventRows';
import type { Row } from './fields';
import { buildUserList, buildVehicleList } from './orderedLists';

/** The rows of each segment after the header, by title and in file order. Rows are newest first. */
export function buildListSegments(source: ReportSource, report: LogReport): Record<string, Row[]> {
  const { driver, driverLog } = source;
  const { dutyEvents, otherEvents, unidentifiedEvents, exceptionNotes } = report;
  // Filtered once, so that each engine row does not scan the whole log.
  const tripLog = { ...driverLog, events: filterEvents(driverLog.events, 'tripDetails') };
  const context: RowContext = {
    driver,
    exceptionNotes,
    users: buildUserList(source, report),
    vehicles: buildVehicleList(source, report),
    getTripDetailsAt: (instantMs) => getTripDetails(tripLog, instantMs),
  };
  const faults = otherEvents.filter(
    (event) => event.type === 'malfunction' || event.type === 'diagnostic',
  );

  function buildRows<Event, Result>(
    events: readonly Event[],
    buildRow: (event: Event, context: RowContext) => Result,
  ): Result[] {
    return events.map((event) => buildRow(event, context)).reverse();
  }

  return {
    'User List:': context.users.rows,
    'CMV List:': context.vehicles.rows,
    'ELD Event List:': buildRows(dutyEvents, buildDutyRow),
    'ELD Event Annotations or Comments:': buildRows(dutyEvents, buildAnnotationRows).flat(),
    "Driver's Certification/Recertification Actions:": buildRows(
      filterEvents(otherEvents, 'certification'),
      buildCertificationRow,
    ),
    'Malfunctions and Data Diagnostic Events:': buildRows(faults, buildFaultRow),
    'ELD Login/Logout Report:': buildRows(filterEvents(otherEvents, 'session'), buildSessionRow),
    'CMV Engine Power-Up and Shut Down Activity:': buildRows(
      filterEvents(otherEvents, 'engine'),
      buildEngineRow,
    ),
    'Unidentified Driver Profile Records:': buildRows(unidentifiedEvents, buildUnidentifiedRow),
    'End of File:': [],
  };
}
