export interface Vehicle {
  id: string;
  unitNumber: string;
  vin: string;
  /** The Bluetooth name that the vehicle's recorder advertises. */
  recorderId: string;
}

/** What the engine computer reports through the recorder. */
export interface EngineReading {
  speedMph: number;
  isEngineOn: boolean;
  odometerMi: number;
  engineHours: number;
  /** Changes at each engine start, which reveals a power cycle that the phone did not observe. */
  engineStartCount: number;
}

export interface VehicleSelection {
  fleetId: string;
  vehicle: Vehicle;
}
