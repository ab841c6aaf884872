import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState, Platform } from 'react-native';

import type { LocationFix } from '../../domain/location';
import type { LocationProvider } from '../location';

const TASK_NAME = 'mileward-location';
const MAX_CACHED_FIX_AGE_MS = 60_000;
const MAX_CACHED_FIX_ERROR_M = 500;

const UPDATE_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
  activityType: Location.ActivityType.AutomotiveNavigation,
  // The native default is true, although the types document false.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Mileward is running',
    notificationBody: 'It keeps working while you use other apps.',
    killServiceOnDestroy: false,
  },
};

function toLocationFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    timestampMs: Math.round(timestamp),
    speedMps: coords.speed,
    courseDeg: coords.heading,
    accuracyM: coords.accuracy,
  };
}

export const expoLocationProvider: LocationProvider = {
  async getAccess() {
    if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
    const foreground = await Location.getForegroundPermissionsAsync();
    if (foreground.status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
    if (!foreground.granted) return 'denied';
    const isPrecise =
      foreground.ios?.accuracy === 'full' || foreground.android?.accuracy === 'fine';
    if (!isPrecise) return 'approximate';
    return (await Location.getBackgroundPermissionsAsync()).granted ? 'background' : 'foreground';
  },

  async requestForegroundPermission() {
    await Location.requestForegroundPermissionsAsync();
  },

  async requestBackgroundPermission() {
    await Location.requestBackgroundPermissionsAsync();
  },

  async getCurrentFix() {
    const cachedLocation = await Location.getLastKnownPositionAsync({
      maxAge: MAX_CACHED_FIX_AGE_MS,
      requiredAccuracy: MAX_CACHED_FIX_ERROR_M,
    });
    return toLocationFix(
      cachedLocation ??
        (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })),
    );
  },

  setFixHandler(handler) {
    // An iOS error event has no locations. The handler still runs, so that deadlines are checked.
    defineTask<{ locations?: Location.LocationObject[] } | null>(TASK_NAME, ({ data }) =>
      handler((data?.locations ?? []).map(toLocationFix)),
    );
  },

  async startUpdates() {
    if (Platform.OS === 'android' && AppState.currentState !== 'active') return 'needsForeground';
    await Location.startLocationUpdatesAsync(TASK_NAME, UPDATE_OPTIONS);
    return 'started';
  },

  async stopUpdates() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },
};
