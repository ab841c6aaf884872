import { setImmediate } from 'node:timers/promises';

import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';

import { createBleRecorderTransport } from '../bleRecorderTransport';

const SERVICE_UUID = '7d1e0001-5c3b-4f6a-9e27-b84a60d3c915';
const RECORDER = { id: 'address-214', localName: 'MW-214' };
const OTHER_RECORDER = { id: 'address-307', localName: 'MW-307' };

const mockManager = {
  onStateChange: jest.fn(),
  connectedDevices: jest.fn(),
  startDeviceScan: jest.fn(),
  stopDeviceScan: jest.fn(),
  connectToDevice: jest.fn(),
  cancelDeviceConnection: jest.fn(),
  discoverAllServicesAndCharacteristicsForDevice: jest.fn(),
  onDeviceDisconnected: jest.fn(),
  monitorCharacteristicForDevice: jest.fn(),
};

jest.mock('react-native-ble-plx', () => ({
  BleManager: jest.fn(() => mockManager),
  State: new Proxy({}, { get: (_target, name) => name }),
}));
jest.mock('react-native', () => ({
  Platform: {},
  PermissionsAndroid: {
    PERMISSIONS: new Proxy({}, { get: (_target, name) => name }),
    check: jest.fn(),
    requestMultiple: jest.fn(),
  },
}));

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(Platform, { OS: 'ios' });
  mockManager.connectedDevices.mockResolvedValue([]);
  mockManager.stopDeviceScan.mockResolvedValue(undefined);
  mockManager.onDeviceDisconnected.mockReturnValue({ remove: jest.fn() });
  mockManager.monitorCharacteristicForDevice.mockReturnValue({ remove: jest.fn() });
  mockManager.startDeviceScan.mockImplementation(async (_uuids, _options, listener) => {
    [OTHER_RECORDER, RECORDER].forEach((device) => listener(null, device));
  });
});

afterEach(() => jest.useRealTimers());

function buildOptions(signal = new AbortController().signal) {
  return { recorderId: 'MW-214', signal, onFrame: jest.fn(), onDisconnect: jest.fn() };
}

function notifyMonitor(error: Error | null, value?: string) {
  mockManager.monitorCharacteristicForDevice.mock.lastCall[3](error, { value });
}

describe('access', () => {
  it('creates no manager before its first use', () => {
    createBleRecorderTransport();

    expect(BleManager).not.toHaveBeenCalled();
  });

  it.each([
    ['PoweredOn', 'ready'],
    ['PoweredOff', 'off'],
    ['Unauthorized', 'denied'],
    ['Unsupported', 'unsupported'],
  ])('waits for the state %s and reports %s', async (state, expectedAccess) => {
    mockManager.onStateChange.mockImplementation((listener) => {
      queueMicrotask(() => ['Unknown', state].forEach(listener));
      return { remove: jest.fn() };
    });

    expect(await createBleRecorderTransport().getAccess()).toBe(expectedAccess);
  });

  it('is denied on Android without a runtime permission', async () => {
    Object.assign(Platform, { OS: 'android', Version: 31 });
    jest.mocked(PermissionsAndroid.check).mockResolvedValue(false);

    expect(await createBleRecorderTransport().getAccess()).toBe('denied');
  });

  it.each([
    [30, []],
    [31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
  ])('on API level %i requests location and %j', async (Version, bluetoothPermissions) => {
    Object.assign(Platform, { OS: 'android', Version });

    await createBleRecorderTransport().requestPermission();

    expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      ...bluetoothPermissions,
    ]);
  });
});

describe('connect', () => {
  it('scans for the service and connects to the named recorder', async () => {
    await createBleRecorderTransport().connect(buildOptions());

    expect(mockManager.startDeviceScan.mock.lastCall[0]).toEqual([SERVICE_UUID]);
    expect(mockManager.connectToDevice).toHaveBeenCalledWith(RECORDER.id, { autoConnect: false });
  });

  it('restarts a scan that has found nothing for 9 minutes', async () => {
    jest.useFakeTimers();
    mockManager.startDeviceScan.mockResolvedValueOnce(undefined);
    const connection = createBleRecorderTransport().connect(buildOptions());

    await jest.advanceTimersByTimeAsync(9 * 60_000);
    await connection;

    expect(mockManager.startDeviceScan).toHaveBeenCalledTimes(2);
  });

  it('takes over a restored connection without a scan', async () => {
    mockManager.connectedDevices.mockResolvedValue([RECORDER]);

    await createBleRecorderTransport().connect(buildOptions());

    expect(mockManager.startDeviceScan).not.toHaveBeenCalled();
  });

  it('lets the system wait for a known recorder', async () => {
    const transport = createBleRecorderTransport();
    await transport.connect(buildOptions());

    await transport.connect(buildOptions());

    expect(mockManager.connectToDevice.mock.lastCall).toEqual([RECORDER.id, { autoConnect: true }]);
  });

  it('rejects when the scan fails', async () => {
    mockManager.startDeviceScan.mockRejectedValue(new Error('scan failed'));

    const attempt = createBleRecorderTransport().connect(buildOptions());

    await expect(attempt).rejects.toThrow('scan failed');
  });

  it('stops a pending scan on abort', async () => {
    mockManager.startDeviceScan.mockResolvedValue(undefined);
    const controller = new AbortController();
    const attempt = createBleRecorderTransport().connect(buildOptions(controller.signal));
    await setImmediate();

    controller.abort();

    await expect(attempt).rejects.toThrow('aborted');
    expect(mockManager.stopDeviceScan).toHaveBeenCalled();
  });
});

describe('an open connection', () => {
  it('delivers a notification as bytes', async () => {
    const options = buildOptions();
    await createBleRecorderTransport().connect(options);

    notifyMonitor(null, 'AQID');

    expect(options.onFrame).toHaveBeenCalledWith(Uint8Array.of(1, 2, 3));
  });

  it.each([
    ['a monitor error', () => notifyMonitor(new Error('GATT error'))],
    ['a lost link', () => mockManager.onDeviceDisconnected.mock.lastCall[1]()],
  ])('reports %s as a disconnect', async (_description, causeFailure) => {
    const options = buildOptions();
    await createBleRecorderTransport().connect(options);

    causeFailure();

    expect(options.onDisconnect).toHaveBeenCalledTimes(1);
  });

  it('closes on abort without reporting a disconnect', async () => {
    const controller = new AbortController();
    const options = buildOptions(controller.signal);
    await createBleRecorderTransport().connect(options);

    controller.abort();
    notifyMonitor(new Error('Operation was cancelled'));

    expect(mockManager.cancelDeviceConnection).toHaveBeenCalledWith(RECORDER.id);
    expect(options.onDisconnect).not.toHaveBeenCalled();
  });
});
