import type { TimelineEntry } from '../../domain/eld/timeline';
import { EMPTY_VEHICLE_STATE, type VehicleState } from '../../domain/eld/vehicleState';
import {
  getStopPromptAtMs,
  needsConveyanceConfirmation,
} from '../../domain/recorder/automaticStatus';
import { getLoggedReading } from '../../domain/recorder/enginePower';
import type { Faults } from '../../domain/recorder/faultDetection';
import { getFaults, getMilesSinceFix, type MonitorState } from '../../domain/recorder/monitorState';
import type { Vehicle } from '../../domain/recorder/vehicle';
import type { LogProfile } from '../duty-log/logStorage';
import { getDriverId, type MonitorSnapshot } from './dutyMonitor';
import { IDLE_LINK_STATE, type LinkState } from './recorderLink';

export interface RecorderState extends LinkState, Faults {
  vehicle: Vehicle | null;
  /** False while the recorder is disconnected. */
  isMoving: boolean;
  /** The disconnect counts toward the engine synchronization malfunction. */
  isDisconnectedInUse: boolean;
  /** A drive is being recorded with nobody signed in. */
  isUnidentifiedDriving: boolean;
  /** When the stop prompt is due, on the phone's clock. Null unless stopped in Driving. */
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
  isUnidentifiedDriving: false,
  stopPromptAtMs: null,
  isStopPromptDue: false,
  needsConveyanceConfirmation: false,
};

/** `entry` is the signed-in driver's current status. */
export function buildRecorderState(
  { selection, state, deviceLog, hasStorageFailure }: MonitorSnapshot,
  link: LinkState,
  profile: LogProfile,
  entry: TimelineEntry | undefined,
): RecorderState {
  const driverId = getDriverId(profile);
  const { malfunctions, diagnostics } = getFaults(state, driverId);
  const stopPromptAtMs = getStopPromptAtMs(state.status, state.motion, entry);
  return {
    ...link,
    vehicle: selection?.vehicle ?? null,
    // A storage failure is shown before it can be logged.
    malfunctions: hasStorageFailure ? [...new Set([...malfunctions, 'R' as const])] : malfunctions,
    diagnostics,
    isMoving: link.reading !== null && state.motion.isMoving,
    isDisconnectedInUse: state.isDisconnectedInUse,
    isUnidentifiedDriving: !driverId && deviceLog.timeline.at(-1)?.status === 'D',
    stopPromptAtMs: stopPromptAtMs === null ? null : stopPromptAtMs + state.clockOffsetMs,
    isStopPromptDue: stopPromptAtMs !== null && state.observedAtMs >= stopPromptAtMs,
    needsConveyanceConfirmation: needsConveyanceConfirmation(state.status, entry),
  };
}

/** What the duty log stores about the vehicle with each new event. */
export function buildVehicleState(recorder: RecorderState, monitor: MonitorState): VehicleState {
  const { vehicle, engineVin, reading } = recorder;
  if (!vehicle) return EMPTY_VEHICLE_STATE;
  const { id, unitNumber, vin } = vehicle;
  return {
    vehicle: { id, unitNumber, vin: engineVin ?? vin, isVinFromEngine: engineVin !== null },
    reading: reading && getLoggedReading(reading, monitor.powerUpReading ?? reading),
    milesSinceFix: reading && getMilesSinceFix(monitor),
    malfunctionCodes: recorder.malfunctions,
    diagnosticCodes: recorder.diagnostics,
  };
}
