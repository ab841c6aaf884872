import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';

import { formatCount } from '../../text';

/**
 * The formatters round down, which suits driving time left and rest elapsed. Apply this first to
 * rest still needed and to completion times, so that no figure favors the driver wrongly.
 */
export function roundUpToMinute(timeMs: number): number {
  return Math.ceil(timeMs / millisecondsInMinute) * millisecondsInMinute;
}

/** For example "4:15". */
export function formatTimer(durationMs: number): string {
  const { hours, minutes } = splitDuration(durationMs);
  return `${hours}:${String(minutes).padStart(2, '0')}`;
}

/** For example "4 h 15 min", "4 h" or "15 min". */
export function formatDuration(durationMs: number): string {
  const { hours, minutes } = splitDuration(durationMs);
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** For speech and screen readers, for example "4 hours 15 minutes". */
export function formatSpokenDuration(durationMs: number): string {
  const { hours, minutes } = splitDuration(durationMs);
  const hoursText = formatCount(hours, 'hour');
  const minutesText = formatCount(minutes, 'minute');
  if (hours === 0) return minutesText;
  return minutes === 0 ? hoursText : `${hoursText} ${minutesText}`;
}

function splitDuration(durationMs: number): { hours: number; minutes: number } {
  const totalMinutes = Math.floor(durationMs / millisecondsInMinute);
  return { hours: Math.floor(totalMinutes / minutesInHour), minutes: totalMinutes % minutesInHour };
}
