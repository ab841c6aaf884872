import { Image } from 'expo-image';

import type { ImageCache } from '../imageCache';

export const expoImageCache: ImageCache = {
  async clearImages() {
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
