import { getFreeDiskStorage } from 'react-native-device-info';

import { device } from '../../../src/services/device';

jest.mock('react-native-device-info', () => ({
  getFreeDiskStorage: jest.fn(),
}));

it.each([
  [5000, 5000],
  [-1, null],
  [0, null],
])(
  'converts a native free space of %i to %p',
  async (nativeValue, expected) => {
    getFreeDiskStorage.mockResolvedValue(nativeValue);

    expect(await device.getFreeBytes()).toBe(expected);
  },
);
