import { expoImageCache } from '../expoImageCache';

jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(async () => true), clearMemoryCache: jest.fn(async () => true) },
}));

const mockImage = jest.requireMock('expo-image').Image;

beforeEach(() => jest.clearAllMocks());

describe.each(['clearDiskCache', 'clearMemoryCache'])('Image.%s', (methodName) => {
  it('is called', async () => {
    await expoImageCache.clearImages();

    expect(mockImage[methodName]).toHaveBeenCalledTimes(1);
  });

  it('causes a rejection when it reports a failure', async () => {
    mockImage[methodName].mockResolvedValueOnce(false);

    await expect(expoImageCache.clearImages()).rejects.toThrow(methodName);
  });
});
