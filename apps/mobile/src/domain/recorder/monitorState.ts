import type { DiagnosticCode, MalfunctionCode } from '../eld/events';
import { INITIAL_STATUS_STATE, type StatusState } from './automaticStatus';
import type { Faults } from './faultDetection';
import { UNKNOWN_MOTION, type Motion } from './motion';
import type { TimedReading } from './observation';
import { NO_OUTAGES, type Outages } from './outages';
import type { TransferCheck } from './transferCheck';
import type { EngineReading } from './vehicle';

const UNIDENTIFIED_PROFILE_KEY = 'unidentified';

/** The part of the state that a change of vehicle resets. */
interface VehicleTracking {
  lastReading: TimedReading | null;
  powerUpReading: EngineReading | null;
  /** The odometer at the last valid position. */
  fixOdometerMi: number | null;
  motion: Motion;
  status: StatusState;
  /** Disconnected with the engine last seen running, or in Driving. */
  isDisconnectedInUse: boolean;
  /** When GPS last showed motion in On Duty, during the current disconnect. */
  unrecordedMotionAtMs: number | null;
}

/** Everything that automatic recording needs to continue after a process restart. */
export interface MonitorState extends VehicleTracking {
  observedAtMs: number;
  clockOffsetMs: number;
  outages: Outages;
  transferCheck: TransferCheck;
  /** Malfunctions belong to the phone, and diagnostics to the profile that they are logged for. */
  malfunctions: MalfunctionCode[];
  diagnosticsByProfile: Record<string, DiagnosticCode[]>;
}

export const INITIAL_VEHICLE_TRACKING: VehicleTracking = {
  lastReading: null,
  powerUpReading: null,
  fixOdometerMi: null,
  motion: UNKNOWN_MOTION,
  status: INITIAL_STATUS_STATE,
  isDisconnectedInUse: false,
  unrecordedMotionAtMs: null,
};

export const INITIAL_MONITOR_STATE: MonitorState = {
  ...INITIAL_VEHICLE_TRACKING,
  observedAtMs: 0,
  clockOffsetMs: 0,
  outages: NO_OUTAGES,
  transferCheck: { confirmedAtMs: null, failures: null },
  malfunctions: [],
  diagnosticsByProfile: {},
};

export function getFaults(state: MonitorState, driverId: string | null): Faults {
  const diagnostics = state.diagnosticsByProfile[driverId ?? UNIDENTIFIED_PROFILE_KEY] ?? [];
  return { malfunctions: state.malfunctions, diagnostics };
}

export function applyFaults(
  state: MonitorState,
  driverId: string | null,
  { malfunctions, diagnostics }: Faults,
): MonitorState {
  const profileKey = driverId ?? UNIDENTIFIED_PROFILE_KEY;
  const diagnosticsByProfile = { ...state.diagnosticsByProfile, [profileKey]: diagnostics };
  return { ...state, malfunctions, diagnosticsByProfile };
}

/** Null until the vehicle has had a valid position. */
export function getMilesSinceFix({ lastReading, fixOdometerMi }: MonitorState): number | null {
  return lastReading && fixOdometerMi !== null ? lastReading.odometerMi - fixOdometerMi : null;
}
