import { Image } from 'expo-image';

import type { ImageCache } from '../imageCache';

export const expoImageCache: ImageCache = {
  async clearImages() {
    if (!(await Image.clearDiskCache())) throw new Error('Image.clearDiskCache returned false');
    if (!(await Image.clearMemoryCache())) throw new Error('Image.clearMemoryCache returned false');
  },
};
