import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DiagnosticCode, MalfunctionCode } from '../../domain/recorder/faults';
import type { EngineReading, Vehicle } from '../../domain/recorder/vehicle';
import type { Core, Feature } from '../core';
import type { DutyLogFeature } from '../duty-log/dutyLogFeature';

interface RecorderState {
  vehicle: Vehicle | null;
  connection: 'idle' | 'connecting' | 'connected' | 'disconnected';
  /** Null unless `connection` is `connected`. */
  reading: EngineReading | null;
  /** The VIN that the engine computer reports, if it has one. */
  engineVin: string | null;
  malfunctions: MalfunctionCode[];
  diagnostics: DiagnosticCode[];
}

export interface RecorderFeature extends Feature {
  store: StoreApi<RecorderState>;
  selectVehicle(vehicle: Vehicle | null): Promise<void>;
}

export function createRecorderFeature(_core: Core, _dutyLog: DutyLogFeature): RecorderFeature {
  const store = createStore<RecorderState>(() => ({
    vehicle: null,
    connection: 'idle',
    reading: null,
    engineVin: null,
    malfunctions: [],
    diagnostics: [],
  }));
  return { store, selectVehicle: async (vehicle) => store.setState({ vehicle }) };
}
