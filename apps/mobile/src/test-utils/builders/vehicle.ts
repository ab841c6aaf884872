import type { Vehicle } from '../../domain/recorder/vehicle';

export const TEST_VEHICLE = {
  id: '00000000-0000-4000-8000-0000000000a1',
  unitNumber: '214',
  vin: '1M8GDM9AXKP042788',
  isVinFromEngine: true,
};

const { id, unitNumber, vin } = TEST_VEHICLE;
export const VEHICLE_214: Vehicle = { id, unitNumber, vin, recorderId: 'MW-214' };
