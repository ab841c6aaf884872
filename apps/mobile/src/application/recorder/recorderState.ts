import { millisecondsInMinute } from 'date-fns/constants';

import { getDriverId, type LogProfile } from '../../domain/eld/logProfile';
import {
  getStopPromptAtMs,
  needsConveyanceConfirmation,
} from '../../domain/recorder/automaticStatus';
import type { CurrentRecord } from '../../domain/recorder/currentRecord';
import type { Faults } from '../../domain/recorder/faultDetection';
import { getFaults } from '../../domain/recorder/monitorState';
import type { Vehicle } from '../../domain/recorder/vehicle';
import type { MonitorSnapshot } from './dutyMonitor';
import { IDLE_LINK_STATE, type LinkState } from './recorderLink';

// Longer than a traffic stop, so that one trip gives one warning.
const UNRECORDED_MOTION_TIMEOUT_MS = 15 * millisecondsInMinute;

export interface RecorderState extends LinkState, Faults {
  vehicle: Vehicle | null;
  /** False while the recorder is disconnected. */
  isMoving: boolean;
  /** The disconnect counts toward the engine synchronization malfunction. */
  isDisconnectedInUse: boolean;
  /** The phone is moving in On Duty while the recorder is disconnected. */
  hasUnrecordedMotion: boolean;
  /** A drive is being recorded with nobody signed in. */
  isUnidentifiedDriving: boolean;
  /** When the stop prompt is due, on the log's clock. Null unless stopped in Driving. */
  stopPromptAtMs: number | null;
  isStopPromptDue: boolean;
  needsConveyanceConfirmation: boolean;
}

export const IDLE_RECORDER_STATE: RecorderState = {
  ...IDLE_LINK_STATE,
  vehicle: null,
  malfunctions: [],
  diagnostics: [],
  isMoving: false,
  isDisconnectedInUse: false,
  hasUnrecordedMotion: false,
  isUnidentifiedDriving: false,
  stopPromptAtMs: null,
  isStopPromptDue: false,
  needsConveyanceConfirmation: false,
};

/** `record` is the signed-in driver's current status. */
export function buildRecorderState(
  { selection, state, deviceLog, hasStorageFailure }: MonitorSnapshot,
  link: LinkState,
  profile: LogProfile,
  record: CurrentRecord | undefined,
): RecorderState {
  const driverId = getDriverId(profile);
  const { malfunctions, diagnostics } = getFaults(state, driverId);
  const stopPromptAtMs = getStopPromptAtMs(state.status, state.motion, record);
  return {
    ...link,
    vehicle: selection?.vehicle ?? null,
    // A storage failure is shown before it can be logged.
    malfunctions: hasStorageFailure ? [...new Set([...malfunctions, 'R' as const])] : malfunctions,
    diagnostics,
    isMoving: link.reading !== null && state.motion.isMoving,
    isDisconnectedInUse: state.isDisconnectedInUse,
    hasUnrecordedMotion:
      state.unrecordedMotionAtMs !== null &&
      state.observedAtMs - state.unrecordedMotionAtMs < UNRECORDED_MOTION_TIMEOUT_MS,
    isUnidentifiedDriving: !driverId && deviceLog.timeline.at(-1)?.status === 'D',
    stopPromptAtMs,
    isStopPromptDue: stopPromptAtMs !== null && state.observedAtMs >= stopPromptAtMs,
    needsConveyanceConfirmation: needsConveyanceConfirmation(state.status, record),
  };
}
