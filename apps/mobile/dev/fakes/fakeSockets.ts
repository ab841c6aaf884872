import type { SocketFactory } from '../../src/platform/socket';
import type { FakeEnvironment } from './environment';

export type FakeSockets = SocketFactory;

export function createFakeSockets(_environment: FakeEnvironment): FakeSockets {
  return {};
}
