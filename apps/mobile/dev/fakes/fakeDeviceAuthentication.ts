import type { StoreApi } from 'zustand/vanilla';

import type { DeviceAuthentication } from '../../src/platform/deviceAuthentication';
import { createPersistentStore, type FakeEnvironment } from './environment';

export interface FakeDeviceAuthentication extends DeviceAuthentication {
  /** The outcome of the passcode prompt. `none` is a phone without a screen lock. */
  store: StoreApi<{ passcode: 'correct' | 'wrong' | 'none' }>;
}

export function createFakeDeviceAuthentication({
  storage,
}: FakeEnvironment): FakeDeviceAuthentication {
  const store: FakeDeviceAuthentication['store'] = createPersistentStore(
    storage,
    'deviceAuthentication',
    { passcode: 'correct' },
  );
  return {
    store,
    isEnrolled: async () => store.getState().passcode !== 'none',
    authenticate: async () => store.getState().passcode === 'correct',
  };
}
