import { toByteArray } from 'base64-js';

import type { PhotoStorage } from '../../src/platform/photoStorage';
import { createPersistentStore, type FakeEnvironment } from './environment';

/** Keeps the fake picker's data URLs. */
export function createFakePhotoStorage({ storage }: FakeEnvironment): PhotoStorage {
  const store = createPersistentStore<Record<string, string>>(storage, 'photoStorage', {});
  return {
    savePhoto: async (key, sourceUri) => void store.setState({ [key]: sourceUri }),
    getUri: (key) => store.getState()[key] ?? null,
    getFile(key) {
      const base64 = store.getState()[key]?.split(',')[1];
      return base64
        ? new Blob([new Uint8Array(toByteArray(base64))], { type: 'image/jpeg' })
        : null;
    },
    listKeys: () => Object.keys(store.getState()),
    deletePhoto: (key) => store.setState(({ [key]: _deletedUri, ...otherUris }) => otherUris, true),
  };
}
