import { getFreeDiskStorage } from 'react-native-device-info';

async function getFreeBytes() {
  const freeBytes = await getFreeDiskStorage('important');
  // A failed query returns -1 on Android and 0 on iOS.
  return freeBytes > 0 ? freeBytes : null;
}

export const device = { getFreeBytes };
