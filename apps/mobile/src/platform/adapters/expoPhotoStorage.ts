import type { PhotoStorage } from '../photoStorage';

export function createExpoPhotoStorage(): PhotoStorage {
  return {};
}
