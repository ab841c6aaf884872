import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { isAutomaticDriving } from '../eld/automaticDriving';
import type { EventDraft } from '../eld/newEvents';
import type { TimelineEntry } from '../eld/timeline';
import type { Motion } from './motion';
import type { Observation } from './observation';

// Appendix A 4.4.1.2 and 4.5.1.2.
const STOP_PROMPT_DELAY_MS = 5 * millisecondsInMinute;
export const STOP_PROMPT_TIMEOUT_MS = millisecondsInMinute;
const INTERMEDIATE_LOG_INTERVAL_MS = millisecondsInHour;

/** What the monitor has observed during the current status record. */
export interface StatusState {
  recordId: string | null;
  /** The clock offset at the start of the status. */
  clockOffsetMs: number;
  /** The start of the status, or the driver's last answer that they are still driving. */
  confirmedAtMs: number;
  /** The start of the status, or its last intermediate log. */
  loggedAtMs: number;
  hasEngineRun: boolean;
  /** The engine was shut down and started again, and the driver has not confirmed the status. */
  hasPowerCycled: boolean;
}

export const INITIAL_STATUS_STATE: StatusState = {
  recordId: null,
  clockOffsetMs: 0,
  confirmedAtMs: 0,
  loggedAtMs: 0,
  hasEngineRun: false,
  hasPowerCycled: false,
};

function startStatus({ nowMs, clockOffsetMs, entry }: Observation): StatusState {
  if (!entry) return INITIAL_STATUS_STATE;
  const startMs = Math.min(entry.startAt - clockOffsetMs, nowMs);
  const recordId = entry.record.id;
  return {
    ...INITIAL_STATUS_STATE,
    recordId,
    clockOffsetMs,
    confirmedAtMs: startMs,
    loggedAtMs: startMs,
  };
}

/** Runs for each reading, so a status that starts during a disconnect has no stop timer. */
export function trackStatus(
  previous: StatusState,
  observation: Observation,
  hasPoweredUp: boolean,
): StatusState {
  const { reading, entry } = observation;
  const status = entry?.record.id === previous.recordId ? previous : startStatus(observation);
  return {
    ...status,
    hasEngineRun: status.hasEngineRun || reading?.isEngineOn === true,
    hasPowerCycled: status.hasPowerCycled || (status.hasEngineRun && hasPoweredUp),
  };
}

/** When the stop prompt is due, or null unless the vehicle is stopped in Driving. */
export function getStopPromptAtMs(
  status: StatusState,
  { isMoving, stoppedAtMs }: Motion,
  entry: TimelineEntry | undefined,
): number | null {
  if (entry?.status !== 'D' || entry.record.id !== status.recordId) return null;
  if (isMoving || stoppedAtMs === null) return null;
  return Math.max(stoppedAtMs, status.confirmedAtMs) + STOP_PROMPT_DELAY_MS;
}

export function needsConveyanceConfirmation(
  status: StatusState,
  entry: TimelineEntry | undefined,
): boolean {
  return (
    entry?.specialCategory === 'PC' && entry.record.id === status.recordId && status.hasPowerCycled
  );
}

/** On Duty starts at the prompt's deadline, however late the app gets to check it. */
export function draftStopTimeout(
  status: StatusState,
  motion: Motion,
  { nowMs, clockOffsetMs, driverId, entry }: Observation,
): EventDraft | null {
  const promptAtMs = getStopPromptAtMs(status, motion, entry);
  if (promptAtMs === null || nowMs < promptAtMs + STOP_PROMPT_TIMEOUT_MS) return null;
  // The unidentified profile gets no prompt, so its drive ends where the vehicle stopped.
  const endMs = driverId ? promptAtMs + STOP_PROMPT_TIMEOUT_MS : promptAtMs - STOP_PROMPT_DELAY_MS;
  return { type: 'status', status: 'ON', startAt: endMs + clockOffsetMs };
}

/** Appendix A 4.4.1.1 and 4.3.2.2.2: a special category holds off Driving until a power cycle. */
export function draftStatusChange(
  { hasPowerCycled }: StatusState,
  { isMoving }: Motion,
  entry: TimelineEntry | undefined,
): EventDraft | null {
  // Driving that the driver picked is editable, so motion follows it with an automatic record.
  if (entry && isAutomaticDriving(entry.record)) return null;
  if (entry?.specialCategory && !hasPowerCycled) return null;
  if (isMoving) return { type: 'status', status: 'D' };
  if (entry?.specialCategory !== 'YM') return null;
  return { type: 'status', status: 'ON', note: 'Yard move ended by engine restart' };
}

export function draftIntermediateLog(
  status: StatusState,
  { isMoving, stoppedAtMs }: Motion,
  { nowMs, clockOffsetMs, entry }: Observation,
): EventDraft | null {
  if (isMoving) {
    const isDue = nowMs - status.loggedAtMs >= INTERMEDIATE_LOG_INTERVAL_MS;
    return isDue ? { type: 'intermediate' } : null;
  }
  if (entry?.status !== 'D' || stoppedAtMs === null || stoppedAtMs <= status.loggedAtMs)
    return null;
  // A drive lasts at least until its last intermediate log, so a clock set back cannot shorten it.
  const isClockSetBack = status.clockOffsetMs - clockOffsetMs > millisecondsInMinute;
  return isClockSetBack
    ? { type: 'intermediate', startAt: stoppedAtMs + status.clockOffsetMs }
    : null;
}
