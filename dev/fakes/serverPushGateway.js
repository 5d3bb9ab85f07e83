import { createPushGateway } from '../../src/api/pushGateway';

/** Returns a WebSocket constructor whose connections close while the device is offline. */
function createDeviceWebSocket(BaseWebSocket, state) {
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

/** Returns the production PushGateway, which also delivers the messages of the fake one. */
export function createServerPushGateway({ services, state, WebSocket }) {
  const serverGateway = createPushGateway({
    apiUrl: services.config.apiUrl,
    WebSocket: createDeviceWebSocket(WebSocket, state),
    notifications: services.notifications,
  });

  function callBoth(methodName, argument) {
    return [serverGateway, services.pushGateway].map(gateway =>
      gateway[methodName](argument),
    );
  }

  function subscribeToBoth(methodName, handler) {
    const subscriptions = callBoth(methodName, handler);
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }

  return {
    ...serverGateway,
    register: accessToken => callBoth('register', accessToken),
    unregister: () => callBoth('unregister'),
    onMessage: handler => subscribeToBoth('onMessage', handler),
    onStatusChange: handler => subscribeToBoth('onStatusChange', handler),
  };
}
