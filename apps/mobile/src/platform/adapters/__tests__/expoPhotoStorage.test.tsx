import { File, Paths } from 'expo-file-system';

import { createExpoPhotoStorage } from '../expoPhotoStorage';

const mockImage = { width: 4032, height: 3024, saveAsync: jest.fn(), release: jest.fn() };
const mockContext = {
  resize: jest.fn().mockReturnThis(),
  renderAsync: async () => mockImage,
  release: jest.fn(),
};

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));

const photoStorage = createExpoPhotoStorage();
const SOURCE_URI = 'file:///camera.heic';

beforeEach(() => {
  photoStorage.listKeys().forEach(photoStorage.deletePhoto);
  const shrunkFile = new File(Paths.cache, 'shrunk.jpg');
  shrunkFile.write('jpeg');
  mockImage.saveAsync.mockResolvedValue({ uri: shrunkFile.uri });
});

it('moves a photo from the cache to the document directory', async () => {
  await photoStorage.savePhoto('key', SOURCE_URI);

  expect(photoStorage.getUri('key')).toContain(Paths.document.uri);
  expect(new File(Paths.cache, 'shrunk.jpg').exists).toBe(false);
});

it.each([
  [4032, 3024, 1600],
  [3024, 4032, 1200],
  [640, 480, 640],
])('resizes a photo of %i × %i to a width of %i', async (width, height, expectedWidth) => {
  Object.assign(mockImage, { width, height });

  await photoStorage.savePhoto('key', SOURCE_URI);

  expect(mockContext.resize).toHaveBeenLastCalledWith({ width: expectedWidth });
});

it('lists a stored photo by its key', async () => {
  await photoStorage.savePhoto('key', SOURCE_URI);

  expect(photoStorage.listKeys()).toEqual(['key']);
});

it('has no file for an unknown key', () => {
  expect(photoStorage.getFile('unknown')).toBeNull();
});

// Node's encoder accepts parts that the one on a phone throws on.
it('returns a file that expo/fetch encodes with its name and content', async () => {
  const { convertFormDataAsync } = jest.requireActual('expo/src/winter/fetch/convertFormData');
  await photoStorage.savePhoto('key', SOURCE_URI);
  const formData = { entries: () => [['file', photoStorage.getFile('key')]] };

  const { body } = await convertFormDataAsync(formData);

  expect(Buffer.from(body).toString()).toMatch(/filename="key.jpg".*\r\n\r\njpeg\r\n/s);
});
