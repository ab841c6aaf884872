import type { MonitorState } from '../../domain/recorder/monitorState';
import type { VehicleSelection } from '../../domain/recorder/vehicle';
import { defineStoredValue } from './storedValues';

// Both belong to the device, because recording continues while nobody is signed in.
export const storedVehicleSelection = defineStoredValue<VehicleSelection | null>(
  'vehicleSelection',
);
export const storedMonitorState = defineStoredValue<MonitorState>('dutyMonitor');
