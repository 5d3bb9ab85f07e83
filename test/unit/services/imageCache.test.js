import FastImage from '@d11/react-native-fast-image';

import { imageCache } from '../../../src/services/imageCache';

jest.mock('@d11/react-native-fast-image', () => ({
  clearDiskCache: jest.fn(),
  clearMemoryCache: jest.fn(),
}));

it('clears both the memory cache and the disk cache', async () => {
  await imageCache.clear();

  expect(FastImage.clearMemoryCache).toHaveBeenCalled();
  expect(FastImage.clearDiskCache).toHaveBeenCalled();
});
