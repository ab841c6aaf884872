import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import type { Services } from './application/services';
import { createDatabase } from './db/database';
import { openExpoSqliteConnection } from './db/expoSqliteConnection';
import { createBleRecorderTransport } from './platform/adapters/bleRecorderTransport';
import { createExpoDeviceAuthentication } from './platform/adapters/expoDeviceAuthentication';
import { createExpoFileSharing } from './platform/adapters/expoFileSharing';
import { expoHaptics } from './platform/adapters/expoHaptics';
import { expoImageCache } from './platform/adapters/expoImageCache';
import { createExpoImagePicker } from './platform/adapters/expoImagePicker';
import { expoLocationProvider } from './platform/adapters/expoLocationProvider';
import { expoNetwork } from './platform/adapters/expoNetwork';
import { createExpoNotifications } from './platform/adapters/expoNotifications';
import { createExpoPhotoStorage } from './platform/adapters/expoPhotoStorage';
import { expoSecureStorage } from './platform/adapters/expoSecureStorage';
import { createExpoTextToSpeech } from './platform/adapters/expoTextToSpeech';
import { expoWakeLock } from './platform/adapters/expoWakeLock';
import { nativeAppLifecycle } from './platform/adapters/nativeAppLifecycle';
import { systemClock } from './platform/adapters/systemClock';
import { webSocketFactory } from './platform/adapters/webSocketFactory';
import { createDriverEntitlements } from './sync/entitlements';
import { createSocketPush } from './sync/push';

/** The real adapters of a phone. */
export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    appVersion: Constants.expoConfig?.version ?? 'unknown',
    appLifecycle: nativeAppLifecycle,
    clock: systemClock,
    database: createDatabase(openExpoSqliteConnection),
    deviceAuthentication: createExpoDeviceAuthentication(),
    fileSharing: createExpoFileSharing(),
    haptics: expoHaptics,
    imageCache: expoImageCache,
    imagePicker: createExpoImagePicker(),
    location: expoLocationProvider,
    network: expoNetwork,
    notifications: createExpoNotifications(),
    photoStorage: createExpoPhotoStorage(),
    recorderTransport: createBleRecorderTransport(),
    secureStorage: expoSecureStorage,
    sockets: webSocketFactory,
    textToSpeech: createExpoTextToSpeech(),
    wakeLock: expoWakeLock,
    createEntitlements: createDriverEntitlements,
    createPush: createSocketPush,
    generateId: randomUUID,
    logError: console.error,
  };
}
