import type { RecorderTransport } from '../../src/platform/recorderTransport';
import type { FakeEnvironment } from './environment';

export type FakeRecorder = RecorderTransport;

export function createFakeRecorder(_environment: FakeEnvironment): FakeRecorder {
  return {};
}
