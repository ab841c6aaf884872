import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { PhotoStorage } from '../photoStorage';

const DIRECTORY_NAME = 'inspection-photos';
const EXTENSION = '.jpg';
const MAX_SIDE_PX = 1600;
const JPEG_QUALITY = 0.7;

/** Returns the URI of a JPEG copy in the cache directory. */
async function shrinkImage(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  // A decoded camera photo takes tens of megabytes, which must not wait for garbage collection.
  const nativeObjects: { release(): void }[] = [context];
  try {
    // Its size, unlike the picker's, is the one after EXIF rotation.
    const original = await context.renderAsync();
    nativeObjects.push(original);
    const scale = Math.min(1, MAX_SIDE_PX / Math.max(original.width, original.height));
    const resized = await context
      .resize({ width: Math.round(original.width * scale) })
      .renderAsync();
    nativeObjects.push(resized);
    const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return uri;
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}

function getDirectory(): Directory {
  return new Directory(Paths.document, DIRECTORY_NAME);
}

function getPhotoFile(key: string): File {
  return new File(getDirectory(), `${key}${EXTENSION}`);
}

function findPhotoFile(key: string): File | null {
  const file = getPhotoFile(key);
  return file.exists ? file : null;
}

export function createExpoPhotoStorage(): PhotoStorage {
  return {
    async savePhoto(key, sourceUri) {
      getDirectory().create({ idempotent: true });
      await new File(await shrinkImage(sourceUri)).move(getPhotoFile(key));
    },
    getUri: (key) => findPhotoFile(key)?.uri ?? null,
    // expo/fetch can encode a `File`, and throws on React Native's `{ uri, name, type }` part.
    getFile: findPhotoFile,
    listKeys() {
      const directory = getDirectory();
      return directory.exists
        ? directory.list().map(({ name }) => name.replace(EXTENSION, ''))
        : [];
    },
    deletePhoto: (key) => findPhotoFile(key)?.delete(),
  };
}
