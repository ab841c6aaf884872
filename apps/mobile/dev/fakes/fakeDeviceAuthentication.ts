import type { DeviceAuthentication } from '../../src/platform/deviceAuthentication';
import type { FakeEnvironment } from './environment';

export type FakeDeviceAuthentication = DeviceAuthentication;

export function createFakeDeviceAuthentication(
  _environment: FakeEnvironment,
): FakeDeviceAuthentication {
  return {};
}
