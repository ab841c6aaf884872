import type { DiagnosticCode, LoggedReading, LogVehicle, MalfunctionCode } from './events';

/** What the vehicle unit last reported. Each new event stores its part of it. */
export interface VehicleState {
  vehicle: LogVehicle | null;
  /** Null while the vehicle unit is disconnected. */
  reading: LoggedReading | null;
  /** Miles driven since the newest location fix. When null, the fix's age decides its validity. */
  milesSinceFix: number | null;
  /** When the vehicle was last known to move, or 0. Persists across disconnects and restarts. */
  lastMovedAtMs: number;
  /** The vehicle unit is connected and reports the time. */
  isClockVerified: boolean;
  malfunctionCodes: readonly MalfunctionCode[];
  diagnosticCodes: readonly DiagnosticCode[];
}

export const EMPTY_VEHICLE_STATE: VehicleState = {
  vehicle: null,
  reading: null,
  milesSinceFix: null,
  lastMovedAtMs: 0,
  isClockVerified: false,
  malfunctionCodes: [],
  diagnosticCodes: [],
};

export const EMPTY_READING: LoggedReading = {
  odometer: null,
  engineHours: null,
  milesSincePowerUp: null,
  engineHoursSincePowerUp: null,
};
