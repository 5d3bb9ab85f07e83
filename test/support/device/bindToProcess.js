/**
 * Jest cannot kill the JavaScript of an earlier launch. Once `signal` aborts, that launch's
 * calls to storage, the network and notifications never settle, so it stops where a killed
 * process would.
 */
export function bindToProcess(services, signal) {
  const suspendIfTerminated = () => signal.aborted && new Promise(() => {});

  function bindFunction(operation) {
    return async (...parameters) => {
      try {
        return await (suspendIfTerminated() || operation(...parameters));
      } finally {
        await suspendIfTerminated();
      }
    };
  }

  function bindMethods(service) {
    return Object.fromEntries(
      Object.entries(service).map(([name, method]) => [
        name,
        bindFunction(method),
      ]),
    );
  }

  function subscribeToPresses(handler) {
    const unsubscribe = services.notifications.onPress(handler);
    signal.addEventListener('abort', unsubscribe);
    return unsubscribe;
  }

  const { files, httpAdapter, keychain, notifications, pushGateway, sql } =
    services;
  return {
    ...services,
    files: { ...bindMethods(files), getUri: files.getUri },
    httpAdapter: bindFunction(httpAdapter),
    keychain: bindMethods(keychain),
    notifications: {
      ...bindMethods(notifications),
      onPress: subscribeToPresses,
    },
    pushGateway: { ...pushGateway, onOpen: subscribeToPresses },
    sql: bindMethods({
      openDatabase: async name => bindMethods(await sql.openDatabase(name)),
    }),
  };
}
