import { getTripDetails } from '../log';
import { getCurrentState, type LogReport, type ReportSource } from '../report/logReport';
import { formatHoursBehindUtc } from '../report/terminalTime';
import {
  formatDateTime,
  formatPersonName,
  formatPosition,
  formatText,
  formatTotals,
  formatTrailerNumbers,
  formatVehicle,
  type Row,
} from './fields';

const MULTIDAY_BASES = { '70/8': 8, '60/7': 7 };
const DAY_START_TIME = '000000';

/** Header lines 1 to 6 (appendix A, 4.8.2.1.1). Line 7 depends on the rest of the file. */
export function buildHeaderRows(source: ReportSource, report: LogReport): Row[] {
  const { eldProfile, fleet, timezone } = source.driver;
  const { vehicle, reading, location } = getCurrentState(source);
  const trip = getTripDetails(source.driverLog, report.endMs - 1);
  return [
    [
      ...formatPersonName(eldProfile),
      formatText(eldProfile.eldUsername, 'username'),
      eldProfile.licenseState,
      eldProfile.licenseNumber,
    ],
    [...formatPersonName(trip.coDriver), formatText(trip.coDriver?.eldUsername ?? '', 'username')],
    [...formatVehicle(vehicle), formatTrailerNumbers(trip)],
    [
      fleet.usdotNumber,
      formatText(fleet.carrierName, 'carrierName'),
      MULTIDAY_BASES[fleet.cycleRule],
      DAY_START_TIME,
      formatHoursBehindUtc(source.nowMs, timezone),
    ],
    [formatText(trip.shippingDocument, 'shippingDocument'), eldProfile.isExempt ? 'E' : '0'],
    [
      ...formatDateTime(source.nowMs, timezone),
      ...formatPosition(location),
      ...formatTotals(reading),
    ],
  ];
}
