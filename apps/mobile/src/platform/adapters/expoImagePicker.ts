import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { ImagePicker } from '../imagePicker';

function listUris(result: ImagePickerResult | null): string[] {
  return result?.assets?.map(({ uri }) => uri) ?? [];
}

export function createExpoImagePicker(): ImagePicker {
  return {
    requestCameraAccess: async () => (await requestCameraPermissionsAsync()).granted,
    takePhoto: async () => listUris(await launchCameraAsync()),

    // The system's photo picker needs no permission.
    choosePhotos: async (maxCount) =>
      listUris(
        await launchImageLibraryAsync({
          allowsMultipleSelection: maxCount > 1,
          selectionLimit: maxCount,
        }),
      ),

    async getPendingPhotos() {
      const result = await getPendingResultAsync();
      if (result && 'code' in result) {
        throw new Error(`The pending picker result is ${result.code}: ${result.message}`);
      }
      return listUris(result);
    },
  };
}
