import { Mutex } from 'async-mutex';
import type { StoreApi } from 'zustand/vanilla';

import type { Vehicle } from '../../domain/recorder/vehicle';
import type { BluetoothAccess } from '../../platform/recorderTransport';
import type { Core, Feature } from '../core';
import type { DutyLogFeature } from '../duty-log/dutyLogFeature';
import { createDriveReview, type DriveReview } from './driveReview';
import { createDutyMonitor, type DutyMonitor } from './dutyMonitor';
import { startRecorderNotifications } from './recorderNotifications';
import type { RecorderState } from './recorderState';
import { createRecording } from './recording';
import { startTransferSelfCheck } from './transferSelfCheck';

export interface RecorderFeature extends Feature {
  store: StoreApi<RecorderState>;
  driveReview: DriveReview;
  /** Shows the system prompts for Bluetooth, background location and notifications. */
  requestPermissions(): Promise<BluetoothAccess>;
  /** Stores the choice and starts to connect, without waiting for it. Rejects while moving. */
  selectVehicle(vehicle: Vehicle | null): Promise<void>;
  /** Retries a lost connection immediately. */
  reconnect(): void;
  /** Answers the stop prompt, which is then due again after another 5 minutes. */
  continueDriving(): Promise<void>;
  continuePersonalConveyance(): Promise<void>;
}

export function createRecorderFeature(core: Core, dutyLog: DutyLogFeature): RecorderFeature {
  const { notifications, recorderTransport } = core.services;
  // Frames, location callbacks and the driver's answers all change the monitor's state.
  const mutex = new Mutex();
  const monitor = createDutyMonitor(core, dutyLog);
  const recording = createRecording(core, dutyLog, monitor, mutex);
  const driveReview = createDriveReview(core, dutyLog, monitor, mutex);

  const updateState: DutyMonitor['updateState'] = (getChanges) =>
    mutex.runExclusive(() => monitor.updateState(getChanges));

  async function changeVehicle(vehicle: Vehicle | null): Promise<void> {
    const driver = core.session.requireDriver();
    const { vehicle: previousVehicle, isMoving } = recording.store.getState();
    if (isMoving) throw new Error('The vehicle cannot be changed while it is moving');
    if (previousVehicle) await monitor.endDrive(driver, 'Left the truck');
    await monitor.changeSelection(vehicle && { fleetId: driver.fleetId, vehicle });
  }

  return {
    store: recording.store,
    driveReview,
    reconnect: recording.reconnect,

    async selectVehicle(vehicle) {
      await recording.applyDeadlines();
      await mutex.runExclusive(() => changeVehicle(vehicle));
    },

    async start() {
      startRecorderNotifications(core, recording.store);
      startTransferSelfCheck(core, monitor, mutex);
      recording.start();
      await mutex.runExclusive(monitor.load);
      await driveReview.load();
    },

    async requestPermissions() {
      await recorderTransport.requestPermission();
      await core.locationFeed.requestAccess('background');
      await notifications.requestPermission();
      recording.reconnect();
      return recorderTransport.getAccess();
    },

    continueDriving: () =>
      updateState(({ status }) => ({
        status: { ...status, confirmedAtMs: Math.floor(core.logClock.getNowMs()) },
      })),

    continuePersonalConveyance: () =>
      updateState(({ status }) => ({ status: { ...status, hasPowerCycled: false } })),
  };
}
