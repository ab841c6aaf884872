import { TZDate, tzName } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { Period } from './period';

/** A calendar day, as `yyyy-MM-dd`. */
export type IsoDate = string;

const ISO_DATE_PATTERN = 'yyyy-MM-dd';

/** Formats `instantMs` with a date-fns `pattern`, as a clock in `timezone` shows it. */
export function formatInstant(instantMs: number, timezone: string, pattern: string): string {
  return format(requireValidDate(new TZDate(instantMs, timezone)), pattern);
}

/** For example "CST". */
export function formatZoneName(instantMs: number, timezone: string): string {
  return tzName(timezone, new Date(instantMs), 'short');
}

export function formatIsoDate(date: IsoDate, pattern: string): string {
  return format(parseISO(date), pattern);
}

export function getIsoDate(instantMs: number, timezone: string): IsoDate {
  return formatInstant(instantMs, timezone, ISO_DATE_PATTERN);
}

export function addDaysToIsoDate(date: IsoDate, dayCount: number): IsoDate {
  return format(addDays(parseISO(date), dayCount), ISO_DATE_PATTERN);
}

/** Returns the instant at which a clock in `timezone` shows `hour`:`minute` on `date`. */
export function getInstantMs(date: IsoDate, timezone: string, hour = 0, minute = 0): number {
  const day = parseISO(date);
  const zonedDate = new TZDate(
    day.getFullYear(),
    day.getMonth(),
    day.getDate(),
    hour,
    minute,
    timezone,
  );
  return requireValidDate(zonedDate).getTime();
}

/** A daylight-saving change makes the day 23 or 25 hours long. */
export function getDayBounds(date: IsoDate, timezone: string): Period {
  return {
    startMs: getInstantMs(date, timezone),
    endMs: getInstantMs(addDaysToIsoDate(date, 1), timezone),
  };
}

// @date-fns/tz yields an invalid date, not an error, for a zone that the runtime rejects.
function requireValidDate(date: TZDate): TZDate {
  if (Number.isNaN(date.getTime())) {
    throw new RangeError(`The instant is invalid, or timezone ${date.timeZone} is not supported`);
  }
  return date;
}
