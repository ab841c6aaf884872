import { MAX_MILES_SINCE_FIX } from '../eld/eventLocation';
import type { EventDraft } from '../eld/newEvents';
import {
  draftStatusChange,
  draftStopTimeout,
  isIntermediateLogDue,
  trackStatus,
} from './automaticStatus';
import { coversMotion } from './currentRecord';
import { listPowerActions } from './enginePower';
import { detectFaults, draftFaultChanges } from './faultDetection';
import { buildObservation, type MonitorInput } from './monitorInput';
import { applyFaults, getFaults, getMilesSinceFix, type MonitorState } from './monitorState';
import { advanceMotion, getGpsSpeedMph, inferMotion } from './motion';
import type { Observation } from './observation';
import { trackOutages } from './outages';
import { hasExcessUnidentifiedDriving } from './unidentifiedDriving';

/** A new state, and the events to store with it. */
interface MonitorStep {
  state: MonitorState;
  drafts: EventDraft[];
}

function recordReading(state: MonitorState, observation: Observation): MonitorStep {
  const { reading, record, nowMs } = observation;
  if (!reading) {
    // A status that starts during a disconnect is the driver's to end, so it gets no stop timer.
    const isTracked = record && state.lastReading && record.startAt <= state.lastReading.readAtMs;
    const status = isTracked ? trackStatus(state.status, observation, false) : state.status;
    return { state: { ...state, status }, drafts: [] };
  }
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
  const { reading, fix, record, nowMs } = observation;
  const { status, lastReading } = previous;
  // GPS may not start Driving, but during a disconnect it shows whether a drive continues. A phone
  // that moves away from a vehicle with its engine off says nothing about that vehicle.
  const gpsSpeedMph = lastReading?.isEngineOn ? getGpsSpeedMph(fix) : null;
  const speedMph = reading?.speedMph ?? gpsSpeedMph;
  const earlierMotion = inferMotion(previous.motion, observation);
  const motion = advanceMotion(earlierMotion, speedMph, nowMs);
  const state = { ...previous, motion };

  const stopTimeout = draftStopTimeout(status, earlierMotion, observation);
  const statusChange =
    reading && draftStatusChange(status, motion, stopTimeout ? undefined : record);
  const drafts = [stopTimeout, statusChange].filter((draft) => draft !== null);
  if (drafts.length > 0 || !isIntermediateLogDue(status, motion, observation)) {
    return { state, drafts };
  }
  return {
    state: { ...state, status: { ...status, loggedAtMs: nowMs } },
    drafts: [{ type: 'intermediate' }],
  };
}

function findUnrecordedMotionAtMs(state: MonitorState, observation: Observation): number | null {
  const { reading, record, fix, nowMs } = observation;
  if (reading || record?.status !== 'ON') return null;
  return getGpsSpeedMph(fix) ? nowMs : state.unrecordedMotionAtMs;
}

function recordOutages({ state, drafts }: MonitorStep, observation: Observation): MonitorState {
  const { reading, record } = observation;
  const hasPosition = (getMilesSinceFix(state) ?? Infinity) <= MAX_MILES_SINCE_FIX;
  const isInUse = state.lastReading?.isEngineOn === true || record?.status === 'D';
  return {
    ...state,
    isDisconnectedInUse: reading === null && isInUse,
    unrecordedMotionAtMs: findUnrecordedMotionAtMs(state, observation),
    outages: trackOutages(state.outages, observation, {
      startMs: state.observedAtMs,
      isDisconnectedInUse: state.isDisconnectedInUse,
      isMovingWithoutPosition: reading !== null && state.motion.isMoving && !hasPosition,
      isMotionLogged: coversMotion(record) && !drafts.some(({ type }) => type === 'status'),
    }),
  };
}

function recordFaults(
  state: MonitorState,
  observation: Observation,
  { deviceLog, hasStorageFailure }: MonitorInput,
): MonitorStep {
  const { driverId, reading, record } = observation;
  const previousFaults = getFaults(state, driverId);
  const { diagnostics } = previousFaults;
  const faults = detectFaults(observation, {
    outages: state.outages,
    transferCheck: state.transferCheck,
    hasStorageFailure,
    hasMovedWithoutLocation:
      record?.locationSource === 'none' &&
      ((reading !== null && state.motion.isMoving) || diagnostics.includes('3')),
    hasUnidentifiedDriving: hasExcessUnidentifiedDriving(
      deviceLog,
      observation.nowMs,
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
  const engineStep = recordReading(state, observation);
  const motionStep = recordMotion(engineStep.state, observation);
  const faultStep = recordFaults(recordOutages(motionStep, observation), observation, input);
  const { nowMs: observedAtMs, clockOffsetMs } = observation;
  return {
    state: { ...faultStep.state, observedAtMs, clockOffsetMs },
    drafts: [...engineStep.drafts, ...motionStep.drafts, ...faultStep.drafts],
  };
}
