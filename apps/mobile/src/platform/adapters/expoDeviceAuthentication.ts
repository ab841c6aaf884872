import type { DeviceAuthentication } from '../deviceAuthentication';

export function createExpoDeviceAuthentication(): DeviceAuthentication {
  return {};
}
