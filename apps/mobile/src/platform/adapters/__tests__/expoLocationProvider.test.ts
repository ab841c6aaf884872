import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState, Platform } from 'react-native';

import { expoLocationProvider } from '../expoLocationProvider';

jest.mock('react-native', () => ({ AppState: {}, Platform: {} }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { BestForNavigation: 6 },
  ActivityType: { AutomotiveNavigation: 2 },
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const mockLocation = jest.requireMock('expo-location');
const FINE_PERMISSION = { granted: true, android: { accuracy: 'fine' } };

async function runTask(event: object) {
  const handler = jest.fn();
  expoLocationProvider.setFixHandler(handler);
  const [, executor] = jest.mocked(defineTask).mock.calls[0]!;
  await executor(event as never);
  return handler;
}

beforeEach(() => {
  jest.resetAllMocks();
  Platform.OS = 'android';
  AppState.currentState = 'active';
});

it.each([
  { expected: 'servicesOff', foreground: FINE_PERMISSION, hasServices: false },
  { expected: 'undetermined', foreground: { status: 'undetermined' } },
  { expected: 'denied', foreground: { granted: false } },
  { expected: 'approximate', foreground: { granted: true, android: { accuracy: 'coarse' } } },
  { expected: 'approximate', foreground: { granted: true, ios: { accuracy: 'reduced' } } },
  { expected: 'foreground', foreground: { granted: true, ios: { accuracy: 'full' } } },
  { expected: 'background', foreground: FINE_PERMISSION, hasBackground: true },
])(
  'reports $expected access for $foreground',
  async ({ expected, foreground, hasServices = true, hasBackground = false }) => {
    mockLocation.hasServicesEnabledAsync.mockResolvedValue(hasServices);
    mockLocation.getForegroundPermissionsAsync.mockResolvedValue(foreground);
    mockLocation.getBackgroundPermissionsAsync.mockResolvedValue({ granted: hasBackground });

    expect(await expoLocationProvider.getAccess()).toBe(expected);
  },
);

it('requests navigation fixes at 1 Hz that never pause, under a foreground service', async () => {
  await expoLocationProvider.startUpdates();

  expect(mockLocation.startLocationUpdatesAsync.mock.calls[0][1]).toMatchObject({
    accuracy: Location.Accuracy.BestForNavigation,
    timeInterval: 1000,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    foregroundService: { killServiceOnDestroy: false },
  });
});

it.each([
  { os: 'android', expected: 'needsForeground' },
  { os: 'ios', expected: 'started' },
] as const)('answers $expected to a start from the background on $os', async ({ os, expected }) => {
  Platform.OS = os;
  AppState.currentState = 'background';

  expect(await expoLocationProvider.startUpdates()).toBe(expected);
});

it('does not stop a task that is not registered, which would throw', async () => {
  mockLocation.hasStartedLocationUpdatesAsync.mockResolvedValue(false);

  await expoLocationProvider.stopUpdates();

  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

it('passes the locations of a task event to the handler', async () => {
  const coords = { latitude: 35.5, longitude: -97.5, speed: 29, heading: -1, accuracy: 5 };

  const handler = await runTask({ data: { locations: [{ coords, timestamp: 1000.4 }] } });

  expect(handler).toHaveBeenCalledWith([
    { lat: 35.5, lon: -97.5, speedMps: 29, courseDeg: -1, accuracyM: 5, timestampMs: 1000 },
  ]);
});

it('runs the handler without fixes for an error event', async () => {
  const handler = await runTask({ data: null, error: { message: 'kCLErrorLocationUnknown' } });

  expect(handler).toHaveBeenCalledWith([]);
});
