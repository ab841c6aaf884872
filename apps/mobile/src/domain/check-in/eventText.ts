import {
  addDaysToIsoDate,
  formatInstant,
  formatIsoDate,
  getIsoDate,
  type IsoDate,
} from '../timeZone';
import { formatSpeed, MPS_PER_MPH, type Measurement, type Units } from '../units';
import type { DrivingEvent } from './events';

const MAX_AGE_WITHOUT_YEAR_DAYS = 180;

/** The server stores every name in snake_case, so "wide_turn" becomes "Wide turn". */
export function formatBehaviour(behaviour: string): string {
  const words = behaviour.replace(/_/g, ' ');
  return words.charAt(0).toUpperCase() + words.slice(1);
}

export function formatEventSpeed({ speedMph }: DrivingEvent, units: Units): Measurement {
  return formatSpeed(speedMph * MPS_PER_MPH, units);
}

/** For example "0:12", "3:02" or "1:03:02". */
export function formatClockDuration(durationSec: number): string {
  const totalSec = Math.round(durationSec);
  const hours = Math.floor(totalSec / 3600);
  const minutes = String(Math.floor(totalSec / 60) % 60);
  const seconds = String(totalSec % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

/** For example "48 sec", "3:02 min" or "1:03:02 hr". */
export function formatEventDuration(durationSec: number): Measurement {
  const totalSec = Math.round(durationSec);
  if (totalSec < 60) return { value: String(totalSec), unit: 'sec' };
  return { value: formatClockDuration(totalSec), unit: totalSec < 3600 ? 'min' : 'hr' };
}

/** "Today", "Yesterday", or `date` in the date-fns `pattern`, with the year if it is old. */
export function formatRelativeDay(date: IsoDate, today: IsoDate, pattern = 'MMM d'): string {
  if (date === today) return 'Today';
  if (date === addDaysToIsoDate(today, -1)) return 'Yesterday';
  const isRecent = date >= addDaysToIsoDate(today, -MAX_AGE_WITHOUT_YEAR_DAYS);
  return formatIsoDate(date, isRecent ? pattern : `${pattern}, yyyy`);
}

export function formatTimeOfDay(instant: string, timezone: string): string {
  return formatInstant(Date.parse(instant), timezone, 'h:mm a');
}

/** For example "Today, 9:14 AM". */
export function formatDayAndTime(instant: string, timezone: string, today: IsoDate): string {
  const day = formatRelativeDay(getIsoDate(Date.parse(instant), timezone), today);
  return `${day}, ${formatTimeOfDay(instant, timezone)}`;
}
