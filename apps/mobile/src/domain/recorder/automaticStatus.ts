import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { isAutomaticDriving } from '../eld/automaticDriving';
import { EMPTY_LOCATION } from '../eld/eventLocation';
import type { EventDraft } from '../eld/newEvents';
import { EMPTY_READING } from '../eld/vehicleState';
import type { CurrentRecord } from './currentRecord';
import { getLastMovedAtMs, type Motion } from './motion';
import { MAX_READING_INTERVAL_MS, type Observation } from './observation';

// Appendix A 4.4.1.2 and 4.5.1.2.
const STOP_PROMPT_DELAY_MS = 5 * millisecondsInMinute;
export const STOP_PROMPT_TIMEOUT_MS = millisecondsInMinute;
const INTERMEDIATE_LOG_INTERVAL_MS = millisecondsInHour;

/** What the monitor has observed during the current status record. */
export interface StatusState {
  recordId: string | null;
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
  confirmedAtMs: 0,
  loggedAtMs: 0,
  hasEngineRun: false,
  hasPowerCycled: false,
};

function startStatus({ nowMs, record }: Observation): StatusState {
  if (!record) return INITIAL_STATUS_STATE;
  const startMs = Math.min(record.startAt, nowMs);
  return {
    ...INITIAL_STATUS_STATE,
    recordId: record.id,
    confirmedAtMs: startMs,
    loggedAtMs: startMs,
  };
}

export function trackStatus(
  previous: StatusState,
  observation: Observation,
  hasPoweredUp: boolean,
): StatusState {
  const { reading, record } = observation;
  const status = record?.id === previous.recordId ? previous : startStatus(observation);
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
  record: CurrentRecord | undefined,
): number | null {
  if (record?.status !== 'D' || record.id !== status.recordId) return null;
  if (isMoving || stoppedAtMs === null) return null;
  return Math.max(stoppedAtMs, status.confirmedAtMs) + STOP_PROMPT_DELAY_MS;
}

export function needsConveyanceConfirmation(
  status: StatusState,
  record: CurrentRecord | undefined,
): boolean {
  return record?.specialCategory === 'PC' && record.id === status.recordId && status.hasPowerCycled;
}

/** On Duty starts at the prompt's deadline, however late the deadline is checked. */
export function draftStopTimeout(
  status: StatusState,
  motion: Motion,
  { nowMs, driverId, record }: Observation,
): EventDraft | null {
  const promptAtMs = getStopPromptAtMs(status, motion, record);
  if (promptAtMs === null) return null;
  const deadlineMs = promptAtMs + STOP_PROMPT_TIMEOUT_MS;
  if (nowMs < deadlineMs) return null;

  // The unidentified profile gets no prompt, so its drive ends where the vehicle stopped.
  const startAt = driverId ? deadlineMs : promptAtMs - STOP_PROMPT_DELAY_MS;
  const draft: EventDraft = { type: 'status', status: 'ON', startAt };
  if (nowMs - deadlineMs <= MAX_READING_INTERVAL_MS) return draft;
  // The current position and odometer are not those of `startAt`.
  return { ...draft, ...EMPTY_LOCATION, ...EMPTY_READING, note: 'Drive ended while not connected' };
}

/** Appendix A 4.4.1.1 and 4.3.2.2.2: a special category suppresses Driving until a power cycle. */
export function draftStatusChange(
  { hasPowerCycled }: StatusState,
  { stoppedAtMs, observedAtMs }: Motion,
  record: CurrentRecord | undefined,
): EventDraft | null {
  // Driving that the driver picked is editable, so motion follows it with an automatic record.
  if (record && isAutomaticDriving(record)) return null;
  if (record?.specialCategory && !hasPowerCycled) return null;
  if (stoppedAtMs === null) return { type: 'status', status: 'D', startAt: observedAtMs };
  if (record?.specialCategory !== 'YM') return null;
  return { type: 'status', status: 'ON', note: 'Yard move ended by engine restart' };
}

/** During a disconnect, only a drive that the recorder started gets intermediate logs. */
export function isIntermediateLogDue(
  { loggedAtMs }: StatusState,
  { isMoving, observedAtMs }: Motion,
  { reading, record }: Observation,
): boolean {
  if (!reading && !(record && isAutomaticDriving(record))) return false;
  return isMoving && observedAtMs - loggedAtMs >= INTERMEDIATE_LOG_INTERVAL_MS;
}

/**
 * Ends automatic driving or a special category for a profile that is about to lose the recorder.
 * Left open, the first would run on, and the second would hide the profile's next drive.
 */
export function draftDriveEnd(
  motion: Motion,
  { driverId, record }: Pick<Observation, 'driverId' | 'record'>,
): EventDraft | null {
  if (record?.specialCategory) return { type: 'status', status: record.status, origin: 'driver' };
  if (!record || !isAutomaticDriving(record)) return null;
  // Nobody is on duty in the unidentified profile, so its drive ends with the last motion.
  return driverId
    ? { type: 'status', status: 'ON', origin: 'driver' }
    : { type: 'status', status: 'ON', startAt: getLastMovedAtMs(motion) };
}
