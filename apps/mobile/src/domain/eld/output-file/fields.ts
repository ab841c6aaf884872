// The field formats of 49 CFR 395 subpart B, appendix A, section 7.
import { transliterate } from 'transliteration';

import type { IsoDate } from '../../timeZone';
import type { LoggedReading, EventLocation, LogUser, LogVehicle, TripDetails } from '../events';
import { MAX_FIELD_LENGTHS, type TextField } from '../fieldLimits';
import { getUtcOffsetMs } from '../report/terminalTime';

/** The fields of one data line, without its line check value. */
export type Row = (string | number)[];

// Readers compare these with their own copies.
const VERBATIM_FIELDS: TextField[] = ['username', 'routingCode'];
const MAX_MILES_SINCE_POWER_UP = 9999;
const POSITION_LETTERS = { manual: 'M', none: 'X', malfunction: 'E' };

/** Transliterates `text`, and replaces the characters that would end a field or a line. */
export function sanitizeText(text: string): string {
  return transliterate(text.trim(), { unknown: '?' })
    .replace(/,|\r\n|[\r\n]/g, ';')
    .replace(/[^ -~]/g, ' ')
    .trim();
}

/** An apostrophe keeps a spreadsheet from reading the field as a formula or as quoted text. */
export function formatText(text: string, field: TextField): string {
  const value = sanitizeText(text);
  const prefix = /^[=+\-@"]/.test(value) && !VERBATIM_FIELDS.includes(field) ? "'" : '';
  return (prefix + value).slice(0, MAX_FIELD_LENGTHS[field]);
}

/** MMDDYY. */
export function formatDate(date: IsoDate): string {
  return date.slice(5, 7) + date.slice(8, 10) + date.slice(2, 4);
}

/** MMDDYY and HHMMSS at the home terminal. */
export function formatDateTime(instantMs: number, timezone: string): [date: string, time: string] {
  const wallClock = new Date(instantMs + getUtcOffsetMs(instantMs, timezone)).toISOString();
  return [formatDate(wallClock.slice(0, 10)), wallClock.slice(11, 19).replace(/:/g, '')];
}

/** Latitude and longitude. */
export function formatPosition(location: EventLocation): Row {
  const { lat, lon, locationSource, isReducedPrecision } = location;
  return [lat, lon].map((degrees) =>
    locationSource === 'gps'
      ? (degrees?.toFixed(isReducedPrecision ? 1 : 2) ?? POSITION_LETTERS.none)
      : POSITION_LETTERS[locationSource],
  );
}

/** Total vehicle miles and total engine hours. */
export function formatTotals({ odometer, engineHours }: LoggedReading): Row {
  return [odometer === null ? '' : Math.floor(odometer), engineHours?.toFixed(1) ?? ''];
}

/** Accumulated vehicle miles and elapsed engine hours. */
export function formatSincePowerUp(reading: LoggedReading): Row {
  const { milesSincePowerUp: miles, engineHoursSincePowerUp: hours } = reading;
  return [
    miles === null ? '' : Math.min(Math.floor(miles), MAX_MILES_SINCE_POWER_UP),
    hours?.toFixed(1) ?? '',
  ];
}

/** A dash marks a VIN that was not read from the engine computer. */
export function formatVehicle(vehicle: LogVehicle | null): [unitNumber: string, vin: string] {
  if (!vehicle) return ['', ''];
  const vinPrefix = vehicle.vin && !vehicle.isVinFromEngine ? '-' : '';
  return [formatText(vehicle.unitNumber, 'unitNumber'), vinPrefix + formatText(vehicle.vin, 'vin')];
}

/** A space separates trailers, so none may remain inside a number. */
export function formatTrailerNumbers({ trailerNumbers }: TripDetails): string {
  return trailerNumbers
    .map((trailerNumber) => formatText(trailerNumber, 'trailerNumber').replace(/ /g, ''))
    .join(' ');
}

/** Last name and first name. */
export function formatPersonName(user: LogUser | null): Row {
  return [user?.lastName, user?.firstName].map((name) => formatText(name ?? '', 'personName'));
}
