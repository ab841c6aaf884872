import { AppState, Linking, Platform } from 'react-native';

import type { AppLifecycle } from '../appLifecycle';

export const nativeAppLifecycle: AppLifecycle = {
  // iOS reports `inactive` while the app is still visible, for example under a permission prompt.
  isInForeground: () => AppState.currentState === 'active' || AppState.currentState === 'inactive',
  onForeground(listener) {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') listener();
    });
    return () => subscription.remove();
  },
  openSystemSettings: () => Linking.openSettings(),
  openLocationSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
};
