import type { FileSharing } from '../../src/platform/fileSharing';
import type { FakeEnvironment } from './environment';

export type FakeFileSharing = FileSharing;

export function createFakeFileSharing(_environment: FakeEnvironment): FakeFileSharing {
  return {};
}
