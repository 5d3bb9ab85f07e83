import FastImage from '@d11/react-native-fast-image';

async function clear() {
  await Promise.all([FastImage.clearMemoryCache(), FastImage.clearDiskCache()]);
}

export const imageCache = { clear };
