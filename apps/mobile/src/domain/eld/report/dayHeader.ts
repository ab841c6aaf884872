import { FAULT_NAMES, type FaultCode } from '../../recorder/faults';
import { formatInstant } from '../../timeZone';
import { collectTripDetails } from '../certification';
import { UNIDENTIFIED_USERNAME, type LogUser } from '../events';
import { formatEngineHours, formatMiles } from './eventDescription';
import {
  getCurrentState,
  type EldRegistration,
  type LogReport,
  type ReportSource,
} from './logReport';
import { formatHoursBehindUtc } from './terminalTime';

const ELD_PROVIDER = 'Mileward';
const NOT_AVAILABLE = 'Not available';
const UNIDENTIFIED_DRIVING_CODE = '5';

export type ReportProfile = 'driver' | 'unidentified';

/** Values by label, in display order. */
export type HeaderFields = Record<string, string>;

/** The header of one displayed day: appendix A, 4.8.1.3, and 49 CFR 395.8(d). */
export interface DayHeader {
  summary: HeaderFields;
  details: HeaderFields;
}

interface DayHeaderInput {
  source: ReportSource;
  /** The report of one day. */
  report: LogReport;
  profile: ReportProfile;
  registration: EldRegistration | null;
}

function joinValues(values: readonly string[]): string {
  return [...new Set(values)].filter(Boolean).join(', ') || 'None';
}

export function formatFaults(codes: readonly FaultCode[]): string {
  return joinValues(codes.map((code) => `${FAULT_NAMES[code]} (${code})`));
}

function formatName({ firstName, lastName }: LogUser): string {
  return `${firstName} ${lastName}`;
}

function buildDriverFields({ source, report }: DayHeaderInput): HeaderFields {
  const { eldProfile, fleet } = source.driver;
  const { coDrivers, shippingDocuments } = collectTripDetails(source.driverLog, report);
  return {
    'Driver ID': eldProfile.eldUsername,
    License: `${eldProfile.licenseState} ${eldProfile.licenseNumber}`,
    'Co-driver': joinValues(coDrivers.map(formatName)),
    'Co-driver ID': joinValues(coDrivers.map(({ eldUsername }) => eldUsername)),
    'Exempt driver': eldProfile.isExempt ? 'Yes' : 'No',
    Cycle: `${fleet.cycleRule.replace('/', ' hours, ')} days`,
    'Shipping document': joinValues(shippingDocuments),
  };
}

function buildDeviceFields({ source, registration }: DayHeaderInput): HeaderFields {
  const { malfunctionCodes, diagnosticCodes } = source.vehicleState;
  const { reading, location } = getCurrentState(source);
  return {
    'Current location': location.locationText || NOT_AVAILABLE,
    'Current odometer': formatMiles(reading.odometer) || NOT_AVAILABLE,
    'Current engine hours': formatEngineHours(reading.engineHours) || NOT_AVAILABLE,
    'ELD malfunctions': formatFaults(malfunctionCodes),
    'Data diagnostics': formatFaults(diagnosticCodes),
    'Unidentified driving indicator': diagnosticCodes.includes(UNIDENTIFIED_DRIVING_CODE)
      ? 'On'
      : 'Off',
    'ELD provider': ELD_PROVIDER,
    'ELD identifier': registration?.eldIdentifier ?? 'None',
    'ELD registration ID': registration?.registrationId ?? 'None',
  };
}

export function buildDayHeader(input: DayHeaderInput): DayHeader {
  const { source, report, profile } = input;
  const { eldProfile, fleet, timezone } = source.driver;
  const isDriver = profile === 'driver';
  const events = isDriver ? report.dutyEvents : report.unidentifiedEvents;
  const isCurrentDay = isDriver && source.nowMs < report.endMs;
  const vehicles = [...events, ...(isCurrentDay ? [source.vehicleState] : [])].flatMap(
    ({ vehicle }) => vehicle ?? [],
  );
  const trucks = joinValues(vehicles.map(({ unitNumber }) => unitNumber));
  const trailers = isDriver ? collectTripDetails(source.driverLog, report).trailerNumbers : [];
  // The offset changes during a daylight-saving day.
  const utcOffsets = [report.startMs, report.endMs - 1].map(
    (instantMs) => `UTC−${formatHoursBehindUtc(instantMs, timezone)}:00`,
  );

  return {
    summary: {
      Driver: isDriver ? formatName(eldProfile) : 'Unidentified',
      Carrier: fleet.carrierName,
      'Truck · Trailer': `${trucks} · ${joinValues(trailers)}`,
      USDOT: fleet.usdotNumber,
    },
    details: {
      'Record date': formatInstant(report.startMs, timezone, 'MMM d, yyyy'),
      'Display date': formatInstant(source.nowMs, timezone, 'MMM d, yyyy'),
      '24-hour period starts': 'Midnight',
      'Time zone': joinValues(utcOffsets),
      ...(isDriver ? buildDriverFields(input) : { 'Driver ID': UNIDENTIFIED_USERNAME }),
      VIN: joinValues(vehicles.map(({ vin }) => vin)),
      'Main office': fleet.mainOfficeAddress,
      'Home terminal': fleet.homeTerminalAddress,
      ...buildDeviceFields(input),
    },
  };
}
