import { toByteArray } from 'base64-js';
import { PermissionsAndroid, Platform, type Permission } from 'react-native';
import { BleManager, State, type Device } from 'react-native-ble-plx';

import type {
  BluetoothAccess,
  ConnectOptions,
  RecorderConnection,
  RecorderTransport,
} from '../recorderTransport';

const SERVICE_UUID = '7d1e0001-5c3b-4f6a-9e27-b84a60d3c915';
const TELEMETRY_UUID = '7d1e0002-5c3b-4f6a-9e27-b84a60d3c915';
const VIN_UUID = '7d1e0003-5c3b-4f6a-9e27-b84a60d3c915';
const ANDROID_12_API_LEVEL = 31;
// Android demotes a scan after 10 or 30 minutes, and the truck can be out of range for a night.
const SCAN_RESTART_INTERVAL_MS = 9 * 60_000;

// `Unknown` and `Resetting` are transient: another state follows.
const ACCESS_BY_STATE: Partial<Record<State, BluetoothAccess>> = {
  [State.PoweredOn]: 'ready',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'denied',
  [State.Unsupported]: 'unsupported',
};

function listAndroidPermissions(): Permission[] {
  if (Platform.OS !== 'android') return [];
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
    PermissionsAndroid.PERMISSIONS;
  // A scan needs precise location, which Android grants only together with coarse location.
  const locationPermissions = [ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION];
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? [...locationPermissions, BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
    : locationPermissions;
}

function waitForAccess(manager: BleManager): Promise<BluetoothAccess> {
  return new Promise((resolve) => {
    const subscription = manager.onStateChange((state) => {
      const access = ACCESS_BY_STATE[state];
      if (!access) return;
      subscription.remove();
      resolve(access);
    }, true);
  });
}

function throwIfAborted({ recorderId, signal }: ConnectOptions): void {
  if (signal.aborted) throw new Error(`The connection to recorderId ${recorderId} was aborted`);
}

async function findDevice(manager: BleManager, options: ConnectOptions): Promise<Device> {
  const { recorderId, signal } = options;
  const isRecorder = ({ localName, name }: Device): boolean => (localName ?? name) === recorderId;

  // A recorder that is still connected, as after iOS state restoration, does not advertise.
  const connectedDevice = (await manager.connectedDevices([SERVICE_UUID])).find(isRecorder);
  if (connectedDevice) return connectedDevice;

  throwIfAborted(options);
  let restartTimerId: ReturnType<typeof setInterval> | undefined;
  return new Promise<Device>((resolve, reject) => {
    signal.addEventListener('abort', () =>
      reject(new Error(`The scan for recorderId ${recorderId} was aborted`)),
    );
    function startScan(): void {
      // Both systems deliver background scan results only for a service filter.
      // Null options are reported to crash iOS release builds under the new architecture.
      manager
        .startDeviceScan([SERVICE_UUID], {}, (error, device) => {
          if (error) reject(error);
          else if (device && isRecorder(device)) resolve(device);
        })
        .catch(reject);
    }
    startScan();
    restartTimerId = setInterval(
      () => void manager.stopDeviceScan().then(startScan, reject),
      SCAN_RESTART_INTERVAL_MS,
    );
  }).finally(() => {
    clearInterval(restartTimerId);
    return manager.stopDeviceScan();
  });
}

function subscribeToDevice(
  manager: BleManager,
  deviceId: string,
  { signal, onFrame, onDisconnect }: ConnectOptions,
): RecorderConnection {
  const subscriptions = [
    manager.onDeviceDisconnected(deviceId, () => onDisconnect()),
    manager.monitorCharacteristicForDevice(
      deviceId,
      SERVICE_UUID,
      TELEMETRY_UUID,
      (error, characteristic) => {
        // Removing the subscription reports a cancellation error.
        if (signal.aborted) return;
        if (error) onDisconnect();
        else void onFrame(toByteArray(characteristic?.value ?? ''));
      },
    ),
  ];
  signal.addEventListener('abort', () =>
    subscriptions.forEach((subscription) => subscription.remove()),
  );

  async function readValue(uuid: string): Promise<Uint8Array> {
    const { value } = await manager.readCharacteristicForDevice(deviceId, SERVICE_UUID, uuid);
    return toByteArray(value ?? '');
  }

  return { readVin: () => readValue(VIN_UUID), readFrame: () => readValue(TELEMETRY_UUID) };
}

export function createBleRecorderTransport(): RecorderTransport {
  const deviceIdsByRecorderId = new Map<string, string>();
  let sharedManager: BleManager | undefined;

  // Created on first use, because on iOS the constructor shows the Bluetooth prompt.
  function getManager(): BleManager {
    sharedManager ??= new BleManager({
      // With these options iOS relaunches the app for the recorder. `findDevice` picks it up.
      restoreStateIdentifier: 'mileward.recorder',
      restoreStateFunction: () => undefined,
    });
    return sharedManager;
  }

  return {
    async getAccess() {
      const grants = await Promise.all(
        listAndroidPermissions().map((permission) => PermissionsAndroid.check(permission)),
      );
      return grants.includes(false) ? 'denied' : waitForAccess(getManager());
    },

    async requestPermission() {
      if (Platform.OS === 'android') {
        await PermissionsAndroid.requestMultiple(listAndroidPermissions());
      } else {
        await waitForAccess(getManager());
      }
    },

    async connect(options) {
      const manager = getManager();
      const knownDeviceId = deviceIdsByRecorderId.get(options.recorderId);
      // If this attempt fails, the next one scans again.
      deviceIdsByRecorderId.delete(options.recorderId);
      const deviceId = knownDeviceId ?? (await findDevice(manager, options)).id;

      throwIfAborted(options);
      options.signal.addEventListener('abort', () => {
        // The call rejects when the device has disconnected already.
        void Promise.allSettled([manager.cancelDeviceConnection(deviceId)]);
      });
      // iOS always waits for a device to come into range; Android does so with `autoConnect`.
      await manager.connectToDevice(deviceId, { autoConnect: knownDeviceId !== undefined });
      await manager.discoverAllServicesAndCharacteristicsForDevice(deviceId);

      throwIfAborted(options);
      deviceIdsByRecorderId.set(options.recorderId, deviceId);
      return subscribeToDevice(manager, deviceId, options);
    },
  };
}
