import type { PhotoStorage } from '../../src/platform/photoStorage';
import type { FakeEnvironment } from './environment';

export type FakePhotoStorage = PhotoStorage;

export function createFakePhotoStorage(_environment: FakeEnvironment): FakePhotoStorage {
  return {};
}
