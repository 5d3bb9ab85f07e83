import NetInfo from '@react-native-community/netinfo';

import { createConnectivity } from '../../../src/services/connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  fetch: jest.fn(),
  addEventListener: jest.fn(),
}));

it('disables the third-party reachability check', () => {
  createConnectivity();

  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});

it.each([
  ['wifi', true, { isConnected: true, isWifi: true }],
  ['cellular', true, { isConnected: true, isWifi: false }],
  ['none', false, { isConnected: false, isWifi: false }],
  ['unknown', null, { isConnected: true, isWifi: false }],
])(
  'converts the state of network type %s',
  async (type, isConnected, expected) => {
    NetInfo.fetch.mockResolvedValue({
      type,
      isConnected,
      isInternetReachable: false,
    });

    expect(await createConnectivity().getState()).toEqual(expected);
  },
);

it('passes a converted state to the change handler', () => {
  const handler = jest.fn();
  createConnectivity().onChange(handler);
  const [emitChange] = NetInfo.addEventListener.mock.lastCall;

  emitChange({ type: 'wifi', isConnected: true });

  expect(handler).toHaveBeenCalledWith({ isConnected: true, isWifi: true });
});
