/** Returns a WebSocket constructor whose connections close while the device is offline. */
export function createDeviceWebSocket(BaseWebSocket, state) {
  return function DeviceWebSocket(url) {
    const socket = new BaseWebSocket(url);

    function closeIfOffline() {
      if (!state.get().isConnected) {
        socket.close();
      }
    }

    const unsubscribe = state.subscribeToKeys(['isConnected'], closeIfOffline);
    socket.addEventListener('close', unsubscribe);
    socket.addEventListener('error', unsubscribe);
    closeIfOffline();
    return socket;
  };
}
