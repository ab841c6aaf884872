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

/** Lists matches of the unit number, shortest first, before matches of the VIN. */
export function searchVehicles(vehicles: readonly Vehicle[], query: string): Vehicle[] {
  const text = query
    .replace(/^\s*(unit\s+|#)/i, '')
    .trim()
    .toUpperCase();
  const hasUnitMatch = ({ unitNumber }: Vehicle): boolean =>
    unitNumber.toUpperCase().includes(text);
  return [
    ...vehicles
      .filter(hasUnitMatch)
      .sort((first, second) => first.unitNumber.length - second.unitNumber.length),
    ...vehicles.filter((vehicle) => !hasUnitMatch(vehicle) && vehicle.vin.includes(text)),
  ];
}
