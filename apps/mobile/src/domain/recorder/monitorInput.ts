import { isAccurateFix } from '../eld/eventLocation';
import type { ResolvedLog } from '../eld/log';
import type { LocationFix } from '../location';
import type { MonitorState } from './monitorState';
import { findReadingGap, type Observation } from './observation';

// A smaller change of the offset is transmission delay, or the recorder's 1-second resolution.
const CLOCK_TOLERANCE_MS = 5000;
const MAX_FIX_AGE_MS = 10_000;

export interface MonitorInput extends Pick<Observation, 'reading' | 'driverId' | 'record'> {
  phoneNowMs: number;
  /** Null unless a frame has just reported the recorder's clock. */
  measuredClockOffsetMs: number | null;
  lastFix: LocationFix | null;
  deviceLog: ResolvedLog;
  hasStorageFailure: boolean;
}

/**
 * Without the recorder only a clock set back shows, because a jump ahead looks like sleep. A phone
 * that is not behind the last known speed may have been corrected, so its time is not advanced.
 */
function estimateClockOffsetMs(state: MonitorState, phoneNowMs: number): number {
  const offsetMs = Math.min(state.clockOffsetMs, phoneNowMs - state.observedAtMs);
  return phoneNowMs < state.motion.observedAtMs ? offsetMs : Math.max(offsetMs, 0);
}

function getClockOffsetMs(state: MonitorState, input: MonitorInput): number {
  const offsetMs = input.measuredClockOffsetMs ?? estimateClockOffsetMs(state, input.phoneNowMs);
  const hasChanged = Math.abs(offsetMs - state.clockOffsetMs) > CLOCK_TOLERANCE_MS;
  return hasChanged ? Math.round(offsetMs) : state.clockOffsetMs;
}

function getValidFix({ lastFix, phoneNowMs }: MonitorInput): LocationFix | null {
  if (!lastFix || !isAccurateFix(lastFix)) return null;
  return Math.abs(phoneNowMs - lastFix.timestampMs) <= MAX_FIX_AGE_MS ? lastFix : null;
}

export function buildObservation(state: MonitorState, input: MonitorInput): Observation {
  const { reading, driverId, record } = input;
  const clockOffsetMs = getClockOffsetMs(state, input);
  const nowMs = Math.floor(input.phoneNowMs) - clockOffsetMs;
  const gap =
    reading &&
    state.lastReading &&
    findReadingGap(state.lastReading, { ...reading, readAtMs: nowMs });
  return { nowMs, clockOffsetMs, reading, gap, fix: getValidFix(input), driverId, record };
}
