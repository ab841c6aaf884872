import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { WakeLock } from '../wakeLock';

export const expoWakeLock: WakeLock = {
  acquire: activateKeepAwakeAsync,
  release: deactivateKeepAwake,
};
