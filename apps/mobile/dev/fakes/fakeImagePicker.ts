import type { StoreApi } from 'zustand/vanilla';

import type { ImagePicker } from '../../src/platform/imagePicker';
import { createPersistentStore, type FakeEnvironment } from './environment';

export interface FakeImagePicker extends ImagePicker {
  store: StoreApi<{
    hasCameraAccess: boolean;
    /** With `kill`, the picker never returns, and its photo is pending after a restart. */
    outcome: 'photo' | 'cancel' | 'kill';
    photoCount: number;
    pendingUris: string[];
  }>;
  /** Returns a data URL. The browser preview replaces it with one that draws on a canvas. */
  drawPhoto(photoIndex: number): string;
}

export function createFakeImagePicker({ storage }: FakeEnvironment): FakeImagePicker {
  const store: FakeImagePicker['store'] = createPersistentStore(storage, 'imagePicker', {
    hasCameraAccess: true,
    outcome: 'photo',
    photoCount: 0,
    pendingUris: [],
  });

  async function pickPhotos(count: number): Promise<string[]> {
    const { outcome, photoCount } = store.getState();
    if (outcome === 'cancel') return [];
    const uris = Array.from({ length: count }, (_, index) => picker.drawPhoto(photoCount + index));
    store.setState({ photoCount: photoCount + count });
    if (outcome === 'photo') return uris;
    store.setState({ outcome: 'photo', pendingUris: uris });
    return new Promise(() => undefined);
  }

  const picker: FakeImagePicker = {
    store,
    drawPhoto: (photoIndex) => `data:image/jpeg;base64,${btoa(`photo ${photoIndex}`)}`,
    requestCameraAccess: async () => store.getState().hasCameraAccess,
    takePhoto: () => pickPhotos(1),
    choosePhotos: (maxCount) => pickPhotos(Math.min(maxCount, 2)),
    async getPendingPhotos() {
      const { pendingUris } = store.getState();
      store.setState({ pendingUris: [] });
      return pendingUris;
    },
  };
  return picker;
}
