import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { DeviceAuthentication } from '../deviceAuthentication';

export function createExpoDeviceAuthentication(): DeviceAuthentication {
  return {
    // `isEnrolledAsync` covers biometrics only, and a passcode is enough.
    isEnrolled: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
    authenticate: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,
  };
}
