import { MAX_FIX_ERROR_M, MAX_MILES_SINCE_FIX } from '../eld/eventLocation';
import type { ResolvedLog } from '../eld/log';
import type { EventDraft } from '../eld/newEvents';
import type { LocationFix } from '../location';
import {
  draftIntermediateLog,
  draftStatusChange,
  draftStopTimeout,
  trackStatus,
} from './automaticStatus';
import { listPowerActions } from './enginePower';
import { detectFaults, draftFaultChanges } from './faultDetection';
import { applyFaults, getFaults, getMilesSinceFix, type MonitorState } from './monitorState';
import { advanceMotion, inferMotion } from './motion';
import { findReadingGap, type Observation } from './observation';
import { trackOutages } from './outages';
import { hasExcessUnidentifiedDriving } from './unidentifiedDriving';

// A smaller change of the offset is transmission delay, or the recorder's 1-second resolution.
const CLOCK_TOLERANCE_MS = 5000;
const MAX_FIX_AGE_MS = 10_000;

export interface MonitorInput extends Pick<Observation, 'reading' | 'driverId' | 'entry'> {
  phoneNowMs: number;
  /** Null unless a frame has just reported the recorder's clock. */
  measuredClockOffsetMs: number | null;
  lastFix: LocationFix | null;
  deviceLog: ResolvedLog;
  hasStorageFailure: boolean;
}

/** A new state, and the events to store with it. */
export interface MonitorStep {
  state: MonitorState;
  drafts: EventDraft[];
}

function getClockOffsetMs(state: MonitorState, input: MonitorInput): number {
  // Without the recorder only a clock set back shows, because a jump ahead looks like sleep.
  const offsetMs =
    input.measuredClockOffsetMs ??
    Math.min(state.clockOffsetMs, input.phoneNowMs - state.observedAtMs);
  const hasChanged = Math.abs(offsetMs - state.clockOffsetMs) > CLOCK_TOLERANCE_MS;
  return hasChanged ? offsetMs : state.clockOffsetMs;
}

function getValidFix({ lastFix, phoneNowMs }: MonitorInput): LocationFix | null {
  if (!lastFix || (lastFix.accuracyM ?? 0) > MAX_FIX_ERROR_M) return null;
  return Math.abs(phoneNowMs - lastFix.timestampMs) <= MAX_FIX_AGE_MS ? lastFix : null;
}

function buildObservation(state: MonitorState, input: MonitorInput): Observation {
  const { reading, driverId, entry } = input;
  const clockOffsetMs = getClockOffsetMs(state, input);
  const nowMs = input.phoneNowMs - clockOffsetMs;
  const gap =
    reading &&
    state.lastReading &&
    findReadingGap(state.lastReading, { ...reading, readAtMs: nowMs });
  return { nowMs, clockOffsetMs, reading, gap, fix: getValidFix(input), driverId, entry };
}

function recordEnginePower(state: MonitorState, observation: Observation): MonitorStep {
  const { reading, nowMs } = observation;
  if (!reading) return { state, drafts: [] };
  const actions = listPowerActions(state.lastReading, reading);
  const hasPoweredUp = actions.includes('powerUp');
  return {
    state: {
      ...state,
      lastReading: { ...reading, readAtMs: nowMs },
      powerUpReading: hasPoweredUp ? reading : state.powerUpReading,
      fixOdometerMi: observation.fix ? reading.odometerMi : state.fixOdometerMi,
      status: trackStatus(state.status, observation, hasPoweredUp),
    },
    drafts: actions.map((action) => ({ type: 'engine', action })),
  };
}

function recordMotion(previous: MonitorState, observation: Observation): MonitorStep {
  const { reading, gap, entry, nowMs } = observation;
  const { status } = previous;
  const earlierMotion = gap ? inferMotion(previous.motion, gap) : previous.motion;
  // A phone that moves away from a vehicle with its engine off says nothing about that vehicle.
  const isParked = !reading && !previous.lastReading?.isEngineOn;
  const motion = isParked ? earlierMotion : advanceMotion(earlierMotion, observation);
  const state = { ...previous, motion };

  const stopTimeout = draftStopTimeout(status, earlierMotion, observation);
  const statusChange =
    reading && draftStatusChange(status, motion, stopTimeout ? undefined : entry);
  const drafts = [stopTimeout, statusChange].filter((draft) => draft !== null);
  const intermediateLog = reading && draftIntermediateLog(status, motion, observation);
  if (drafts.length > 0 || !intermediateLog) return { state, drafts };
  return {
    state: { ...state, status: { ...status, loggedAtMs: nowMs } },
    drafts: [intermediateLog],
  };
}

function recordOutages(state: MonitorState, observation: Observation): MonitorState {
  const { reading, entry } = observation;
  const hasPosition = (getMilesSinceFix(state) ?? Infinity) <= MAX_MILES_SINCE_FIX;
  const isInUse = state.lastReading?.isEngineOn === true || entry?.status === 'D';
  return {
    ...state,
    isDisconnectedInUse: reading === null && isInUse,
    outages: trackOutages(state.outages, observation, {
      startMs: state.observedAtMs,
      isDisconnectedInUse: state.isDisconnectedInUse,
      isMovingWithoutPosition: reading !== null && state.motion.isMoving && !hasPosition,
    }),
  };
}

function recordFaults(
  state: MonitorState,
  observation: Observation,
  { deviceLog, phoneNowMs, hasStorageFailure }: MonitorInput,
): MonitorStep {
  const { driverId, entry } = observation;
  const previousFaults = getFaults(state, driverId);
  const { diagnostics } = previousFaults;
  const faults = detectFaults(observation, {
    outages: state.outages,
    transferCheck: state.transferCheck,
    hasStorageFailure,
    hasMovedWithoutLocation:
      entry?.record.locationSource === 'none' &&
      (state.motion.isMoving || diagnostics.includes('3')),
    hasUnidentifiedDriving: hasExcessUnidentifiedDriving(
      deviceLog,
      phoneNowMs,
      diagnostics.includes('5'),
    ),
  });
  return {
    state: applyFaults(state, driverId, faults),
    drafts: draftFaultChanges(previousFaults, faults),
  };
}

/** Applies one frame, or one check during a disconnect, to the rules of automatic recording. */
export function advanceMonitor(state: MonitorState, input: MonitorInput): MonitorStep {
  const observation = buildObservation(state, input);
  const engineStep = recordEnginePower(state, observation);
  const motionStep = recordMotion(engineStep.state, observation);
  const faultStep = recordFaults(recordOutages(motionStep.state, observation), observation, input);
  const { nowMs: observedAtMs, clockOffsetMs } = observation;
  return {
    state: { ...faultStep.state, observedAtMs, clockOffsetMs },
    drafts: [...engineStep.drafts, ...motionStep.drafts, ...faultStep.drafts],
  };
}
