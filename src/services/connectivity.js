import NetInfo from '@react-native-community/netinfo';

function convertState({ isConnected, type }) {
  // isConnected is null while the network type is unknown, when requests may still succeed.
  return { isConnected: isConnected !== false, isWifi: type === 'wifi' };
}

export function createConnectivity() {
  // The default reachability check polls a Google host on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    getState: async () => convertState(await NetInfo.fetch()),
    onChange: handler =>
      NetInfo.addEventListener(state => handler(convertState(state))),
  };
}
