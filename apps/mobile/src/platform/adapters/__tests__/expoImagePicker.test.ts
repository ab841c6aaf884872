import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';

import { createExpoImagePicker } from '../expoImagePicker';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const imagePicker = createExpoImagePicker();

it('returns no photo from a canceled camera', async () => {
  jest.mocked(launchCameraAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await imagePicker.takePhoto()).toEqual([]);
});

it.each([
  [1, false],
  [3, true],
])('limits the library selection to %i', async (selectionLimit, allowsMultipleSelection) => {
  await imagePicker.choosePhotos(selectionLimit);

  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith({
    allowsMultipleSelection,
    selectionLimit,
  });
});

it('returns the photo of a pending result', async () => {
  const assets = [{ uri: 'file:///cache/1.jpg', width: 4000, height: 3000 }];
  jest.mocked(getPendingResultAsync).mockResolvedValue({ canceled: false, assets });

  expect(await imagePicker.getPendingPhotos()).toEqual(['file:///cache/1.jpg']);
});

it('rejects for a pending error', async () => {
  jest.mocked(getPendingResultAsync).mockResolvedValue({ code: 'ERR_IO', message: 'No space' });

  await expect(imagePicker.getPendingPhotos()).rejects.toThrow('ERR_IO: No space');
});
