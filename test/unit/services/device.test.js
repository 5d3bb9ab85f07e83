import { Appearance } from 'react-native';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { getFreeDiskStorage } from 'react-native-device-info';

import { device } from '../../../src/services/device';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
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

it.each([
  ['disables', true, activateKeepAwake],
  ['restores', false, deactivateKeepAwake],
])(
  '%s the screen timeout for isAwake=%s',
  (_action, isAwake, nativeFunction) => {
    nativeFunction.mockClear();

    device.setScreenAwake(isAwake);

    expect(nativeFunction).toHaveBeenCalled();
  },
);

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('converts appearance=%s to the color scheme %s', (appearance, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  device.setAppearance(appearance);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});
