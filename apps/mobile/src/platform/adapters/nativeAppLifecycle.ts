import { AppState, Linking } from 'react-native';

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
};
