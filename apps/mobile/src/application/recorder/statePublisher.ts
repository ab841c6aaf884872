import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { EMPTY_VEHICLE_STATE, type VehicleState } from '../../domain/eld/vehicleState';
import { getLoggedReading } from '../../domain/recorder/enginePower';
import { getMilesSinceFix, type MonitorState } from '../../domain/recorder/monitorState';
import { getLastMovedAtMs } from '../../domain/recorder/motion';
import type { Core } from '../core';
import type { DutyLogFeature } from '../duty-log/dutyLogFeature';
import { IDLE_RECORDER_STATE, type RecorderState } from './recorderState';

interface StatePublisher {
  store: StoreApi<RecorderState>;
  /** Updates the log clock, `store`, the duty log's vehicle state and the vehicle motion. */
  publishState(state: RecorderState, monitorState: MonitorState): void;
}

/** What the duty log stores about the vehicle with each new event. */
function buildVehicleState(recorder: RecorderState, monitor: MonitorState): VehicleState {
  const { vehicle, engineVin, reading } = recorder;
  if (!vehicle) return EMPTY_VEHICLE_STATE;
  const { id, unitNumber, vin } = vehicle;
  return {
    vehicle: { id, unitNumber, vin: engineVin ?? vin, isVinFromEngine: engineVin !== null },
    reading: reading && getLoggedReading(reading, monitor.powerUpReading ?? reading),
    milesSinceFix: reading && getMilesSinceFix(monitor),
    lastMovedAtMs: getLastMovedAtMs(monitor.motion),
    isClockVerified: recorder.clockOffsetMs !== null,
    malfunctionCodes: recorder.malfunctions,
    diagnosticCodes: recorder.diagnostics,
  };
}

export function createStatePublisher(core: Core, dutyLog: DutyLogFeature): StatePublisher {
  const store = createStore(() => IDLE_RECORDER_STATE);

  return {
    store,
    publishState(state, monitorState) {
      const { malfunctions, diagnostics } = store.getState();
      core.logClock.setOffsetMs(state.vehicle ? monitorState.clockOffsetMs : 0);
      // An unchanged array keeps its identity, so that its selectors cause no render.
      store.setState({
        ...state,
        malfunctions: shallow(malfunctions, state.malfunctions) ? malfunctions : state.malfunctions,
        diagnostics: shallow(diagnostics, state.diagnostics) ? diagnostics : state.diagnostics,
      });
      dutyLog.vehicleStore.setState(buildVehicleState(state, monitorState));
      core.vehicleMotion.reportMotion('recorder', state.isMoving);
    },
  };
}
